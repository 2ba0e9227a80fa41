/** Restores the real server from a pg_dump file, with headless devices and the fake gateway. */
import {execFileSync} from 'node:child_process';
import {HeadlessApp} from '../../dev/headless/HeadlessApp';
import {MemoryPlatform} from '../../dev/headless/MemoryPlatform';
import {sellCartForCash} from '../../dev/replay/sellCartForCash';
import {
  createAccount,
  type ScratchServer,
  startScratchServer,
} from '../../dev/scripts/scratchServer';
import {runPythonModule} from '../../dev/scripts/serverCommands';
import {seedDemoMorning} from '../../dev/seed/seedDemoStore';
import {buildStoreSetup} from '../../dev/seed/storeSetup';
import {createLine} from '../../src/domain/orders/cart';
import {listRefundableLines} from '../../src/domain/orders/refundAmounts';
import {draftSaleRefunds} from '../../src/domain/orders/refunds';
import type {Order, Schemas} from '../../src/domain/types';
import {selectCart, selectCartTotals} from '../../src/features/cart/selectors';
import {lineAdded} from '../../src/features/cart/slice';
import {startOnlinePayment} from '../../src/features/checkout/onlinePaymentThunks';
import {issueRefunds} from '../../src/features/orders/moneyThunks';
import {selectOrders} from '../../src/features/orders/selectors';
import {
  selectRequiredRecord,
  selectTable,
} from '../../src/features/records/selectors';
import {updateRecord} from '../../src/features/records/thunks';
import {selectCurrentStaff} from '../../src/features/staff/selectors';
import {selectWaitingCount} from '../../src/features/syncStatus/selectors';
import {fetchPullPage, MAX_PULL_SIZE} from '../../src/services/syncApi';
import {getRecordKey} from '../../src/sync/recordKey';

const TIMEOUT_MS = 240_000;

let server: ScratchServer;
const apps: HeadlessApp[] = [];

beforeAll(async () => {
  server = await startScratchServer();
}, TIMEOUT_MS);

afterEach(() => apps.splice(0).forEach(app => app.stop()));

afterAll(() => server?.stop());

async function startDevice(credentials: Schemas['Credentials']) {
  const app = await HeadlessApp.start(new MemoryPlatform(server.url));
  apps.push(app);
  await app.signIn(credentials, buildStoreSetup());
  return app;
}

/** Backs up a store that has just been set up, then adds a morning's work to it. */
async function startStoreWithBackup() {
  const credentials = createAccount(server.databaseUrl);
  const app = await startDevice(credentials);
  const backup = execFileSync('pg_dump', [
    '--format=custom',
    server.databaseUrl,
  ]);
  await seedDemoMorning(server.url, credentials);
  await app.syncOrThrow();
  return {app, credentials, backup};
}

/** Leaves every device offline. */
async function restoreBackup(
  backup: Buffer,
  {startsEpoch}: {startsEpoch: boolean},
): Promise<void> {
  apps.forEach(app => app.platform.setOnline(false));
  await Promise.all(apps.map(app => app.runSyncCycle()));
  execFileSync(
    'pg_restore',
    ['--clean', '--single-transaction', `--dbname=${server.databaseUrl}`],
    {input: backup},
  );
  if (startsEpoch) {
    runPythonModule(server.databaseUrl, 'django', 'start_sync_epoch');
  }
  await server.restartApi();
}

function reconnectDevice(app: HeadlessApp): Promise<void> {
  app.platform.setOnline(true);
  return app.syncOrThrow();
}

async function fetchServerRecords(app: HeadlessApp) {
  const {records} = await fetchPullPage(app.runtime.api, null, MAX_PULL_SIZE);
  return Object.fromEntries(
    records.map(confirmed => [
      getRecordKey(confirmed),
      {record: confirmed.record, updatedAt: confirmed.updatedAt},
    ]),
  );
}

function getOrder(app: HeadlessApp, orderId: string): Order {
  return selectRequiredRecord(app.getState(), 'order', orderId);
}

/** Returns the id of the cart's order. */
function fillCart(app: HeadlessApp): string {
  const [item] = selectTable(app.getState(), 'menuItem').values();
  app.dispatch(lineAdded(createLine(item)));
  return selectCart(app.getState()).orderId;
}

async function sellForCash(app: HeadlessApp): Promise<string> {
  const orderId = fillCart(app);
  await app.dispatch(sellCartForCash(10_000));
  return orderId;
}

async function sellOnline(app: HeadlessApp): Promise<string> {
  const orderId = fillCart(app);
  const amountCents = selectCartTotals(app.getState()).totalCents;
  await app.dispatch(
    startOnlinePayment({orderId, source: 'cart'}, {amountCents, tipCents: 50}),
  );
  await fetch(getOrder(app, orderId).payments[0].qrPayload!, {
    method: 'POST',
    body: 'status=captured',
  });
  await app.syncOrThrow();
  return orderId;
}

async function refundOrder(app: HeadlessApp, orderId: string): Promise<void> {
  const order = getOrder(app, orderId);
  const drafts = draftSaleRefunds(
    order,
    listRefundableLines(order),
    'Wrong item',
  );
  await app.dispatch(
    issueRefunds(order, drafts, selectCurrentStaff(app.getState()).id),
  );
}

test.each([true, false])(
  'a device brings back every record as it was, then pushes its new sale (start_sync_epoch: %s)',
  async startsEpoch => {
    const {app, backup} = await startStoreWithBackup();
    await refundOrder(app, await sellForCash(app));
    await refundOrder(app, await sellOnline(app));
    await app.dispatch(
      updateRecord(
        'staffMember',
        selectCurrentStaff(app.getState()).id,
        member => ({
          ...member,
          displayName: 'Renamed',
        }),
      ),
    );
    await app.syncOrThrow();
    const expectedRecords = await fetchServerRecords(app);

    await restoreBackup(backup, {startsEpoch});
    app.unlockAs('cashier');
    const newOrderId = await sellForCash(app);
    await reconnectDevice(app);

    const {[`order/${newOrderId}`]: newSale, ...restoredRecords} =
      await fetchServerRecords(app);
    expect(restoredRecords).toEqual(expectedRecords);
    expect(newSale.record).toEqual(getOrder(app, newOrderId));
    expect(selectWaitingCount(app.getState())).toBe(0);
  },
  TIMEOUT_MS,
);

test(
  'a device that signed in after the backup keeps its sale through a new sign-in',
  async () => {
    const {app, credentials, backup} = await startStoreWithBackup();
    app.platform.setOnline(false);
    const laterApp = await startDevice(credentials);
    const orderId = await sellForCash(laterApp);
    await laterApp.syncOrThrow();
    const expectedOrder = getOrder(laterApp, orderId);
    await restoreBackup(backup, {startsEpoch: true});
    await reconnectDevice(app);
    laterApp.platform.setOnline(true);
    await laterApp.runSyncCycle();
    await app.syncOrThrow();
    expect(laterApp.getState().session.phase).toBe('signedOut');

    await laterApp.signIn(credentials);
    await app.syncOrThrow();

    expect(selectOrders(app.getState())).toContainEqual(expectedOrder);
  },
  TIMEOUT_MS,
);
