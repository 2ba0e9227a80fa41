import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Column} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {ProgressBar} from '../../components/ProgressBar';
import {ValueRow} from '../../components/ValueRow';
import {WelcomeScreen} from '../../components/WelcomeScreen';
import {signOut} from '../../features/session/thunks';
import {requestSync} from '../../features/syncStatus/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';

const FAILURE_NOTICES = {
  server: {
    title: 'Can’t reach the server',
    message: 'Check the connection. The download continues where it stopped.',
  },
  storage: {
    title: 'This device can’t save',
    message: 'Free up some space on it, then try again.',
  },
};

export function FirstSyncScreen() {
  const dispatch = useAppDispatch();
  const {failure, pullProgress} = useAppSelector(state => state.syncStatus);
  const {isRunning, runAction} = useAsyncAction('Not downloaded');
  const fraction = pullProgress?.totalCount
    ? pullProgress.receivedCount / pullProgress.totalCount
    : 0;
  return (
    <WelcomeScreen
      title="Getting your store ready"
      subtitle="After this download, this device works with or without a connection.">
      <Card padding="xl">
        <ValueRow
          label="Menu, staff and today’s work"
          value={`${Math.round(fraction * 100)}%`}
        />
        <ProgressBar label="Download" fraction={fraction} />
      </Card>
      {failure && (
        <Column gap="md">
          <Notice tone="danger" {...FAILURE_NOTICES[failure.cause]} />
          <Button
            size="large"
            label="Try again"
            busy={isRunning}
            onPress={() => runAction(() => dispatch(requestSync()))}
          />
          <Button
            variant="plain"
            label="Sign out"
            onPress={() => dispatch(signOut())}
          />
        </Column>
      )}
    </WelcomeScreen>
  );
}
