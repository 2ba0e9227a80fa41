import {PrinterError, type PrinterErrorKind} from './errors';
import type {Printer, PrinterAddress} from './types';

/** What the sockets of react-native-tcp-socket and of Node's `net` have in common. */
interface TcpSocket {
  on(event: 'error', listener: (error: Error) => void): unknown;
  on(event: 'connect' | 'close', listener: () => void): unknown;
  write(
    bytes: Uint8Array,
    encoding: undefined,
    onWritten: (error?: Error | null) => void,
  ): unknown;
  end(): unknown;
  destroy(): unknown;
}

type CreateConnection = (
  options: PrinterAddress & {connectTimeout: number},
) => TcpSocket;

interface Timeouts {
  connectTimeoutMs: number;
  writeTimeoutMs: number;
}

const DEFAULT_TIMEOUTS: Timeouts = {
  connectTimeoutMs: 5000,
  writeTimeoutMs: 10_000,
};

export function createTcpPrinter(
  createConnection: CreateConnection,
  timeouts = DEFAULT_TIMEOUTS,
): Printer {
  return {
    async sendBytes({host, port}, bytes) {
      const socket = createConnection({
        host,
        port,
        connectTimeout: timeouts.connectTimeoutMs,
      });
      await sendJob(socket, bytes, timeouts);
    },
  };
}

function sendJob(
  socket: TcpSocket,
  bytes: Uint8Array,
  {connectTimeoutMs, writeTimeoutMs}: Timeouts,
): Promise<void> {
  return new Promise((resolve, reject) => {
    let errorKind: PrinterErrorKind = 'notSent';
    let isSettled = false;
    let timeout = startTimeout('connect', connectTimeoutMs);

    function startTimeout(operation: string, durationMs: number) {
      return setTimeout(
        () =>
          settleJob(new Error(`${operation} timed out after ${durationMs} ms`)),
        durationMs,
      );
    }

    function settleJob(error?: Error | null): void {
      if (isSettled) {
        return;
      }
      isSettled = true;
      clearTimeout(timeout);
      if (error) {
        socket.destroy();
        reject(new PrinterError(errorKind, error.message));
      } else {
        socket.end();
        resolve();
      }
    }

    socket.on('error', settleJob);
    socket.on('close', () =>
      settleJob(new Error('The connection closed before the write completed')),
    );
    socket.on('connect', () => {
      // The native event can arrive after the timeout has reported `notSent`.
      if (isSettled) {
        return;
      }
      errorKind = 'interrupted';
      clearTimeout(timeout);
      timeout = startTimeout('write', writeTimeoutMs);
      socket.write(bytes, undefined, settleJob);
    });
  });
}
