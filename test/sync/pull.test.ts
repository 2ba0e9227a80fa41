import {advanceOrder} from '../../src/features/orders/thunks';
import {selectTable} from '../../src/features/records/selectors';
import {signIn} from '../../src/features/session/thunks';
import {buildPaidOrder} from '../builders';
import {
  createPlatform,
  createServerWithStore,
  startHeadlessApp,
  startHeadlessDevice,
} from '../devices';
import {CREDENTIALS} from '../fakeServer/FakeServer';
import {
  flushTasks,
  interceptRequests,
  listOrderNumbers,
  listOrders,
  restartOffline,
  sellItem,
  sellOffline,
  setOnlineAndSync,
  startSyncedDevice,
} from './harness';

function buildSales(saleCount: number) {
  return Array.from({length: saleCount}, () => ({
    type: 'order' as const,
    record: buildPaidOrder(),
  }));
}

describe('paging', () => {
  test('pulls 15 records in pages of 10', async () => {
    const {app, server, serverStore} = await startSyncedDevice();
    server.pullPageSize = 10;

    serverStore.addRecords(buildSales(15));
    await flushTasks();

    expect(listOrders(app)).toHaveLength(15);
  });

  test('resumes an interrupted first pull after a restart', async () => {
    const server = createServerWithStore({menu: [], records: buildSales(15)});
    server.pullPageSize = 10;
    const interceptor = interceptRequests(server, ({config, forwardRequest}) =>
      config.params?.since
        ? Promise.reject(new Error('Network Error'))
        : forwardRequest(),
    );
    const app = await startHeadlessApp(createPlatform(server));
    await app.dispatch(signIn(app.platform.defaultServerUrl, CREDENTIALS));
    await flushTasks();
    expect(app.getState().syncStatus.pullProgress).toEqual({
      receivedCount: 10,
      totalCount: 21,
    });
    interceptor.mockRestore();

    const restarted = await restartOffline(app, server);
    expect(restarted.getState().session.phase).toBe('firstSync');

    await setOnlineAndSync(restarted, true);
    expect(restarted.getState().session.phase).toBe('ready');
    expect(listOrders(restarted)).toHaveLength(15);
  });
});

describe('live updates', () => {
  test('shows the sale of another device without waiting for a poll', async () => {
    const {app, server} = await startSyncedDevice();

    await sellItem(await startHeadlessDevice(server));
    await flushTasks();

    expect(listOrderNumbers(app)).toEqual(['#1']);
  });

  test('polls after 20 s when a socket message is lost', async () => {
    const {app, serverStore} = await startSyncedDevice();
    serverStore.changeListeners.clear();
    serverStore.addRecords(buildSales(1));

    await jest.advanceTimersByTimeAsync(19_000);
    expect(listOrders(app)).toHaveLength(0);

    await jest.advanceTimersByTimeAsync(1000);
    expect(listOrders(app)).toHaveLength(1);
  });

  test('subscribes again after an outage in which the token expired', async () => {
    const {app, server, serverStore} = await startSyncedDevice();
    await setOnlineAndSync(app, false);
    await jest.advanceTimersByTimeAsync(120_000);
    server.expireAccessTokens();
    expect(serverStore.changeListeners.size).toBe(0);

    app.platform.setOnline(true);
    await jest.advanceTimersByTimeAsync(30_000);

    expect(serverStore.changeListeners.size).toBe(1);
  });

  test('sends no request and keeps no socket once the store is closed', async () => {
    const {app, server, serverStore} = await startSyncedDevice();
    const httpAdapter = jest.spyOn(server, 'httpAdapter');

    app.stop();
    app.platform.setOnline(true);
    await jest.advanceTimersByTimeAsync(120_000);

    expect(httpAdapter).not.toHaveBeenCalled();
    expect(serverStore.changeListeners.size).toBe(0);
  });
});

describe('pruning', () => {
  const SATURDAY_END_MS = Date.parse('2026-01-18T04:59:00Z');
  const SUNDAY_START_MS = Date.parse('2026-01-18T05:00:00Z');

  test('removes only the finished orders of Friday, on Sunday', async () => {
    const {app, server} = await startSyncedDevice();
    await app.dispatch(advanceOrder(await sellItem(app), 'completed'));
    await sellItem(app);
    jest.setSystemTime(SATURDAY_END_MS);
    await app.runSyncCycle();
    expect(listOrderNumbers(app)).toEqual(['#1', '#2']);

    jest.setSystemTime(SUNDAY_START_MS);
    await app.runSyncCycle();

    expect(listOrderNumbers(app)).toEqual(['#2']);
    expect(selectTable(app.getState(), 'menuItem').size).toBe(2);
    expect(listOrderNumbers(await restartOffline(app, server))).toEqual(['#2']);
  });

  test('keeps an old finished order that the server rejected', async () => {
    const {app, serverStore} = await startSyncedDevice();
    const [orderId] = await sellOffline(app, 1);
    await app.dispatch(advanceOrder(orderId, 'completed'));
    serverStore.findRejectionReason = () => 'It does not add up.';
    jest.setSystemTime(SUNDAY_START_MS);

    await setOnlineAndSync(app, true);

    expect(listOrderNumbers(app)).toEqual(['L1']);
  });
});
