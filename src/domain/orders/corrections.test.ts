import {BAGEL, buildContext, COFFEE} from '../../../test/builders';
import {
  addTestPayments,
  buildOpenOrder,
  buildSale,
  refundLines,
  refundOnTwoDevices,
} from '../../../test/orderBuilders';
import type {Order} from '../types';
import {calculatePaidCents} from './balances';
import {createLine} from './cart';
import {
  calculateShortfall,
  collectShortfall,
  correctTender,
  listReviewFlags,
  markReviewed,
} from './corrections';

function correctPayment(order: Order, paymentIndex = 0) {
  return correctTender(
    order,
    order.payments[paymentIndex],
    'manager',
    buildContext(),
  );
}

describe('correctTender', () => {
  test('adds a reversal and a payment with the original date, time and device', () => {
    const origin = {
      businessDate: '2026-01-15',
      createdAt: '2026-01-15T13:00:00.000Z',
      deviceId: 'counter',
      amountCents: 871,
      tipCents: 100,
    };

    const order = correctPayment(buildSale({...origin, method: 'card'}));

    expect(order.refunds).toMatchObject([
      {...origin, kind: 'reversal', method: 'card', approvedById: 'manager'},
    ]);
    expect(order.payments[1]).toMatchObject({
      ...origin,
      method: 'cash',
      tenderedCents: 971,
    });
  });

  test('gives the same ids on two devices', () => {
    const order = buildSale({});
    const listIds = ({payments, refunds}: Order) =>
      [...payments, ...refunds].map(row => row.id);

    expect(listIds(correctPayment(order))).toEqual(
      listIds(correctPayment(order)),
    );
  });

  test('can be undone by correcting the new payment', () => {
    const order = correctPayment(correctPayment(buildSale({})), 1);

    expect(order.payments.map(payment => payment.method)).toEqual([
      'cash',
      'card',
      'cash',
    ]);
    expect(calculatePaidCents(order)).toBe(871);
  });

  test('sends a later refund to the new method', () => {
    expect(
      refundLines(correctPayment(buildSale({}))).refunds.slice(1),
    ).toMatchObject([{method: 'card', amountCents: 871}]);
  });

  test.each([
    ['corrected', () => correctPayment(buildSale({}))],
    ['refunded', () => refundLines(buildSale({}))],
    ['online', () => buildSale({method: 'online'})],
  ])('ignores a payment that is %s', (_description, buildOrder) => {
    const order = buildOrder();

    expect(correctPayment(order)).toBe(order);
  });
});

describe('an order refunded twice', () => {
  test('is short by its total and its tip', () => {
    expect(
      calculateShortfall(refundOnTwoDevices(buildSale({tipCents: 100}))),
    ).toEqual({amountCents: 871, tipCents: 100});
  });

  test('is neither short nor overpaid after the money is collected', () => {
    const order = collectShortfall(
      refundOnTwoDevices(buildSale({tipCents: 100})),
      'cash',
      buildContext(),
    );

    expect(calculateShortfall(order)).toEqual({amountCents: 0, tipCents: 0});
    expect(listReviewFlags({...order, reviewFlags: ['overpaid']})).toEqual([]);
  });

  test('refunds its other line in full after the money is collected', () => {
    const sale = addTestPayments(
      buildOpenOrder({lines: [createLine(BAGEL), createLine(COFFEE)]}),
      {},
    );
    const order = collectShortfall(
      refundOnTwoDevices(sale, [{lineId: sale.lines[0].id, qty: 1}]),
      'card',
      buildContext(),
    );

    expect(refundLines(order).refunds.slice(2)).toMatchObject([
      {method: 'card', amountCents: 272},
      {method: 'cash', amountCents: 55},
    ]);
  });
});

test('a review is later than the previous one even if the clock is behind', () => {
  const order: Order = {
    ...buildSale({}),
    reviewFlags: ['discarded_lines'],
    reviewedAt: '2026-01-16T15:00:00.000Z',
  };

  expect(markReviewed(order, 'manager', buildContext())).toMatchObject({
    reviewFlags: [],
    reviewedAt: '2026-01-16T15:00:00.001Z',
    reviewedById: 'manager',
  });
});
