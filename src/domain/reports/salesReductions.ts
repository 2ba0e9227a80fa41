/** How much each refund lowers sales. Mirrors server/reports/refunds.py. */
import {sumBy} from '../collections';
import {allocateCents} from '../orders/allocation';
import {listRefunds, sumAmounts} from '../orders/balances';
import {calculateCumulativeValue} from '../orders/refundAmounts';
import type {Order, Refund} from '../types';

type RefundedValue = ReturnType<typeof calculateCumulativeValue>;

interface RunningTotal {
  netCents: number;
  taxableCents: number;
  taxCents: number;
}

interface SalesReduction extends RunningTotal {
  orderId: string;
}

function hasLines(refund: Refund): boolean {
  return refund.lines.length > 0;
}

function calculateLinesValue(order: Order, refunds: Refund[]): RefundedValue {
  return calculateCumulativeValue(
    {...order, refunds: []},
    refunds.flatMap(refund => refund.lines),
  );
}

/**
 * Returns the value of the refunded lines without and with those that `refunds` may cover only
 * in part: the newest ones or, if the first row of a split refund has failed, that row's.
 */
function calculateValueRange(
  order: Order,
  refunds: Refund[],
): [RefundedValue, RefundedValue] {
  const value = calculateLinesValue(order, refunds);
  if (sumAmounts(refunds) <= value.amountCents || refunds.every(hasLines)) {
    return [
      calculateLinesValue(order, refunds.filter(hasLines).slice(0, -1)),
      value,
    ];
  }
  const failedRefunds = order.refunds.filter(({status}) => status === 'failed');
  return [value, calculateLinesValue(order, [...refunds, ...failedRefunds])];
}

/** Lines that are refunded in part count as taxable in proportion, like their tax. */
function interpolateTaxableCents(
  netCents: number,
  lower: RefundedValue,
  upper: RefundedValue,
): number {
  const lowerNetCents = lower.amountCents - lower.taxCents;
  const rangeCents = upper.amountCents - upper.taxCents - lowerNetCents;
  const taxableRangeCents = upper.taxableCents - lower.taxableCents;
  const [shareCents] = allocateCents(
    Math.min(rangeCents, Math.max(0, netCents - lowerNetCents)),
    [taxableRangeCents, rangeCents - taxableRangeCents],
  );
  return Math.min(netCents, lower.taxableCents + shareCents);
}

/** Sums `refunds`. Several may hold a duplicate, so they are capped at their lines' value. */
function calculateRunningTotal(order: Order, refunds: Refund[]): RunningTotal {
  const [lower, upper] = calculateValueRange(order, refunds);
  const sums = {
    amountCents: sumAmounts(refunds),
    taxCents: sumBy(refunds, refund => refund.taxCents),
  };
  const isCapped = refunds.length > 1 && sums.amountCents >= upper.amountCents;
  const {amountCents, taxCents} = isCapped ? upper : sums;
  const netCents = amountCents - taxCents;
  return {
    netCents,
    taxableCents: interpolateTaxableCents(netCents, lower, upper),
    taxCents,
  };
}

export function listSalesReductions(
  orders: Order[],
  date: string,
): SalesReduction[] {
  return orders.flatMap(order =>
    listRefunds(order, 'sale').flatMap((refund, index, refunds) => {
      if (refund.businessDate !== date) {
        return [];
      }
      const before = calculateRunningTotal(order, refunds.slice(0, index));
      const after = calculateRunningTotal(order, refunds.slice(0, index + 1));
      return {
        orderId: order.id,
        netCents: after.netCents - before.netCents,
        taxableCents: after.taxableCents - before.taxableCents,
        taxCents: after.taxCents - before.taxCents,
      };
    }),
  );
}
