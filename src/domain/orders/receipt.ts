/** The content of a receipt as plain text rows, independent of where it is rendered. */
import {sumBy} from '../collections';
import {listModifierNames} from '../menu/modifiers';
import {formatMoney} from '../money';
import {joinDetails} from '../text';
import {formatDateTime} from '../time';
import type {Currency, Order, OrderLine, Refund, Store} from '../types';
import {
  calculateDueCents,
  listReceivedPayments,
  listRefunds,
  sumTips,
} from './balances';
import {isCorrectionReversal} from './corrections';
import {describeDiscount} from './discounts';
import {
  formatLineName,
  formatTaxLabel,
  ORDER_STATE_LABELS,
  ORDER_TYPE_LABELS,
  PAYMENT_METHOD_LABELS,
} from './labels';
import {describeProvisionalNumber, formatOrderNumber} from './numbers';
import {getSaleTime, isUnfinished} from './order';
import {calculateChangeCents, calculateChargeCents} from './payments';
import {calculateLineDiscountCents, calculateLineTotalCents} from './totals';
import {buildTrackingUrl} from './tracking';

/** An amount with its label, or a detail of the row above it. */
export type ReceiptRow =
  | {kind: 'item' | 'amount' | 'total'; label: string; value: string}
  | {kind: 'detail'; label: string};

export interface Receipt {
  title: string;
  headerLines: string[];
  /** Lines, totals, tenders and refunds. An empty section is omitted. */
  sections: ReceiptRow[][];
  /** The content of the QR code, or null once there is nothing left to follow. */
  tracking: {url: string; caption: string} | null;
}

/** Returns no row for an amount of zero. */
function buildAmountRows(
  label: string,
  cents: number,
  currency: Currency,
): ReceiptRow[] {
  return cents === 0
    ? []
    : [{kind: 'amount', label, value: formatMoney(cents, currency)}];
}

function buildDetailRows(labels: (string | false | null)[]): ReceiptRow[] {
  return labels.flatMap(label => (label ? [{kind: 'detail', label}] : []));
}

function buildLineRows(line: OrderLine, currency: Currency): ReceiptRow[] {
  const discount = formatMoney(calculateLineDiscountCents(line), currency);
  return [
    {
      kind: 'item',
      label: formatLineName(line),
      value: formatMoney(calculateLineTotalCents(line), currency),
    },
    ...buildDetailRows([
      listModifierNames(line.modifiers).join(', '),
      line.note && `“${line.note}”`,
      line.discount && `${line.discount.name}: ${discount} off`,
    ]),
  ];
}

function buildTotalRows(order: Order, currency: Currency): ReceiptRow[] {
  const lineDiscountCents = sumBy(order.lines, calculateLineDiscountCents);
  return [
    {
      kind: 'amount',
      label: 'Subtotal',
      value: formatMoney(order.subtotalCents, currency),
    },
    ...buildAmountRows('Item discounts', -lineDiscountCents, currency),
    ...(order.discount
      ? buildAmountRows(
          describeDiscount(order.discount, currency),
          lineDiscountCents - order.discountCents,
          currency,
        )
      : []),
    {
      kind: 'amount',
      label: formatTaxLabel(order, currency),
      value: formatMoney(order.taxCents, currency),
    },
    {
      kind: 'total',
      label: 'Total',
      value: formatMoney(order.totalCents, currency),
    },
  ];
}

/** A tender shows all that the customer handed over: total + tip = tenders − change. */
function buildTenderRows(order: Order, currency: Currency): ReceiptRow[] {
  const payments = listReceivedPayments(order);
  return [
    ...buildAmountRows(
      'Tip',
      sumTips(payments) - sumTips(listRefunds(order, 'reversal')),
      currency,
    ),
    ...payments.flatMap(payment => [
      ...buildAmountRows(
        PAYMENT_METHOD_LABELS[payment.method],
        payment.tenderedCents ?? calculateChargeCents(payment),
        currency,
      ),
      ...buildAmountRows('Change', calculateChangeCents(payment), currency),
    ]),
    ...buildAmountRows('Still due', calculateDueCents(order), currency),
  ];
}

function listRefundedItems(order: Order, refund: Refund): string[] {
  return order.lines.flatMap(line =>
    refund.lines
      .filter(({lineId}) => lineId === line.id)
      .map(({qty}) => formatLineName({...line, qty})),
  );
}

function buildRefundRows(order: Order, currency: Currency): ReceiptRow[] {
  return listRefunds(order).flatMap(refund => [
    {
      kind: 'amount',
      label: joinDetails(
        refund.kind === 'sale' ? 'Refund' : 'Returned',
        PAYMENT_METHOD_LABELS[refund.method],
        refund.status === 'pending' && 'Pending',
      ),
      value: formatMoney(-calculateChargeCents(refund), currency),
    },
    ...buildDetailRows([
      listRefundedItems(order, refund).join(', '),
      refund.reason,
    ]),
  ]);
}

function buildHeaderLines(order: Order, timeZone: string): string[] {
  const hasNotableState = ['open', 'voided', 'refunded'].includes(order.state);
  return [
    joinDetails(
      `Order ${formatOrderNumber(order)}`,
      describeProvisionalNumber(order),
      hasNotableState && ORDER_STATE_LABELS[order.state],
    ),
    joinDetails(ORDER_TYPE_LABELS[order.type], order.customerName),
    formatDateTime(getSaleTime(order), timeZone),
    ...(order.dueAt ? [`Pickup ${formatDateTime(order.dueAt, timeZone)}`] : []),
  ];
}

/** A wrong tender and its reversal moved no money, and would read as a second payment. */
function omitCorrectedTenders(order: Order): Order {
  const reversals = order.refunds.filter(isCorrectionReversal);
  return {
    ...order,
    payments: order.payments.filter(
      ({id}) => !reversals.some(({paymentId}) => paymentId === id),
    ),
    refunds: order.refunds.filter(refund => !reversals.includes(refund)),
  };
}

export function buildReceipt(
  order: Order,
  {name, currency, timeZone}: Pick<Store, 'name' | 'currency' | 'timeZone'>,
  serverUrl: string,
): Receipt {
  const correctedOrder = omitCorrectedTenders(order);
  return {
    title: name,
    headerLines: buildHeaderLines(order, timeZone),
    sections: [
      order.lines.flatMap(line => buildLineRows(line, currency)),
      buildTotalRows(order, currency),
      buildTenderRows(correctedOrder, currency),
      buildRefundRows(correctedOrder, currency),
    ].filter(rows => rows.length > 0),
    tracking: isUnfinished(order)
      ? {
          url: buildTrackingUrl(serverUrl, order.id),
          caption: 'Scan to follow your order',
        }
      : null,
  };
}
