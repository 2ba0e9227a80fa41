import type {QueueEntry} from '../../sync/ChangeQueue';
import type {RootState} from '../reduxStore';

type RecordSyncStatus = 'synced' | 'waiting' | 'rejected';

export function selectIsOffline(state: RootState): boolean {
  return state.syncStatus.failure?.cause === 'server';
}

/** Counts distinct records: a sale and its board moves are one waiting change. */
export function selectWaitingCount(state: RootState): number {
  return state.syncStatus.queue.waitingRecordIds.length;
}

export function selectRejectedEntries(state: RootState): QueueEntry[] {
  return state.syncStatus.queue.rejectedEntries;
}

export function selectRejectedCount(state: RootState): number {
  return selectRejectedEntries(state).length;
}

export function selectRecordSyncStatus(
  state: RootState,
  recordId: string,
): RecordSyncStatus {
  if (
    selectRejectedEntries(state).some(
      ({change}) => change.recordId === recordId,
    )
  ) {
    return 'rejected';
  }
  return state.syncStatus.queue.waitingRecordIds.includes(recordId)
    ? 'waiting'
    : 'synced';
}
