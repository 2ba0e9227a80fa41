import {createId} from '../../src/domain/ids';
import {calculateDueCents} from '../../src/domain/orders/balances';
import {addPayment} from '../../src/domain/orders/payments';
import type {ActionContext, Order} from '../../src/domain/types';

/** Pays everything that is due in cash, without a tip. */
export function payWithCash(
  order: Order,
  tenderedCents: number,
  context: ActionContext,
): Order {
  return addPayment(
    order,
    {
      id: createId(),
      method: 'cash',
      amountCents: calculateDueCents(order),
      tipCents: 0,
      tenderedCents,
    },
    context,
  );
}
