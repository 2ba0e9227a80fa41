import {sortBy} from '../collections';
import {formatCount} from '../text';
import type {BakeBatch, DoughBatch, MenuItem} from '../types';
import {MAX_BAKE_QTY} from './bake';
import {countRemainingPieces, formatDoughName} from './dough';

/** The suggested quantity for a product that is already at par. */
const DEFAULT_BAKE_QTY = 12;

/** An unfinished dough batch that has pieces left to bake. */
export interface BakeSource {
  dough: DoughBatch;
  remainingPieces: number;
}

export function listBakeSources(
  unfinishedDough: DoughBatch[],
  bakes: BakeBatch[],
): BakeSource[] {
  return unfinishedDough
    .map(dough => ({
      dough,
      remainingPieces: countRemainingPieces(dough, bakes),
    }))
    .filter(source => source.remainingPieces > 0);
}

export function isSourceReady({dough}: BakeSource): boolean {
  return dough.state === 'ready';
}

/** Puts the item's own recipe first, then ready dough, then the oldest. */
export function sortSourcesForItem(
  sources: BakeSource[],
  item: MenuItem,
): BakeSource[] {
  return sortBy(sources, source =>
    [
      Number(source.dough.recipeId !== item.recipeId),
      Number(!isSourceReady(source)),
      source.dough.mixedAt,
    ].join(),
  );
}

/** Returns the oldest ready dough of the item's recipe. */
export function suggestBakeSource(
  sources: BakeSource[],
  item: MenuItem,
): BakeSource | undefined {
  return sortSourcesForItem(sources, item).find(
    source => source.dough.recipeId === item.recipeId && isSourceReady(source),
  );
}

function getMaxBakeQty(source: BakeSource | undefined): number {
  return Math.min(MAX_BAKE_QTY, source?.remainingPieces ?? MAX_BAKE_QTY);
}

export function suggestBakeQty(
  toBakeQty: number,
  source: BakeSource | undefined,
): number {
  return Math.min(toBakeQty || DEFAULT_BAKE_QTY, getMaxBakeQty(source));
}

export function describeBakeQtyLimit(source: BakeSource | undefined): string {
  return source && source.remainingPieces < MAX_BAKE_QTY
    ? `${formatDoughName(source.dough)} has ${formatCount(source.remainingPieces, 'piece')} left.`
    : `A batch holds up to ${MAX_BAKE_QTY} pieces.`;
}

export function getBakeQtyError(
  qty: number,
  source: BakeSource | undefined,
): string | undefined {
  if (qty < 1) {
    return 'Enter at least 1 piece.';
  }
  return qty > getMaxBakeQty(source)
    ? `Too many. ${describeBakeQtyLimit(source)}`
    : undefined;
}

/** Counts only finished batches, because cancelling an unfinished one returns its pieces. */
export function isDoughFullyBaked(
  dough: DoughBatch,
  bakes: BakeBatch[],
): boolean {
  const doneBakes = bakes.filter(bake => bake.state === 'done');
  return countRemainingPieces(dough, doneBakes) === 0;
}
