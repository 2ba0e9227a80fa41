import {sumBy} from '../collections';
import {createId} from '../ids';
import type {ActionContext, Order, Payment} from '../types';
import {moveOrder} from './order';

export function payWithCash(
  order: Order,
  tenderedCents: number,
  context: ActionContext,
): Order {
  if (tenderedCents < order.totalCents) {
    throw new RangeError(
      `tenderedCents (${tenderedCents}) is less than totalCents (${order.totalCents})`,
    );
  }
  const payment: Payment = {
    id: createId(),
    method: 'cash',
    status: 'captured',
    amountCents: order.totalCents,
    tenderedCents,
    businessDate: context.businessDate,
    staffId: context.staffId,
    deviceId: context.deviceId,
    createdAt: context.now,
  };
  return moveOrder(
    {...order, payments: [...order.payments, payment]},
    'paid',
    context,
  );
}

export function calculateChangeCents(order: Order): number {
  return sumBy(
    order.payments,
    ({tenderedCents, amountCents}) =>
      (tenderedCents ?? amountCents) - amountCents,
  );
}
