import {isUnfinished} from '../domain/orders/order';
import type {ConfirmedRecord} from '../domain/types';

/**
 * Returns the records that a first pull would no longer bring. `windowStart` is
 * the start of yesterday. Mirrors the server's `get_working_set_filter` methods.
 */
export function listExpiredRecords(
  records: ConfirmedRecord[],
  windowStart: string,
): ConfirmedRecord[] {
  return records.filter(
    record => record.updatedAt < windowStart && !isStillNeeded(record),
  );
}

function isStillNeeded({type, record}: ConfirmedRecord): boolean {
  switch (type) {
    case 'order':
      return isUnfinished(record);
    default:
      return true;
  }
}
