import {formatDateTime, getElapsedMinutes} from '../../../domain/time';
import type {Schemas} from '../../../domain/types';
import {selectRecord} from '../../../features/records/selectors';
import {selectDevice, selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useClockValue} from '../../../hooks/useClockValue';

// Exceeds the sum of the poll interval, the server's resolution and the page's reload interval.
const CONNECTED_WITHIN_MINUTES = 2;

interface DeviceDetails {
  /** Includes a rename that the server has not confirmed. */
  name: string;
  isThisDevice: boolean;
  isConnected: boolean;
  syncDescription: string;
}

export function useDeviceDetails({
  id,
  name,
  lastSyncedAt,
}: Schemas['SignedInDevice']): DeviceDetails {
  const {timeZone} = useAppSelector(selectStore);
  const localName = useAppSelector(
    state => selectRecord(state, 'device', id)?.name,
  );
  const isThisDevice = useAppSelector(state => selectDevice(state).id === id);
  const isConnected = useClockValue(
    now =>
      lastSyncedAt !== null &&
      getElapsedMinutes(lastSyncedAt, now) < CONNECTED_WITHIN_MINUTES,
  );
  const lastSync = lastSyncedAt
    ? `Last synced ${formatDateTime(lastSyncedAt, timeZone)}`
    : 'Not synced yet';
  return {
    name: localName ?? name,
    isThisDevice,
    isConnected,
    syncDescription: isConnected ? 'Synced just now' : lastSync,
  };
}
