import {useEffect, useRef} from 'react';
import {showToast} from '../components/overlays/toasts';
import {
  selectRejectedCount,
  selectRejectedEntries,
} from '../features/syncStatus/selectors';
import {useAppSelector} from './redux';
import {useOnIncrease} from './useOnIncrease';

/** Announces the start and end of a sync failure, and each newly rejected change. */
export function useSyncToasts(): void {
  const failureCause = useAppSelector(state => state.syncStatus.failure?.cause);
  const previousCause = useRef(failureCause);
  useEffect(() => {
    if (failureCause === 'server') {
      showToast({
        tone: 'warning',
        title: 'Can’t reach the server',
        message: 'Keep working. It’s all saved here.',
      });
    } else if (failureCause === 'storage') {
      showToast({
        tone: 'danger',
        title: 'This device can’t save',
        message: 'Free up some space on it.',
      });
    } else if (previousCause.current) {
      showToast({tone: 'success', title: 'Synced again'});
    }
    previousCause.current = failureCause;
  }, [failureCause]);

  const rejectedCount = useAppSelector(selectRejectedCount);
  const latestReason = useAppSelector(
    state => selectRejectedEntries(state).at(-1)?.rejectionReason,
  );
  useOnIncrease(rejectedCount, () =>
    showToast({
      tone: 'danger',
      title: 'A change did not sync',
      message: latestReason ?? undefined,
    }),
  );
}
