import {sortBy} from '../collections';
import {getFirstName, joinDetails} from '../text';
import type {Order} from '../types';
import {getReadyTime} from './kitchen';
import {
  describeProvisionalNumber,
  formatOrderNumber,
  hasNumber,
} from './numbers';

/** All that customers see of an order. */
export interface PickupEntry {
  id: string;
  number: string;
  detail: string;
}

/** Returns null for a phone number or an e-mail address that was typed as the name. */
function getPublicName(customerName: string | null): string | null {
  const firstName = getFirstName((customerName ?? '').replace(/[,;/(]/g, ' '));
  return /[\d@]/.test(firstName) ? null : firstName;
}

export function listPickupEntries(orders: Order[]): PickupEntry[] {
  return orders.filter(hasNumber).map(order => ({
    id: order.id,
    number: formatOrderNumber(order),
    // A receipt from an outage has only the provisional number.
    detail: joinDetails(
      order.number !== null && describeProvisionalNumber(order),
      getPublicName(order.customerName),
    ),
  }));
}

export function sortLatestReadyFirst(orders: Order[]): Order[] {
  return sortBy(orders, order => getReadyTime(order) ?? '').reverse();
}
