/** Sums over an order's payments and refunds. Amounts exclude tips unless named for them. */
import {sumBy} from '../collections';
import type {Order, Payment, Refund} from '../types';

export function sumAmounts(movements: (Payment | Refund)[]): number {
  return sumBy(movements, movement => movement.amountCents);
}

export function sumTips(movements: (Payment | Refund)[]): number {
  return sumBy(movements, movement => movement.tipCents);
}

export function listReceivedPayments(order: Order): Payment[] {
  return order.payments.filter(
    ({status}) => status === 'captured' || status === 'refunded',
  );
}

/** Returns the pending and completed refunds. A failed one moved no money. */
export function listRefunds(order: Order, kind?: Refund['kind']): Refund[] {
  return order.refunds.filter(
    refund => refund.status !== 'failed' && (!kind || refund.kind === kind),
  );
}

/** Returns the money received less reversals. Sale refunds do not reduce it. */
export function calculatePaidCents(order: Order): number {
  return (
    sumAmounts(listReceivedPayments(order)) -
    sumAmounts(listRefunds(order, 'reversal'))
  );
}

export function calculateDueCents(order: Order): number {
  return order.state === 'open'
    ? Math.max(0, order.totalCents - calculatePaidCents(order))
    : 0;
}
