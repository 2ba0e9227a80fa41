import {isUnfinished} from '../domain/orders/order';
import {isBakeUnfinished} from '../domain/production/bake';
import {isDoughUnfinished} from '../domain/production/dough';
import type {ConfirmedRecord} from '../domain/types';

/**
 * Returns the records that a first pull would no longer bring. `windowStart` is
 * the start of yesterday. Mirrors the server's `get_working_set_filter` methods.
 */
export function listExpiredRecords(
  records: ConfirmedRecord[],
  windowStart: string,
): ConfirmedRecord[] {
  const unfinishedDoughIds = new Set<string | null>(
    records
      .filter(
        ({type, record}) => type === 'doughBatch' && isDoughUnfinished(record),
      )
      .map(({record}) => record.id),
  );
  return records.filter(
    record =>
      record.updatedAt < windowStart &&
      !isStillNeeded(record, unfinishedDoughIds),
  );
}

function isStillNeeded(
  {type, record}: ConfirmedRecord,
  unfinishedDoughIds: Set<string | null>,
): boolean {
  switch (type) {
    case 'order':
      return isUnfinished(record) || record.reviewFlags.length > 0;
    case 'doughBatch':
      return isDoughUnfinished(record);
    case 'bakeBatch':
      return (
        isBakeUnfinished(record) || unfinishedDoughIds.has(record.doughBatchId)
      );
    case 'stockCount':
      return false;
    default:
      return true;
  }
}
