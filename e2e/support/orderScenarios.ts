/** Every kind of order that a device can record, built with the app's own functions. */
import {payWithCash} from '../../dev/headless/payWithCash';
import {createId} from '../../src/domain/ids';
import {calculateDueCents} from '../../src/domain/orders/balances';
import {
  collectShortfall,
  correctTender,
} from '../../src/domain/orders/corrections';
import {moveKitchenState, sendToKitchen} from '../../src/domain/orders/kitchen';
import {moveOrder} from '../../src/domain/orders/order';
import {addPayment, type Tender} from '../../src/domain/orders/payments';
import {listRefundableLines} from '../../src/domain/orders/refundAmounts';
import {
  draftExcessReversals,
  draftSaleRefunds,
} from '../../src/domain/orders/refunds';
import type {ActionContext, Order} from '../../src/domain/types';
import {applyDrafts} from '../../test/orderBuilders';

interface ScenarioContexts {
  start: ActionContext;
  minutesLater: ActionContext;
  nextDay: ActionContext;
}

type Step = (order: Order, context: ActionContext) => Order;
type Scenario = (order: Order, contexts: ScenarioContexts) => Order;

function payOrder(
  order: Order,
  context: ActionContext,
  fields: Partial<Tender> = {},
): Order {
  return addPayment(
    order,
    {
      id: createId(),
      method: 'card',
      amountCents: calculateDueCents(order),
      tipCents: 125,
      tenderedCents: null,
      ...fields,
    },
    context,
  );
}

function payThirdInCash(order: Order, context: ActionContext): Order {
  return payOrder(order, context, {
    method: 'cash',
    amountCents: Math.ceil(order.totalCents / 3),
    tenderedCents: order.totalCents + 2000,
  });
}

function refundRemainder(order: Order, context: ActionContext): Order {
  const lines = listRefundableLines(order);
  return lines.length === 0
    ? order
    : applyDrafts(order, draftSaleRefunds(order, lines, 'Quality'), context);
}

function refundOneUnit(order: Order, context: ActionContext): Order {
  const lines = [{lineId: order.lines[0].id, qty: 1}];
  return applyDrafts(order, draftSaleRefunds(order, lines, 'Quality'), context);
}

function returnExcess(order: Order, context: ActionContext): Order {
  return applyDrafts(order, draftExcessReversals(order), context);
}

/** Pays the order, then merges the refunds that two offline devices made on different days. */
function payAndRefundTwice(
  order: Order,
  refundOrder: Step,
  {start, minutesLater, nextDay}: ScenarioContexts,
): Order {
  const sale = payOrder(order, start);
  const firstVersion = refundOrder(sale, minutesLater);
  return {
    ...firstVersion,
    refunds: [...firstVersion.refunds, ...refundOrder(sale, nextDay).refunds],
  };
}

export const ORDER_SCENARIOS: Record<string, Scenario> = {
  held: order => order,
  voided: (order, {start}) => moveOrder(order, 'voided', start),
  cash: (order, {start, minutesLater}) =>
    moveOrder(
      payWithCash(order, order.totalCents + 129, start),
      'ready',
      minutesLater,
    ),
  partlyPaid: (order, {start}) => payThirdInCash(order, start),
  splitOverTwoDays: (order, {start, nextDay}) =>
    payOrder(payThirdInCash(order, start), nextDay),
  voidedAfterPartPayment: (order, {start, nextDay}) =>
    returnExcess(
      moveOrder(payThirdInCash(order, start), 'voided', start),
      nextDay,
    ),
  paidAtHandOff: (order, {start, minutesLater, nextDay}) =>
    payOrder(
      moveKitchenState(sendToKitchen(order, 30, start), 'ready', minutesLater),
      nextDay,
    ),
  scheduled: (order, {start, nextDay}) =>
    moveOrder(
      payOrder(sendToKitchen({...order, dueAt: nextDay.now}, 30, start), start),
      'ready',
      nextDay,
    ),
  unitRefunded: (order, {start, minutesLater}) =>
    refundOneUnit(payOrder(order, start), minutesLater),
  splitRefundedOverTwoDays: (order, {start, minutesLater, nextDay}) => {
    const sale = payOrder(payThirdInCash(order, start), start);
    return refundRemainder(refundOneUnit(sale, minutesLater), nextDay);
  },
  overpaymentReturned: (order, {start, nextDay}) =>
    returnExcess(payThirdInCash(payOrder(order, start), start), nextDay),
  tenderCorrected: (order, {start, nextDay}) => {
    const sale = payOrder(order, start);
    return correctTender(sale, sale.payments[0], start.staffId, nextDay);
  },
  unitRefundedTwice: (order, contexts) =>
    payAndRefundTwice(order, refundOneUnit, contexts),
  refundedAfterDuplicate: (order, contexts) =>
    refundRemainder(
      payAndRefundTwice(order, refundOneUnit, contexts),
      contexts.nextDay,
    ),
  duplicateCollectedBack: (order, contexts) =>
    collectShortfall(
      payAndRefundTwice(order, refundRemainder, contexts),
      'cash',
      contexts.nextDay,
    ),
};
