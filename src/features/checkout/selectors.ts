import {sortBy} from '../../domain/collections';
import {calculatePaidCents} from '../../domain/orders/balances';
import {getSaleTime} from '../../domain/orders/order';
import {getLatestPayment, isPaid} from '../../domain/orders/payments';
import {isOrderEditable} from '../../domain/orders/resumedCart';
import type {OrderTotals} from '../../domain/orders/totals';
import type {Order, Payment} from '../../domain/types';
import {selectCart, selectCartTotals} from '../cart/selectors';
import {createSelector} from '../createSelector';
import {selectOrders} from '../orders/selectors';
import {selectRecord} from '../records/selectors';
import type {RootState} from '../reduxStore';
import {selectDevice} from '../session/selectors';

/** The order that a checkout takes payment for. */
export interface CheckoutTarget {
  orderId: string;
  /** Whether its content comes from the cart or from the saved order. */
  source: 'cart' | 'saved';
  /** Completes the order once it is paid. */
  isHandOff?: boolean;
}

export interface Bill {
  content: OrderTotals & Pick<Order, 'type' | 'customerName'>;
  /** Undefined until a cart's first payment begins. */
  savedOrder: Order | undefined;
  paidCents: number;
  dueCents: number;
}

function selectTargetOrder(
  state: RootState,
  {orderId}: CheckoutTarget,
): Order | undefined {
  return selectRecord(state, 'order', orderId);
}

/** Whether the cart supplies the order's content, which is fixed once it has received money. */
export function selectIsInCart(
  state: RootState,
  {orderId, source}: CheckoutTarget,
): boolean {
  const cart = selectCart(state);
  const order = selectRecord(state, 'order', orderId);
  return (
    source === 'cart' &&
    cart.orderId === orderId &&
    cart.lines.length > 0 &&
    (!order || isOrderEditable(order))
  );
}

/** Returns null if the target is neither in the cart nor saved. */
export const selectBill = createSelector(
  [selectIsInCart, selectCart, selectCartTotals, selectTargetOrder],
  (isInCart, cart, cartTotals, savedOrder): Bill | null => {
    const content = isInCart ? {...cart, ...cartTotals} : savedOrder;
    if (!content) {
      return null;
    }
    const paidCents = savedOrder ? calculatePaidCents(savedOrder) : 0;
    const dueCents = Math.max(0, content.totalCents - paidCents);
    return {content, savedOrder, paidCents, dueCents};
  },
);

/** Returns the order's latest received payment, if this device took it. */
export function selectOwnLatestPayment(
  state: RootState,
  orderId: string,
): Payment | undefined {
  const order = selectRecord(state, 'order', orderId);
  const payment = order && getLatestPayment(order);
  return payment && payment.deviceId === selectDevice(state).id
    ? payment
    : undefined;
}

/** Returns the order that was most recently paid on this device. */
export const selectLastSale = createSelector(
  [selectOrders, selectDevice],
  (orders, device) =>
    sortBy(
      orders.filter(
        order =>
          isPaid(order) && getLatestPayment(order)?.deviceId === device.id,
      ),
      order => getSaleTime(order),
    ).at(-1),
);
