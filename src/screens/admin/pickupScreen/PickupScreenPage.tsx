import {Button} from '../../../components/Button';
import {IconTile} from '../../../components/IconTile';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {HOT_DURATION_MIN} from '../../../domain/production/availability';
import {pickupScreenToggled} from '../../../features/preferences/slice';
import {appLocked} from '../../../features/staff/slice';
import {useAppDispatch} from '../../../hooks/redux';
import type {AdminPageProps} from '../AdminPageProps';

export function PickupScreenPage({onBack}: AdminPageProps) {
  const dispatch = useAppDispatch();

  function startPickupScreen(): void {
    dispatch(appLocked());
    dispatch(pickupScreenToggled(true));
  }

  return (
    <Screen
      scroll
      title="Pickup screen"
      subtitle="Turn a spare tablet toward your customers"
      onBack={onBack}
      mainAction={
        <Button
          size="large"
          icon="tv-outline"
          label="Start on this device"
          onPress={startPickupScreen}
        />
      }>
      <ListGroup title="Customers see">
        <ListRow
          leading={
            <IconTile icon="checkmark-circle" tone="success" size={40} />
          }
          title="Preparing and Ready"
          detail="Order numbers and first names, straight from the board"
        />
        <ListRow
          leading={<IconTile icon="flame" tone="warning" size={40} />}
          title="Hot now"
          detail={`What came out of the oven in the last ${HOT_DURATION_MIN} minutes`}
        />
      </ListGroup>
      <ListGroup title="While it is on">
        <ListRow
          leading={<IconTile icon="sunny" size={40} />}
          title="The screen stays on"
          detail="Keep it plugged in. Timers and staff alerts stay silent here."
        />
        <ListRow
          leading={<IconTile icon="lock-closed" size={40} />}
          title="Leaving takes a manager’s PIN"
          detail="Tap the lock in the corner. A restart returns to the pickup screen."
        />
      </ListGroup>
    </Screen>
  );
}
