/** Checks that every device has an empty queue, the right time and the server's records. */
import type {ConfirmedRecord} from '../../../src/domain/types';
import type {SimulatedDevice} from '../devices/SimulatedDevice';
import type {SimulatedStore} from '../SimulatedStore';
import {listDifferences, reportProblems} from './violations';

const MAX_CLOCK_ERROR_MS = 2000;
const FINAL_STATES = [
  'voided',
  'completed',
  'refunded',
  'used',
  'discarded',
  'done',
  'cancelled',
  'closed',
];
const LOG_TYPES = ['stockCount', 'cashMovement', 'timeEntry'];

export function listRecordKeys(device: SimulatedDevice): string[] {
  return Object.entries(device.getState().records).flatMap(([type, table]) =>
    [...table.keys()].map(id => `${type}/${id}`),
  );
}

function isFinished({type, record}: ConfirmedRecord): boolean {
  if (type === 'order' && record.reviewFlags.length > 0) {
    return false;
  }
  return 'state' in record
    ? FINAL_STATES.includes(record.state)
    : LOG_TYPES.includes(type);
}

export function checkSyncStatus(
  store: SimulatedStore,
  device: SimulatedDevice,
): void {
  const {queue, failure} = device.getState().syncStatus;
  const storedChangeKeys = [...device.platform.storage.values.keys()].filter(
    key => key.includes('/change/'),
  );
  reportProblems(
    store,
    'queue',
    device.name,
    listDifferences(
      {
        waitingRecordIds: queue.waitingRecordIds,
        rejectedEntries: queue.rejectedEntries,
        storedChangeKeys,
        failure,
      },
      {
        waitingRecordIds: [],
        rejectedEntries: [],
        storedChangeKeys: [],
        failure: null,
      },
      'syncStatus',
    ),
  );
  const clockErrorMs =
    Date.parse(device.getAppTime()) - store.environment.run.nowMs;
  if (Math.abs(clockErrorMs) > MAX_CLOCK_ERROR_MS) {
    device.reportViolation(
      'clock',
      `the app's time is off by ${clockErrorMs} ms after a sync`,
    );
  }
}

/** A device may lack only the records that were finished before `yesterday`. */
export function checkAgreement(store: SimulatedStore, yesterday: string): void {
  const {calendar, devices, replica} = store;
  for (const [key, confirmed] of replica.records) {
    const isPrunable =
      isFinished(confirmed) &&
      calendar.getBusinessDate(Date.parse(confirmed.updatedAt)) < yesterday;
    const problems = devices.flatMap(device => {
      const record = device.getRecord(confirmed.type, confirmed.record.id);
      if (!record) {
        return isPrunable ? [] : [`${device.name} lacks this record`];
      }
      return listDifferences(
        record,
        confirmed.record,
        `${device.name}: record`,
      );
    });
    reportProblems(store, 'agreement', key, problems);
  }
  for (const device of devices) {
    const problems = listRecordKeys(device)
      .filter(key => !replica.records.has(key))
      .map(key => `The server lacks ${key}`);
    reportProblems(store, 'agreement', device.name, problems);
  }
}
