import {useAppSelector} from '../hooks/redux';
import {LazyPickupScreen} from './lazyComponents';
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
      {isPickupScreenOn ? <LazyPickupScreen /> : <LockGate />}
    </>
  );
}
