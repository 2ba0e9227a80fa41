import {groupBy, sortBy, sumBy} from '../collections';
import {getPeriod, listDates} from '../reports/periods';
import {MINUTE_MS} from '../time';
import type {TimeEntry} from '../types';

export interface WorkedEntry {
  entry: TimeEntry;
  /** 0 without a clock-out. Excludes minutes that an earlier entry of the same person covers. */
  workedMinutes: number;
  hasOverlap: boolean;
}

export interface Timesheet {
  workedEntries: WorkedEntry[];
  days: {date: string; workedMinutes: number}[];
  totalMinutes: number;
}

/** Drops the seconds, so that a duration equals the difference of the displayed times. */
function getEpochMinute(timestamp: string): number {
  return Math.floor(Date.parse(timestamp) / MINUTE_MS);
}

export function calculateShiftMinutes(
  clockInAt: string,
  clockOutAt: string,
): number {
  return Math.max(0, getEpochMinute(clockOutAt) - getEpochMinute(clockInAt));
}

/** Mirrors the server's `iterate_worked_entries`. */
export function listWorkedEntries(entries: TimeEntry[]): WorkedEntry[] {
  const coveredUntilByStaffId = new Map<string, number>();
  return sortBy(entries, entry => entry.clockInAt + entry.id).map(entry => {
    const clockInMinute = getEpochMinute(entry.clockInAt);
    const startMinute = Math.max(
      clockInMinute,
      coveredUntilByStaffId.get(entry.staffId) ?? 0,
    );
    const endMinute = Math.max(
      startMinute,
      getEpochMinute(entry.clockOutAt ?? entry.clockInAt),
    );
    coveredUntilByStaffId.set(entry.staffId, endMinute);
    return {
      entry,
      workedMinutes: endMinute - startMinute,
      hasOverlap: startMinute > clockInMinute,
    };
  });
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: string): string[] {
  return listDates(getPeriod('week', date));
}

/** Returns a timesheet, keyed by staff id, for each person with an entry on one of `dates`. */
export function buildTimesheets(
  entries: TimeEntry[],
  dates: string[],
): Map<string, Timesheet> {
  const rowsByStaffId = groupBy(
    listWorkedEntries(entries).filter(({entry}) =>
      dates.includes(entry.businessDate),
    ),
    ({entry}) => entry.staffId,
  );
  return new Map(
    [...rowsByStaffId].map(([staffId, rows]) => [
      staffId,
      buildTimesheet(rows, dates),
    ]),
  );
}

function buildTimesheet(
  workedEntries: WorkedEntry[],
  dates: string[],
): Timesheet {
  const days = dates.map(date => ({
    date,
    workedMinutes: sumBy(workedEntries, row =>
      row.entry.businessDate === date ? row.workedMinutes : 0,
    ),
  }));
  return {
    workedEntries,
    days,
    totalMinutes: sumBy(days, day => day.workedMinutes),
  };
}

/** Formats paid time, which is never rounded: "38 h 5 min". */
export function formatWorkedTime(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}

/** Formats paid time for a table cell: "7:05". */
export function formatCompactWorkedTime(minutes: number): string {
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}
