import type {Cart} from '../../domain/orders/cart';
import {calculateTotals, countUnits} from '../../domain/orders/totals';
import type {Order} from '../../domain/types';
import {createSelector} from '../createSelector';
import {selectRecord} from '../records/selectors';
import type {RootState} from '../reduxStore';
import {selectStore} from '../session/selectors';

export function selectCart(state: RootState): Cart {
  return state.cart.current;
}

/** Returns the saved order that the cart edits, or undefined for a new order. */
export function selectSavedCartOrder(state: RootState): Order | undefined {
  return selectRecord(state, 'order', selectCart(state).orderId);
}

function selectCartTaxRate(state: RootState): string {
  return (selectSavedCartOrder(state) ?? selectStore(state)).taxRatePct;
}

export const selectCartTotals = createSelector(
  [selectCart, selectCartTaxRate],
  calculateTotals,
);

export function selectCartItemQty(state: RootState, itemId: string): number {
  return countUnits(
    selectCart(state).lines.filter(line => line.itemId === itemId),
  );
}

export function selectCartUnitCount(state: RootState): number {
  return countUnits(selectCart(state).lines);
}
