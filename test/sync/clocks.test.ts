import {updateRecord} from '../../src/features/records/thunks';
import {buildPaidOrder, COFFEE} from '../builders';
import {
  interceptRequests,
  listOrders,
  restartOffline,
  sellOffline,
  setOnlineAndSync,
  startSyncedDevice,
} from './harness';

test('dates a sale by the server clock, also after an offline restart', async () => {
  const {app, server} = await startSyncedDevice();
  jest.setSystemTime(Date.parse('2019-06-01T00:00:00Z'));
  interceptRequests(server, async ({forwardRequest}) => ({
    ...(await forwardRequest()),
    headers: {'server-time': '2026-01-16T15:00:00.000Z'},
  }));
  await app.runSyncCycle();
  const restarted = await restartOffline(app, server);
  restarted.unlockAs('cashier');

  await sellOffline(restarted, 1);

  expect(listOrders(restarted)).toMatchObject([
    {businessDate: '2026-01-16', createdAt: '2026-01-16T15:00:00.000Z'},
  ]);
});

describe('a clock correction that a full disk could not store', () => {
  async function correctClockOnFullDisk() {
    const {app, server} = await startSyncedDevice();
    interceptRequests(server, async ({forwardRequest}) => ({
      ...(await forwardRequest()),
      headers: {'server-time': '2026-01-16T09:00:00.000Z'},
    }));
    app.platform.storage.isFull = true;
    await app.runSyncCycle();
    app.platform.storage.isFull = false;
    return {app, server};
  }

  test('is stored after the next response', async () => {
    const {app, server} = await correctClockOnFullDisk();

    await app.runSyncCycle();

    const {runtime} = await restartOffline(app, server);
    expect(runtime.clock.getNow()).toBe('2026-01-16T09:00:00.000Z');
  });

  test('is stored with the next offline sale', async () => {
    const {app, server} = await correctClockOnFullDisk();

    await sellOffline(app, 1);

    const {runtime} = await restartOffline(app, server);
    expect(runtime.clock.getNow()).toBe('2026-01-16T09:00:00.000Z');
  });
});

test('applies an edit from a clock that is behind the version it edits', async () => {
  const {app, serverStore} = await startSyncedDevice();
  await setOnlineAndSync(app, false);
  jest.setSystemTime(Date.parse('2026-01-16T13:00:00Z'));
  await app.dispatch(
    updateRecord('menuItem', COFFEE.id, item => ({...item, priceCents: 350})),
  );
  jest.setSystemTime(Date.parse('2026-01-16T15:00:00Z'));

  await setOnlineAndSync(app, true);

  expect(serverStore.listRecords('menuItem')).toContainEqual({
    ...COFFEE,
    priceCents: 350,
  });
});

test('keeps the orders of today when the device clock jumps ahead during a pull', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  serverStore.addRecords([
    {type: 'order', record: {...buildPaidOrder(), state: 'completed'}},
  ]);
  await app.runSyncCycle();
  interceptRequests(server, async ({forwardRequest}) => {
    const response = await forwardRequest();
    jest.setSystemTime(Date.parse('2026-01-20T14:00:00Z'));
    return {...response, headers: {'server-time': '2026-01-16T14:00:01.000Z'}};
  });

  await app.runSyncCycle();

  expect(listOrders(app)).toHaveLength(1);
});
