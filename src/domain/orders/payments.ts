import {sortBy} from '../collections';
import type {ActionContext, Order, Payment} from '../types';
import {calculateDueCents, listReceivedPayments} from './balances';
import {isLaterState, moveOrder} from './order';

/** What the customer is asked for in one payment. */
export type Charge = Pick<Payment, 'amountCents' | 'tipCents'>;

/** A payment that the device records itself. Only the server records an online one. */
export interface Tender extends Charge, Pick<Payment, 'id' | 'tenderedCents'> {
  method: 'cash' | 'card';
}

export function calculateChargeCents({amountCents, tipCents}: Charge): number {
  return amountCents + tipCents;
}

export function isPaid(order: Order): boolean {
  return isLaterState(order.state, 'voided');
}

export function getLatestPayment(order: Order): Payment | undefined {
  return sortBy(listReceivedPayments(order), payment => payment.createdAt).at(
    -1,
  );
}

/** Adds the payment, unless the order already has one with `tender.id`. */
export function addPayment(
  order: Order,
  tender: Tender,
  context: ActionContext,
): Order {
  const {method, tenderedCents, amountCents, tipCents} = tender;
  if (
    method === 'cash' &&
    (tenderedCents ?? 0) < calculateChargeCents(tender)
  ) {
    throw new RangeError(
      `tenderedCents (${tenderedCents}) is less than amountCents (${amountCents}) plus tipCents (${tipCents})`,
    );
  }
  if (order.payments.some(({id}) => id === tender.id)) {
    return order;
  }
  const payment: Payment = {
    ...tender,
    status: 'captured',
    providerRef: null,
    qrPayload: null,
    businessDate: context.businessDate,
    staffId: context.staffId,
    deviceId: context.deviceId,
    createdAt: context.now,
  };
  return markPaidIfCovered(
    {...order, payments: [...order.payments, payment]},
    context,
  );
}

/** An open order that owes nothing becomes paid and catches up with the kitchen. */
export function markPaidIfCovered(order: Order, context: ActionContext): Order {
  if (order.state !== 'open' || calculateDueCents(order) > 0) {
    return order;
  }
  let paidOrder = moveOrder(
    {...order, paidDate: context.businessDate},
    'paid',
    context,
  );
  if (order.kitchenState === 'in_progress' || order.kitchenState === 'ready') {
    paidOrder = moveOrder(paidOrder, 'in_progress', context);
    paidOrder = moveOrder(paidOrder, order.kitchenState, context);
  }
  return paidOrder;
}

export function calculateChangeCents({
  tenderedCents,
  amountCents,
  tipCents,
}: Payment): number {
  return tenderedCents === null ? 0 : tenderedCents - amountCents - tipCents;
}
