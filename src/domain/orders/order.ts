import {createId} from '../ids';
import {getTimestampAfter} from '../time';
import type {ActionContext, Order, OrderState} from '../types';
import type {Cart} from './cart';
import {calculateTotals} from './totals';

/** In merge order: an order only ever moves to a later state. */
const ORDER_STATES: OrderState[] = [
  'open',
  'voided',
  'paid',
  'in_progress',
  'ready',
  'completed',
  'refunded',
];

export function isLaterState(
  state: OrderState,
  otherState: OrderState,
): boolean {
  return ORDER_STATES.indexOf(state) > ORDER_STATES.indexOf(otherState);
}

export function isUnfinished({state}: Order): boolean {
  return state !== 'voided' && isLaterState('completed', state);
}

/** Returns the time at which the order reached `state`, or null if it has not. */
export function getStateTime(order: Order, state: OrderState): string | null {
  return order.events.find(event => event.toState === state)?.at ?? null;
}

/** Returns when the order was paid or, until then, when it was created. */
export function getSaleTime(order: Order): string {
  return getStateTime(order, 'paid') ?? order.createdAt;
}

function buildContent(
  {orderId, editIds, ...content}: Cart,
  taxRatePct: string,
) {
  return {
    ...content,
    ...calculateTotals(content, taxRatePct),
    id: orderId,
    editIds: [...editIds, createId()],
  };
}

export function createOrder(
  cart: Cart,
  taxRatePct: string,
  context: ActionContext,
): Order {
  return {
    ...buildContent(cart, taxRatePct),
    linesUpdatedAt: context.now,
    number: null,
    provisionalNumber: null,
    provisionalDeviceName: null,
    businessDate: context.businessDate,
    paidDate: null,
    state: 'open',
    kitchenState: 'unsent',
    kitchenAt: null,
    kitchenReadyAt: null,
    payments: [],
    refunds: [],
    events: [],
    reviewFlags: [],
    reviewedAt: null,
    reviewedById: null,
    createdBy: context.staffId,
    createdAt: context.now,
  };
}

/** Replaces an open order's content with the cart's. The order keeps its tax rate. */
export function editOrder(
  order: Order,
  cart: Cart,
  {now}: ActionContext,
): Order {
  return {
    ...order,
    ...buildContent(cart, order.taxRatePct),
    linesUpdatedAt: getTimestampAfter(order.linesUpdatedAt, now),
  };
}

/** Moves the order to `toState` and logs the event. Returns `order` itself if that is not forward. */
export function moveOrder(
  order: Order,
  toState: OrderState,
  context: ActionContext,
): Order {
  if (!isLaterState(toState, order.state)) {
    return order;
  }
  const event = {
    id: createId(),
    fromState: order.state,
    toState,
    staffId: context.staffId,
    at: context.now,
  };
  return {...order, state: toState, events: [...order.events, event]};
}
