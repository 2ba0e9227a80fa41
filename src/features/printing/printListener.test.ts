import {BAGEL, buildPaidOrder, COFFEE} from '../../../test/builders';
import {buildPrinter, DRAWER_KICK, listPrintouts} from '../../../test/printing';
import {
  flushTasks,
  listOrders,
  restartOffline,
  sellItem,
  sellOffline,
  setOnlineAndSync,
  startSyncedDevice,
} from '../../../test/sync/harness';
import {createLine} from '../../domain/orders/cart';
import {moveOrder} from '../../domain/orders/order';
import type {PrinterSettings} from '../../domain/printing/printers';
import {refundLines} from '../../../test/orderBuilders';
import {selectCart} from '../cart/selectors';
import {lineAdded} from '../cart/slice';
import {resumeOrder, saveCartUnpaid} from '../cart/thunks';
import {correctOrderTender} from '../orders/moneyThunks';
import {advanceOrder} from '../orders/thunks';
import {printerSaved} from '../preferences/slice';
import {updateRecord} from '../records/thunks';
import {recordCashMovement} from '../shifts/drawerThunks';
import {retryJob} from './queueThunks';

const COFFEE_TICKET = '#1|Takeout|Jan 16, 9:00 AM|---|1 × Coffee';

async function startWithPrinter(
  fields: Partial<PrinterSettings> = {kitchenTickets: 'always'},
) {
  const device = await startSyncedDevice();
  const {app} = device;
  app.dispatch(printerSaved(buildPrinter(fields)));
  await flushTasks();

  async function sendUnpaid(item = COFFEE): Promise<string> {
    app.dispatch(lineAdded(createLine(item)));
    const {orderId} = selectCart(app.getState());
    await app.dispatch(saveCartUnpaid({sendsToKitchen: true}));
    await flushTasks();
    return orderId;
  }

  async function retryJobs(): Promise<void> {
    app.platform.printer.errorKind = null;
    app.getState().printing.jobs.forEach(({id}) => app.dispatch(retryJob(id)));
    await flushTasks();
  }

  return {...device, printer: app.platform.printer, sendUnpaid, retryJobs};
}

test('a cash sale opens the drawer, then prints its receipt and ticket once', async () => {
  const {app} = await startWithPrinter({
    hasDrawer: true,
    receipts: 'always',
    kitchenTickets: 'always',
  });

  await sellItem(app);
  await jest.advanceTimersByTimeAsync(30_000);

  expect(listPrintouts(app.platform)).toEqual([
    DRAWER_KICK,
    expect.stringContaining('|Order #1|'),
    COFFEE_TICKET,
  ]);
});

test('another device’s sale prints nothing here', async () => {
  const {app, serverStore, printer} = await startWithPrinter({
    hasDrawer: true,
    receipts: 'always',
    kitchenTickets: 'always',
  });

  serverStore.addRecords([{type: 'order', record: buildPaidOrder()}]);
  await app.runSyncCycle();
  await flushTasks();

  expect(printer.attemptCount).toBe(0);
});

test('an offline-only printer prints the outage’s ticket alone, with its provisional number', async () => {
  const {app} = await startWithPrinter({kitchenTickets: 'whenOffline'});
  await sellItem(app);
  await flushTasks();

  await sellOffline(app, 1);
  await flushTasks();
  await setOnlineAndSync(app, true);
  await flushTasks();

  expect(listPrintouts(app.platform)).toEqual([
    expect.stringMatching(/^L1\|.*1 × Coffee$/),
  ]);
});

test('an addition to a sent order prints only the new items', async () => {
  const {app, sendUnpaid} = await startWithPrinter();
  await app.dispatch(resumeOrder(await sendUnpaid()));

  await sendUnpaid(BAGEL);

  expect(listPrintouts(app.platform).slice(1)).toEqual([
    '#1|CHANGED|Takeout|UNPAID|Jan 16, 9:00 AM|---|ADD|1 × Bagel',
  ]);
});

test('an addition joins a ticket that never printed', async () => {
  const {app, printer, sendUnpaid, retryJobs} = await startWithPrinter();
  printer.errorKind = 'notSent';
  await app.dispatch(resumeOrder(await sendUnpaid()));
  await sendUnpaid(BAGEL);
  await jest.advanceTimersByTimeAsync(5000);

  await retryJobs();

  expect(listPrintouts(app.platform)).toEqual([
    '#1|Takeout|UNPAID|Jan 16, 9:00 AM|---|1 × Coffee|1 × Bagel',
  ]);
});

