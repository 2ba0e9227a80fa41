import {groupBy, sortBy, sumBy} from '../collections';
import type {MenuItem, Order, OrderLine} from '../types';
import {listUnrefundedLines} from './refundAmounts';

export interface ItemTotal {
  itemId: string;
  name: string;
  isBaked: boolean;
  qty: number;
  /** The part of `qty` that was chosen as an option, such as the bagels in a dozen. */
  optionQty: number;
}

function listItemUses({
  itemId,
  nameSnapshot,
  qty,
  modifiers,
}: OrderLine): Omit<ItemTotal, 'isBaked'>[] {
  return [
    {itemId, name: nameSnapshot, qty, optionQty: 0},
    ...modifiers.flatMap(({stockItemId, name}) =>
      stockItemId ? {itemId: stockItemId, name, qty, optionQty: qty} : [],
    ),
  ];
}

/** Adds up the items of `orders`, the largest quantity first. */
export function listItemTotals(
  orders: Order[],
  itemsById: ReadonlyMap<string, MenuItem>,
): ItemTotal[] {
  const usesByItemId = groupBy(
    orders.flatMap(listUnrefundedLines).flatMap(listItemUses),
    use => use.itemId,
  );
  const totals = [...usesByItemId].map(([itemId, uses]) => ({
    itemId,
    name: itemsById.get(itemId)?.name ?? uses[0].name,
    isBaked: itemsById.get(itemId)?.bakedProduct ?? false,
    qty: sumBy(uses, use => use.qty),
    optionQty: sumBy(uses, use => use.optionQty),
  }));
  return sortBy(totals, total => -total.qty);
}
