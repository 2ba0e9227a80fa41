import type {AxiosAdapter, InternalAxiosRequestConfig} from 'axios';
import type {HeadlessApp} from '../../dev/headless/HeadlessApp';
import {createLine} from '../../src/domain/orders/cart';
import {formatOrderNumber} from '../../src/domain/orders/numbers';
import type {Change, Order} from '../../src/domain/types';
import {selectCart} from '../../src/features/cart/selectors';
import {lineAdded} from '../../src/features/cart/slice';
import {sellCartForCash} from '../../dev/replay/sellCartForCash';
import {selectOrders} from '../../src/features/orders/selectors';
import {
  selectRejectedCount,
  selectWaitingCount,
} from '../../src/features/syncStatus/selectors';
import {COFFEE} from '../builders';
import {
  createPlatform,
  createServerWithStore,
  startHeadlessApp,
  startHeadlessDevice,
} from '../devices';
import type {FakeServer} from '../fakeServer/FakeServer';

export const TENDERED_CENTS = 500;

/** Runs pending promises and zero-delay timers, such as the cart's write to storage. */
export function flushTasks(): Promise<void> {
  return jest.advanceTimersByTimeAsync(20);
}

export async function startSyncedDevice() {
  const server = createServerWithStore();
  const app = await startHeadlessDevice(server);
  await flushTasks();
  return {server, serverStore: server.store!, app};
}

/** Ends `app` at once and starts a new one, offline, on a copy of its storage. */
export async function restartOffline(
  app: HeadlessApp,
  server: FakeServer,
): Promise<HeadlessApp> {
  app.stop();
  const platform = createPlatform(server);
  app.platform.storage.values.forEach((value, key) =>
    platform.storage.values.set(key, value),
  );
  platform.secret = app.platform.secret;
  platform.setOnline(false);
  return startHeadlessApp(platform);
}

export function setOnlineAndSync(
  app: HeadlessApp,
  isOnline: boolean,
): Promise<void> {
  app.platform.setOnline(isOnline);
  return app.runSyncCycle();
}

/** Returns the order's id. */
export async function sellItem(
  app: HeadlessApp,
  item = COFFEE,
): Promise<string> {
  app.dispatch(lineAdded(createLine(item)));
  const {orderId} = selectCart(app.getState());
  await app.dispatch(sellCartForCash(TENDERED_CENTS));
  return orderId;
}

/** Takes `app` offline, sells `saleCount` coffees and returns the orders' ids. */
export async function sellOffline(
  app: HeadlessApp,
  saleCount: number,
): Promise<string[]> {
  await setOnlineAndSync(app, false);
  const orderIds = [];
  while (orderIds.length < saleCount) {
    orderIds.push(await sellItem(app));
  }
  await app.runSyncCycle();
  return orderIds;
}

export function listOrders(app: HeadlessApp): Order[] {
  return selectOrders(app.getState());
}

export function listOrderNumbers(app: HeadlessApp): string[] {
  return listOrders(app).map(formatOrderNumber);
}

export function countChanges(app: HeadlessApp) {
  return {
    waiting: selectWaitingCount(app.getState()),
    rejected: selectRejectedCount(app.getState()),
  };
}

interface InterceptedRequest {
  config: InternalAxiosRequestConfig;
  /** Empty unless the request is a push. */
  changes: Change[];
  forwardRequest(): ReturnType<AxiosAdapter>;
}

/** Puts `intercept` between the devices and `server`, until the returned spy is restored. */
export function interceptRequests(
  server: FakeServer,
  intercept: (request: InterceptedRequest) => ReturnType<AxiosAdapter>,
) {
  const {httpAdapter} = server;
  return jest.spyOn(server, 'httpAdapter').mockImplementation(config =>
    intercept({
      config,
      changes: JSON.parse(config.data ?? '{}').changes ?? [],
      forwardRequest: () => httpAdapter(config),
    }),
  );
}

/** Builds a response with the API's error body, unless `fields` gives another. */
export function buildResponse(
  config: InternalAxiosRequestConfig,
  fields: {status: number; data?: string; headers?: Record<string, string>},
) {
  return {
    config,
    statusText: '',
    headers: {'server-time': new Date().toISOString()},
    data: JSON.stringify({code: 'error', message: 'It was refused.'}),
    ...fields,
  };
}
