import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {startApp} from '../../features/session/thunks';
import {useAppDispatch} from '../../hooks/redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';

export function StorageUnreadableScreen() {
  const dispatch = useAppDispatch();
  const {isRunning, runAction} = useAsyncAction('Still can’t open');
  return (
    <EmptyState
      picture={<IconTile icon="alert-circle-outline" tone="danger" size={72} />}
      title="Poppyseed can’t open its data"
      message="Nothing has been deleted. Free up some space or restart this device, then try again.">
      <Button
        size="large"
        label="Try again"
        busy={isRunning}
        onPress={() => runAction(() => dispatch(startApp()))}
      />
    </EmptyState>
  );
}

export function UpdateRequiredScreen() {
  return (
    <EmptyState
      picture={<IconTile icon="download-outline" size={72} />}
      title="Update Poppyseed to continue"
      message="A newer version saved the data on this device. It is safe, and opens once you update."
    />
  );
}
