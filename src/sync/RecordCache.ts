import {sortBy} from '../domain/collections';
import type {ConfirmedRecord} from '../domain/types';
import type {KeyValueStorage} from '../platform/types';
import {
  readJson,
  readManyJson,
  removeKeys,
  type StorageEntry,
  writeManyJson,
} from '../services/storage';
import {getRecordKey} from './recordKey';

export interface PullPosition {
  cursor: string | null;
  hasCompletedFirstPull: boolean;
}

/** The server's versions of the records, one storage key each. Memory follows the disk. */
export class RecordCache {
  position: PullPosition = {cursor: null, hasCompletedFirstPull: false};
  private readonly records = new Map<string, ConfirmedRecord>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
    private readonly positionKey: string,
  ) {}

  async loadRecords(storageKeys: string[]): Promise<void> {
    const records = await readManyJson<ConfirmedRecord>(
      this.storage,
      storageKeys.filter(key => key.startsWith(this.keyPrefix)),
    );
    records.forEach(record => this.records.set(getRecordKey(record), record));
  }

  isOrderKey(storageKey: string): boolean {
    return storageKey.startsWith(`${this.keyPrefix}order/`);
  }

  async loadPosition(): Promise<void> {
    this.position =
      (await readJson(this.storage, this.positionKey)) ?? this.position;
  }

  getRecord(recordKey: string): ConfirmedRecord | undefined {
    return this.records.get(recordKey);
  }

  listRecords(): ConfirmedRecord[] {
    return [...this.records.values()];
  }

  /**
   * Stores those `records` whose revision is higher than the cached one, and
   * returns them. `position` and `attachments` are stored in the same write.
   */
  async writeRecords(
    records: ConfirmedRecord[],
    position = this.position,
    attachments: StorageEntry[] = [],
  ): Promise<ConfirmedRecord[]> {
    const newerRecords = sortBy(records, record => record.revision).filter(
      record =>
        record.revision > (this.getRecord(getRecordKey(record))?.revision ?? 0),
    );
    await this.storeRecords(newerRecords, position, attachments);
    return newerRecords;
  }

  /** Sets each revision to 0, so that any pulled version replaces it. */
  async resetRevisions(): Promise<void> {
    const records = this.listRecords().map(record => ({
      ...record,
      revision: 0,
    }));
    await this.storeRecords(records, this.position);
  }

  async removeRecords(records: ConfirmedRecord[]): Promise<void> {
    const recordKeys = records.map(getRecordKey);
    await removeKeys(
      this.storage,
      recordKeys.map(recordKey => this.keyPrefix + recordKey),
    );
    recordKeys.forEach(recordKey => this.records.delete(recordKey));
  }

  private async storeRecords(
    records: ConfirmedRecord[],
    position: PullPosition,
    attachments: StorageEntry[] = [],
  ): Promise<void> {
    const entries = records.map((record): StorageEntry => [
      this.keyPrefix + getRecordKey(record),
      record,
    ]);
    entries.push(...attachments);
    if (
      position.cursor !== this.position.cursor ||
      position.hasCompletedFirstPull !== this.position.hasCompletedFirstPull
    ) {
      entries.push([this.positionKey, position]);
    }
    await writeManyJson(this.storage, entries);
    records.forEach(record => this.records.set(getRecordKey(record), record));
    this.position = position;
  }
}
