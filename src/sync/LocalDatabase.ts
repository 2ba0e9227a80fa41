import {createId} from '../domain/ids';
import {getTimestampAfter} from '../domain/time';
import type {
  Change,
  ChangeResult,
  ConfirmedRecord,
  Schemas,
  TypedRecord,
} from '../domain/types';
import type {KeyValueStorage} from '../platform/types';
import type {ChangeKind} from '../services/syncApi';
import {ChangeQueue, isWaiting, type QueueEntry} from './ChangeQueue';
import {type PullPosition, RecordCache} from './RecordCache';
import {getRecordKey} from './recordKey';
import {buildRestoreChanges} from './restore';

export interface ChangeAuthor {
  staffId: string;
  approvedById: string | null;
}

export interface QueueSummary {
  waitingRecordIds: string[];
  /** An order appears once, as its newest rejected version. */
  rejectedEntries: QueueEntry[];
}

/** What a write changed in the records that screens see. */
export interface DatabaseUpdate {
  visibleRecords: TypedRecord[];
  removedRecords: TypedRecord[];
  queue: QueueSummary;
}

/** A rejected order stays on screen, because its money was really taken. */
function isVisible(entry: QueueEntry): boolean {
  return isWaiting(entry) || entry.change.type === 'order';
}

function getStorePrefix(storeId: string): string {
  return `store/${storeId}`;
}

function createQueue(storage: KeyValueStorage, storeId: string): ChangeQueue {
  return new ChangeQueue(storage, `${getStorePrefix(storeId)}/change/`);
}

/** Reads the waiting and rejected changes of a store that is not open. */
export async function readQueuedChanges(
  storage: KeyValueStorage,
  storeId: string,
): Promise<Change[]> {
  const queue = createQueue(storage, storeId);
  await queue.loadEntries(await storage.getAllKeys());
  return queue.listEntries().map(entry => entry.change);
}

/**
 * One store's records on this device. Screens see a record's newest queued version,
 * or else its confirmed one. Writes run one after another, and each is on disk
 * before `onUpdate` reports it.
 */
