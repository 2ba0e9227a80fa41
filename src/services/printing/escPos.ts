import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type {Receipt, ReceiptRow} from '../../domain/orders/receipt';
import type {
  KitchenTicket,
  TicketLine,
} from '../../domain/printing/kitchenTicket';
import {
  formatPrinterAddress,
  type PrinterSettings,
} from '../../domain/printing/printers';
import {cleanText} from '../../domain/text';

const INDENT_COLUMN_COUNT = 2;

/** Removes control characters, and replaces characters that no selected code page has. */
function sanitizeText(text: string): string {
  return cleanText(text)
    .normalize('NFC')
    .replace(/−/g, '-')
    .replace(/[ơưƠƯ\u1e00-\u1eff]/g, letter => letter.normalize('NFD')[0])
    .replace(/\s+/g, ' ');
}

function createEncoder(columnCount: number): ReceiptPrinterEncoder {
  return new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: columnCount,
    feedBeforeCut: 4,
    // Western text and € come first. The others add Central European, Cyrillic and ₪.
    // DOS code pages are unsafe: they encode symbols as control bytes, such as ← as ESC.
    codepageCandidates: [
      'windows1252',
      'windows1250',
      'windows1251',
      'windows1255',
    ],
  })
    .initialize()
    .codepage('auto');
}

function writeLines(encoder: ReceiptPrinterEncoder, lines: string[]): void {
  lines.forEach(line => encoder.line(sanitizeText(line)));
}

function writeIndentedLine(encoder: ReceiptPrinterEncoder, line: string): void {
  encoder.table(
    [
      {
        marginLeft: INDENT_COLUMN_COUNT,
        width: encoder.columns - INDENT_COLUMN_COUNT,
      },
    ],
    [[sanitizeText(line)]],
  );
}

function writeReceiptRow(
  encoder: ReceiptPrinterEncoder,
  row: ReceiptRow,
): void {
  if (row.kind === 'detail') {
    writeIndentedLine(encoder, row.label);
    return;
  }
  const value = sanitizeText(row.value);
  encoder
    .bold(row.kind === 'total')
    .table(
      [
        {width: encoder.columns - value.length - 1, marginRight: 1},
        {width: value.length, align: 'right'},
      ],
      [[sanitizeText(row.label), value]],
    )
    .bold(false);
}

export function encodeReceipt(
  {title, headerLines, sections, tracking}: Receipt,
  columnCount: number,
): Uint8Array {
  const encoder = createEncoder(columnCount);
  writeLines(encoder.align('center').bold(true).size(1, 2), [title]);
  writeLines(encoder.bold(false).size(1), headerLines);
  encoder.align('left');
  for (const rows of sections) {
    encoder.rule();
    rows.forEach(row => writeReceiptRow(encoder, row));
  }
  if (tracking) {
    writeLines(encoder.newline().align('center'), [tracking.caption]);
    encoder.qrcode(tracking.url, {size: 6});
  }
  return encoder.cut('partial').encode();
}

function writeTicketLine(
  encoder: ReceiptPrinterEncoder,
  {label, modifiers, note}: TicketLine,
): void {
  writeLines(encoder.bold(true).size(2), [label]);
  encoder.bold(false).size(1, 2);
  modifiers.forEach(modifier => writeIndentedLine(encoder, modifier));
  if (note) {
    writeIndentedLine(encoder.bold(true), `Note: ${note}`);
  }
  encoder.bold(false).size(1).newline();
}

export function encodeKitchenTicket(
  {title, headlines, detail, allergies, sections}: KitchenTicket,
  columnCount: number,
): Uint8Array {
  const encoder = createEncoder(columnCount);
  writeLines(encoder.bold(true).size(4), [title]);
  writeLines(encoder.size(2), headlines);
  writeLines(encoder.invert(true), allergies);
  writeLines(encoder.invert(false).bold(false).size(1), [detail]);
  for (const {heading, lines} of sections) {
    encoder.rule();
    if (heading) {
      encoder.size(2).invert(true).line(heading).invert(false);
    }
    lines.forEach(line => writeTicketLine(encoder, line));
  }
  return encoder.cut('partial').encode();
}

export function encodeTestPage(printer: PrinterSettings): Uint8Array {
  return encodeReceipt(
    {
      title: 'Poppyseed test print',
      headerLines: [printer.name, formatPrinterAddress(printer)],
      sections: [
        [{kind: 'item', label: '1 × Café crème', value: '€3.50'}],
        [
          {
            kind: 'detail',
            label:
              'The paper width is right if the price ends at the right edge.',
          },
        ],
      ],
      tracking: null,
    },
    printer.columnCount,
  );
}

export function encodeDrawerKick(): Uint8Array {
  return new ReceiptPrinterEncoder({language: 'esc-pos'}).pulse().encode();
}
