import {buildContext} from '../../../test/builders';
import {buildSale, refundLines} from '../../../test/orderBuilders';
import {
  buildCashMovement,
  buildDrawerSession,
  getJanuaryTimestamp,
} from '../../../test/shiftBuilders';
import {correctTender} from '../orders/corrections';
import type {CashMovement, Order} from '../types';
import {describeVariance, sumPieceCounts} from './cashCount';
import {isInSession, listCashActivity, summarizeCash} from './drawer';
import {closeDrawerSession, createDrawerSession} from './drawerRecords';

function summarizeOrders(orders: Order[], movements: CashMovement[] = []) {
  return summarizeCash(
    [{floatCents: 20_000}],
    listCashActivity(orders, movements, () => true),
  );
}

test('expects the float, cash kept with tips and paid in, less refunds and paid out', () => {
  const orders = [
    buildSale({tipCents: 100, tenderedCents: 2000}),
    refundLines(buildSale({})),
    buildSale({method: 'card', tipCents: 200}),
  ];
  const movements = [
    buildCashMovement(),
    buildCashMovement({kind: 'paid_in', amountCents: 5000}),
  ];

  expect(summarizeOrders(orders, movements)).toEqual({
    floatCents: 20_000,
    salesCents: 1742,
    tipCents: 100,
    refundCents: 871,
    paidInCents: 5000,
    paidOutCents: 1200,
    expectedCents: 24_771,
  });
});

test('a cash payment corrected to card leaves the drawer with its tip', () => {
  const sale = buildSale({tipCents: 100, tenderedCents: 971});
  const corrected = correctTender(
    sale,
    sale.payments[0],
    'manager-1',
    buildContext(),
  );

  expect(summarizeOrders([corrected]).expectedCents).toBe(20_000);
});

test.each([
  ['device-1', '16T05:59', false],
  ['device-1', '16T06:00', true],
  ['device-1', '16T08:00', true],
  ['device-1', '16T08:01', false],
  ['device-2', '16T07:00', false],
])(
  'a movement on %s at %s is in the session: %s',
  (deviceId, time, expected) => {
    const session = buildDrawerSession({
      deviceId: 'device-1',
      openedAt: getJanuaryTimestamp('16T06:00'),
      closedAt: getJanuaryTimestamp('16T08:00'),
    });

    expect(
      isInSession(
        session,
        buildCashMovement({deviceId, createdAt: getJanuaryTimestamp(time)}),
      ),
    ).toBe(expected);
  },
);

test('a session starts after the previous one, even if a faster clock closed that', () => {
  const previous = buildDrawerSession({closedAt: '2026-01-16T14:00:05.000Z'});

  expect(createDrawerSession(0, buildContext(), previous).openedAt).toBe(
    '2026-01-16T14:00:05.001Z',
  );
});

test('a second count does not replace the first', () => {
  const closed = closeDrawerSession(
    buildDrawerSession(),
    19_000,
    buildContext(),
  );

  expect(closeDrawerSession(closed, 20_000, buildContext()).countedCents).toBe(
    19_000,
  );
});

test('sums bills and coins', () => {
  expect(sumPieceCounts({2000: 9, 25: 7, 1: 3})).toBe(18_178);
});

test.each([
  [0, 'Balanced'],
  [5, '$0.05 over'],
  [-250, '$2.50 short'],
])('describes a variance of %d as "%s"', (cents, expected) => {
  expect(describeVariance(cents, 'USD')).toBe(expected);
});
