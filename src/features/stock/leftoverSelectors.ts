import {weakMapMemoize} from '@reduxjs/toolkit';
import {sumBy} from '../../domain/collections';
import {
  getLeftoverEntryId,
  type Leftover,
} from '../../domain/production/leftovers';
import {
  calculateOnHand,
  type StockMovement,
} from '../../domain/production/stock';
import {getDayEnd, getDayStart} from '../../domain/time';
import {createSelector, selectDateArgument} from '../createSelector';
import {selectBakedItems} from '../menu/selectors';
import {selectTable} from '../records/selectors';
import type {RootState} from '../reduxStore';
import {selectStore} from '../session/selectors';
import {selectMovementsByItemId} from './selectors';

// Separate from the cache of `getOnHand`, which holds one day per item.
const getClosingOnHand = weakMapMemoize(
  (movements: StockMovement[], dayStart: string, dayEnd: string) =>
    calculateOnHand(movements, dayStart, dayEnd),
);

/** The leftovers of `businessDate` that have been neither carried over nor wasted. */
export const selectLeftovers = createSelector(
  [
    selectBakedItems,
    selectMovementsByItemId,
    (state: RootState) => selectTable(state, 'stockCount'),
    selectStore,
    selectDateArgument,
  ],
  (items, movementsByItemId, entries, store, businessDate): Leftover[] => {
    const dayStart = getDayStart(businessDate, store);
    const dayEnd = getDayEnd(businessDate, store);
    return items
      .map(item => {
        const movements = movementsByItemId.get(item.id);
        return {
          item,
          businessDate,
          qty: movements ? getClosingOnHand(movements, dayStart, dayEnd) : 0,
        };
      })
      .filter(
        ({item, qty}) =>
          qty > 0 && !entries.has(getLeftoverEntryId(item.id, businessDate)),
      );
  },
);

export function selectLeftoverQty(
  state: RootState,
  businessDate: string,
): number {
  return sumBy(selectLeftovers(state, businessDate), leftover => leftover.qty);
}
