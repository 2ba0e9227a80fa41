import net from 'node:net';
import {
  startLoopbackPrinter,
  stopLoopbackPrinters,
} from '../../test/loopbackPrinter';
import {createTcpPrinter} from './tcpPrinter';

const ALL_BYTE_VALUES = Uint8Array.from(
  {length: 256},
  (_value, index) => index,
);
/** Exceeds the kernel's socket buffers, so its write completes only if the listener reads. */
const LARGE_JOB = new Uint8Array(64 * 1024 * 1024);
const LONG_TIMEOUT_MS = 30_000;

const printer = createTcpPrinter(net.createConnection);

beforeEach(() => {
  jest.useRealTimers();
});
afterEach(stopLoopbackPrinters);

test('delivers every byte value unchanged and ends the connection', async () => {
  const {address, waitForJob} = await startLoopbackPrinter();

  await printer.sendBytes(address, ALL_BYTE_VALUES);

  expect([...(await waitForJob())]).toEqual([...ALL_BYTE_VALUES]);
});

test('sends each job over its own connection', async () => {
  const {address, waitForJob} = await startLoopbackPrinter();

  await printer.sendBytes(address, Uint8Array.of(1, 2));
  await printer.sendBytes(address, Uint8Array.of(3));

  expect([[...(await waitForJob())], [...(await waitForJob())]]).toEqual([
    [1, 2],
    [3],
  ]);
});

test('rejects with notSent when the connection is refused', async () => {
  const {address} = await startLoopbackPrinter();
  await stopLoopbackPrinters();

  await expect(
    printer.sendBytes(address, ALL_BYTE_VALUES),
  ).rejects.toMatchObject({
    name: 'PrinterError',
    kind: 'notSent',
    message: expect.stringContaining('ECONNREFUSED'),
  });
});

test('rejects with interrupted when the printer stops reading', async () => {
  const {address} = await startLoopbackPrinter();
  const {sendBytes} = createTcpPrinter(net.createConnection, {
    connectTimeoutMs: LONG_TIMEOUT_MS,
    writeTimeoutMs: 50,
  });

  await expect(sendBytes(address, LARGE_JOB)).rejects.toMatchObject({
    kind: 'interrupted',
    message: 'write timed out after 50 ms',
  });
});

test('rejects with interrupted when the printer resets the connection during the job', async () => {
  const {address, server} = await startLoopbackPrinter();
  server.on('connection', socket =>
    socket.once('data', () => socket.resetAndDestroy()),
  );

  await expect(printer.sendBytes(address, LARGE_JOB)).rejects.toMatchObject({
    kind: 'interrupted',
    message: expect.stringMatching(/ECONNRESET|EPIPE/),
  });
});
