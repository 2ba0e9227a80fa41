import {BOARD_STATES, type BoardState} from '../../src/domain/orders/board';
import {suggestCashAmounts} from '../../src/domain/cash';
import {createOrder, moveOrder} from '../../src/domain/orders/order';
import {payWithCash} from '../../src/domain/orders/payments';
import type {ActionContext, Order, TypedRecord} from '../../src/domain/types';
import type {RootState} from '../../src/features/reduxStore';
import {selectStore} from '../../src/features/session/selectors';
import {buildRandomCart} from './demoCart';
import {buildPastContext} from './pastContext';
import {Random} from './Random';

interface OrderPlan {
  minutesAgo: number;
  finalState: BoardState;
}

const COMPLETED_ORDER_COUNT = 84;

const OPEN_ORDER_PLANS: OrderPlan[] = [
  {minutesAgo: 11, finalState: 'in_progress'},
  {minutesAgo: 6, finalState: 'ready'},
  {minutesAgo: 5, finalState: 'in_progress'},
  {minutesAgo: 2, finalState: 'paid'},
  {minutesAgo: 1, finalState: 'paid'},
];

function buildOrder(
  state: RootState,
  context: ActionContext,
  {minutesAgo, finalState}: OrderPlan,
  random: Random,
): Order {
  const {taxRatePct, currency} = selectStore(state);
  const saleContext = buildPastContext(state, context, minutesAgo, 'cashier');
  let order = createOrder(
    buildRandomCart(state, random),
    taxRatePct,
    saleContext,
  );
  const tenderedCents = random.pickItem([
    order.totalCents,
    ...suggestCashAmounts(order.totalCents, currency),
  ]);
  order = payWithCash(order, tenderedCents, saleContext);

  let moveMinutesAgo = minutesAgo;
  for (const toState of BOARD_STATES.slice(
    1,
    BOARD_STATES.indexOf(finalState) + 1,
  )) {
    moveMinutesAgo -= random.pickInteger(60, 170) / 60;
    order = moveOrder(
      order,
      toState,
      buildPastContext(state, context, moveMinutesAgo, 'kitchen'),
    );
  }
  return order;
}

/** Builds the last three hours' orders, with some in each column of the board. */
export function buildDemoOrders(
  state: RootState,
  context: ActionContext,
): TypedRecord[] {
  const random = new Random('orders');
  const completedPlans = Array.from(
    {length: COMPLETED_ORDER_COUNT},
    (_, index): OrderPlan => ({
      minutesAgo: 180 - 2 * index,
      finalState: 'completed',
    }),
  );
  return [...completedPlans, ...OPEN_ORDER_PLANS].map(plan => ({
    type: 'order',
    record: buildOrder(state, context, plan, random),
  }));
}
