import {
  addDays,
  getDayStart,
  getElapsedMinutes,
  type StoreCalendar,
} from '../time';
import type {Schemas} from '../types';

const STALE_AFTER_MINUTES = 10;

/** Whether the device has not synced lately and may hold unsent records from up to `endDate`. */
export function isDeviceStale(
  device: Pick<Schemas['SignedInDevice'], 'lastSyncedAt' | 'createdAt'>,
  endDate: string,
  now: string,
  calendar: StoreCalendar,
): boolean {
  const syncedAt = device.lastSyncedAt ?? device.createdAt;
  return (
    getElapsedMinutes(syncedAt, now) >= STALE_AFTER_MINUTES &&
    syncedAt < getDayStart(addDays(endDate, 1), calendar)
  );
}
