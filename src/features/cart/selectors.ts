import {sortBy} from '../../domain/collections';
import {type Cart, isCartBlank} from '../../domain/orders/cart';
import {formatOrderNumber} from '../../domain/orders/numbers';
import {hasSameContent} from '../../domain/orders/resumedCart';
import {calculateTotals, countUnits} from '../../domain/orders/totals';
import type {Order} from '../../domain/types';
import {createSelector} from '../createSelector';
import {createListSelector, selectRecord} from '../records/selectors';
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

export function selectCartTitle(state: RootState): string {
  const order = selectSavedCartOrder(state);
  return order ? `Order ${formatOrderNumber(order)}` : 'New order';
}

export function selectIsCartInUse({cart}: RootState): boolean {
  return cart.base !== null || !isCartBlank(cart.current);
}

export function selectHasUnsavedChanges({cart}: RootState): boolean {
  return cart.base
    ? !hasSameContent(cart.current, cart.base)
    : !isCartBlank(cart.current);
}

/** Earliest first, by due time or else by creation. */
export const selectUnpaidOrders = createSelector(
  [createListSelector('order')],
  orders =>
    sortBy(
      orders.filter(order => order.state === 'open'),
      order => order.dueAt ?? order.createdAt,
    ),
);
