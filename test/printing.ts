import type {MemoryPlatform} from '../dev/headless/MemoryPlatform';
import type {PrinterSettings} from '../src/domain/printing/printers';

export const DRAWER_KICK = '\x1bp\x002\xfa';

/* eslint-disable no-control-regex -- ESC/POS commands start with a control character. */
const LAYOUT_COMMAND_PATTERN = /\x1b@|\x1c\.|\x1b[MtEa][^]|\x1d[!BV][^]/g;
/* eslint-enable no-control-regex */

export function buildPrinter(
  fields: Partial<PrinterSettings> = {},
): PrinterSettings {
  return {
    id: 'counter',
    name: 'Counter',
    host: 'printer.test',
    port: 9100,
    columnCount: 48,
    receipts: 'never',
    kitchenTickets: 'never',
    hasDrawer: false,
    ...fields,
  };
}

/** Returns the non-empty lines without layout commands, with one character per byte. */
export function decodeLines(bytes: Uint8Array): string[] {
  return Array.from(bytes, byte => String.fromCharCode(byte))
    .join('')
    .replace(LAYOUT_COMMAND_PATTERN, '')
    .replace(/\xc4{32,}/g, '---')
    .split('\n\r')
    .map(line => line.trim())
    .filter(Boolean);
}

export function listPrintouts({printer}: MemoryPlatform): string[] {
  return printer.jobs.map(({bytes}) => decodeLines(bytes).join('|'));
}
