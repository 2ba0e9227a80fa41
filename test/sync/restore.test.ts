import type {HeadlessApp} from '../../dev/headless/HeadlessApp';
import {advanceOrder} from '../../src/features/orders/thunks';
import {updateRecord} from '../../src/features/records/thunks';
import {appLocked} from '../../src/features/staff/slice';
import {selectRejectedEntries} from '../../src/features/syncStatus/selectors';
import {retryRejectedChange} from '../../src/features/syncStatus/thunks';
import {buildPaidOrder, COFFEE} from '../builders';
import {
  countChanges,
  flushTasks,
  interceptRequests,
  listOrders,
  restartOffline,
  sellItem,
  setOnlineAndSync,
  startSyncedDevice,
} from './harness';

/** Returns an offline device that holds one confirmed sale, which the server has lost. */
async function startDeviceWithLostSale() {
  const {app, server, serverStore} = await startSyncedDevice();
  const backup = serverStore.createBackup();
  const orderId = await sellItem(app);
  await app.syncOrThrow();
  await setOnlineAndSync(app, false);
  server.store = backup;
  return {app, server, backup, orderId};
}

/** Lets `writeCount` more writes reach storage. The next one never settles. */
function stallWritesAfter(
  {platform: {storage}}: HeadlessApp,
  writeCount: number,
) {
  const setMany = storage.setMany.bind(storage);
  let remainingCount = writeCount;
  storage.setMany = entries =>
    remainingCount-- > 0 ? setMany(entries) : new Promise(() => {});
}

test('a locked device restores a menu edit with its original timestamp', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  const backup = serverStore.createBackup();
  jest.setSystemTime(Date.parse('2026-01-16T15:00:00.000Z'));
  await app.dispatch(
    updateRecord('menuItem', COFFEE.id, item => ({...item, priceCents: 999})),
  );
  await app.syncOrThrow();
  app.dispatch(appLocked());
  jest.setSystemTime(Date.parse('2026-01-16T18:00:00.000Z'));

  server.store = backup;
  await app.syncOrThrow();

  expect(
    backup.getConfirmedRecord({type: 'menuItem', record: COFFEE}),
  ).toMatchObject({
    record: {priceCents: 999},
    updatedAt: '2026-01-16T15:00:00.000Z',
  });
});

test('follows a server whose revisions went backward', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  const backup = serverStore.createBackup();
  const sale = {type: 'order' as const, record: buildPaidOrder()};
  serverStore.addRecords(Array(100).fill(sale));
  await app.syncOrThrow();
  server.store = backup;
  await app.syncOrThrow();

  backup.addRecords([{...sale, record: {...sale.record, state: 'ready'}}]);
  await app.syncOrThrow();

  expect(listOrders(app)).toMatchObject([{state: 'ready'}]);
});

test('restores a lost sale before it pushes a new one', async () => {
  const {app, backup, orderId} = await startDeviceWithLostSale();
  const newOrderId = await sellItem(app);

  await setOnlineAndSync(app, true);

  expect(backup.listRecords('order')).toMatchObject([
    {id: orderId, number: 1},
    {id: newOrderId, number: 2},
  ]);
  expect(countChanges(app)).toEqual({waiting: 0, rejected: 0});
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'restores 1,000 sales after being killed at write %i',
  async writeCount => {
    const {app, server, serverStore} = await startSyncedDevice();
    const backup = serverStore.createBackup();
    serverStore.addRecords(
      Array.from({length: 1000}, () => ({
        type: 'order',
        record: buildPaidOrder(),
      })),
    );
    await app.syncOrThrow();
    server.store = backup;
    stallWritesAfter(app, writeCount);
    app.runSyncCycle();
    await flushTasks();

    const restarted = await restartOffline(app, server);
    await setOnlineAndSync(restarted, true);

    expect(backup.listRecords('order')).toHaveLength(1000);
    expect(countChanges(restarted)).toEqual({waiting: 0, rejected: 0});
  },
);

test('notices a second restore that comes before its pull', async () => {
  const {app, server, backup} = await startDeviceWithLostSale();
  const secondBackup = backup.createBackup();
  interceptRequests(server, async ({config, forwardRequest}) => {
    const response = await forwardRequest();
    if (config.url === '/sync/restore') {
      server.store = secondBackup;
    }
    return response;
  });

  await setOnlineAndSync(app, true);
  await app.syncOrThrow();

  expect(secondBackup.listRecords('order')).toHaveLength(1);
});

test('holds back only the edits of a record that the server postpones', async () => {
  const {app, backup, orderId} = await startDeviceWithLostSale();
  await app.dispatch(advanceOrder(orderId, 'completed'));
  const newOrderId = await sellItem(app);
  const postponement = jest.spyOn(backup, 'restoreChanges').mockReturnValue([]);

  await setOnlineAndSync(app, true);
  expect(backup.listRecords('order')).toMatchObject([{id: newOrderId}]);
  expect(listOrders(app)[0]).toMatchObject({id: orderId, state: 'completed'});

  postponement.mockRestore();
  await app.syncOrThrow();
  expect(backup.listRecords('order')[1].state).toBe('completed');
});

test('a rejected record waits for review, and its retry is a restore too', async () => {
  const {app, backup, orderId} = await startDeviceWithLostSale();
  backup.findRejectionReason = ({type}) => (type === 'order' ? 'No.' : null);
  await setOnlineAndSync(app, true);
  const [{change}] = selectRejectedEntries(app.getState());
  backup.findRejectionReason = () => null;
  const pushChanges = jest.spyOn(backup, 'pushChanges');

  await app.dispatch(retryRejectedChange(change.id, change.staffId));
  await app.syncOrThrow();

  expect(backup.listRecords('order')).toMatchObject([{id: orderId}]);
  expect(pushChanges).not.toHaveBeenCalled();
});
