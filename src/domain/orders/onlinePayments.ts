import {deriveId} from '../ids';
import {getElapsedMs, MINUTE_MS} from '../time';
import type {Order, Payment} from '../types';
import type {Charge} from './payments';

export const PAYMENT_TIMEOUT_MS = 10 * MINUTE_MS;

export function listPendingPayments(order: Order | undefined): Payment[] {
  return order?.payments.filter(({status}) => status === 'pending') ?? [];
}

/** Returns 0 once the payment has timed out. */
export function calculateRemainingMs(payment: Payment, now: string): number {
  const elapsedMs = Math.max(0, getElapsedMs(payment.createdAt, now));
  return Math.max(0, PAYMENT_TIMEOUT_MS - elapsedMs);
}

/** Whether the customer can still pay `charge` through a payment that already exists. */
export function hasActivePayment(
  order: Order,
  charge: Charge,
  now: string,
): boolean {
  return listPendingPayments(order).some(
    payment =>
      payment.amountCents === charge.amountCents &&
      payment.tipCents === charge.tipCents &&
      calculateRemainingMs(payment, now) > 0,
  );
}

/** Returns the same id until the order gains a payment, so that a retry creates no second one. */
export function deriveNextPaymentId(
  order: Order,
  {amountCents, tipCents}: Charge,
): string {
  return deriveId(
    order.id,
    `payment ${order.payments.length} ${amountCents} ${tipCents}`,
  );
}
