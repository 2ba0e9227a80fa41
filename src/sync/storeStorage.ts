import type {Change} from '../domain/types';
import type {KeyValueStorage} from '../platform/types';
import {ChangeQueue} from './ChangeQueue';
import {PrintJobStorage} from './PrintJobStorage';
import {RecordCache} from './RecordCache';

function getStorePrefix(storeId: string): string {
  return `store/${storeId}`;
}

export function createRecordCache(
  storage: KeyValueStorage,
  storeId: string,
): RecordCache {
  const prefix = getStorePrefix(storeId);
  return new RecordCache(storage, `${prefix}/record/`, `${prefix}/position`);
}

export function createChangeQueue(
  storage: KeyValueStorage,
  storeId: string,
): ChangeQueue {
  return new ChangeQueue(storage, `${getStorePrefix(storeId)}/change/`);
}

export function createPrintJobStorage(
  storage: KeyValueStorage,
  storeId: string,
): PrintJobStorage {
  return new PrintJobStorage(
    storage,
    `${getStorePrefix(storeId)}/printJob/`,
    `printJobs/${storeId}`,
  );
}

/** Reads the waiting and rejected changes of a store that is not open. */
export async function readQueuedChanges(
  storage: KeyValueStorage,
  storeId: string,
): Promise<Change[]> {
  const queue = createChangeQueue(storage, storeId);
  await queue.loadEntries(await storage.getAllKeys());
  return queue.listEntries().map(entry => entry.change);
}
