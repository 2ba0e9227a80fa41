import {groupBy, sortBy} from '../domain/collections';
import type {Change} from '../domain/types';
import type {KeyValueStorage} from '../platform/types';
import {
  readManyJson,
  removeKeys,
  type StorageEntry,
  writeManyJson,
} from '../services/storage';
import type {ChangeKind} from '../services/syncApi';
import {getRecordKey} from './recordKey';

export interface QueueEntry {
  sequence: number;
  change: Change;
  /** The server's reason, or null while the change is waiting to be pushed. */
  rejectionReason: string | null;
  /** Marks a confirmed record that is sent again because the server was restored from a backup. */
  isRestore?: true;
}

export interface QueueSummary {
  waitingRecordIds: string[];
  /** An order appears once, as its newest rejected version. */
  rejectedEntries: QueueEntry[];
}

export function isWaiting(entry: QueueEntry): boolean {
  return entry.rejectionReason === null;
}

/** The changes that the server has not applied, one storage key each. Memory follows the disk. */
export class ChangeQueue {
  // A Map iterates in insertion order, which is sequence order.
  private readonly entries = new Map<number, QueueEntry>();
  private readonly entriesByRecordKey = new Map<
    string,
    Map<number, QueueEntry>
  >();
  private lastSequence = 0;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keyPrefix: string,
  ) {}

  async loadEntries(storageKeys: string[]): Promise<void> {
    const entries = await readManyJson<QueueEntry>(
      this.storage,
      storageKeys.filter(key => key.startsWith(this.keyPrefix)),
    );
    for (const entry of sortBy(entries, ({sequence}) => sequence)) {
      this.indexEntry(entry);
      this.lastSequence = entry.sequence;
    }
  }

  listEntries(): QueueEntry[] {
    return [...this.entries.values()];
  }

  listRecordEntries(recordKey: string): QueueEntry[] {
    return [...(this.entriesByRecordKey.get(recordKey)?.values() ?? [])];
  }

  /** Returns the waiting changes of `kind`. An edit waits until its record has been restored. */
  listSendableChanges(kind: ChangeKind): Change[] {
    const entries = this.listEntries().filter(isWaiting);
    const restoreChanges = entries
      .filter(entry => entry.isRestore)
      .map(entry => entry.change);
    if (kind === 'restore') {
      return restoreChanges;
    }
    const blockedKeys = new Set(restoreChanges.map(getRecordKey));
    return entries
      .map(entry => entry.change)
      .filter(change => !blockedKeys.has(getRecordKey(change)));
  }

  /** An applied order also settles its earlier, rejected versions: it was built on them. */
  listSettledEntries(appliedEntry: QueueEntry): QueueEntry[] {
    if (appliedEntry.change.type !== 'order') {
      return [appliedEntry];
    }
    return this.listRecordEntries(getRecordKey(appliedEntry.change)).filter(
      entry => entry.sequence <= appliedEntry.sequence,
    );
  }

  /** Returns no entries if the change is no longer rejected. */
  findRejectedGroup(changeId: string): QueueEntry[] {
    return (
      this.listRejectedGroups().find(group =>
        group.some(entry => entry.change.id === changeId),
      ) ?? []
    );
  }

  buildSummary(): QueueSummary {
    const waitingEntries = this.listEntries().filter(isWaiting);
    return {
      waitingRecordIds: [
        ...new Set(waitingEntries.map(entry => entry.change.recordId)),
      ],
      rejectedEntries: this.listRejectedGroups().flatMap(group =>
        group.slice(-1),
      ),
    };
  }

  /** `attachments` are stored in the same write. */
  appendChanges(changes: Change[], attachments: StorageEntry[]): Promise<void> {
    return this.writeEntries(
      changes.map(change => ({
        sequence: ++this.lastSequence,
        change,
        rejectionReason: null,
      })),
      attachments,
    );
  }

  /** Inserts `changes` before all other entries, which are later versions of the records. */
  async prependRestoreChanges(changes: Change[]): Promise<void> {
    const laterEntries = this.listEntries();
    const endSequence = laterEntries[0]?.sequence ?? this.lastSequence + 1;
    const entries = changes.map((change, index): QueueEntry => ({
      sequence: endSequence - changes.length + index,
      change,
      rejectionReason: null,
      isRestore: true,
    }));
    await this.writeEntries(entries);
    this.entries.clear();
    this.entriesByRecordKey.clear();
    [...entries, ...laterEntries].forEach(entry => this.indexEntry(entry));
  }

  async writeEntries(
    entries: QueueEntry[],
    attachments: StorageEntry[] = [],
  ): Promise<void> {
    await writeManyJson(this.storage, [
      ...entries.map((entry): StorageEntry => [
        this.keyPrefix + entry.sequence,
        entry,
      ]),
      ...attachments,
    ]);
    entries.forEach(entry => this.indexEntry(entry));
  }

  async removeEntries(entries: QueueEntry[]): Promise<void> {
    await removeKeys(
      this.storage,
      entries.map(entry => this.keyPrefix + entry.sequence),
    );
    for (const {sequence, change} of entries) {
      const recordKey = getRecordKey(change);
      const recordEntries = this.entriesByRecordKey.get(recordKey);
      this.entries.delete(sequence);
      recordEntries?.delete(sequence);
      if (recordEntries?.size === 0) {
        this.entriesByRecordKey.delete(recordKey);
      }
    }
  }

  /** Groups the rejected entries for review: all versions of an order, or one other change. */
  private listRejectedGroups(): QueueEntry[][] {
    const groups = groupBy(
      this.listEntries().filter(entry => !isWaiting(entry)),
      ({change}) => (change.type === 'order' ? change.recordId : change.id),
    );
    return [...groups.values()];
  }

  private indexEntry(entry: QueueEntry): void {
    const recordKey = getRecordKey(entry.change);
    const recordEntries = this.entriesByRecordKey.get(recordKey) ?? new Map();
    this.entries.set(entry.sequence, entry);
    this.entriesByRecordKey.set(
      recordKey,
      recordEntries.set(entry.sequence, entry),
    );
  }
}
