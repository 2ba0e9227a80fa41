/** How much each refund lowers sales. Mirrors server/reports/refunds.py. */
import {sumBy} from '../collections';
import {listRefunds, sumAmounts} from '../orders/balances';
import {calculateCumulativeValue} from '../orders/refundAmounts';
import type {Order, Refund} from '../types';

interface RunningTotal {
  netCents: number;
  taxableCents: number;
  taxCents: number;
}

interface SalesReduction extends RunningTotal {
  orderId: string;
}

/** Sums `refunds`. Several may hold a duplicate, so they are capped at their lines' value. */
function calculateRunningTotal(order: Order, refunds: Refund[]): RunningTotal {
  const value = calculateCumulativeValue({...order, refunds}, []);
  const sums = {
    amountCents: sumAmounts(refunds),
    taxCents: sumBy(refunds, refund => refund.taxCents),
  };
  const isCapped = refunds.length > 1 && sums.amountCents >= value.amountCents;
  const {amountCents, taxCents} = isCapped ? value : sums;
  const netCents = amountCents - taxCents;
  return {
    netCents,
    taxableCents: Math.min(netCents, value.taxableCents),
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
