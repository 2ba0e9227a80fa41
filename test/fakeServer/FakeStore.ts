import {sortBy} from '../../src/domain/collections';
import {createId} from '../../src/domain/ids';
import {addDays, getBusinessDate, getDayStart} from '../../src/domain/time';
import type {
  Change,
  ChangeResult,
  ConfirmedRecord,
  Order,
  RecordOf,
  RecordType,
  Schemas,
  TypedRecord,
} from '../../src/domain/types';
import {getRecordKey} from '../../src/sync/recordKey';
import {listExpiredRecords} from '../../src/sync/workingSet';
import {mergeLastWriterWins, mergeOrder} from './mergePolicies';

const MANAGER_RECORD_TYPES: RecordType[] = [
  'store',
  'device',
  'staffMember',
  'category',
  'menuItem',
  'modifierGroup',
];

interface Rejection {
  status: number;
  reason: string;
}

/** One store's records on the fake server. It validates no fields, totals or references. */
export class FakeStore {
  /** Returns the reason to reject `change` with, or null to apply it. */
  findRejectionReason: (change: Change) => string | null = () => null;
  /** Called with a page after a push, and without one after any other change. */
  readonly changeListeners = new Set<(page?: Schemas['PullPage']) => void>();

  readonly epoch = createId();
  private revision = 0;
  private readonly records = new Map<string, ConfirmedRecord>();
  private readonly rejectionsByChangeId = new Map<string, Rejection | null>();

  constructor(readonly id: string) {}

  listRecords<Type extends RecordType>(type: Type): RecordOf<Type>[] {
    return [...this.records.values()]
      .filter(confirmed => confirmed.type === type)
      .map(({record}) => record as RecordOf<Type>);
  }

  /** Stores `records` as if another device had pushed them. */
  addRecords(records: TypedRecord[], timestamp = new Date().toISOString()) {
    records.forEach(record => this.saveRecord(record, timestamp));
    this.changeListeners.forEach(notify => notify());
  }

  getConfirmedRecord(record: TypedRecord): ConfirmedRecord {
    return this.records.get(getRecordKey(record))!;
  }

  /** Stores `order` without merging, as the server does with its own changes. */
  replaceOrder(order: Order): ConfirmedRecord {
    const confirmed: ConfirmedRecord = {
      type: 'order',
      record: order,
      revision: ++this.revision,
      updatedAt: new Date().toISOString(),
    };
    this.records.set(getRecordKey(confirmed), confirmed);
    this.changeListeners.forEach(notify => notify());
    return confirmed;
  }

  /** Returns a copy of the records as they are now, in a new epoch. Assign it to `FakeServer.store` to restore it. */
  createBackup(): FakeStore {
    const backup = new FakeStore(this.id);
    backup.revision = this.revision;
    this.records.forEach((record, key) => backup.records.set(key, record));
    return backup;
  }

  pushChanges(changes: Change[]): ChangeResult[] {
    const now = new Date().toISOString();
    const startCursor = this.encodeCursor(this.revision);
    for (const change of changes) {
      if (!this.rejectionsByChangeId.has(change.id)) {
        const rejection = this.findRejection(change);
        this.rejectionsByChangeId.set(change.id, rejection);
        if (rejection === null) {
          this.saveRecord(
            change,
            change.timestamp < now ? change.timestamp : now,
          );
        }
      }
    }
    const page = this.pullPage(startCursor, Infinity)!;
    if (page.records.length > 0) {
      this.changeListeners.forEach(notify => notify(page));
    }
    return changes.map(change => {
      const rejection = this.rejectionsByChangeId.get(change.id);
      return rejection
        ? {changeId: change.id, outcome: 'rejected', ...rejection}
        : this.buildAppliedResult(change);
    });
  }

  /** Unlike the real server, this numbers a lost order afresh. */
  restoreChanges(changes: Change[]): ChangeResult[] {
    return changes.map(change => {
      const reason = this.findRejectionReason(change);
      if (reason !== null) {
        return {changeId: change.id, outcome: 'rejected', status: 400, reason};
      }
      this.addRecords([change], change.timestamp);
      return this.buildAppliedResult(change);
    });
  }

  isCurrentEpoch(cursor: string | null | undefined): boolean {
    return !cursor || cursor.endsWith(this.epoch);
  }

  /** Returns null if `since` is not a cursor of this store. */
  pullPage(since: string | null, limit: number): Schemas['PullPage'] | null {
    // Up to `snapshotRevision`, where the first pull began, only the working set is sent.
    const [sinceRevision, snapshotRevision] = since?.split('.').map(Number) ?? [
      0,
      this.revision,
    ];
    if (!this.isCurrentEpoch(since)) {
      return null;
    }
    const newer = [...this.records.values()].filter(
      ({revision}) => revision > sinceRevision,
    );
    const expired = new Set(
      listExpiredRecords(
        [...this.records.values()],
        this.getWindowStart(),
      ).filter(({revision}) => revision <= snapshotRevision),
    );
    const changed = sortBy(
      newer.filter(record => !expired.has(record)),
      ({revision}) => revision,
    );
    const records = changed.slice(0, limit);
    const hasMore = changed.length > limit;
    const endRevision = hasMore ? records[limit - 1].revision : this.revision;
    return {
      records,
      startCheckpoint: this.encodeCursor(sinceRevision),
      endCheckpoint: this.encodeCursor(endRevision),
      cursor: this.encodeCursor(endRevision, snapshotRevision),
      hasMore,
      remainingCount: changed.length - records.length,
    };
  }

  private encodeCursor(revision: number, snapshotRevision = 0): string {
    return `${revision}.${snapshotRevision}.${this.epoch}`;
  }

  private buildAppliedResult(change: Change): ChangeResult {
    const confirmed = this.getConfirmedRecord(change);
    return {changeId: change.id, outcome: 'applied', confirmed};
  }

  private getWindowStart(): string {
    const [store] = this.listRecords('store');
    const today = getBusinessDate(new Date().toISOString(), store);
    return getDayStart(addDays(today, -1), store);
  }

  private findRejection(change: Change): Rejection | null {
    const reason =
      change.recordId === change.record.id
        ? this.findRejectionReason(change)
        : 'The change does not match the record that it carries.';
    if (reason !== null) {
      return {status: 400, reason};
    }
    const isByManager = this.listRecords('staffMember').some(
      ({id, role, active}) =>
        role === 'manager' &&
        active &&
        [change.staffId, change.approvedById].includes(id),
    );
    return MANAGER_RECORD_TYPES.includes(change.type) && !isByManager
      ? {status: 403, reason: 'Only a manager can make this change.'}
      : null;
  }

  private saveRecord(incoming: TypedRecord, timestamp: string) {
    const stored = this.records.get(getRecordKey(incoming));
    const isStale = stored !== undefined && timestamp < stored.updatedAt;
    let {record} = incoming;
    if (incoming.type === 'order') {
      record = stored
        ? mergeOrder(stored.record as Order, incoming.record)
        : this.numberOrder(incoming.record);
    } else if (stored) {
      record = mergeLastWriterWins(stored.record, record, isStale);
    }
    this.records.set(getRecordKey(incoming), {
      type: incoming.type,
      record,
      revision: ++this.revision,
      updatedAt: isStale ? stored.updatedAt : timestamp,
    } as ConfirmedRecord);
  }

  private numberOrder(order: Order): Order {
    const ordersOfDate = this.listRecords('order').filter(
      ({businessDate}) => businessDate === order.businessDate,
    );
    return {...order, number: ordersOfDate.length + 1};
  }
}
