import {
  buildContext,
  buildPaidOrder,
  getTimeMinutesAgo,
} from '../../../test/builders';
import {
  addTestPayments,
  buildKitchenOrder,
  buildOpenOrder,
  refundLines,
} from '../../../test/orderBuilders';
import type {Order} from '../types';
import {
  type BoardState,
  buildBoardColumns,
  calculateTypicalWaitMinutes,
  getBoardState,
  isLate,
  isScheduled,
  moveOnBoard,
} from './board';
import {moveOrder} from './order';

const DAY_START = '2026-01-16T05:00:00.000Z';
const DUE_AT = '2026-01-16T16:00:00.000Z';

function moveCard(order: Order, toState: BoardState, minutesAgo = 0) {
  return moveOnBoard(
    order,
    toState,
    buildContext({now: getTimeMinutesAgo(minutesAgo)}),
  );
}

function buildOrderOfAge(minutesAgo: number) {
  return buildPaidOrder({paidAt: getTimeMinutesAgo(minutesAgo)});
}

test.each([
  ['held', () => buildOpenOrder()],
  ['voided', () => moveOrder(buildKitchenOrder(), 'voided', buildContext())],
  ['refunded', () => refundLines(buildPaidOrder())],
])(
  'a %s order has no column, and a stale tap does not move it',
  (_description, buildOrder) => {
    const order = buildOrder();

    expect(getBoardState(order)).toBeNull();
    expect(moveCard(order, 'in_progress')).toBe(order);
  },
);

test('an unpaid order changes column and stays open', () => {
  const order = moveCard(buildKitchenOrder(), 'in_progress');

  expect(getBoardState(order)).toBe('in_progress');
  expect(order).toMatchObject({state: 'open', events: []});
});

test('an unpaid order cannot be completed', () => {
  const order = moveCard(buildKitchenOrder(), 'ready');

  expect(moveCard(order, 'completed')).toBe(order);
});

test('unfinished orders of any date are listed oldest first', () => {
  const [newOrder, oldOrder] = [buildOrderOfAge(1), buildOrderOfAge(3000)];

  expect(buildBoardColumns([newOrder, oldOrder], DAY_START).paid).toEqual([
    oldOrder,
    newOrder,
  ]);
});

test('only orders completed today are listed, newest first', () => {
  const orders = [600, 20, 5].map(minutesAgo =>
    moveCard(buildOrderOfAge(700), 'completed', minutesAgo),
  );

  expect(buildBoardColumns(orders, DAY_START).completed).toEqual([
    orders[2],
    orders[1],
  ]);
});

test.each([
  [10, 'paid', false],
  [11, 'paid', true],
  [11, 'completed', false],
] as const)(
  'at a threshold of 10, an order %i minutes old and %s has isLate %s',
  (minutesAgo, state, expected) => {
    expect(
      isLate(
        moveCard(buildOrderOfAge(minutesAgo), state),
        10,
        getTimeMinutesAgo(0),
      ),
    ).toBe(expected);
  },
);

describe('an order with a due time', () => {
  test('is scheduled until its kitchen time', () => {
    const order = buildKitchenOrder({dueAt: DUE_AT});

    expect(isScheduled(order, '2026-01-16T15:29:59.000Z')).toBe(true);
    expect(isScheduled(order, '2026-01-16T15:30:00.000Z')).toBe(false);
  });

  test('is not scheduled once it is started early', () => {
    expect(
      isScheduled(
        moveCard(buildKitchenOrder({dueAt: DUE_AT}), 'in_progress'),
        getTimeMinutesAgo(0),
      ),
    ).toBe(false);
  });

  test('is late only after it is due', () => {
    const order = buildKitchenOrder({dueAt: DUE_AT});

    expect(isLate(order, 10, DUE_AT)).toBe(false);
    expect(isLate(order, 10, '2026-01-16T16:00:01.000Z')).toBe(true);
  });
});

describe('calculateTypicalWaitMinutes', () => {
  test('is the median time until ready', () => {
    expect(
      calculateTypicalWaitMinutes(
        [2, 4, 30].map(minutesAgo =>
          moveCard(buildOrderOfAge(minutesAgo), 'ready'),
        ),
      ),
    ).toBe(4);
  });

  test('ends when the kitchen finished an order that was paid later', () => {
    const order = moveCard(
      {...buildKitchenOrder(), kitchenAt: getTimeMinutesAgo(40)},
      'ready',
      35,
    );

    expect(calculateTypicalWaitMinutes([addTestPayments(order, {})])).toBe(5);
  });

  test('ignores scheduled orders', () => {
    expect(
      calculateTypicalWaitMinutes([
        moveCard(buildKitchenOrder({dueAt: DUE_AT}), 'ready'),
      ]),
    ).toBeNull();
  });
});
