/** The app and the server each implement the order arithmetic. These tests compare the two. */
import {expect} from '@playwright/test';
import fc from 'fast-check';
import {HeadlessApp} from '../dev/headless/HeadlessApp';
import {MemoryPlatform} from '../dev/headless/MemoryPlatform';
import {payWithCash} from '../dev/headless/payWithCash';
import {buildStoreSetup} from '../dev/seed/storeSetup';
import {splitIntoChunks} from '../src/domain/collections';
import {createId} from '../src/domain/ids';
import {createOrder} from '../src/domain/orders/order';
import type {
  ActionContext,
  Change,
  ChangeResult,
  Order,
} from '../src/domain/types';
import type {ApiClient} from '../src/services/ApiClient';
import {MAX_PUSH_SIZE, postChanges} from '../src/services/syncApi';
import {buildAmountArbitrary, cartArbitrary} from './support/cartArbitrary';
import {test as baseTest} from './support/fixtures';

const SEED = 871;
const TOTAL_FIELDS = [
  'subtotalCents',
  'discountCents',
  'taxCents',
  'totalCents',
] as const;
const SHARE_FIELDS = ['discountCents', 'taxCents'] as const;
const CONTEXT: ActionContext = {
  now: '2026-01-16T13:00:00.000Z',
  businessDate: '2026-01-16',
  staffId: createId(),
  deviceId: createId(),
};

const test = baseTest.extend<{api: ApiClient}>({
  api: async ({serverUrl, newAccount}, provide) => {
    const app = await HeadlessApp.start(new MemoryPlatform(serverUrl));
    await app.signIn(newAccount, buildStoreSetup());
    // The tests push directly, so the sync engine would only pull every order back.
    app.stop();
    await provide(app.runtime.api);
  },
});

function generateOrders(count: number): Order[] {
  const taxRateArbitrary = buildAmountArbitrary(625, 30_000).map(milliPct =>
    (milliPct / 1000).toFixed(3),
  );
  return fc
    .sample(fc.tuple(cartArbitrary, taxRateArbitrary), {
      seed: SEED,
      numRuns: count,
    })
    .map(([cart, taxRatePct]) => createOrder(cart, taxRatePct, CONTEXT));
}

function listWrongTotals(order: Order): Order[] {
  return [1, -1].flatMap(cents => [
    ...TOTAL_FIELDS.map(field => ({...order, [field]: order[field] + cents})),
    {
      ...order,
      taxCents: order.taxCents + cents,
      totalCents: order.totalCents + cents,
    },
  ]);
}

/** Adds a cent to each share, takes one from it, and moves one to it from the next line. */
function listWrongShares(order: Order): Order[] {
  const offsets = order.lines.flatMap((_, index) => [
    {[index]: 1},
    {[index]: -1},
    {[index]: 1, [index + 1]: -1},
  ]);
  return SHARE_FIELDS.flatMap(field =>
    offsets.map(centsByIndex => ({
      ...order,
      lines: order.lines.map((line, index) => ({
        ...line,
        [field]: line[field] + (centsByIndex[index] ?? 0),
      })),
    })),
  );
}

/** The server rejects a negative amount before it checks the arithmetic. */
function hasNegativeAmount(order: Order): boolean {
  return (
    TOTAL_FIELDS.some(field => order[field] < 0) ||
    order.lines.some(line => SHARE_FIELDS.some(field => line[field] < 0))
  );
}

function buildChange(order: Order): Change {
  return {
    id: createId(),
    type: 'order',
    recordId: order.id,
    record: order,
    timestamp: CONTEXT.now,
    staffId: CONTEXT.staffId,
    approvedById: null,
  };
}

async function pushOrders(
  api: ApiClient,
  orders: Order[],
): Promise<ChangeResult[]> {
  const results: ChangeResult[] = [];
  for (const changes of splitIntoChunks(
    orders.map(buildChange),
    MAX_PUSH_SIZE,
  )) {
    results.push(...(await postChanges(api, changes)).results);
  }
  return results;
}

test('the server accepts every sale that the app totals', async ({api}) => {
  const sales = generateOrders(1000).map(order =>
    payWithCash(order, order.totalCents, CONTEXT),
  );

  const results = await pushOrders(api, sales);

  expect(results).toHaveLength(1000);
  expect(
    sales.find((_, index) => results[index].outcome !== 'applied'),
  ).toBeUndefined();
});

test('the server rejects an order with any total or share a cent off', async ({
  api,
}) => {
  const wrongOrders = generateOrders(100)
    .flatMap(order => [...listWrongTotals(order), ...listWrongShares(order)])
    .filter(order => !hasNegativeAmount(order));

  const results = await pushOrders(api, wrongOrders);

  const reasons = results.map(result =>
    result.outcome === 'rejected' ? result.reason : null,
  );
  expect(reasons.length).toBeGreaterThan(2000);
  expect(
    wrongOrders.find(
      (_, index) => reasons[index] !== "The order's totals do not add up.",
    ),
  ).toBeUndefined();
});
