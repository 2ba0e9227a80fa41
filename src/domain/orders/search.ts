import {sortBy} from '../collections';
import {matchesQuery} from '../text';
import type {Order} from '../types';

const MIN_PHONE_QUERY_DIGITS = 4;
// Any digits before these are a country code, which a saved number may lack.
const MAX_PHONE_QUERY_DIGITS = 10;

function extractDigits(text: string): string {
  return text.replace(/\D/g, '');
}

function matchesPhoneQuery(phone: string, query: string): boolean {
  const digits = extractDigits(query).slice(-MAX_PHONE_QUERY_DIGITS);
  return (
    digits.length >= MIN_PHONE_QUERY_DIGITS &&
    !/[#a-z]/i.test(query) &&
    extractDigits(phone).includes(digits)
  );
}

/** Matches a number ("146", "#146"), a provisional number ("L3"), a name or a phone, as the server does. */
export function matchesOrderQuery(order: Order, query: string): boolean {
  const digits = extractDigits(query);
  return (
    matchesQuery(order.customerName ?? '', query) ||
    (/^#?\d+$/.test(query) && order.number === Number(digits)) ||
    (/^l\d+$/i.test(query) && order.provisionalNumber === Number(digits)) ||
    matchesPhoneQuery(order.customerPhone ?? '', query)
  );
}

/** Orders of the same instant follow their numbers. */
export function sortNewestFirst(orders: Order[]): Order[] {
  return sortBy(
    sortBy(orders, order => order.number ?? Infinity),
    order => order.businessDate + order.createdAt,
  ).reverse();
}
