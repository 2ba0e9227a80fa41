import {buildContext, buildPaidOrder} from '../../../test/builders';
import {buildKitchenOrder, buildOpenOrder} from '../../../test/orderBuilders';
import {getKitchenTime, moveKitchenState, sendToKitchen} from './kitchen';

const LATER_CONTEXT = buildContext({now: '2026-01-16T14:07:00.000Z'});

test.each([
  [null, '2026-01-16T14:00:00.000Z'],
  ['2026-01-16T14:10:00.000Z', '2026-01-16T14:00:00.000Z'],
  ['2026-01-17T13:00:00.000Z', '2026-01-17T12:30:00.000Z'],
])('an order with dueAt %s reaches the kitchen at %s', (dueAt, kitchenAt) => {
  expect(buildKitchenOrder({dueAt})).toMatchObject({
    kitchenState: 'queued',
    kitchenAt,
  });
});

test('sending a started order again keeps its progress and arrival time', () => {
  const order = moveKitchenState(
    buildKitchenOrder(),
    'in_progress',
    buildContext(),
  );

  expect(sendToKitchen(order, 30, LATER_CONTEXT)).toMatchObject({
    kitchenState: 'in_progress',
    kitchenAt: '2026-01-16T14:00:00.000Z',
  });
});

test('a counter sale reaches the kitchen when it is paid, and a held order never does', () => {
  expect(getKitchenTime(buildPaidOrder())).toBe('2026-01-16T14:00:00.000Z');
  expect(getKitchenTime(buildOpenOrder())).toBeNull();
});

test('becoming ready sets kitchenReadyAt', () => {
  expect(
    moveKitchenState(buildKitchenOrder(), 'ready', LATER_CONTEXT)
      .kitchenReadyAt,
  ).toBe('2026-01-16T14:07:00.000Z');
});

test.each(['in_progress', 'ready'] as const)(
  'a ready order ignores a move to %s',
  kitchenState => {
    const order = moveKitchenState(
      buildKitchenOrder(),
      'ready',
      buildContext(),
    );

    expect(moveKitchenState(order, kitchenState, LATER_CONTEXT)).toBe(order);
  },
);

test('a move by a slow clock leaves the kitchen time of an unscheduled order', () => {
  const order = moveKitchenState(
    buildKitchenOrder(),
    'ready',
    buildContext({now: '2026-01-16T11:00:00.000Z'}),
  );

  expect(getKitchenTime(order)).toBe('2026-01-16T14:00:00.000Z');
});
