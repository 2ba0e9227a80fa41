import {
  BAGEL,
  buildCart,
  buildContext,
  buildPaidOrder,
  COFFEE,
} from '../../../test/builders';
import {buildSale} from '../../../test/orderBuilders';
import type {Discount, Order, Refund} from '../types';
import {createLine} from './cart';
import {correctTender} from './corrections';
import {createOrder} from './order';
import {addPayment} from './payments';
import {buildReceipt} from './receipt';

const SERVER_URL = 'https://pos.example.test';
const STORE = {
  name: 'Court Street',
  currency: 'USD',
  timeZone: 'America/New_York',
} as const;
const SENIOR: Discount = {
  name: 'Senior',
  kind: 'percent',
  value: 10_000,
  presetId: 'senior',
  approvedById: null,
};

function listSectionTexts(order: Order): string[][] {
  return buildReceipt(order, STORE, SERVER_URL).sections.map(rows =>
    rows.map(row =>
      row.kind === 'detail' ? row.label : `${row.label} ${row.value}`,
    ),
  );
}

test('names the store, the order and the local time of payment', () => {
  const order = {
    ...buildPaidOrder({customerName: 'Priya'}),
    number: 146,
    provisionalNumber: 3,
  };

  expect(buildReceipt(order, STORE, SERVER_URL)).toMatchObject({
    title: 'Court Street',
    headerLines: ['Order #146 · was L3', 'Takeout · Priya', 'Jan 16, 9:00 AM'],
  });
});

test('lists line details, and discounts that add up to the total', () => {
  const line = createLine(BAGEL, {
    qty: 2,
    note: 'Cut in half',
    modifiers: [
      {
        optionId: 'lox',
        name: 'Lox spread',
        priceDeltaCents: 200,
        isPreparation: false,
        stockItemId: null,
      },
    ],
  });
  const order = buildPaidOrder({
    lines: [
      {
        ...line,
        discount: {...SENIOR, name: 'Day-old', kind: 'amount', value: 100},
      },
    ],
    discount: SENIOR,
  });

  expect(listSectionTexts(order)).toEqual([
    ['2 × Bagel $9.00', 'Lox spread', '“Cut in half”', 'Day-old: $1.00 off'],
    [
      'Subtotal $9.00',
      'Item discounts −$1.00',
      'Senior · 10% off −$0.80',
      'Tax 8.875% $0.64',
      'Total $7.84',
    ],
    ['Cash $7.84'],
  ]);
});

test('lists the tip, tenders, change and balance, but no failed payment', () => {
  const context = buildContext();
  const order = addPayment(
    createOrder(buildCart(), '8.875', context),
    {
      id: 'cash',
      method: 'cash',
      amountCents: 200,
      tipCents: 50,
      tenderedCents: 500,
    },
    context,
  );
  order.payments.push({
    ...order.payments[0],
    id: 'online',
    method: 'online',
    status: 'failed',
  });

  expect(listSectionTexts(order)[2]).toEqual([
    'Tip $0.50',
    'Cash $5.00',
    'Change $2.50',
    'Still due $1.27',
  ]);
});

test('names the taxed amount when part of the order is exempt', () => {
  const order = buildPaidOrder({
    lines: [
      createLine({...BAGEL, priceCents: 2400, taxClass: 'exempt'}),
      createLine({...COFFEE, priceCents: 400}),
    ],
  });

  expect(listSectionTexts(order)[1]).toContain('Tax 8.875% on $4.00 $0.36');
});

test('lists only the new tender after a correction', () => {
  const order = buildSale({tipCents: 100, tenderedCents: 2000});

  const sections = listSectionTexts(
    correctTender(order, order.payments[0], 'manager', buildContext()),
  );

  expect(sections.slice(2)).toEqual([['Tip $1.00', 'Card $9.71']]);
});

test('lists a refund with its items and reason, but no failed refund', () => {
  const order = buildPaidOrder({lines: [createLine(COFFEE, {qty: 2})]});
  const refund: Refund = {
    ...order.payments[0],
    paymentId: order.payments[0].id,
    kind: 'sale',
    status: 'completed',
    amountCents: 327,
    taxCents: 27,
    lines: [{lineId: order.lines[0].id, qty: 1}],
    reason: 'Spilled',
    approvedById: 'manager',
  };

  const sections = listSectionTexts({
    ...order,
    refunds: [{...refund, status: 'failed'}, refund],
  });

  expect(sections[3]).toEqual([
    'Refund · Cash −$3.27',
    '1 × Coffee',
    'Spilled',
  ]);
});

test('the tracking address holds a digest of the order’s id', () => {
  const order = {...buildSale({}), id: '3f2b8c1e-5a47-4d09-9b6e-7c1d2e8f4a60'};

  expect(buildReceipt(order, STORE, SERVER_URL).tracking?.url).toBe(
    'https://pos.example.test/track/48dcb06912673fa083fe48ffab85d4ba',
  );
});

test('a completed order has no tracking address', () => {
  const order: Order = {...buildSale({}), state: 'completed'};

  expect(buildReceipt(order, STORE, SERVER_URL).tracking).toBeNull();
});
