import {isUnfinished} from '../domain/orders/order';
import {isBakeUnfinished} from '../domain/production/bake';
import {isDoughUnfinished} from '../domain/production/dough';
import {isCash, isInSession} from '../domain/shifts/drawer';
import {addMilliseconds, MINUTE_MS} from '../domain/time';
import type {ConfirmedRecord, DrawerSession} from '../domain/types';

/** Time entries stay longer than other records, so this week's hours work offline. */
const TIME_ENTRY_EXTRA_RETENTION_MS = 7 * 24 * 60 * MINUTE_MS;

/** What makes a record from before the window stay. */
interface Retention {
  unfinishedDoughIds: Set<string | null>;
  drawerSessions: DrawerSession[];
  timeEntryWindowStart: string;
}

/**
 * Returns the records that a first pull would no longer bring. `windowStart` is
 * the start of yesterday. Mirrors the server's `get_working_set_filter` methods.
 */
export function listExpiredRecords(
  records: ConfirmedRecord[],
  windowStart: string,
): ConfirmedRecord[] {
  const retention = buildRetention(records, windowStart);
  return records.filter(
    record =>
      record.updatedAt < windowStart && !isStillNeeded(record, retention),
  );
}

function buildRetention(
  records: ConfirmedRecord[],
  windowStart: string,
): Retention {
  return {
    unfinishedDoughIds: new Set(
      records
        .filter(
          ({type, record}) =>
            type === 'doughBatch' && isDoughUnfinished(record),
        )
        .map(({record}) => record.id),
    ),
    drawerSessions: records.flatMap(({type, record, updatedAt}) =>
      type === 'drawerSession' &&
      (record.state === 'open' || updatedAt >= windowStart)
        ? [record]
        : [],
    ),
    timeEntryWindowStart: addMilliseconds(
      windowStart,
      -TIME_ENTRY_EXTRA_RETENTION_MS,
    ),
  };
}

function isStillNeeded(
  {type, record, updatedAt}: ConfirmedRecord,
  {unfinishedDoughIds, drawerSessions, timeEntryWindowStart}: Retention,
): boolean {
  switch (type) {
    case 'order':
      return (
        isUnfinished(record) ||
        record.reviewFlags.length > 0 ||
        [...record.payments, ...record.refunds]
          .filter(isCash)
          .some(event =>
            drawerSessions.some(session => isInSession(session, event)),
          )
      );
    case 'doughBatch':
      return isDoughUnfinished(record);
    case 'bakeBatch':
      return (
        isBakeUnfinished(record) || unfinishedDoughIds.has(record.doughBatchId)
      );
    case 'stockCount':
      return false;
    case 'drawerSession':
      return record.state === 'open';
    case 'cashMovement':
      return drawerSessions.some(session => isInSession(session, record));
    case 'timeEntry':
      return (
        updatedAt >= timeEntryWindowStart ||
        (record.clockOutAt === null && record.deletedAt === null)
      );
    default:
      return true;
  }
}
