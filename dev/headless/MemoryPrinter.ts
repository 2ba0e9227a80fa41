import {PrinterError, type PrinterErrorKind} from '../../src/platform/errors';
import type {Printer, PrinterAddress} from '../../src/platform/types';

/** Every network printer, in memory. */
export class MemoryPrinter implements Printer {
  /** The jobs that were sent in full. */
  readonly jobs: {address: PrinterAddress; bytes: Uint8Array}[] = [];
  attemptCount = 0;
  /** While set, every job rejects with this kind. */
  errorKind: PrinterErrorKind | null = null;

  async sendBytes(
    {host, port}: PrinterAddress,
    bytes: Uint8Array,
  ): Promise<void> {
    this.attemptCount += 1;
    if (this.errorKind) {
      throw new PrinterError(
        this.errorKind,
        `Simulated failure of ${host}:${port}`,
      );
    }
    this.jobs.push({address: {host, port}, bytes});
  }
}
