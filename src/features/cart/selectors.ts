import type {Cart} from '../../domain/orders/cart';
import {calculateTotals, countUnits} from '../../domain/orders/totals';
import {createSelector} from '../createSelector';
import type {RootState} from '../reduxStore';
import {selectStore} from '../session/selectors';

export function selectCart(state: RootState): Cart {
  return state.cart.current;
}

export const selectCartTotals = createSelector(
  [selectCart, selectStore],
  (cart, store) => calculateTotals(cart, store.taxRatePct),
);

export function selectCartItemQty(state: RootState, itemId: string): number {
  return countUnits(
    selectCart(state).lines.filter(line => line.itemId === itemId),
  );
}

export function selectCartUnitCount(state: RootState): number {
  return countUnits(selectCart(state).lines);
}
