import {buildPaidOrder} from '../../../test/builders';
import {calculateRemainingMs, deriveNextPaymentId} from './onlinePayments';

const CHARGE = {amountCents: 327, tipCents: 0};

test.each([
  ['2026-01-16T13:59:59.000Z', 600_000],
  ['2026-01-16T14:09:59.000Z', 1000],
  ['2026-01-16T14:11:00.000Z', 0],
])('at %s a payment from 14:00 has %i ms left', (now, expected) => {
  const [payment] = buildPaidOrder().payments;

  expect(calculateRemainingMs(payment, now)).toBe(expected);
});

test('derives the same payment id for a retry', () => {
  const order = buildPaidOrder();

  expect(deriveNextPaymentId(order, CHARGE)).toBe(
    deriveNextPaymentId({...order}, {...CHARGE}),
  );
});

test('derives another payment id for another order, attempt, amount or tip', () => {
  const order = buildPaidOrder();

  const ids = new Set([
    deriveNextPaymentId(order, CHARGE),
    deriveNextPaymentId(buildPaidOrder(), CHARGE),
    deriveNextPaymentId({...order, payments: []}, CHARGE),
    deriveNextPaymentId(order, {...CHARGE, amountCents: 100}),
    deriveNextPaymentId(order, {...CHARGE, tipCents: 100}),
  ]);

  expect(ids.size).toBe(5);
});
