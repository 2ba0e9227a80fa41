import {Button, IconButton} from '../../../components/Button';
import {IconTile} from '../../../components/IconTile';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {formatCount} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import {selectStore} from '../../../features/session/selectors';
import {
  selectRejectedCount,
  selectWaitingCount,
} from '../../../features/syncStatus/selectors';
import {requestSync} from '../../../features/syncStatus/thunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsWide} from '../../../hooks/useIsWide';
import {useAppNavigation} from '../../../navigation/routes';

function formatChangeCount(count: number): string {
  return count > 0 ? formatCount(count, 'change') : 'Nothing';
}

export function SyncStatusGroup() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {isRunning, runAction} = useAsyncAction('Not synced');
  const {timeZone} = useAppSelector(selectStore);
  const {failure, lastSyncedAt} = useAppSelector(state => state.syncStatus);
  const waitingCount = useAppSelector(selectWaitingCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
  const SyncButton = useIsWide() ? Button : IconButton;
  return (
    <ListGroup title="Sync">
      <ListRow
        leading={
          failure ? (
            <IconTile icon="cloud-offline" tone="warning" size={40} />
          ) : (
            <IconTile icon="cloud-done" tone="success" size={40} />
          )
        }
        title={failure ? 'Not syncing' : 'Connected'}
        detail={
          lastSyncedAt
            ? `Last synced ${formatDateTime(lastSyncedAt, timeZone)}`
            : 'Not synced since the app started'
        }
        trailing={
          <SyncButton
            icon="sync"
            variant="tinted"
            label="Sync now"
            disabled={isRunning}
            onPress={() => runAction(() => dispatch(requestSync()))}
          />
        }
      />
      <ListRow
        leading={
          <IconTile
            icon="cloud-upload"
            tone={waitingCount > 0 ? 'warning' : 'neutral'}
            size={40}
          />
        }
        title="Waiting to sync"
        detail={formatChangeCount(waitingCount)}
      />
      <ListRow
        leading={
          <IconTile
            icon="alert-circle"
            tone={rejectedCount > 0 ? 'danger' : 'neutral'}
            size={40}
          />
        }
        title="Needs review"
        detail={formatChangeCount(rejectedCount)}
        onPress={() => navigation.navigate('NeedsReview')}
      />
    </ListGroup>
  );
}
