import {Button} from '../../../components/Button';
import {IconTile} from '../../../components/IconTile';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {formatCount, joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import {selectStore} from '../../../features/session/selectors';
import {
  selectRejectedCount,
  selectWaitingCount,
} from '../../../features/syncStatus/selectors';
import {requestSync} from '../../../features/syncStatus/thunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useAppNavigation} from '../../../navigation/routes';

export function SyncStatusGroup() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const {isRunning, runAction} = useAsyncAction('Not synced');
  const {timeZone} = useAppSelector(selectStore);
  const {failure, lastSyncedAt} = useAppSelector(state => state.syncStatus);
  const waitingCount = useAppSelector(selectWaitingCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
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
        title={
          failure
            ? `Not syncing since ${formatDateTime(failure.since, timeZone)}`
            : 'Connected'
        }
        detail={joinDetails(
          `${formatCount(waitingCount, 'change')} waiting`,
          lastSyncedAt &&
            `last synced ${formatDateTime(lastSyncedAt, timeZone)}`,
        )}
        trailing={
          <Button
            variant="tinted"
            label="Sync now"
            busy={isRunning}
            onPress={() => runAction(() => dispatch(requestSync()))}
          />
        }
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
        detail={
          rejectedCount > 0 ? formatCount(rejectedCount, 'change') : 'Nothing'
        }
        onPress={() => navigation.navigate('NeedsReview')}
      />
    </ListGroup>
  );
}
