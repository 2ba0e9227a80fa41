import type {z} from 'zod';
import type {printerSchema} from './printerForm';

export type PrinterSettings = z.output<typeof printerSchema>;

export function formatPrinterAddress({host, port}: PrinterSettings): string {
  return `${host}:${port}`;
}
