import {isPeriodOnDevice, type Period} from '../../domain/reports/periods';
import {isDeviceStale} from '../../domain/reports/staleDevices';
import {formatCount} from '../../domain/text';
import {formatDateTime} from '../../domain/time';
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
    ...staleDevices.map(({name, lastSyncedAt}) =>
      lastSyncedAt
        ? `${name} last synced ${formatDateTime(lastSyncedAt, store.timeZone)}.`
        : `${name} has never synced.`,
    ),
  ];
  return {
    warnings,
    areAllDevicesSynced: devices !== undefined && warnings.length === 0,
  };
}
