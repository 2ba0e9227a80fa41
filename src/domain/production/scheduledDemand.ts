import {getKitchenTime} from '../orders/kitchen';
import {listUnrefundedLines} from '../orders/refundAmounts';
import {getBusinessDate, type StoreCalendar} from '../time';
import type {Order} from '../types';
import {countStockUse} from './stock';

function isAwaitingKitchen(order: Order, now: string): boolean {
  const kitchenTime = getKitchenTime(order);
  return (
    (order.state === 'open' || order.state === 'paid') &&
    (kitchenTime === null || kitchenTime > now)
  );
}

/** Returns, by item id, the pieces that orders due on `dueDate` have yet to take from stock. */
export function countScheduledDemand(
  orders: Order[],
  dueDate: string,
  calendar: StoreCalendar,
  now: string,
): Map<string, number> {
  return countStockUse(
    orders
      .filter(
        order =>
          order.dueAt !== null &&
          isAwaitingKitchen(order, now) &&
          getBusinessDate(order.dueAt, calendar) === dueDate,
      )
      .flatMap(listUnrefundedLines),
  );
}
