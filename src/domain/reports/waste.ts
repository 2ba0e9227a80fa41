import {sumBy} from '../collections';
import type {BakeBatch, MenuItem, StockCount} from '../types';
import {rankItemRows} from './sales';
import type {ProductWaste} from './types';

const UNKNOWN_ITEM_NAME = 'Removed item';

export interface WasteRecords {
  stockCounts: StockCount[];
  bakeBatches: BakeBatch[];
  itemsById: ReadonlyMap<string, MenuItem>;
}

/** Returns the products with logged waste or oven losses, largest quantity first. */
export function listProductWaste(
  {stockCounts, bakeBatches, itemsById}: WasteRecords,
  date: string,
): ProductWaste[] {
  const entries = stockCounts.filter(entry => entry.date === date);
  const bakes = bakeBatches.filter(
    bake => bake.state === 'done' && bake.businessDate === date,
  );
  const itemIds = new Set([...entries, ...bakes].map(({itemId}) => itemId));
  const rows = [...itemIds].map(itemId => {
    const itemEntries = entries.filter(entry => entry.itemId === itemId);
    const itemBakes = bakes.filter(bake => bake.itemId === itemId);
    const ovenLossQty = sumBy(itemBakes, bake => bake.lostQty);
    return {
      itemId,
      name: itemsById.get(itemId)?.name ?? UNKNOWN_ITEM_NAME,
      wastedQty: sumBy(itemEntries, entry => entry.wasted) + ovenLossQty,
      ovenLossQty,
      bakedQty: sumBy(itemBakes, bake => bake.qty),
    };
  });
  return rankItemRows(
    rows.filter(row => row.wastedQty > 0),
    row => row.wastedQty,
  );
}
