import type {HeadlessApp} from '../../../dev/headless/HeadlessApp';
import {COFFEE} from '../../../test/builders';
import {buildPrinter, listPrintouts} from '../../../test/printing';
import {
  flushTasks,
  restartOffline,
  sellItem,
  setOnlineAndSync,
  startSyncedDevice,
} from '../../../test/sync/harness';
import {createLine} from '../../domain/orders/cart';
import {selectCart} from '../cart/selectors';
import {lineAdded} from '../cart/slice';
import {startOnlinePayment} from '../checkout/onlinePaymentThunks';
import {printerSaved} from '../preferences/slice';
import {updateRecord} from '../records/thunks';

const COFFEE_TICKET = '#1|Takeout|Jan 16, 9:00 AM|---|1 × Coffee';

async function startWithKitchenPrinter() {
  const device = await startSyncedDevice();
  device.app.dispatch(printerSaved(buildPrinter({kitchenTickets: 'always'})));
  await flushTasks();
  return device;
}

async function startWithQrCode() {
  const device = await startWithKitchenPrinter();
  const {app} = device;
  app.dispatch(lineAdded(createLine(COFFEE)));
  const {orderId} = selectCart(app.getState());
  await app.dispatch(
    startOnlinePayment(
      {orderId, source: 'cart'},
      {amountCents: 327, tipCents: 0},
    ),
  );
  return {...device, orderId};
}

/** The write of a paid order reaches the disk, and neither it nor any later write settles. */
function killAfterSaleIsWritten({platform: {storage}}: HeadlessApp): void {
  const setMany = storage.setMany.bind(storage);
  storage.setMany = async entries => {
    await setMany(entries);
    if (Object.values(entries).join().includes('"state":"paid"')) {
      storage.setMany = () => new Promise(() => {});
      await new Promise(() => {});
    }
  };
}

test('a kill right after a cash sale is written prints its ticket once', async () => {
  const {app, server} = await startWithKitchenPrinter();
  killAfterSaleIsWritten(app);
  sellItem(app);
  await flushTasks();

  const secondApp = await restartOffline(app, server);
  await flushTasks();
  const thirdApp = await restartOffline(secondApp, server);
  await setOnlineAndSync(thirdApp, true);
  await flushTasks();

  expect(
    [app, secondApp, thirdApp].map(({platform}) => listPrintouts(platform)),
  ).toEqual([[], [expect.stringMatching(/^L1\|.*1 × Coffee$/)], []]);
});

test('a kill right after a QR capture is written prints its ticket once', async () => {
  const {app, server} = await startWithQrCode();
  killAfterSaleIsWritten(app);
  server.payments.settlePayment('captured');
  app.runSyncCycle();
  await flushTasks();

  const secondApp = await restartOffline(app, server);
  await setOnlineAndSync(secondApp, true);
  await flushTasks();

  expect([app, secondApp].map(({platform}) => listPrintouts(platform))).toEqual(
    [[], [COFFEE_TICKET]],
  );
});

test('a QR capture that arrives in the results of two changes prints one ticket', async () => {
  const {app, server, orderId} = await startWithQrCode();
  await setOnlineAndSync(app, false);
  await app.dispatch(updateRecord('order', orderId, order => ({...order})));
  await app.dispatch(updateRecord('order', orderId, order => ({...order})));
  server.payments.settlePayment('captured');

  await setOnlineAndSync(app, true);
  await flushTasks();

  expect(listPrintouts(app.platform)).toEqual([COFFEE_TICKET]);
});

test('a sale that cannot be saved leaves no job', async () => {
  const {app} = await startWithKitchenPrinter();
  app.platform.storage.isFull = true;

  await expect(sellItem(app)).rejects.toThrow('disk is full');

  expect(app.getState().printing.jobs).toEqual([]);
});
