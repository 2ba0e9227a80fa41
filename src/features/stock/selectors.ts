import {
  calculateOnHand,
  type StockMovement,
} from '../../domain/production/stock';
import type {RootState} from '../reduxStore';

const NO_MOVEMENTS: StockMovement[] = [];

const onHandCache = new WeakMap<
  StockMovement[],
  {dayStart: string; until: string; onHand: number}
>();

/** Returns the item's movements of all dates, in time order. */
export function selectItemMovements(
  state: RootState,
  itemId: string,
): StockMovement[] {
  return state.stockLedger.sortedByItemId.get(itemId) ?? NO_MOVEMENTS;
}

export function selectMovementsByItemId(
  state: RootState,
): ReadonlyMap<string, StockMovement[]> {
  return state.stockLedger.sortedByItemId;
}

/** Returns the time of the last of `movements` that is not after `now`, or '' if there is none. */
export function getLastMovementTime(
  movements: StockMovement[],
  now: string,
): string {
  let lastIndex = movements.length - 1;
  while (lastIndex >= 0 && movements[lastIndex].at > now) {
    lastIndex -= 1;
  }
  return movements[lastIndex]?.at ?? '';
}

/** `calculateOnHand`, recomputed only if `movements` changed or a scheduled one came due. */
export function getOnHand(
  movements: StockMovement[],
  dayStart: string,
  now: string,
): number {
  const until = getLastMovementTime(movements, now);
  const cached = onHandCache.get(movements);
  if (cached?.dayStart === dayStart && cached.until === until) {
    return cached.onHand;
  }
  const onHand = calculateOnHand(movements, dayStart, until);
  onHandCache.set(movements, {dayStart, until, onHand});
  return onHand;
}
