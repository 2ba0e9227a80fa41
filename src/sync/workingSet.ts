import {isUnfinished} from '../domain/orders/order';
import {isBakeUnfinished} from '../domain/production/bake';
import {isDoughUnfinished} from '../domain/production/dough';
import {isCash, isInSession} from '../domain/shifts/drawer';
import {addMilliseconds, DAY_MS, getBusinessDate} from '../domain/time';
import type {ConfirmedRecord, DrawerSession} from '../domain/types';

/** Time entries stay longer than other records, so this week's hours work offline. */
const TIME_ENTRY_EXTRA_RETENTION_MS = 7 * DAY_MS;

/** What makes a record from before the window stay. */
interface Retention {
  unfinishedDoughIds: Set<string | null>;
  drawerSessions: DrawerSession[];
  timeEntryWindowStart: string;
}

/**
 * Returns the records that the device no longer needs. `windowStart` is the start of
 * yesterday. Keeps all that the server's `get_working_set_filter` methods match.
 */
export function listExpiredRecords(
  records: ConfirmedRecord[],
  windowStart: string,
): ConfirmedRecord[] {
  const retention = buildRetention(records, windowStart);
  const store = records.find(record => record.type === 'store')?.record;
  const yesterday = store && getBusinessDate(windowStart, store);
  const isRecent = (record: ConfirmedRecord) =>
    record.updatedAt >= windowStart ||
    // A scheduled order that was finished early can still use stock at `kitchenAt`.
    (record.type === 'order' &&
      (record.record.kitchenAt ?? '') >= windowStart) ||
    listBusinessDates(record).some(date => yesterday && date >= yesterday);
  return records.filter(
    record => !isRecent(record) && !isStillNeeded(record, retention),
  );
}

/** Returns the dates whose reports count the record. A fast clock can put them after `updatedAt`. */
function listBusinessDates({type, record}: ConfirmedRecord): string[] {
  switch (type) {
    case 'order':
      return [record, ...record.payments, ...record.refunds].map(
        row => row.businessDate,
      );
    case 'stockCount':
      return [record.date];
    default:
      return 'businessDate' in record ? [record.businessDate] : [];
  }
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
