import {sortBy} from '../collections';
import {isUnfinished} from '../orders/order';
import {isPaid} from '../orders/payments';
import type {Order} from '../types';

/** Returns the unfinished orders, unpaid ones first, except pickups due after `dayEnd`. */
export function listClosingOrders(orders: Order[], dayEnd: string): Order[] {
  const dueOrders = orders.filter(
    order =>
      isUnfinished(order) && (order.dueAt === null || order.dueAt <= dayEnd),
  );
  return sortBy(
    sortBy(dueOrders, order => order.createdAt),
    order => Number(isPaid(order)),
  );
}

/** Whether an unfinished order may be completed in bulk: it is paid, and not due after `now`. */
export function canHandOffInBulk(order: Order, now: string): boolean {
  return isPaid(order) && (order.dueAt === null || order.dueAt <= now);
}
