import {formatCount} from '../../domain/text';
import {selectWaitingCount} from '../../features/syncStatus/selectors';
import {useAppSelector} from '../../hooks/redux';
import {Banner} from '../Banner';

export function SyncFailureBanner() {
  const cause = useAppSelector(state => state.syncStatus.failure?.cause);
  const waitingCount = useAppSelector(selectWaitingCount);
  switch (cause) {
    case 'server':
      return (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message={`Offline – ${formatCount(waitingCount, 'change')} waiting`}
        />
      );
    case 'storage':
      return (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          message="This device can’t save. Free up some space."
        />
      );
    default:
      return null;
  }
}
