import {createId} from '../ids';
import {getElapsedMinutes} from '../time';
import type {ActionContext, TimeEntry} from '../types';

export const MAX_SHIFT_MINUTES = 16 * 60;

export interface OpenEntries {
  /** One person has several after clocking in on two offline devices. */
  running: TimeEntry[];
  /** Entries whose clock-out was missed. They count no hours until a manager corrects them. */
  missed: TimeEntry[];
}

export function createTimeEntry({
  now,
  businessDate,
  staffId,
}: ActionContext): TimeEntry {
  return {
    id: createId(),
    staffId,
    businessDate,
    clockInAt: now,
    clockOutAt: null,
    correctedById: null,
    correctionReason: null,
    deletedAt: null,
  };
}

/**
 * Splits the entries without a clock-out. One is missed if it is older than
 * `MAX_SHIFT_MINUTES`, or if the same person has since clocked out of another.
 */
export function splitOpenEntries(
  entries: TimeEntry[],
  now: string,
): OpenEntries {
  const isMissed = ({staffId, clockInAt}: TimeEntry) =>
    getElapsedMinutes(clockInAt, now) > MAX_SHIFT_MINUTES ||
    entries.some(
      other =>
        other.staffId === staffId &&
        other.clockOutAt !== null &&
        other.clockOutAt > clockInAt,
    );
  const openEntries = entries.filter(entry => entry.clockOutAt === null);
  return {
    running: openEntries.filter(entry => !isMissed(entry)),
    missed: openEntries.filter(isMissed),
  };
}

export function endTimeEntry(entry: TimeEntry, now: string): TimeEntry {
  // The device that recorded `clockInAt` may have a faster clock.
  return {...entry, clockOutAt: now > entry.clockInAt ? now : entry.clockInAt};
}
