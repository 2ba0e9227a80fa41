import {createId} from '../src/domain/ids';
import {type Cart, createLine} from '../src/domain/orders/cart';
import {sendToKitchen} from '../src/domain/orders/kitchen';
import {createOrder} from '../src/domain/orders/order';
import {markPaidIfCovered} from '../src/domain/orders/payments';
import {
  listRefundableLines,
  type RefundedLines,
} from '../src/domain/orders/refundAmounts';
import {
  addRefunds,
  createRefund,
  draftSaleRefunds,
  type RefundDraft,
} from '../src/domain/orders/refunds';
import {tagRecords} from '../src/domain/tagRecords';
import type {Order, Payment, TypedRecord} from '../src/domain/types';
import {BAGEL, buildCart, buildContext, COFFEE} from './builders';

/** A held order of two bagels at 400: tax 71, total 871. */
export function buildOpenOrder(fields: Partial<Cart> = {}): Order {
  const lines = [createLine({...BAGEL, priceCents: 400}, {qty: 2})];
  return createOrder(buildCart({lines, ...fields}), '8.875', buildContext());
}

/** An unpaid order that was sent to the kitchen with a lead time of 30 minutes. */
export function buildKitchenOrder(fields: Partial<Cart> = {}): Order {
  return sendToKitchen(buildOpenOrder(fields), 30, buildContext());
}

/** Adds captured payments of any method. Each defaults to cash for the whole total. */
export function addTestPayments(
  order: Order,
  ...paymentFields: Partial<Payment>[]
): Order {
  const context = buildContext();
  const payments = paymentFields.map((fields): Payment => ({
    id: createId(),
    method: 'cash',
    status: 'captured',
    amountCents: order.totalCents,
    tipCents: 0,
    tenderedCents: null,
    providerRef: null,
    qrPayload: null,
    businessDate: context.businessDate,
    staffId: context.staffId,
    deviceId: context.deviceId,
    createdAt: context.now,
    ...fields,
  }));
  return markPaidIfCovered(
    {...order, payments: [...order.payments, ...payments]},
    context,
  );
}

/** An order of 871 with `paymentFields` as its payments. */
export function buildSale(...paymentFields: Partial<Payment>[]): Order {
  return addTestPayments(buildOpenOrder(), ...paymentFields);
}

/** A taxable line at 400 and an exempt one at 2400: tax 36, total 2836. */
export function buildMixedSale(...paymentFields: Partial<Payment>[]): Order {
  const lines = [
    createLine({...COFFEE, priceCents: 400}),
    createLine({...BAGEL, priceCents: 2400, taxClass: 'exempt'}),
  ];
  return addTestPayments(buildOpenOrder({lines}), ...paymentFields);
}

export function applyDrafts(
  order: Order,
  drafts: RefundDraft[],
  context = buildContext(),
): Order {
  return addRefunds(
    order,
    drafts.map(draft => createRefund(order, draft, context.staffId, context)),
    context,
  );
}

export function refundLines(
  order: Order,
  lines: RefundedLines = listRefundableLines(order),
): Order {
  return applyDrafts(order, draftSaleRefunds(order, lines, 'Quality'));
}

export function failPendingRefunds(order: Order): Order {
  return {
    ...order,
    reviewFlags: ['refund_failed'],
    refunds: order.refunds.map(refund =>
      refund.status === 'pending' ? {...refund, status: 'failed'} : refund,
    ),
  };
}

/** Returns the order as the server merges it after two offline devices each refunded `lines`. */
export function refundOnTwoDevices(order: Order, lines?: RefundedLines): Order {
  const firstVersion = refundLines(order, lines);
  return {
    ...firstVersion,
    refunds: [...firstVersion.refunds, ...refundLines(order, lines).refunds],
    reviewFlags: ['over_refunded'],
  };
}

export function buildOrderRecords(...orders: Order[]): TypedRecord[] {
  return tagRecords('order', orders);
}
