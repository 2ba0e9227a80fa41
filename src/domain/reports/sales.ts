import {groupBy, sortBy, sumBy} from '../collections';
import {divideRoundingHalfUp} from '../decimal';
import {getSaleTime} from '../orders/order';
import {calculateLineTotalCents, countUnits} from '../orders/totals';
import {getLocalHour} from '../time';
import type {MenuItem, Order} from '../types';
import {listSalesReductions} from './salesReductions';
import type {HourSales, ItemSales, SalesTotals} from './types';

export function listSales(orders: Order[], date: string): Order[] {
  return orders.filter(order => order.paidDate === date);
}

export function calculateSalesTotals(
  orders: Order[],
  date: string,
): SalesTotals {
  const sales = listSales(orders, date);
  const reductions = listSalesReductions(orders, date);
  const grossCents = sumBy(sales, order => order.subtotalCents);
  const discountCents = sumBy(sales, order => order.discountCents);
  const refundCents = sumBy(reductions, reduction => reduction.netCents);
  const refundTaxCents = sumBy(reductions, reduction => reduction.taxCents);
  return {
    grossCents,
    discountCents,
    refundCents,
    netCents: grossCents - discountCents - refundCents,
    taxCents: sumBy(sales, order => order.taxCents) - refundTaxCents,
    refundTaxCents,
    orderCount: sales.length,
  };
}

export function calculateAverageTicketCents({
  grossCents,
  orderCount,
}: SalesTotals): number {
  return divideRoundingHalfUp(grossCents, Math.max(1, orderCount));
}

/** Returns the hours of the store's clock that have a sale, from 0 to 23. */
export function listHourSales(sales: Order[], timeZone: string): HourSales[] {
  const salesByHour = groupBy(sales, order =>
    getLocalHour(getSaleTime(order), timeZone),
  );
  const rows = [...salesByHour].map(([hour, orders]) => ({
    hour,
    grossCents: sumBy(orders, order => order.subtotalCents),
    orderCount: orders.length,
  }));
  return sortBy(rows, row => row.hour);
}

/** Sorts by descending value. Like the server, it breaks ties by `itemId`. */
export function rankItemRows<Row extends {itemId: string}>(
  rows: Row[],
  getValue: (row: Row) => number,
): Row[] {
  return sortBy(
    sortBy(rows, row => row.itemId),
    row => -getValue(row),
  );
}

export function listItemSales(
  sales: Order[],
  itemsById: ReadonlyMap<string, MenuItem>,
): ItemSales[] {
  const linesByItemId = groupBy(
    sales.flatMap(order => order.lines),
    line => line.itemId,
  );
  const rows = [...linesByItemId].map(([itemId, lines]) => ({
    itemId,
    name: itemsById.get(itemId)?.name ?? lines[0].nameSnapshot,
    qty: countUnits(lines),
    grossCents: sumBy(lines, calculateLineTotalCents),
  }));
  return rankItemRows(rows, row => row.grossCents);
}
