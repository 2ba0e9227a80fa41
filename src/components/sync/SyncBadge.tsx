import {selectWaitingCount} from '../../features/syncStatus/selectors';
import {useAppSelector} from '../../hooks/redux';
import {Badge} from '../Badge';

/** Shows that sync is healthy. While it is not, a banner says so and this shows nothing. */
export function SyncBadge() {
  const hasProblem = useAppSelector(
    ({syncStatus}) =>
      syncStatus.failure !== null ||
      syncStatus.queue.rejectedEntries.length > 0,
  );
  const isUpToDate = useAppSelector(
    state =>
      state.syncStatus.lastSyncedAt !== null && selectWaitingCount(state) === 0,
  );
  if (hasProblem) {
    return null;
  }
  return isUpToDate ? (
    <Badge tone="success" icon="cloud-done" label="Synced" />
  ) : (
    <Badge icon="cloud-upload" label="Syncing" />
  );
}
