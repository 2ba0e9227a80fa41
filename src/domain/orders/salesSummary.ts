import {sumBy} from '../collections';
import {divideRoundingHalfUp} from '../decimal';
import type {Order} from '../types';
import {isLaterState} from './order';

export interface SalesSummary {
  /** Line totals, before tax. */
  grossCents: number;
  orderCount: number;
  averageTicketCents: number;
}

export function summarizeSales(orders: Order[]): SalesSummary {
  const sales = orders.filter(order => isLaterState(order.state, 'voided'));
  const grossCents = sumBy(sales, order => order.subtotalCents);
  return {
    grossCents,
    orderCount: sales.length,
    averageTicketCents: divideRoundingHalfUp(
      grossCents,
      Math.max(1, sales.length),
    ),
  };
}
