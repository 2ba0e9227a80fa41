/** What the register tells a cashier about a baked item's stock. */
import {addMilliseconds, getElapsedMs, MINUTE_MS} from '../time';
import type {BakeBatch, MenuItem} from '../types';
import {getExpectedDoneTime} from './bake';
import {getPar} from './par';
import type {StockMovement} from './stock';

export const HOT_DURATION_MIN = 20;
const LOW_STOCK_PAR_RATIO = 0.25;

export function isLowStock(
  item: MenuItem,
  onHand: number,
  businessDate: string,
): boolean {
  return onHand <= getPar(item, businessDate) * LOW_STOCK_PAR_RATIO;
}

/** Whether a bake in `sortedMovements` finished in the `HOT_DURATION_MIN` before `now`. */
export function isHot(
  sortedMovements: readonly StockMovement[],
  now: string,
): boolean {
  const cutoff = addMilliseconds(now, -HOT_DURATION_MIN * MINUTE_MS);
  for (
    let index = sortedMovements.length - 1;
    index >= 0 && sortedMovements[index].at > cutoff;
    index--
  ) {
    const {kind, qty} = sortedMovements[index];
    if (kind === 'bake' && qty > 0) {
      return true;
    }
  }
  return false;
}

/** Rounds up. Returns 0 for an overdue batch, and null if none of `bakes` is running. */
export function getMinutesUntilNextBake(
  bakes: BakeBatch[],
  now: string,
): number | null {
  const doneAt = bakes
    .flatMap(bake => getExpectedDoneTime(bake) ?? [])
    .sort()
    .at(0);
  return doneAt
    ? Math.max(0, Math.ceil(getElapsedMs(now, doneAt) / MINUTE_MS))
    : null;
}
