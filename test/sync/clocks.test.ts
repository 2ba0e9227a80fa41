import {updateRecord} from '../../src/features/records/thunks';
import {COFFEE} from '../builders';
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
