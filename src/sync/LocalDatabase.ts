import {createId} from '../domain/ids';
import type {PrintJob} from '../domain/printing/jobs';
import type {
  Change,
  ChangeResult,
  ConfirmedRecord,
  Order,
  Schemas,
  TypedRecord,
} from '../domain/types';
import type {KeyValueStorage} from '../platform/types';
import type {StorageEntry} from '../services/storage';
import type {ChangeKind} from '../services/syncApi';
import {buildChange, type ChangeAuthor} from './buildChange';
import type {ChangeQueue} from './ChangeQueue';
import type {PrintJobStorage} from './PrintJobStorage';
import type {PullPosition, RecordCache} from './RecordCache';
import {getRecordKey} from './recordKey';
import {buildRestoreChanges} from './restore';
import {
  createChangeQueue,
  createPrintJobStorage,
  createRecordCache,
} from './storeStorage';
import {
  buildDatabaseUpdate,
  type DatabaseUpdate,
  findVisibleVersion,
} from './visibleRecords';

/** A version of an order that is about to be stored. */
export interface OrderWrite {
  order: Order;
  source: 'device' | 'server';
  /** The confirmed version before the write. */
  cachedOrder: Order | undefined;
}

/**
 * One store's records on this device. Screens see a record's newest queued version,
 * or else its confirmed one. Writes run one after another, and each is on disk
 * before `onUpdate` reports it.
 */
export class LocalDatabase {
  private readonly cache: RecordCache;
  private readonly queue: ChangeQueue;
  private readonly jobStorage: PrintJobStorage;
  private readonly unreportedJobs: PrintJob[] = [];
  private lastWrite: Promise<unknown> = Promise.resolve();
  /** The `endCheckpoint` of the last page stored. It is not persisted, because each launch pulls. */
  private checkpoint: string | null = null;

  constructor(
    private readonly storage: KeyValueStorage,
    storeId: string,
    private readonly onUpdate: (update: DatabaseUpdate) => void,
    private readonly planPrintJobs: (
      writes: OrderWrite[],
    ) => PrintJob[] = () => [],
  ) {
    this.cache = createRecordCache(storage, storeId);
    this.queue = createChangeQueue(storage, storeId);
    this.jobStorage = createPrintJobStorage(storage, storeId);
  }

  /** Orders are most of the data, so `onPreload` receives all other records first. */
  loadRecords(
    onPreload: (records: TypedRecord[]) => Promise<void>,
  ): Promise<void> {
    const {cache, queue} = this;
    const listRecords = () => [
      ...cache.listRecords(),
      ...queue.listEntries().map(entry => entry.change),
    ];
    return this.runWrite(async () => {
      const storageKeys = await this.storage.getAllKeys();
      const [jobs] = await Promise.all([
        this.jobStorage.loadJobs(storageKeys),
        cache.loadPosition(),
        cache.loadRecords(storageKeys.filter(key => !cache.isOrderKey(key))),
        queue.loadEntries(storageKeys),
      ]);
      const otherRecords = listRecords().filter(({type}) => type !== 'order');
      await onPreload(
        buildDatabaseUpdate(cache, queue, otherRecords).visibleRecords,
      );
      await cache.loadRecords(storageKeys.filter(key => cache.isOrderKey(key)));
      this.unreportedJobs.push(...jobs);
      return listRecords();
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
        buildChange(record, {
          author,
          now,
          previousVersion: findVisibleVersion(this.cache, this.queue, record),
        }),
      );
      await this.writeWithPrintJobs(changes, 'device', jobEntries =>
        this.queue.appendChanges(changes, jobEntries),
      );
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
          settledEntries.push(...this.queue.listSettledEntries(entry));
        } else if (result) {
          rejectedEntries.push({...entry, rejectionReason: result.reason});
        }
      }
      // If the app dies between these writes, the changes are pushed again, which is harmless.
      await this.writeConfirmedRecords(confirmedRecords);
      await this.queue.writeEntries(rejectedEntries);
      await this.queue.removeEntries(settledEntries);
      return [
        ...confirmedRecords,
        ...rejectedEntries.map(entry => entry.change),
      ];
    });
  }

  applyPullPage(page: Schemas['PullPage']): Promise<void> {
    return this.runWrite(() => this.writePage(page));
  }

  /** Stores `page` if it directly follows the last one. Returns whether the device is at its end. */
  async applyLivePage(page: Schemas['PullPage']): Promise<boolean> {
    let isAtEnd = false;
    await this.runWrite(async () => {
      const records =
        page.startCheckpoint === this.checkpoint
          ? await this.writePage(page)
          : [];
      isAtEnd = page.endCheckpoint === this.checkpoint;
      return records;
    });
    return isAtEnd;
  }

  cacheRecords(records: ConfirmedRecord[]): Promise<void> {
    return this.runWrite(() => this.writeConfirmedRecords(records));
  }

  /** Queues a rejected change again. It gets a new id, because the server logged the old one. */
  retryChange(changeId: string, approvedById: string): Promise<void> {
    return this.runWrite(async () => {
      const entries = this.queue.findRejectedGroup(changeId).map(entry => ({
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
      const entries = this.queue.findRejectedGroup(changeId);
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

  private async writePage({
    records,
    cursor,
    hasMore,
    endCheckpoint,
  }: Schemas['PullPage']): Promise<ConfirmedRecord[]> {
    const newerRecords = await this.writeConfirmedRecords(records, {
      cursor,
      hasCompletedFirstPull:
        this.cache.position.hasCompletedFirstPull || !hasMore,
    });
    this.checkpoint = endCheckpoint;
    return newerRecords;
  }

  private writeConfirmedRecords(
    records: ConfirmedRecord[],
    position?: PullPosition,
  ): Promise<ConfirmedRecord[]> {
    return this.writeWithPrintJobs(records, 'server', jobEntries =>
      this.cache.writeRecords(records, position, jobEntries),
    );
  }

  /** `write` stores `records` together with their print jobs, so that no crash separates them. */
  private async writeWithPrintJobs<Result>(
    records: TypedRecord[],
    source: OrderWrite['source'],
    write: (jobEntries: StorageEntry[]) => Promise<Result>,
  ): Promise<Result> {
    // A push returns an order once for each of its changes.
    const writesByKey = new Map<string, OrderWrite>();
    for (const typedRecord of records) {
      if (typedRecord.type === 'order') {
        const key = getRecordKey(typedRecord);
        const cachedOrder = this.cache.getRecord(key)?.record as
          Order | undefined;
        writesByKey.set(key, {order: typedRecord.record, source, cachedOrder});
      }
    }
    const jobs = this.planPrintJobs([...writesByKey.values()]);
    const result = await write(this.jobStorage.buildEntries(jobs));
    this.unreportedJobs.push(...jobs);
    return result;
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
    if (touchedRecords.length > 0) {
      this.onUpdate({
        ...buildDatabaseUpdate(this.cache, this.queue, touchedRecords),
        printJobs: this.unreportedJobs.splice(0),
      });
    }
  }
}
