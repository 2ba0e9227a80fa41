/** What a refund is worth. Amounts include tax and exclude tips. */
import {sumBy} from '../collections';
import {divideRoundingHalfUp} from '../decimal';
import type {Order, OrderLine, Refund} from '../types';
import {
  calculatePaidCents,
  listReceivedPayments,
  listRefunds,
  sumAmounts,
  sumTips,
} from './balances';
import {isPaid} from './payments';
import {calculateNetLineCents, isLineTaxable} from './totals';

export type RefundedLines = Refund['lines'];
type RefundAmounts = Pick<Refund, 'amountCents' | 'taxCents' | 'tipCents'>;

function countLineQty(lines: RefundedLines, lineId: string): number {
  return sumBy(lines, line => (line.lineId === lineId ? line.qty : 0));
}

function listRefundedLines(order: Order): RefundedLines {
  return listRefunds(order, 'sale').flatMap(refund => refund.lines);
}

export function getRefundableQty(order: Order, line: OrderLine): number {
  return Math.max(
    0,
    line.qty - countLineQty(listRefundedLines(order), line.id),
  );
}

/** Returns what the customer is still to get. Only `qty` is reduced, not the lines' amounts. */
export function listUnrefundedLines(order: Order): OrderLine[] {
  return order.lines
    .map(line => ({...line, qty: getRefundableQty(order, line)}))
    .filter(({qty}) => qty > 0);
}

export function listRefundableLines(order: Order): RefundedLines {
  return listUnrefundedLines(order).map(({id, qty}) => ({lineId: id, qty}));
}

/**
 * Returns the value of the units refunded so far plus `addedLines`. Each line's running
 * total is rounded, not each refund, so its refunds add up to exactly its price and tax.
 */
export function calculateCumulativeValue(
  order: Order,
  addedLines: RefundedLines,
): Omit<RefundAmounts, 'tipCents'> & {taxableCents: number} {
  const lines = [...listRefundedLines(order), ...addedLines];
  const sumShares = (getLineCents: (line: OrderLine) => number) =>
    sumBy(order.lines, line =>
      divideRoundingHalfUp(
        getLineCents(line) * Math.min(line.qty, countLineQty(lines, line.id)),
        line.qty,
      ),
    );
  const taxCents = sumShares(line => line.taxCents);
  return {
    amountCents: sumShares(calculateNetLineCents) + taxCents,
    taxCents,
    taxableCents: sumShares(line =>
      isLineTaxable(line, order.type) ? calculateNetLineCents(line) : 0,
    ),
  };
}

/** Returns the part of the sale refunds that exceeds the value of their lines. */
function calculateSurplusRefundCents(order: Order): number {
  return Math.max(
    0,
    sumAmounts(listRefunds(order, 'sale')) -
      calculateCumulativeValue(order, []).amountCents,
  );
}

/** Returns what the store holds beyond what it should keep: positive if overpaid, negative if short. */
export function calculateBalanceCents(order: Order): number {
  const owedCents = order.state === 'voided' ? 0 : order.totalCents;
  return (
    calculatePaidCents(order) - owedCents - calculateSurplusRefundCents(order)
  );
}

/** Returns the tips received less the tips returned. */
export function calculateTipBalanceCents(order: Order): number {
  return sumTips(listReceivedPayments(order)) - sumTips(listRefunds(order));
}

/** Returns the sale refunds, less any surplus that the customer has paid back. */
function calculateRefundedCents(order: Order): number {
  const collectedCents = Math.min(
    calculateSurplusRefundCents(order),
    Math.max(0, calculatePaidCents(order) - order.totalCents),
  );
  return sumAmounts(listRefunds(order, 'sale')) - collectedCents;
}

/** Returns what refunding `lines` gives back. Tips go back with the last of the order. */
export function calculateRefundAmounts(
  order: Order,
  lines: RefundedLines,
): RefundAmounts {
  const value = calculateCumulativeValue(order, lines);
  const amountCents = Math.max(
    0,
    value.amountCents - calculateRefundedCents(order),
  );
  const refundedTaxCents = sumBy(
    listRefunds(order, 'sale'),
    refund => refund.taxCents,
  );
  return {
    amountCents,
    taxCents: Math.min(
      amountCents,
      Math.max(0, value.taxCents - refundedTaxCents),
    ),
    tipCents:
      value.amountCents === order.totalCents
        ? Math.max(0, calculateTipBalanceCents(order))
        : 0,
  };
}

export function isRefundable(order: Order): boolean {
  return (
    isPaid(order) &&
    order.state !== 'refunded' &&
    (listRefundableLines(order).length > 0 ||
      calculateRefundedCents(order) < order.totalCents)
  );
}
