import {BAGEL, buildPaidOrder, COFFEE} from '../../../test/builders';
import {
  buildKitchenOrder,
  buildSale,
  refundLines,
} from '../../../test/orderBuilders';
import {decodeLines} from '../../../test/printing';
import {splitIntoChunks} from '../../domain/collections';
import {createLine} from '../../domain/orders/cart';
import {buildReceipt} from '../../domain/orders/receipt';
import {buildKitchenTicket} from '../../domain/printing/kitchenTicket';
import type {Order} from '../../domain/types';
import {encodeKitchenTicket, encodeReceipt} from './escPos';

const STORE = {
  name: 'Court Street',
  currency: 'USD',
  timeZone: 'America/New_York',
} as const;

function listReceiptLines(order: Order, columnCount = 32): string[] {
  return decodeLines(
    encodeReceipt(
      buildReceipt(order, STORE, 'https://pos.example.test'),
      columnCount,
    ),
  );
}

function encodeText(title: string): string {
  return decodeLines(
    encodeReceipt({title, headerLines: [], sections: [], tracking: null}, 48),
  ).join('');
}

test('lays out a refunded receipt on 58 mm paper', () => {
  expect(
    listReceiptLines({
      ...refundLines(buildSale({tenderedCents: 1000})),
      number: 7,
    }),
  ).toEqual([
    'Court Street',
    'Order #7 · Refunded',
    'Takeout',
    'Jan 16, 9:00 AM',
    '---',
    '2 × Bagel                  $8.00',
    '---',
    'Subtotal                   $8.00',
    'Tax 8.875%                 $0.71',
    'Total                      $8.71',
    '---',
    'Cash                      $10.00',
    'Change                     $1.29',
    '---',
    'Refund · Cash             -$8.71',
    '2 × Bagel',
    'Quality',
  ]);
});

test.each([32, 42, 48])('a long name wraps within %i columns', columnCount => {
  const lines = [
    createLine({...COFFEE, name: 'W'.repeat(120)}, {note: 'very '.repeat(40)}),
  ];
  const order: Order = {...buildPaidOrder({lines}), state: 'completed'};

  expect(
    Math.max(...listReceiptLines(order, columnCount).map(line => line.length)),
  ).toBe(columnCount);
});

test('the receipt of an unfinished order ends with its tracking QR code', () => {
  expect(listReceiptLines(buildPaidOrder()).slice(-2)).toEqual([
    'Scan to follow your order',
    expect.stringMatching(
      /1P0https:\/\/pos\.example\.test\/track\/[0-9a-f]{32}/,
    ),
  ]);
});

test('a kitchen ticket has modifiers, notes, allergies, Unpaid and the due time', () => {
  const toasted = {
    optionId: 'toasted',
    name: 'Toasted',
    priceDeltaCents: 0,
    isPreparation: true,
    stockItemId: null,
  };
  const order = buildKitchenOrder({
    customerName: 'Zoë',
    allergies: ['sesame'],
    dueAt: '2026-01-16T14:20:00.000Z',
    lines: [
      {
        ...createLine(BAGEL, {qty: 2, note: 'Cut in half'}),
        modifiers: [toasted],
      },
    ],
  });

  const ticket = buildKitchenTicket(
    {...order, number: 7},
    null,
    STORE.timeZone,
  );

  expect(decodeLines(encodeKitchenTicket(ticket, 48))).toEqual([
    '#7',
    'Takeout',
    'Zoë',
    'UNPAID',
    'Due Jan 16, 9:20 AM',
    'Sesame allergy',
    'Jan 16, 9:00 AM',
    '---',
    '2 × Bagel',
    'Toasted',
    'Note: Cut in half',
  ]);
});

test.each([
  ['Café €', 'Caf\xe9 \x80'],
  ['Cafe\u0301', 'Caf\xe9'],
  ['“Dan’s” − × · …', '\x93Dan\x92s\x94 - \xd7 \xb7 \x85'],
  ['Nguyễn', 'Nguyen'],
  ['£ ¥ ₪', '\xa3 \xa5 \xa4'],
])('encodes "%s"', (text, expectedBytes) => {
  expect(encodeText(text)).toBe(expectedBytes);
});

test('no character below U+2700 is encoded as a control byte', () => {
  const characters = Array.from({length: 0x2700}, (_, code) =>
    String.fromCharCode(code),
  );

  const output = splitIntoChunks(characters, 256)
    .map(chunk => encodeText(chunk.join('')))
    .join('');

  expect(output.replace(/[ -~\x80-\xff]/g, '')).toBe('');
});
