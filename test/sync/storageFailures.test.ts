import {createLine} from '../../src/domain/orders/cart';
import {selectCart} from '../../src/features/cart/selectors';
import {lineAdded} from '../../src/features/cart/slice';
import {sellCartForCash} from '../../dev/replay/sellCartForCash';
import {dismissJobs} from '../../src/features/printing/queueThunks';
import {buildPaidOrder, COFFEE} from '../builders';
import {
  countChanges,
  flushTasks,
  listOrderNumbers,
  listOrders,
  restartOffline,
  sellOffline,
  setOnlineAndSync,
  startSyncedDevice,
  TENDERED_CENTS,
} from './harness';

async function startWithStoredCart() {
  const device = await startSyncedDevice();
  device.app.dispatch(lineAdded(createLine(COFFEE)));
  await flushTasks();
  return device;
}

test('sells a cart once on a double tap', async () => {
  const {app, serverStore} = await startWithStoredCart();

  await Promise.all([
    app.dispatch(sellCartForCash(TENDERED_CENTS)),
    app.dispatch(sellCartForCash(TENDERED_CENTS)),
  ]);
  await app.dispatch(sellCartForCash(TENDERED_CENTS));
  await app.runSyncCycle();

  expect(serverStore.listRecords('order')).toMatchObject([
    {payments: [{amountCents: 327}]},
  ]);
});

test('restores an unsold cart after a crash', async () => {
  const {app, server} = await startWithStoredCart();

  const restarted = await restartOffline(app, server);

  expect(selectCart(restarted.getState())).toEqual(selectCart(app.getState()));
});

test('discards a stored cart that was sold just before a crash', async () => {
  const {app, server} = await startWithStoredCart();
  const {orderId} = selectCart(app.getState());
  await app.dispatch(sellCartForCash(TENDERED_CENTS));
  expect(app.platform.storage.values.get('persist:cart')).toContain(orderId);

  const restarted = await restartOffline(app, server);

  expect(selectCart(restarted.getState()).lines).toEqual([]);
  expect(listOrders(restarted)).toMatchObject([{id: orderId, state: 'paid'}]);
});

test('keeps the cart on a full disk and sells it once there is space', async () => {
  const {app} = await startWithStoredCart();
  app.platform.storage.isFull = true;

  await expect(app.dispatch(sellCartForCash(TENDERED_CENTS))).rejects.toThrow(
    'disk is full',
  );
  expect(selectCart(app.getState()).lines).toHaveLength(1);
  expect(listOrders(app)).toEqual([]);

  app.platform.storage.isFull = false;
  await app.dispatch(sellCartForCash(TENDERED_CENTS));
  await app.runSyncCycle();
  expect(listOrderNumbers(app)).toEqual(['#1']);
});

test('pushes more than one batch of sales from a full disk', async () => {
  const {app, serverStore} = await startSyncedDevice();
  await sellOffline(app, 205);
  app.platform.storage.isFull = true;

  await setOnlineAndSync(app, true);
  expect(serverStore.listRecords('order')).toHaveLength(205);
  expect(app.getState().syncStatus.failure?.cause).toBe('storage');

  app.platform.storage.isFull = false;
  await app.runSyncCycle();
  expect(serverStore.listRecords('order')).toHaveLength(205);
  expect(countChanges(app).waiting).toBe(0);
});

test.each([0, 1, 2, 3, 4])(
  'loses nothing in a crash after %i of the 4 writes of a sync cycle',
  async writeCount => {
    const {app, server, serverStore} = await startSyncedDevice();
    const [, invalidId] = await sellOffline(app, 2);
    serverStore.findRejectionReason = ({recordId}) =>
      recordId === invalidId ? 'It does not add up.' : null;
    serverStore.addRecords([{type: 'order', record: buildPaidOrder()}]);
    // The sales' kitchen warnings would add a write of their own when they clear.
    await app.dispatch(
      dismissJobs(app.getState().printing.jobs.map(({id}) => id)),
    );
    const {storage} = app.platform;
    let remainingWriteCount = writeCount;
    function limitWrites<Input>(write: (input: Input) => Promise<void>) {
      return (input: Input) =>
        remainingWriteCount-- > 0
          ? write(input)
          : Promise.reject(new Error('crash'));
    }
    storage.setMany = limitWrites(storage.setMany.bind(storage));
    storage.removeMany = limitWrites(storage.removeMany.bind(storage));
    await setOnlineAndSync(app, true);
    expect(app.getState().syncStatus.failure === null).toBe(writeCount === 4);

    const restarted = await restartOffline(app, server);
    expect(
      listOrders(restarted).filter(order => order.provisionalNumber),
    ).toHaveLength(2);
    await setOnlineAndSync(restarted, true);

    expect(listOrderNumbers(restarted).sort()).toEqual(['#1', '#2', 'L2']);
    expect(serverStore.listRecords('order')).toHaveLength(2);
    expect(countChanges(restarted)).toEqual({waiting: 0, rejected: 1});
  },
);

test('does not overwrite queued sales with those made after a restart', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  const earlierIds = await sellOffline(app, 11);
  const restarted = await restartOffline(app, server);
  restarted.unlockAs('cashier');
  const laterIds = await sellOffline(restarted, 2);

  await setOnlineAndSync(await restartOffline(restarted, server), true);

  expect(serverStore.listRecords('order').map(order => order.id)).toEqual([
    ...earlierIds,
    ...laterIds,
  ]);
});
