import type {Change, Schemas} from '../../domain/types';
import type {KeyValueStorage} from '../../platform/types';
import {readQueuedChanges} from '../../sync/storeStorage';

/** A store that the account may sign in to, with what this device still holds for it. */
export type StoreChoice = Schemas['StoreSummary'] & {
  unsyncedSaleCount: number;
  /** Includes the sales. */
  unsyncedRecordCount: number;
};

function countRecords(changes: Change[]): number {
  return new Set(changes.map(change => change.recordId)).size;
}

export function buildStoreChoices(
  storage: KeyValueStorage,
  stores: Schemas['StoreSummary'][],
): Promise<StoreChoice[]> {
  return Promise.all(
    stores.map(async store => {
      const changes = await readQueuedChanges(storage, store.id);
      return {
        ...store,
        unsyncedSaleCount: countRecords(
          changes.filter(change => change.type === 'order'),
        ),
        unsyncedRecordCount: countRecords(changes),
      };
    }),
  );
}
