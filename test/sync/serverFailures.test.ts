import {AxiosError} from 'axios';
import {selectIsOffline} from '../../src/features/syncStatus/selectors';
import {buildPaidOrder} from '../builders';
import {
  buildResponse,
  countChanges,
  interceptRequests,
  listOrders,
  sellOffline,
  setOnlineAndSync,
  startSyncedDevice,
} from './harness';

test('halves a batch on status 400 down to the change at fault', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  const orderIds = await sellOffline(app, 8);
  const batchSizes: number[] = [];
  interceptRequests(server, async ({config, changes, forwardRequest}) => {
    batchSizes.push(changes.length);
    return changes.some(change => change.recordId === orderIds[2])
      ? buildResponse(config, {status: 400})
      : forwardRequest();
  });

  await setOnlineAndSync(app, true);

  expect(batchSizes.filter(size => size > 0)).toEqual([8, 4, 2, 2, 1, 1, 4]);
  expect(
    serverStore.listRecords('order').map(order => order.provisionalNumber),
  ).toEqual([1, 2, 4, 5, 6, 7, 8]);
  expect(countChanges(app)).toEqual({waiting: 0, rejected: 1});
});

test('halves a batch until a proxy stops answering 413', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  await sellOffline(app, 9);
  interceptRequests(server, async ({config, changes, forwardRequest}) =>
    changes.length > 2
      ? buildResponse(config, {status: 413, headers: {}, data: '<html>'})
      : forwardRequest(),
  );

  await setOnlineAndSync(app, true);

  expect(serverStore.listRecords('order')).toHaveLength(9);
  expect(countChanges(app)).toEqual({waiting: 0, rejected: 0});
});

test.each([
  ['status 500', {status: 500}],
  ['status 503 from a proxy', {status: 503, headers: {}}],
  ['status 408', {status: 408}],
  ['status 429', {status: 429}],
  [
    'a captive portal with status 200',
    {status: 200, headers: {}, data: '<html>'},
  ],
  ['a captive portal with status 400', {status: 400, headers: {}}],
  ['a captive portal with status 401', {status: 401, headers: {}}],
  ['an HTML error page with status 400', {status: 400, data: '<html>'}],
  ['a truncated body', {status: 200, data: '{"results": [{"chan'}],
])(
  'keeps sales waiting through %s and retries by itself',
  async (_name, fields) => {
    const {app, server, serverStore} = await startSyncedDevice();
    await sellOffline(app, 2);
    jest.spyOn(server, 'openSocket').mockReturnValue({send() {}, close() {}});
    const interceptor = interceptRequests(server, async ({config}) =>
      buildResponse(config, fields),
    );

    await setOnlineAndSync(app, true);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(countChanges(app)).toEqual({waiting: 2, rejected: 0});
    expect(selectIsOffline(app.getState())).toBe(true);
    // The capped delay is at least 15 s, so ten minutes hold at most 40 capped retries.
    expect(interceptor.mock.calls.length).toBeLessThan(50);

    interceptor.mockRestore();
    await jest.advanceTimersByTimeAsync(30_000);

    expect(serverStore.listRecords('order')).toHaveLength(2);
    expect(selectIsOffline(app.getState())).toBe(false);
  },
);

test('doubles the delay between failed cycles up to its cap', async () => {
  const {app, server} = await startSyncedDevice();
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  const startMs = Date.now();
  const requestSeconds: number[] = [];
  interceptRequests(server, async ({config}) => {
    requestSeconds.push((Date.now() - startMs) / 1000);
    return buildResponse(config, {status: 500});
  });

  await app.runSyncCycle();
  await jest.advanceTimersByTimeAsync(100_000);
  random.mockRestore();

  expect(requestSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  expect(app.getState().syncStatus.failure?.since).toBe(
    new Date(startMs).toISOString(),
  );
});

test('shrinks pushes and pulls on a link where full ones time out', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  await sellOffline(app, 60);
  serverStore.addRecords([{type: 'order', record: buildPaidOrder()}]);
  interceptRequests(server, ({config, changes, forwardRequest}) =>
    changes.length > 25 || config.params?.limit > 40
      ? Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT))
      : forwardRequest(),
  );

  await setOnlineAndSync(app, true);
  await jest.advanceTimersByTimeAsync(150_000);

  expect(countChanges(app)).toEqual({waiting: 0, rejected: 0});
  expect(listOrders(app)).toHaveLength(61);
});

test('ends the cycle and keeps a change for which the response has no result', async () => {
  const {app, server} = await startSyncedDevice();
  await sellOffline(app, 1);
  server.routes['POST /sync'] = () => [200, {results: []}];

  await setOnlineAndSync(app, true);

  expect(countChanges(app)).toEqual({waiting: 1, rejected: 0});
});
