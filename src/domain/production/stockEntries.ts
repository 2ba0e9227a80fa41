import {createId} from '../ids';
import type {ActionContext, StockCount} from '../types';

export const MAX_STOCK_QTY = 9999;

export type WasteReason = NonNullable<StockCount['wasteReason']>;

export const WASTE_REASON_LABELS: Record<WasteReason, string> = {
  stale: 'Stale',
  burnt: 'Burnt',
  misshapen: 'Misshapen',
  dropped: 'Dropped',
  donated: 'Donated',
  leftover: 'Leftover',
  other: 'Other',
};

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
