import {
  createCashMovement,
  createDrawerSession,
} from '../src/domain/shifts/drawerRecords';
import {createTimeEntry} from '../src/domain/shifts/timeClock';
import type {CashMovement, DrawerSession, TimeEntry} from '../src/domain/types';
import {buildContext} from './builders';

/** An open session with a float of 20000 cents. */
export function buildDrawerSession(
  fields: Partial<DrawerSession> = {},
): DrawerSession {
  return {
    ...createDrawerSession(20_000, buildContext({now: fields.openedAt})),
    ...fields,
  };
}

/** A paid-out of 1200 cents. */
export function buildCashMovement(
  fields: Partial<CashMovement> = {},
): CashMovement {
  const context = buildContext({now: fields.createdAt});
  return {
    ...createCashMovement(
      {
        kind: 'paid_out',
        amountCents: 1200,
        reason: 'Milk',
        approvedById: context.staffId,
      },
      context,
    ),
    ...fields,
  };
}

/** Converts a New York time in January 2026, such as "16T06:30", to a timestamp. */
export function getJanuaryTimestamp(dayAndTime: string): string {
  return new Date(`2026-01-${dayAndTime}-05:00`).toISOString();
}

/** `clockIn` and `clockOut` are arguments of `getJanuaryTimestamp`. */
export function buildTimeEntry(
  clockIn: string,
  clockOut: string | null,
  staffId = 'staff-1',
): TimeEntry {
  return {
    ...createTimeEntry(
      buildContext({now: getJanuaryTimestamp(clockIn), staffId}),
    ),
    clockOutAt: clockOut && getJanuaryTimestamp(clockOut),
  };
}
