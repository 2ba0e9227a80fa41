import type {HeadlessApp} from '../../dev/headless/HeadlessApp';
import {advanceOrder} from '../../src/features/orders/thunks';
import {selectRequiredRecord} from '../../src/features/records/selectors';
import {updateRecord} from '../../src/features/records/thunks';
import {selectActiveManagers} from '../../src/features/staff/selectors';
import {
  selectRecordSyncStatus,
  selectRejectedEntries,
} from '../../src/features/syncStatus/selectors';
import {
  dismissRejectedChange,
  retryRejectedChange,
} from '../../src/features/syncStatus/thunks';
import {COFFEE} from '../builders';
import {
  countChanges,
  listOrders,
  restartOffline,
  sellItem,
  startSyncedDevice,
} from './harness';

/** The server rejects the sale, and then the version that adds its provisional number. */
async function startWithRejectedSale() {
  const device = await startSyncedDevice();
  device.serverStore.findRejectionReason = () => 'It does not add up.';
  const orderId = await sellItem(device.app);
  await jest.advanceTimersByTimeAsync(2000);
  device.serverStore.findRejectionReason = () => null;
  return {...device, orderId};
}

async function startWithRejectedPriceEdit(): Promise<HeadlessApp> {
  const {app} = await startSyncedDevice();
  app.unlockAs('cashier');
  await app.dispatch(
    updateRecord('menuItem', COFFEE.id, item => ({...item, priceCents: 350})),
  );
  await app.runSyncCycle();
  return app;
}

function getRejectedChangeId(app: HeadlessApp): string {
  return selectRejectedEntries(app.getState())[0].change.id;
}

function getCoffeePriceCents(app: HeadlessApp): number {
  return selectRequiredRecord(app.getState(), 'menuItem', COFFEE.id).priceCents;
}

async function retryAsManager(app: HeadlessApp): Promise<void> {
  const [manager] = selectActiveManagers(app.getState());
  await app.dispatch(retryRejectedChange(getRejectedChangeId(app), manager.id));
  await app.runSyncCycle();
}

test('keeps a rejected sale visible and listed once, also after a restart', async () => {
  const {app, server, orderId} = await startWithRejectedSale();

  const restarted = await restartOffline(app, server);

  expect(listOrders(restarted)).toMatchObject([
    {id: orderId, provisionalNumber: 1},
  ]);
  expect(selectRecordSyncStatus(restarted.getState(), orderId)).toBe(
    'rejected',
  );
  expect(countChanges(restarted)).toEqual({waiting: 0, rejected: 1});
});

test('syncs all versions of a rejected sale on one retry', async () => {
  const {app, serverStore, orderId} = await startWithRejectedSale();

  await retryAsManager(app);

  expect(serverStore.listRecords('order')).toMatchObject([
    {number: 1, provisionalNumber: 1},
  ]);
  expect(selectRecordSyncStatus(app.getState(), orderId)).toBe('synced');
});

test('removes all versions of a rejected sale on one dismissal', async () => {
  const {app, server} = await startWithRejectedSale();

  await app.dispatch(dismissRejectedChange(getRejectedChangeId(app)));

  expect(countChanges(app).rejected).toBe(0);
  expect(listOrders(await restartOffline(app, server))).toEqual([]);
});

test('clears the rejection of a sale whose later version is applied', async () => {
  const {app, orderId} = await startWithRejectedSale();

  await app.dispatch(advanceOrder(orderId, 'in_progress'));
  await app.runSyncCycle();

  expect(listOrders(app)).toMatchObject([{number: 1, state: 'in_progress'}]);
  expect(countChanges(app)).toEqual({waiting: 0, rejected: 0});
});

test('does not dismiss a sale that a retry has queued again', async () => {
  const {app} = await startWithRejectedSale();
  const changeId = getRejectedChangeId(app);
  app.platform.setOnline(false);
  await retryAsManager(app);

  await app.dispatch(dismissRejectedChange(changeId));

  expect(countChanges(app)).toEqual({waiting: 1, rejected: 0});
});

test('shows the confirmed version of a menu item whose edit is rejected', async () => {
  const app = await startWithRejectedPriceEdit();

  expect(getCoffeePriceCents(app)).toBe(300);
  expect(countChanges(app).rejected).toBe(1);
});

test('applies a rejected edit that a manager retries', async () => {
  const app = await startWithRejectedPriceEdit();

  await retryAsManager(app);

  expect(getCoffeePriceCents(app)).toBe(350);
  expect(countChanges(app)).toEqual({waiting: 0, rejected: 0});
});
