import type {PrintJob} from '../domain/printing/jobs';
import type {Change, ConfirmedRecord, TypedRecord} from '../domain/types';
import {
  type ChangeQueue,
  isWaiting,
  type QueueEntry,
  type QueueSummary,
} from './ChangeQueue';
import type {RecordCache} from './RecordCache';
import {getRecordKey} from './recordKey';

/** What a write changed in the records that screens see. */
export interface DatabaseUpdate {
  visibleRecords: TypedRecord[];
  removedRecords: TypedRecord[];
  queue: QueueSummary;
  /** The jobs that were stored or loaded with the records. */
  printJobs: PrintJob[];
}

/** A rejected order stays on screen, because its money was really taken. */
function isVisible(entry: QueueEntry): boolean {
  return isWaiting(entry) || entry.change.type === 'order';
}

/** Returns the newest visible version of `record` in `queue`, or else its confirmed one. */
export function findVisibleVersion(
  cache: RecordCache,
  queue: ChangeQueue,
  record: TypedRecord,
): Change | ConfirmedRecord | undefined {
  const recordKey = getRecordKey(record);
  const newestEntry = queue
    .listRecordEntries(recordKey)
    .filter(isVisible)
    .at(-1);
  return newestEntry?.change ?? cache.getRecord(recordKey);
}

export function buildDatabaseUpdate(
  cache: RecordCache,
  queue: ChangeQueue,
  touchedRecords: TypedRecord[],
): Omit<DatabaseUpdate, 'printJobs'> {
  const visibleRecords = [];
  const removedRecords = [];
  for (const touchedRecord of touchedRecords) {
    const version = findVisibleVersion(cache, queue, touchedRecord);
    if (version) {
      visibleRecords.push(version);
    } else {
      removedRecords.push(touchedRecord);
    }
  }
  return {visibleRecords, removedRecords, queue: queue.buildSummary()};
}
