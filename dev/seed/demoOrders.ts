import {sortBy} from '../../src/domain/collections';
import {createId} from '../../src/domain/ids';
import {calculateDueCents} from '../../src/domain/orders/balances';
import {BOARD_STATES, moveOnBoard} from '../../src/domain/orders/board';
import type {Cart} from '../../src/domain/orders/cart';
import {suggestCashAmounts} from '../../src/domain/orders/cashSuggestions';
import {createPresetDiscount} from '../../src/domain/orders/discounts';
import {sendToKitchen} from '../../src/domain/orders/kitchen';
import {createOrder, moveOrder} from '../../src/domain/orders/order';
import {addPayment, type Tender} from '../../src/domain/orders/payments';
import {listRefundableLines} from '../../src/domain/orders/refundAmounts';
import {
  addRefunds,
  createRefund,
  draftSaleRefunds,
} from '../../src/domain/orders/refunds';
import {convertToLocalTime} from '../../src/domain/time';
import type {
  ActionContext,
  Order,
  Role,
  TypedRecord,
} from '../../src/domain/types';
import {selectDiscountPresets} from '../../src/features/menu/selectors';
import type {RootState} from '../../src/features/reduxStore';
import {selectStore} from '../../src/features/session/selectors';
import {payWithCash} from '../headless/payWithCash';
import {buildRandomCart} from './demoCart';
import {ORDER_PLANS, type OrderPlan} from './demoOrderPlans';
import {buildPastContext} from './pastContext';
import {Random} from './Random';

interface OrderSeed {
  state: RootState;
  plan: OrderPlan;
  random: Random;
  /** Returns the context of an action `elapsedMinutes` after the order was created. */
  buildContext(role: Role, elapsedMinutes?: number): ActionContext;
}

const TIP_CHOICES_CENTS = [0, 0, 100, 100, 200];

function buildCart({state, plan, random, buildContext}: OrderSeed): Cart {
  const presets = selectDiscountPresets(state);
  const hasDiscount = presets.length > 0 && random.pickBoolean(0.08);
  const orderHour = convertToLocalTime(
    buildContext('cashier').now,
    selectStore(state).timeZone,
  ).startOf('hour');
  return {
    ...buildRandomCart(state, random, plan.categoryName),
    discount: hasDiscount
      ? createPresetDiscount(random.pickItem(presets))
      : null,
    dueAt: plan.dueAfterHours
      ? orderHour.add(plan.dueAfterHours, 'hours').toISOString()
      : null,
    ...plan.cart,
  };
}

function buildCardTender(amountCents: number, tipCents = 0): Tender {
  return {
    id: createId(),
    method: 'card',
    amountCents,
    tipCents,
    tenderedCents: null,
  };
}

function addPlannedPayments(
  order: Order,
  {state, plan, random, buildContext}: OrderSeed,
): Order {
  const context = buildContext('cashier');
  const {totalCents} = order;
  const payRestWithCash = (dueOrder: Order) => {
    const dueCents = calculateDueCents(dueOrder);
    const amounts = suggestCashAmounts(dueCents, selectStore(state).currency);
    return payWithCash(
      dueOrder,
      random.pickItem([dueCents, ...amounts]),
      context,
    );
  };
  switch (plan.payment) {
    case 'none':
      return order;
    case 'split':
      return payRestWithCash(
        addPayment(order, buildCardTender(Math.floor(totalCents / 2)), context),
      );
    case 'twice':
      return addPayment(
        payRestWithCash(order),
        buildCardTender(totalCents),
        context,
      );
    default:
      return random.pickBoolean(0.72)
        ? addPayment(
            order,
            buildCardTender(totalCents, random.pickItem(TIP_CHOICES_CENTS)),
            context,
          )
        : payRestWithCash(order);
  }
}

function applyBoardMoves(
  order: Order,
  {plan, random, buildContext}: OrderSeed,
): Order {
  let movedOrder = order;
  let elapsedMinutes = 0;
  for (const toState of BOARD_STATES.slice(
    1,
    BOARD_STATES.indexOf(plan.boardState ?? 'paid') + 1,
  )) {
    elapsedMinutes += random.pickInteger(60, 170) / 60;
    movedOrder = moveOnBoard(
      movedOrder,
      toState,
      buildContext('kitchen', elapsedMinutes),
    );
  }
  return movedOrder;
}

function applyOutcome(order: Order, {plan, buildContext}: OrderSeed): Order {
  const context = buildContext('manager', 10);
  switch (plan.outcome) {
    case 'voided':
      return moveOrder(order, 'voided', context);
    case 'refunded':
      return addRefunds(
        order,
        draftSaleRefunds(order, listRefundableLines(order), 'Wrong item').map(
          draft => createRefund(order, draft, context.staffId, context),
        ),
        context,
      );
    default:
      return order;
  }
}

function buildOrder(seed: OrderSeed): Order {
  const {taxRatePct, scheduledLeadMin} = selectStore(seed.state);
  const context = seed.buildContext('cashier');
  let order = createOrder(buildCart(seed), taxRatePct, context);
  if (order.dueAt || (seed.plan.boardState && seed.plan.payment === 'none')) {
    order = sendToKitchen(order, scheduledLeadMin, context);
  }
  order = addPlannedPayments(order, seed);
  order = applyBoardMoves(order, seed);
  return applyOutcome(order, seed);
}

/** Builds one order per plan. The default plans cover three hours and each column of the board. */
export function buildDemoOrders(
  state: RootState,
  context: ActionContext,
  plans: OrderPlan[] = ORDER_PLANS,
): TypedRecord[] {
  const random = new Random('orders');
  return sortBy(plans, plan => -plan.minutesAgo).map(plan => ({
    type: 'order',
    record: buildOrder({
      state,
      plan,
      random,
      buildContext: (role, elapsedMinutes = 0) =>
        buildPastContext(
          state,
          context,
          plan.minutesAgo - elapsedMinutes,
          role,
        ),
    }),
  }));
}
