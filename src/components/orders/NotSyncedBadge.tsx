import {selectRecordSyncStatus} from '../../features/syncStatus/selectors';
import {useAppSelector} from '../../hooks/redux';
import {Badge} from '../Badge';
import {Row} from '../layout';

/** Marks an order that the server rejected. Renders nothing for any other. */
export function NotSyncedBadge({orderId}: {orderId: string}) {
  const isRejected = useAppSelector(
    state => selectRecordSyncStatus(state, orderId) === 'rejected',
  );
  return isRejected ? (
    <Row>
      <Badge tone="danger" icon="cloud-offline" label="Not synced" />
    </Row>
  ) : null;
}
