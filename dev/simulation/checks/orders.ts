/** Checks each order's lines, money and number, without the app's arithmetic. */
import {groupBy, sumBy} from '../../../src/domain/collections';
import type {Order, OrderLine} from '../../../src/domain/types';
import {
  type LedgerEntry,
  type MoneyRow,
  negateAmounts,
  type OrderContent,
} from '../Ledger';
import type {SimulatedStore} from '../SimulatedStore';
import {listDifferences, reportProblems} from './violations';

export function calculateLineCents({
  unitPriceCents,
  modifiers,
  qty,
}: OrderLine): number {
  return (
    (unitPriceCents + sumBy(modifiers, modifier => modifier.priceDeltaCents)) *
    qty
  );
}

function formatContent({lines, totalCents}: OrderContent): string {
  return [
    totalCents,
    ...lines.flatMap(line => [
      line.id,
      line.itemId,
      line.qty,
      calculateLineCents(line),
    ]),
  ].join();
}

function wasFlagged(order: Order, flag: Order['reviewFlags'][number]): boolean {
  return order.reviewFlags.includes(flag) || order.reviewedAt !== null;
}

function listContentProblems(
  order: Order,
  {contents, removedLineIds}: LedgerEntry,
): string[] {
  if (!contents.map(formatContent).includes(formatContent(order))) {
    return ['The lines and total match no version that a cashier saved'];
  }
  return contents
    .flatMap(content => content.lines)
    .filter(
      ({id}) =>
        !removedLineIds.has(id) && !wasFlagged(order, 'discarded_lines'),
    )
    .filter(
      ({id, qty}) =>
        !order.lines.some(line => line.id === id && line.qty >= qty),
    )
    .map(({id}) => `Line ${id} was discarded without a review flag`);
}

function listTotalProblems(order: Order): string[] {
  const {lines, subtotalCents, discountCents, taxCents, totalCents} = order;
  const taxableLines = lines.filter(
    ({taxClass, modifiers}) =>
      taxClass === 'taxable' ||
      (taxClass === 'taxable_if_prepared' &&
        (order.type === 'dine_in' ||
          modifiers.some(modifier => modifier.isPreparation))),
  );
  const taxableCents = sumBy(
    taxableLines,
    line => calculateLineCents(line) - line.discountCents,
  );
  const taxRateMilliPct = Math.round(Number(order.taxRatePct) * 1000);
  return listDifferences(
    {subtotalCents, discountCents, taxCents, totalCents},
    {
      subtotalCents: sumBy(lines, calculateLineCents),
      discountCents: sumBy(lines, line => line.discountCents),
      taxCents: Math.floor((taxableCents * taxRateMilliPct + 50_000) / 100_000),
      totalCents: subtotalCents - discountCents + taxCents,
    },
    'order',
  );
}

function listMoneyRows({payments, refunds}: Order): MoneyRow[] {
  return [
    ...payments.filter(
      ({status}) => status === 'captured' || status === 'refunded',
    ),
    ...refunds.filter(({status}) => status !== 'failed').map(negateAmounts),
  ].map(({id, method, amountCents, tipCents, businessDate}) => ({
    id,
    method,
    amountCents,
    tipCents,
    businessDate,
  }));
}

/** An order that holds more or less money than it should must have reached a manager. */
function listBalanceProblems(order: Order): string[] {
  const refundedCents = sumBy(
    order.refunds.filter(
      ({kind, status}) => kind === 'sale' && status !== 'failed',
    ),
    refund => refund.amountCents,
  );
  const keptCents = sumBy(listMoneyRows(order), row => row.amountCents);
  if (order.state === 'open') {
    return keptCents > 0 && keptCents >= order.totalCents
      ? [`The order is open with ${keptCents} cents paid`]
      : [];
  }
  const priceCents = order.state === 'voided' ? 0 : order.totalCents;
  // A refund above its lines' value may be recovered from the customer's other payments.
  const mayHaveSurplusRefund =
    wasFlagged(order, 'over_refunded') || wasFlagged(order, 'discarded_lines');
  const isUnflaggedExcess =
    keptCents > priceCents - (mayHaveSurplusRefund ? 0 : refundedCents) &&
    !order.reviewFlags.includes('overpaid');
  const isUnflaggedShortfall =
    keptCents < Math.max(0, priceCents - refundedCents) &&
    !wasFlagged(order, 'over_refunded');
  return isUnflaggedExcess || isUnflaggedShortfall
    ? [
        `No review flag for keptCents ${keptCents}, priceCents ${priceCents}, refundedCents ${refundedCents}`,
      ]
    : [];
}

/** A sale's lines are frozen at a price that its payments covered, on the date of one of them. */
function listSaleProblems({
  state,
  payments,
  totalCents,
  paidDate,
}: Order): string[] {
  if (state === 'open' || state === 'voided') {
    return listDifferences(paidDate, null, 'paidDate');
  }
  return listDifferences(
    {
      isCovered: sumBy(payments, payment => payment.amountCents) >= totalCents,
      hasPaymentOnPaidDate: payments.some(
        ({businessDate}) => businessDate === paidDate,
      ),
    },
    {isCovered: true, hasPaymentOnPaidDate: true},
    'sale',
  );
}

export function checkOrders(store: SimulatedStore): void {
  for (const [key, {type, record}] of store.replica.records) {
    const entry = store.ledger.entries.get(key);
    if (type === 'order' && entry) {
      reportProblems(store, 'records', key, listContentProblems(record, entry));
      reportProblems(store, 'money', key, [
        ...listDifferences(
          Object.fromEntries(listMoneyRows(record).map(row => [row.id, row])),
          Object.fromEntries(entry.moneyRows),
          'moneyRows',
        ),
        ...listTotalProblems(record),
        ...listBalanceProblems(record),
        ...listSaleProblems(record),
      ]);
    }
  }
}

/** Each date's numbers must run from 1 without a gap or a duplicate, and must never change. */
export function checkNumbers(store: SimulatedStore): void {
  const {orderSummaries, previousRecords} = store.replica;
  for (const [date, orders] of groupBy(
    [...orderSummaries.values()],
    order => order.businessDate,
  )) {
    const numbers = new Set(orders.map(order => order.number));
    const problems = orders
      .map((_, index) => index + 1)
      .filter(number => !numbers.has(number))
      .map(
        number => `None of the ${orders.length} orders has number ${number}`,
      );
    reportProblems(store, 'numbers', date, problems);
  }
  for (const [key, {type, record}] of previousRecords) {
    if (type === 'order') {
      reportProblems(
        store,
        'numbers',
        key,
        listDifferences(
          orderSummaries.get(record.id)?.number,
          record.number,
          'number',
        ),
      );
    }
  }
}