test('voiding a sent order tells the kitchen', async () => {
  const {app, sendUnpaid} = await startWithPrinter();

  await app.dispatch(
    updateRecord('order', await sendUnpaid(), (order, context) =>
      moveOrder(order, 'voided', context),
    ),
  );
  await flushTasks();

  expect(listPrintouts(app.platform)[1]).toBe(
    '#1|CANCELLED|Takeout|Jan 16, 9:00 AM|---|DO NOT MAKE|1 × Coffee',
  );
});

test('a refund by line removes its items from the ticket, once', async () => {
  const {app} = await startWithPrinter();
  app.dispatch(lineAdded(createLine({...BAGEL, priceCents: 50}, {qty: 2})));
  const orderId = await sellItem(app);
  await flushTasks();

  await app.dispatch(
    updateRecord('order', orderId, order =>
      refundLines(order, [{lineId: order.lines[0].id, qty: 1}]),
    ),
  );
  await flushTasks();
  await app.dispatch(advanceOrder(orderId, 'in_progress'));
  await flushTasks();

  expect(listPrintouts(app.platform).slice(1)).toEqual([
    '#1|CHANGED|Takeout|Jan 16, 9:00 AM|---|REMOVE|1 × Bagel',
  ]);
});

test('an interrupted ticket waits for a retry, and is marked as a reprint', async () => {
  const {app, printer, retryJobs} = await startWithPrinter();
  printer.errorKind = 'interrupted';
  await sellItem(app);
  await jest.advanceTimersByTimeAsync(30_000);
  expect(printer.attemptCount).toBe(1);

  await retryJobs();

  expect(listPrintouts(app.platform)).toEqual([
    '#1|REPRINT|Takeout|Jan 16, 9:00 AM|---|1 × Coffee',
  ]);
});

test('a restart during a job keeps it without printing it again', async () => {
  const {app, server, printer} = await startWithPrinter();
  jest.spyOn(printer, 'sendBytes').mockReturnValue(new Promise(() => {}));
  await sellOffline(app, 1);
  await flushTasks();

  const restartedApp = await restartOffline(app, server);
  await flushTasks();

  expect(restartedApp.platform.printer.attemptCount).toBe(0);
  expect(restartedApp.getState().printing.jobs).toMatchObject([
    {status: 'failed', mayHavePrinted: true},
  ]);
});

test('a restart prints a ticket that was never started, but does not open the drawer', async () => {
  const {app, server, printer} = await startWithPrinter({
    hasDrawer: true,
    kitchenTickets: 'always',
  });
  jest.spyOn(printer, 'sendBytes').mockReturnValue(new Promise(() => {}));
  await sellItem(app);
  await flushTasks();

  const restartedApp = await restartOffline(app, server);
  await flushTasks();

  expect(listPrintouts(restartedApp.platform)).toEqual([COFFEE_TICKET]);
});

test('a drawer kick behind a stalled job is dropped', async () => {
  const {app, printer, sendUnpaid} = await startWithPrinter({
    hasDrawer: true,
    kitchenTickets: 'always',
  });
  jest
    .spyOn(printer, 'sendBytes')
    .mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 8000)),
    );
  await sendUnpaid();

  await sellItem(app);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(listPrintouts(app.platform)).toEqual([
    '#2|Takeout|Jan 16, 9:00 AM|---|1 × Coffee',
  ]);
  expect(app.getState().printing.drawerFailureCount).toBe(1);
});

test('a cash refund opens the drawer', async () => {
  const {app} = await startWithPrinter({hasDrawer: true});
  const orderId = await sellItem(app);

  await app.dispatch(
    updateRecord('order', orderId, order => refundLines(order)),
  );
  await flushTasks();

  expect(listPrintouts(app.platform)).toEqual([DRAWER_KICK, DRAWER_KICK]);
});

test('a tender correction does not open the drawer', async () => {
  const {app} = await startWithPrinter({hasDrawer: true});
  await sellItem(app);
  const [{id, payments, createdBy}] = listOrders(app);

  await app.dispatch(correctOrderTender(id, payments[0], createdBy));
  await flushTasks();

  expect(listPrintouts(app.platform)).toEqual([DRAWER_KICK]);
});

test('a cash movement opens the drawer', async () => {
  const {app} = await startWithPrinter({hasDrawer: true});

  await app.dispatch(
    recordCashMovement({
      kind: 'paid_in',
      amountCents: 500,
      reason: 'Change',
      approvedById: null,
    }),
  );
  await flushTasks();

  expect(listPrintouts(app.platform)).toEqual([DRAWER_KICK]);
});
