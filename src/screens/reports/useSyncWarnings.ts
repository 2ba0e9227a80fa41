import {isPeriodOnDevice, type Period} from '../../domain/reports/periods';
import {isDeviceStale} from '../../domain/reports/staleDevices';
import {formatCount} from '../../domain/text';
import {formatDateTime} from '../../domain/time';
import type {Schemas} from '../../domain/types';
import {selectDevice, selectStore} from '../../features/session/selectors';
import {
  selectIsOffline,
  selectRejectedCount,
  selectWaitingCount,
} from '../../features/syncStatus/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {usePolledServerData} from '../../hooks/usePolledServerData';
import {useRuntime} from '../../hooks/useRuntime';
import {fetchDevices} from '../../services/devicesApi';

const MAX_DESCRIBED_DEVICE_COUNT = 2;

interface SyncWarnings {
  /** One sentence for each reason why the report may be incomplete. */
  warnings: string[];
  areAllDevicesSynced: boolean;
}

function useOwnDeviceWarnings(period: Period): string[] {
  const isOffline = useAppSelector(selectIsOffline);
  const waitingCount = useAppSelector(selectWaitingCount);
  const rejectedCount = useAppSelector(selectRejectedCount);
  const effect = isPeriodOnDevice(period, useBusinessDate())
    ? 'already counted here'
    : 'not counted here yet';
  return [
    isOffline && 'You’re offline, so other devices’ sales may be missing.',
    waitingCount > 0 &&
      `This device has ${formatCount(waitingCount, 'change')} waiting, ${effect}.`,
    rejectedCount > 0 &&
      `${formatCount(rejectedCount, 'change')} could not sync. See Needs review on Home.`,
  ].filter(warning => warning !== false);
}

function describeStaleDevices(
  devices: Schemas['SignedInDevice'][],
  timeZone: string,
): string[] {
  if (devices.length > MAX_DESCRIBED_DEVICE_COUNT) {
    return [
      `${devices.length} devices have not synced lately. See All devices in Admin.`,
    ];
  }
  return devices.map(({name, lastSyncedAt}) =>
    lastSyncedAt
      ? `${name} last synced ${formatDateTime(lastSyncedAt, timeZone)}.`
      : `${name} has never synced.`,
  );
}

export function useSyncWarnings(period: Period): SyncWarnings {
  const {clock} = useRuntime();
  const store = useAppSelector(selectStore);
  const ownDevice = useAppSelector(selectDevice);
  const isOffline = useAppSelector(selectIsOffline);
  const {data: devices} = usePolledServerData(isOffline ? null : fetchDevices);
  const staleDevices = (devices ?? []).filter(
    device =>
      device.id !== ownDevice.id &&
      isDeviceStale(device, period.endDate, clock.getNow(), store),
  );
  const warnings = [
    ...useOwnDeviceWarnings(period),
    ...describeStaleDevices(staleDevices, store.timeZone),
  ];
  return {
    warnings,
    areAllDevicesSynced: devices !== undefined && warnings.length === 0,
  };
}
