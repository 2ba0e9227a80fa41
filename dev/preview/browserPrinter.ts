import {PrinterError} from '../../src/platform/errors';
import type {Printer} from '../../src/platform/types';
import {getSimulatedState} from './simulatedState';

/** Logs each job to the console. `?printer=notSent` or `interrupted` simulates a failure. */
export const browserPrinter: Printer = {
  async sendBytes({host, port}, bytes) {
    const errorKind = getSimulatedState('printer', ['notSent', 'interrupted']);
    if (errorKind) {
      throw new PrinterError(errorKind, `Simulated failure of ${host}:${port}`);
    }
    const text = Array.from(bytes, byte => String.fromCharCode(byte)).join('');
    console.info(`Print job for ${host}:${port}\n${text}`);
  },
};
