import type {Change} from '../../../src/domain/types';
import {selectRejectedEntries} from '../../../src/features/syncStatus/selectors';
import {
  dismissRejectedChange,
  retryRejectedChange,
} from '../../../src/features/syncStatus/thunks';
import {getRecordKey} from '../../../src/sync/recordKey';
import type {SimulatedDevice} from '../devices/SimulatedDevice';
import type {SimulatedStore} from '../SimulatedStore';
import {getPreviousDate} from '../StoreCalendar';
import {checkAgreement, checkSyncStatus, listRecordKeys} from './devices';
import {checkNumbers, checkOrders} from './orders';
import {checkRecords} from './records';
import {checkReports} from './reports';
import {checkStock} from './stock';
import {reportProblems} from './violations';

/** The first round pushes, the second pulls, and the third pulls what the app saved on a pull. */
const SYNC_ROUND_COUNT = 3;

/** With a wrong clock, a baker can mark dough ready early without being asked for an approval. */
function lacksApprovalThroughSkew(
  {ledger}: SimulatedStore,
  {type, record}: Change,
): boolean {
  const doughId = type === 'bakeBatch' ? record.doughBatchId : record.id;
  return ledger.entries.get(`doughBatch/${doughId}`)?.hasSkewedWrite ?? false;
}

/** Acts as the manager in Needs review, and reports each rejection that no operation provoked. */
async function resolveRejections(
  store: SimulatedStore,
  device: SimulatedDevice,
): Promise<void> {
  for (const {change, rejectionReason} of selectRejectedEntries(
    device.getState(),
  )) {
    if (
      rejectionReason?.startsWith('A manager must approve') &&
      lacksApprovalThroughSkew(store, change)
    ) {
      await device.runThunk(
        retryRejectedChange(change.id, store.setup.manager.id),
      );
      await device.runSyncCycle();
      continue;
    }
    // Only editMenuWithoutPermission writes a category.
    if (change.type !== 'category') {
      reportProblems(store, 'rejection', getRecordKey(change), [
        `${device.name}: ${rejectionReason}`,
        `Change: ${JSON.stringify(change)}`,
      ]);
    }
    await device.runThunk(dismissRejectedChange(change.id));
  }
}

async function syncWithoutFaults(store: SimulatedStore): Promise<void> {
  for (const device of store.devices) {
    await device.clearFaults();
  }
  for (let round = 0; round < SYNC_ROUND_COUNT; round++) {
    for (const device of store.devices) {
      await device.runSyncCycle();
      await device.network.deliverLatePushes();
      await resolveRejections(store, device);
    }
  }
}

/** Suspends the faults, lets the devices sync, and runs every check. */
export async function verifyStore(store: SimulatedStore): Promise<void> {
  const {calendar, devices, environment, ledger, replica} = store;
  const today = calendar.getBusinessDate(environment.run.nowMs);
  const yesterday = getPreviousDate(today);
  await syncWithoutFaults(store);
  await replica.pullRecords();

  devices.forEach(device => checkSyncStatus(store, device));
  checkRecords(store);
  checkOrders(store);
  checkNumbers(store);
  checkAgreement(store, yesterday);
  checkStock(store, yesterday);
  checkStock(store, today);
  await checkReports(store, [yesterday, today]);

  const retainedKeys = new Set(devices.flatMap(listRecordKeys));
  ledger.startPeriod(retainedKeys);
  replica.retainRecords(retainedKeys);
  for (const device of devices) {
    device.network.hasFaults = true;
  }
}
