import type {Cart} from '../../domain/orders/cart';
import {sendToKitchen} from '../../domain/orders/kitchen';
import {createOrder, editOrder} from '../../domain/orders/order';
import {
  convertOrderToCart,
  hasSameContent,
  isOrderEditable,
} from '../../domain/orders/resumedCart';
import type {ActionContext, Order} from '../../domain/types';
import {selectRecord} from '../records/selectors';
import type {RootState} from '../reduxStore';
import {selectStore} from '../session/selectors';

/** An unchanged cart records no edit, which could override a real one from an offline device. */
function applyCartEdits(
  order: Order,
  cart: Cart,
  context: ActionContext,
): Order {
  return isOrderEditable(order) &&
    !hasSameContent(cart, convertOrderToCart(order))
    ? editOrder(order, cart, context)
    : order;
}

/** Returns the open order that `cart` describes, or null if its order is already paid or voided. */
export function buildCartOrder(
  state: RootState,
  cart: Cart,
  context: ActionContext,
): Order | null {
  const {taxRatePct, scheduledLeadMin} = selectStore(state);
  const savedOrder = selectRecord(state, 'order', cart.orderId);
  if (savedOrder && savedOrder.state !== 'open') {
    return null;
  }
  const order = savedOrder
    ? applyCartEdits(savedOrder, cart, context)
    : createOrder(cart, taxRatePct, context);
  return order.dueAt || order.kitchenAt
    ? sendToKitchen(order, scheduledLeadMin, context)
    : order;
}
