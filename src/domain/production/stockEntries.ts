import {createId} from '../ids';
import type {ActionContext, StockCount} from '../types';

export type WasteReason = NonNullable<StockCount['wasteReason']>;

export function createCountEntry(
  itemId: string,
  onHand: number,
  {now, businessDate, staffId}: ActionContext,
): StockCount {
  return {
    id: createId(),
    itemId,
    date: businessDate,
    at: now,
    onHand,
    wasted: 0,
    wasteReason: null,
    staffId,
  };
}

export function createWasteEntry(
  itemId: string,
  wasted: number,
  wasteReason: WasteReason,
  context: ActionContext,
): StockCount {
  return {
    ...createCountEntry(itemId, 0, context),
    onHand: null,
    wasted,
    wasteReason,
  };
}
