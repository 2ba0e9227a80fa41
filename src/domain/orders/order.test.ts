import {buildCart, buildContext, buildPaidOrder} from '../../../test/builders';
import {buildOpenOrder} from '../../../test/orderBuilders';
import {createOrder, editOrder, isUnfinished, moveOrder} from './order';

test('a new order is open and unnumbered, with the id of its cart', () => {
  const cart = buildCart();

  expect(
    createOrder(cart, '8.875', buildContext({staffId: 'cashier'})),
  ).toMatchObject({
    id: cart.orderId,
    state: 'open',
    number: null,
    totalCents: 327,
    businessDate: '2026-01-16',
    createdBy: 'cashier',
  });
});

test('an edit recalculates the totals and advances linesUpdatedAt within one millisecond', () => {
  const order = buildOpenOrder();

  expect(
    editOrder(order, buildCart({orderId: order.id}), buildContext()),
  ).toMatchObject({
    totalCents: 327,
    linesUpdatedAt: '2026-01-16T14:00:00.001Z',
  });
});

test('a move logs its states, author and time', () => {
  expect(
    moveOrder(buildPaidOrder(), 'in_progress', buildContext({staffId: 'cook'}))
      .events[1],
  ).toMatchObject({
    fromState: 'paid',
    toState: 'in_progress',
    staffId: 'cook',
    at: '2026-01-16T14:00:00.000Z',
  });
});

test.each(['open', 'voided', 'paid'] as const)(
  'a paid order ignores a move to %s',
  toState => {
    const order = buildPaidOrder();

    expect(moveOrder(order, toState, buildContext())).toBe(order);
  },
);

test.each([
  ['open', true],
  ['ready', true],
  ['voided', false],
  ['completed', false],
  ['refunded', false],
] as const)('an order that is %s has isUnfinished %s', (state, expected) => {
  expect(isUnfinished({...buildOpenOrder(), state})).toBe(expected);
});
