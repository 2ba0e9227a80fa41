import type {Store} from '../../src/domain/types';
import {DAY_MS, HOUR_MS} from './RunState';

function formatDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export function getPreviousDate(date: string): string {
  return formatDate(Date.parse(date) - DAY_MS);
}

/** Calculates business dates with Intl, independently of the app and the server. */
export class StoreCalendar {
  private readonly format: Intl.DateTimeFormat;

  constructor(
    private readonly store: Pick<Store, 'timeZone' | 'dayStartHour'>,
  ) {
    // This locale formats as "2018-11-04 01:30:00".
    this.format = new Intl.DateTimeFormat('sv-SE', {
      timeZone: store.timeZone,
      dateStyle: 'short',
      timeStyle: 'medium',
    });
  }

  getUtcOffsetHours(timeMs: number): number {
    const localTimeMs = Date.parse(`${this.format.format(timeMs)}Z`);
    return Math.round((localTimeMs - timeMs) / HOUR_MS);
  }

  getBusinessDate(timeMs: number): string {
    const hours = this.getUtcOffsetHours(timeMs) - this.store.dayStartHour;
    return formatDate(timeMs + hours * HOUR_MS);
  }
}
