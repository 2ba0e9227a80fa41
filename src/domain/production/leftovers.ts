import {deriveId} from '../ids';
import {addDays, getDayEnd, getDayStart, type StoreCalendar} from '../time';
import type {ActionContext, MenuItem, StockCount} from '../types';
import {
  createCountEntry,
  createWasteEntry,
  MAX_STOCK_QTY,
} from './stockEntries';

/** What was on hand at the end of `businessDate`. */
export interface Leftover {
  item: MenuItem;
  businessDate: string;
  qty: number;
}

export type LeftoverDecision = 'carryOver' | 'waste';

/** Both decisions share this id on every device, so the server keeps only the first one. */
export function getLeftoverEntryId(
  itemId: string,
  businessDate: string,
): string {
  return deriveId(itemId, `leftover:${businessDate}`);
}

/**
 * Returns waste dated on the leftover's day, or a count timed at the next day's start.
 * A carry-over returns null until that day has started, because the server stores no
 * count with a future time. The leftover is then offered again in the morning.
 */
export function createLeftoverEntry(
  {item, businessDate, qty}: Leftover,
  decision: LeftoverDecision,
  calendar: StoreCalendar,
  context: ActionContext,
): StockCount | null {
  const id = getLeftoverEntryId(item.id, businessDate);
  const entryQty = Math.min(qty, MAX_STOCK_QTY);
  const hasDayEnded = businessDate < context.businessDate;
  if (decision === 'waste') {
    return {
      ...createWasteEntry(item.id, entryQty, 'leftover', context),
      id,
      date: businessDate,
      at: hasDayEnded ? getDayEnd(businessDate, calendar) : context.now,
    };
  }
  const date = addDays(businessDate, 1);
  return hasDayEnded
    ? {
        ...createCountEntry(item.id, entryQty, context),
        id,
        date,
        at: getDayStart(date, calendar),
      }
    : null;
}
