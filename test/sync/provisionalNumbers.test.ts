import {startHeadlessApp} from '../devices';
import {
  interceptRequests,
  listOrderNumbers,
  listOrders,
  restartOffline,
  sellItem,
  sellOffline,
  startSyncedDevice,
} from './harness';

async function sellWithoutResponse() {
  const device = await startSyncedDevice();
  interceptRequests(device.server, () => new Promise(() => {}));
  await sellItem(device.app);
  return device;
}

test('gives no provisional number when the server answers', async () => {
  const {app} = await startSyncedDevice();

  await sellItem(app);
  await jest.advanceTimersByTimeAsync(1500);

  expect(listOrders(app)).toMatchObject([{number: 1, provisionalNumber: null}]);
});

test('gives a provisional number after 1.5 s without a response', async () => {
  const {app} = await sellWithoutResponse();

  await jest.advanceTimersByTimeAsync(1499);
  expect(listOrderNumbers(app)).toEqual(['#…']);

  await jest.advanceTimersByTimeAsync(1);
  expect(listOrderNumbers(app)).toEqual(['L1']);
});

test('numbers an unnumbered sale after an offline restart', async () => {
  const {app, server} = await sellWithoutResponse();

  const restarted = await restartOffline(app, server);
  await jest.advanceTimersByTimeAsync(0);

  expect(listOrderNumbers(restarted)).toEqual(['L1']);
});

test('numbers an unnumbered sale 1.5 s after a restart that gets no response', async () => {
  const {app} = await sellWithoutResponse();
  app.stop();

  const restarted = await startHeadlessApp(app.platform);
  await jest.advanceTimersByTimeAsync(1500);

  expect(listOrderNumbers(restarted)).toEqual(['L1']);
});

test('continues the provisional numbers after a restart', async () => {
  const {app, server} = await startSyncedDevice();
  await sellOffline(app, 2);
  const restarted = await restartOffline(app, server);
  restarted.unlockAs('cashier');

  await sellOffline(restarted, 1);

  expect(listOrderNumbers(restarted)).toEqual(['L1', 'L2', 'L3']);
});

test('starts the provisional numbers again on the next business date', async () => {
  const {app} = await startSyncedDevice();
  await sellOffline(app, 2);
  jest.setSystemTime(Date.parse('2026-01-17T05:00:00Z'));

  await sellOffline(app, 1);

  expect(listOrderNumbers(app)).toEqual(['L1', 'L2', 'L1']);
});
