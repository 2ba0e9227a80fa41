import net from 'node:net';
import {setImmediate} from 'node:timers/promises';
import {sellCartForCash} from '../../../dev/replay/sellCartForCash';
import {COFFEE} from '../../../test/builders';
import {
  startLoopbackPrinter,
  stopLoopbackPrinters,
} from '../../../test/loopbackPrinter';
import {buildPrinter, decodeLines} from '../../../test/printing';
import {
  flushTasks,
  sellItem,
  startSyncedDevice,
} from '../../../test/sync/harness';
import {createLine} from '../../domain/orders/cart';
import type {PrinterSettings} from '../../domain/printing/printers';
import {createTcpPrinter} from '../../platform/tcpPrinter';
import {lineAdded} from '../cart/slice';
import {printerSaved} from '../preferences/slice';
import {retryJob} from './queueThunks';

// Sockets emit their events through nextTick.
beforeEach(() => {
  jest.useFakeTimers({
    now: Date.now(),
    doNotFake: ['nextTick', 'setImmediate'],
  });
});

const corkedSockets: net.Socket[] = [];

afterEach(() => {
  corkedSockets.splice(0).forEach(socket => socket.destroy());
  return stopLoopbackPrinters();
});

async function startWithListener(fields: Partial<PrinterSettings>) {
  const device = await startSyncedDevice();
  const {app} = device;
  const listener = await startLoopbackPrinter();
  const connect = jest.fn((options: net.TcpNetConnectOpts) =>
    net.createConnection(options),
  );
  jest
    .spyOn(app.platform.printer, 'sendBytes')
    .mockImplementation(createTcpPrinter(connect).sendBytes);
  app.dispatch(printerSaved(buildPrinter({...listener.address, ...fields})));

  async function waitForFailedJob() {
    while (app.getState().printing.jobs[0].status !== 'failed') {
      await setImmediate();
      await jest.advanceTimersByTimeAsync(100);
    }
    return app.getState().printing.jobs[0];
  }

  return {...device, listener, connect, waitForFailedJob};
}

test('a cash sale sends the drawer pulse', async () => {
  const {app, listener} = await startWithListener({hasDrawer: true});

  await sellItem(app);

  expect([...(await listener.waitForJob())]).toEqual([0x1b, 0x70, 0, 50, 250]);
});

test('a receipt initializes the printer, prints accents in Windows-1252 and cuts', async () => {
  const {app, listener} = await startWithListener({
    receipts: 'always',
    columnCount: 32,
  });

  await sellItem(app, {...COFFEE, name: 'Café €'});
  await flushTasks();

  const output = (await listener.waitForJob()).toString('latin1');
  expect(output.slice(0, 2)).toBe('\x1b@');
  expect(output).toContain(
    '\x1bt\x101 \xd7 Caf\xe9 \x80                 $3.00',
  );
  expect(output.trimEnd().slice(-3)).toBe('\x1dV\x01');
});

test('control characters in a note arrive as text', async () => {
  const {app, listener} = await startWithListener({kitchenTickets: 'always'});
  app.dispatch(
    lineAdded({
      ...createLine(COFFEE),
      note: 'hot\x1bp\x00\x1dV\x01\nplease ←p',
    }),
  );

  await app.dispatch(sellCartForCash(500));
  await flushTasks();

  expect(decodeLines(await listener.waitForJob()).at(-1)).toBe(
    'Note: hot p V please ?p',
  );
});

test('a printer that refuses leaves one sale, and a job that prints on retry', async () => {
  const {app, serverStore, listener, waitForFailedJob} =
    await startWithListener({kitchenTickets: 'always'});
  listener.server.close();
  await sellItem(app);
  const job = await waitForFailedJob();
  await new Promise<void>(resolve =>
    listener.server.listen(listener.address, resolve),
  );

  app.dispatch(retryJob(job.id));

  expect(decodeLines(await listener.waitForJob())).toEqual([
    '#1',
    'Takeout',
    'Jan 16, 9:00 AM',
    '---',
    '1 × Coffee',
  ]);
  expect(serverStore.listRecords('order')).toHaveLength(1);
});

test('a printer that stalls blocks no sale, and its job times out', async () => {
  const {app, serverStore, connect, waitForFailedJob} = await startWithListener(
    {kitchenTickets: 'always'},
  );
  // A ticket fits in the kernel's buffers, so only a corked socket keeps its write pending.
  connect.mockImplementation(options => {
    const socket = net.createConnection(options);
    socket.cork();
    corkedSockets.push(socket);
    return socket;
  });

  await sellItem(app);
  await sellItem(app);
  await flushTasks();

  expect(serverStore.listRecords('order')).toHaveLength(2);
  expect(await waitForFailedJob()).toMatchObject({mayHavePrinted: true});
});
