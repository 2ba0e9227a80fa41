import {sortBy} from '../../src/domain/collections';
import {isLaterState} from '../../src/domain/orders/order';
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

/** One store's records on the fake server. It merges only as far as the app's tests need. */
export class FakeStore {
  /** Returns the reason to reject `change` with, or null to apply it. */
  findRejectionReason: (change: Change) => string | null = () => null;
  readonly changeListeners = new Set<() => void>();

  private revision = 0;
  private readonly records = new Map<string, ConfirmedRecord>();
  private readonly rejectionsByChangeId = new Map<string, string | null>();

  constructor(readonly id: string) {}

  listRecords<Type extends RecordType>(type: Type): RecordOf<Type>[] {
    return [...this.records.values()]
      .filter(confirmed => confirmed.type === type)
      .map(({record}) => record as RecordOf<Type>);
  }

  /** Stores `records` as if another device had pushed them. */
  addRecords(records: TypedRecord[], timestamp = new Date().toISOString()) {
    records.forEach(record => this.mergeRecord(record, timestamp));
    this.changeListeners.forEach(notify => notify());
  }

  pushChanges(changes: Change[]): ChangeResult[] {
    for (const change of changes) {
      if (!this.rejectionsByChangeId.has(change.id)) {
        const reason = this.findRejectionReason(change);
        this.rejectionsByChangeId.set(change.id, reason);
        if (reason === null) {
          this.addRecords([change], change.timestamp);
        }
      }
    }
    return changes.map(change => {
      const reason = this.rejectionsByChangeId.get(change.id);
      return reason
        ? {changeId: change.id, outcome: 'rejected', status: 400, reason}
        : {
            changeId: change.id,
            outcome: 'applied',
            confirmed: this.records.get(getRecordKey(change))!,
          };
    });
  }

  pullPage(since: string | null, limit: number): Schemas['PullPage'] {
    const changed = sortBy(
      [...this.records.values()].filter(
        ({revision}) => revision > Number(since ?? 0),
      ),
      ({revision}) => revision,
    );
    const records = changed.slice(0, limit);
    return {
      records,
      cursor: String(records.at(-1)?.revision ?? this.revision),
      hasMore: changed.length > limit,
      remainingCount: changed.length - records.length,
    };
  }

  private mergeRecord(incoming: TypedRecord, timestamp: string) {
    const stored = this.records.get(getRecordKey(incoming));
    const isStale = stored !== undefined && timestamp < stored.updatedAt;
    const record =
      incoming.type === 'order'
        ? this.mergeOrder(stored?.record as Order | undefined, incoming.record)
        : (isStale ? stored : incoming).record;
    this.records.set(getRecordKey(incoming), {
      type: incoming.type,
      record,
      revision: ++this.revision,
      updatedAt: isStale ? stored.updatedAt : timestamp,
    } as ConfirmedRecord);
  }

  private mergeOrder(stored: Order | undefined, incoming: Order): Order {
    if (stored) {
      return isLaterState(stored.state, incoming.state)
        ? stored
        : {...incoming, number: stored.number};
    }
    const ordersOfDate = this.listRecords('order').filter(
      order => order.businessDate === incoming.businessDate,
    );
    return {...incoming, number: ordersOfDate.length + 1};
  }
}
