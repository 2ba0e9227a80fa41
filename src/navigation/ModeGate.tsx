import {useAppSelector} from '../hooks/redux';
import {PickupScreen} from '../screens/pickup/PickupScreen';
import {LockGate} from './LockGate';
import {PrintScheduler} from './PrintScheduler';

/** Shows either the customers' pickup screen or the staff's app, with its banners and toasts. */
export function ModeGate() {
  const isPickupScreenOn = useAppSelector(
    state => state.preferences.isPickupScreenOn,
  );
  return (
    <>
      <PrintScheduler />
      {isPickupScreenOn ? <PickupScreen /> : <LockGate />}
    </>
  );
}
