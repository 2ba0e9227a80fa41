/** A manager's repairs to an order's money and review flags. */
import {createId, deriveId} from '../ids';
import {getTimestampAfter} from '../time';
import type {ActionContext, Order, Payment, Refund} from '../types';
import {listRefunds} from './balances';
import {addPayment, calculateChargeCents, type Charge} from './payments';
import {calculateBalanceCents, calculateTipBalanceCents} from './refundAmounts';

export type CounterMethod = Exclude<Payment['method'], 'online'>;

function buildExactTender(method: CounterMethod, charge: Charge) {
  return {
    method,
    amountCents: charge.amountCents,
    tipCents: charge.tipCents,
    tenderedCents: method === 'cash' ? calculateChargeCents(charge) : null,
  };
}

export function getOtherMethod(payment: Payment): CounterMethod {
  return payment.method === 'cash' ? 'card' : 'cash';
}

function getCorrectionReversalId(paymentId: string): string {
  return deriveId(paymentId, 'correction-reversal');
}

export function isCorrectionReversal(refund: Refund): boolean {
  return refund.id === getCorrectionReversalId(refund.paymentId);
}

export function canCorrectTender(order: Order, payment: Payment): boolean {
  return (
    payment.method !== 'online' &&
    payment.amountCents > 0 &&
    !listRefunds(order).some(refund => refund.paymentId === payment.id)
  );
}

/**
 * Replaces a cash payment with a card payment, or the reverse. Both new rows have derived
 * ids, so two devices make one correction, and keep the payment's date, time and device,
 * so that its drawer comes out right.
 */
export function correctTender(
  order: Order,
  payment: Payment,
  approvedById: string,
  {staffId}: ActionContext,
): Order {
  if (!canCorrectTender(order, payment)) {
    return order;
  }
  const reversal: Refund = {
    id: getCorrectionReversalId(payment.id),
    paymentId: payment.id,
    kind: 'reversal',
    method: payment.method,
    status: 'completed',
    amountCents: payment.amountCents,
    tipCents: payment.tipCents,
    taxCents: 0,
    lines: [],
    reason: `Corrected to ${getOtherMethod(payment)}`,
    businessDate: payment.businessDate,
    createdAt: payment.createdAt,
    deviceId: payment.deviceId,
    staffId,
    approvedById,
  };
  const replacement: Payment = {
    ...payment,
    ...buildExactTender(getOtherMethod(payment), payment),
    id: deriveId(payment.id, 'correction-payment'),
  };
  return {
    ...order,
    payments: [...order.payments, replacement],
    refunds: [...order.refunds, reversal],
  };
}

/**
 * Returns the flags that still need a manager. The overpaid flag counts only while there is an
 * excess: it may have been returned offline, or be the repayment of an over-refund.
 */
export function listReviewFlags(order: Order): Order['reviewFlags'] {
  return order.reviewFlags.filter(
    flag => flag !== 'overpaid' || calculateBalanceCents(order) > 0,
  );
}

/** Clears all of the order's review flags. */
export function markReviewed(
  order: Order,
  managerId: string,
  {now}: ActionContext,
): Order {
  return {
    ...order,
    reviewFlags: [],
    reviewedAt: getTimestampAfter(order.reviewedAt ?? undefined, now),
    reviewedById: managerId,
  };
}

/** Returns what an over-refunded order gave back beyond what it should have. */
export function calculateShortfall(order: Order): Charge {
  return {
    amountCents:
      order.state === 'open' ? 0 : Math.max(0, -calculateBalanceCents(order)),
    tipCents: Math.max(0, -calculateTipBalanceCents(order)),
  };
}

/** Records that the customer paid the shortfall back. */
export function collectShortfall(
  order: Order,
  method: CounterMethod,
  context: ActionContext,
): Order {
  const shortfall = calculateShortfall(order);
  return calculateChargeCents(shortfall) === 0
    ? order
    : addPayment(
        order,
        {id: createId(), ...buildExactTender(method, shortfall)},
        context,
      );
}
