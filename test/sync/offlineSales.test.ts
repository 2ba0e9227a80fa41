import {payWithCash} from '../../dev/headless/payWithCash';
import {sumBy} from '../../src/domain/collections';
import {createOrder} from '../../src/domain/orders/order';
import {advanceOrder} from '../../src/features/orders/thunks';
import {saveRecords, updateRecord} from '../../src/features/records/thunks';
import {
  BAGEL,
  buildCart,
  buildPaidOrder,
  COFFEE,
  getTimeMinutesAgo,
} from '../builders';
import {startHeadlessDevice} from '../devices';
import {
  countChanges,
  interceptRequests,
  listOrderNumbers,
  listOrders,
  restartOffline,
  sellItem,
  sellOffline,
  setOnlineAndSync,
  startSyncedDevice,
} from './harness';

test('syncs the valid sales around an invalid one and keeps its reason', async () => {
  const {app, serverStore} = await startSyncedDevice();
  const [, invalidId] = await sellOffline(app, 3);
  serverStore.findRejectionReason = ({recordId}) =>
    recordId === invalidId ? 'It does not add up.' : null;

  await setOnlineAndSync(app, true);

  expect(listOrderNumbers(app)).toEqual(['#1', 'L2', '#2']);
  expect(app.getState().syncStatus.queue).toMatchObject({
    waitingRecordIds: [],
    rejectedEntries: [{rejectionReason: 'It does not add up.'}],
  });
});

test('delivers five sales once when the response to their push is lost', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  await sellOffline(app, 5);
  const interceptor = interceptRequests(server, async ({forwardRequest}) => {
    await forwardRequest();
    throw new Error('Network Error');
  });
  await setOnlineAndSync(app, true);
  expect(serverStore.listRecords('order')).toHaveLength(5);
  expect(countChanges(app).waiting).toBe(5);

  interceptor.mockRestore();
  await app.runSyncCycle();

  expect(
    serverStore.listRecords('order').map(order => order.payments.length),
  ).toEqual([1, 1, 1, 1, 1]);
  expect(listOrderNumbers(app)).toEqual(['#1', '#2', '#3', '#4', '#5']);
  expect(countChanges(app)).toEqual({waiting: 0, rejected: 0});
});

test('keeps an offline payment through a restart and a pull of the open order', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  await app.dispatch(
    saveRecords((_state, context) => [
      {type: 'order', record: createOrder(buildCart(), '8.875', context)},
    ]),
  );
  await app.runSyncCycle();
  const [openOrder] = serverStore.listRecords('order');
  await setOnlineAndSync(app, false);
  await app.dispatch(
    updateRecord('order', openOrder.id, (order, context) =>
      payWithCash(order, order.totalCents, context),
    ),
  );
  serverStore.addRecords([{type: 'order', record: openOrder}]);

  const restarted = await restartOffline(app, server);
  await restarted.runtime
    .getConnection()
    .database.applyPullPage(serverStore.pullPage(null, 500)!);

  expect(listOrders(restarted)).toMatchObject([{state: 'paid'}]);
  await setOnlineAndSync(restarted, true);
  expect(serverStore.listRecords('order')).toMatchObject([{state: 'paid'}]);
});

test('loads and syncs 3 MB of queued sales after a restart', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  await setOnlineAndSync(app, false);
  const orders = Array.from({length: 2600}, () => ({
    ...buildPaidOrder(),
    provisionalNumber: 1,
  }));
  await app.dispatch(
    saveRecords(() => orders.map(record => ({type: 'order', record}))),
  );
  expect(
    sumBy([...app.platform.storage.values.values()], json => json.length),
  ).toBeGreaterThan(3 * 1024 * 1024);

  const restarted = await restartOffline(app, server);

  expect(listOrders(restarted).map(order => order.id)).toEqual(
    orders.map(order => order.id),
  );
  await setOnlineAndSync(restarted, true);
  expect(serverStore.listRecords('order')).toHaveLength(2600);
  expect(countChanges(restarted)).toEqual({waiting: 0, rejected: 0});
});

test('gives two numbers to the L1 sales of two devices', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  const otherApp = await startHeadlessDevice(server);
  await sellOffline(app, 1);
  await sellOffline(otherApp, 1);

  await setOnlineAndSync(app, true);
  await setOnlineAndSync(otherApp, true);

  expect(serverStore.listRecords('order')).toMatchObject([
    {number: 1, provisionalNumber: 1, provisionalDeviceName: 'Device 1'},
    {number: 2, provisionalNumber: 1, provisionalDeviceName: 'Device 2'},
  ]);
});

test('keeps the price and date of a Friday sale that syncs on Saturday', async () => {
  const {app, serverStore} = await startSyncedDevice();
  await setOnlineAndSync(app, false);
  await sellItem(app, BAGEL);
  jest.setSystemTime(Date.parse('2026-01-17T14:00:00Z'));
  serverStore.addRecords([
    {type: 'menuItem', record: {...BAGEL, priceCents: 300}},
    {type: 'order', record: buildPaidOrder()},
  ]);

  await setOnlineAndSync(app, true);

  expect(serverStore.listRecords('order')[1]).toMatchObject({
    subtotalCents: 250,
    businessDate: '2026-01-16',
    number: 1,
  });
});

test('syncs the offline sale of an item that was deleted meanwhile', async () => {
  const {app, serverStore} = await startSyncedDevice();
  await sellOffline(app, 1);
  serverStore.addRecords([
    {type: 'menuItem', record: {...COFFEE, deletedAt: getTimeMinutesAgo(0)}},
  ]);

  await setOnlineAndSync(app, true);

  expect(listOrderNumbers(app)).toEqual(['#1']);
});

test('builds concurrent saves on one another and counts them as one record', async () => {
  const {app} = await startSyncedDevice();
  const [orderId] = await sellOffline(app, 1);

  await Promise.all([
    app.dispatch(advanceOrder(orderId, 'in_progress')),
    app.dispatch(advanceOrder(orderId, 'ready')),
  ]);

  expect(listOrders(app)[0].events.map(event => event.toState)).toEqual([
    'paid',
    'in_progress',
    'ready',
  ]);
  expect(countChanges(app).waiting).toBe(1);
});

test('keeps a change that is saved while its record is being pushed', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  const [orderId] = await sellOffline(app, 1);
  interceptRequests(server, async ({changes, forwardRequest}) => {
    if (changes.length > 0) {
      await app.dispatch(advanceOrder(orderId, 'in_progress'));
    }
    return forwardRequest();
  });

  await setOnlineAndSync(app, true);

  expect(serverStore.listRecords('order')).toMatchObject([
    {state: 'in_progress', number: 1},
  ]);
  expect(countChanges(app).waiting).toBe(0);
});

test('the poll pushes a sale if the device never becomes idle', async () => {
  const {app, serverStore} = await startSyncedDevice();
  jest
    .spyOn(app.platform, 'waitUntilIdle')
    .mockReturnValue(new Promise(() => {}));
  await sellItem(app);
  await jest.advanceTimersByTimeAsync(1000);
  expect(serverStore.listRecords('order')).toHaveLength(0);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(serverStore.listRecords('order')).toHaveLength(1);
});