export class LocalDatabase {
  private readonly cache: RecordCache;
  private readonly queue: ChangeQueue;
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: KeyValueStorage,
    storeId: string,
    private readonly onUpdate: (update: DatabaseUpdate) => void,
  ) {
    const prefix = getStorePrefix(storeId);
    this.cache = new RecordCache(
      storage,
      `${prefix}/record/`,
      `${prefix}/position`,
    );
    this.queue = createQueue(storage, storeId);
  }

  loadRecords(): Promise<void> {
    return this.runWrite(async () => {
      const storageKeys = await this.storage.getAllKeys();
      await Promise.all([
        this.cache.loadRecords(storageKeys),
        this.queue.loadEntries(storageKeys),
      ]);
      return [
        ...this.cache.listRecords(),
        ...this.queue.listEntries().map(entry => entry.change),
      ];
    });
  }

  getPullPosition(): PullPosition {
    return this.cache.position;
  }

  listSendableChanges(kind: ChangeKind): Change[] {
    return this.queue.listSendableChanges(kind);
  }

  /** Queues the result of `buildRecords`, which runs after all earlier writes are reported. */
  saveRecords(
    buildRecords: () => TypedRecord[],
    author: ChangeAuthor,
    now: string,
  ): Promise<void> {
    return this.runWrite(async () => {
      const changes = buildRecords().map(record =>
        this.buildChange(record, author, now),
      );
      await this.queue.appendChanges(changes);
      return changes;
    });
  }

  applyPushResults(results: ChangeResult[]): Promise<void> {
    const resultsByChangeId = new Map(
      results.map(result => [result.changeId, result]),
    );
    return this.runWrite(async () => {
      const confirmedRecords = [];
      const settledEntries = [];
      const rejectedEntries = [];
      for (const entry of this.queue.listEntries()) {
        const result = resultsByChangeId.get(entry.change.id);
        if (result?.outcome === 'applied') {
          confirmedRecords.push(result.confirmed);
          settledEntries.push(...this.listSettledEntries(entry));
        } else if (result) {
          rejectedEntries.push({...entry, rejectionReason: result.reason});
        }
      }
      // If the app dies between these writes, the changes are pushed again, which is harmless.
      await this.cache.writeRecords(confirmedRecords);
      await this.queue.writeEntries(rejectedEntries);
      await this.queue.removeEntries(settledEntries);
      return [
        ...confirmedRecords,
        ...rejectedEntries.map(entry => entry.change),
      ];
    });
  }

  applyPullPage({
    records,
    cursor,
    hasMore,
  }: Schemas['PullPage']): Promise<void> {
    return this.runWrite(() =>
      this.cache.writeRecords(records, {
        cursor,
        hasCompletedFirstPull:
          this.cache.position.hasCompletedFirstPull || !hasMore,
      }),
    );
  }

  cacheRecords(records: ConfirmedRecord[]): Promise<void> {
    return this.runWrite(() => this.cache.writeRecords(records));
  }

  /** Queues a rejected change again. It gets a new id, because the server logged the old one. */
  retryChange(changeId: string, approvedById: string): Promise<void> {
    return this.runWrite(async () => {
      const entries = this.findRejectedEntries(changeId).map(entry => ({
        ...entry,
        change: {...entry.change, id: createId(), approvedById},
        rejectionReason: null,
      }));
      await this.queue.writeEntries(entries);
      return entries.map(entry => entry.change);
    });
  }

  dismissChange(changeId: string): Promise<void> {
    return this.runWrite(async () => {
      const entries = this.findRejectedEntries(changeId);
      await this.queue.removeEntries(entries);
      return entries.map(entry => entry.change);
    });
  }

  /** Removes the confirmed records that `selectExpired` returns. Queued changes stay. */
  pruneRecords(
    selectExpired: (records: ConfirmedRecord[]) => ConfirmedRecord[],
  ): Promise<void> {
    return this.runWrite(async () => {
      const expiredRecords = selectExpired(this.cache.listRecords());
      await this.cache.removeRecords(expiredRecords);
      return expiredRecords;
    });
  }

  /** Queues every confirmed record again, since the server may have lost it, and forgets its revision. */
  queueConfirmedRecords(): Promise<void> {
    return this.runWrite(async () => {
      const changes = buildRestoreChanges(this.cache.listRecords());
      await this.queue.prependRestoreChanges(changes);
      await this.cache.resetRevisions();
      return changes;
    });
  }

  async waitForWrites(): Promise<void> {
    await this.lastWrite;
  }

  /** Runs `write` after all earlier writes, then reports the records that it returns. */
  private runWrite(write: () => Promise<TypedRecord[]>): Promise<void> {
    const result = this.lastWrite
      .then(write)
      .then(records => this.reportUpdate(records));
    this.lastWrite = result.catch(() => {});
    return result;
  }

  private reportUpdate(touchedRecords: TypedRecord[]): void {
    if (touchedRecords.length === 0) {
      return;
    }
    const visibleRecords = [];
    const removedRecords = [];
    for (const touchedRecord of touchedRecords) {
      const version = this.getVisibleVersion(touchedRecord);
      if (version) {
        visibleRecords.push(version);
      } else {
        removedRecords.push(touchedRecord);
      }
    }
    this.onUpdate({
      visibleRecords,
      removedRecords,
      queue: this.summarizeQueue(),
    });
  }

  private summarizeQueue(): QueueSummary {
    const waitingEntries = this.queue.listEntries().filter(isWaiting);
    return {
      waitingRecordIds: [
        ...new Set(waitingEntries.map(entry => entry.change.recordId)),
      ],
      rejectedEntries: this.queue
        .listRejectedGroups()
        .flatMap(group => group.slice(-1)),
    };
  }

  private getVisibleVersion(
    record: TypedRecord,
  ): Change | ConfirmedRecord | undefined {
    const recordKey = getRecordKey(record);
    const newestEntry = this.queue
      .listRecordEntries(recordKey)
      .filter(isVisible)
      .at(-1);
    return newestEntry?.change ?? this.cache.getRecord(recordKey);
  }

  private buildChange(
    typedRecord: TypedRecord,
    author: ChangeAuthor,
    now: string,
  ): Change {
    const version = this.getVisibleVersion(typedRecord);
    const versionTime =
      version &&
      ('timestamp' in version ? version.timestamp : version.updatedAt);
    return {
      ...typedRecord,
      ...author,
      id: createId(),
      recordId: typedRecord.record.id,
      timestamp: getTimestampAfter(versionTime, now),
    };
  }

  /** An applied order also settles its earlier, rejected versions: it was built on them. */
  private listSettledEntries(appliedEntry: QueueEntry): QueueEntry[] {
    if (appliedEntry.change.type !== 'order') {
      return [appliedEntry];
    }
    return this.queue
      .listRecordEntries(getRecordKey(appliedEntry.change))
      .filter(entry => entry.sequence <= appliedEntry.sequence);
  }

  private findRejectedEntries(changeId: string): QueueEntry[] {
    return (
      this.queue
        .listRejectedGroups()
        .find(group => group.some(entry => entry.change.id === changeId)) ?? []
    );
  }
}
