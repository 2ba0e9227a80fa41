import {sumBy} from '../collections';
import {formatProductName} from '../forecast/labels';
import type {BakeBatch, MenuItem} from '../types';
import {isLowStock} from './availability';
import {getBakeTimer} from './bake';
import {getPar} from './par';

export interface BakePlanRow {
  item: MenuItem;
  par: number;
  onHand: number;
  plannedQty: number;
  /** The part of `plannedQty` that is boiling or in the oven. */
  runningQty: number;
  bakedQty: number;
  toBakeQty: number;
  /** Whether stock is low even with the batches that are boiling or in the oven. */
  isLow: boolean;
}

function sumQty(bakes: BakeBatch[]): number {
  return sumBy(bakes, bake => bake.qty);
}

export function buildBakePlanRow(
  item: MenuItem,
  onHand: number,
  bakes: BakeBatch[],
  businessDate: string,
): BakePlanRow {
  const itemBakes = bakes.filter(bake => bake.itemId === item.id);
  const bakesOfDate = itemBakes.filter(
    bake => bake.businessDate === businessDate,
  );
  const par = getPar(item, businessDate);
  // A batch that runs past the day's start finishes today, so its own date is ignored.
  const runningQty = sumQty(itemBakes.filter(getBakeTimer));
  const plannedQty =
    runningQty + sumQty(bakesOfDate.filter(bake => bake.state === 'planned'));
  return {
    item,
    par,
    onHand,
    plannedQty,
    runningQty,
    bakedQty: sumQty(bakesOfDate.filter(bake => bake.state === 'done')),
    toBakeQty: Math.max(0, par - onHand - plannedQty),
    isLow: par > 0 && isLowStock(item, onHand + runningQty, businessDate),
  };
}

/** Returns on-hand as a fraction of par. A product without a par counts as full. */
export function getParFraction({onHand, par}: BakePlanRow): number {
  return par === 0 ? 1 : onHand / par;
}

/** Puts low products first, then the largest to-bake quantity, then the emptiest. */
export function sortByUrgency(rows: BakePlanRow[]): BakePlanRow[] {
  return [...rows].sort(
    (a, b) =>
      Number(b.isLow) - Number(a.isLow) ||
      b.toBakeQty - a.toBakeQty ||
      getParFraction(a) - getParFraction(b),
  );
}

export function describeLowStock({item, onHand}: BakePlanRow): string {
  return `${formatProductName(item)} is ${onHand === 0 ? 'out' : 'low'}`;
}
