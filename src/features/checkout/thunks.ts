import {moveOrder} from '../../domain/orders/order';
import {addPayment, isPaid, type Tender} from '../../domain/orders/payments';
import {needsPreparation} from '../../domain/orders/preparation';
import type {ActionContext, Order} from '../../domain/types';
import {buildCartOrder} from '../cart/cartOrder';
import {selectCart} from '../cart/selectors';
import {saveOrder} from '../orders/saveOrder';
import {selectRecord, selectTable} from '../records/selectors';
import {updateRecord} from '../records/thunks';
import type {AppThunk, RootState} from '../reduxStore';
import {selectStore} from '../session/selectors';
import {
  type CheckoutTarget,
  selectIsInCart,
  selectOwnLatestPayment,
} from './selectors';

function buildOpenOrder(
  state: RootState,
  target: CheckoutTarget,
  context: ActionContext,
): Order | null {
  if (selectIsInCart(state, target)) {
    return buildCartOrder(state, selectCart(state), context);
  }
  const order = selectRecord(state, 'order', target.orderId);
  return order?.state === 'open' ? order : null;
}

/** Completes a paid order that is being handed off or that the store completes automatically. */
function completeIfFinished(
  state: RootState,
  {isHandOff}: CheckoutTarget,
  order: Order,
  context: ActionContext,
): Order {
  const isFinished =
    isHandOff ||
    (selectStore(state).autoCompleteOrders &&
      !needsPreparation(order, selectTable(state, 'menuItem')));
  return isFinished && isPaid(order)
    ? moveOrder(order, 'completed', context)
    : order;
}

/**
 * Saves the target's order after `update`, and resolves once it is on disk. Saves nothing
 * if the order is already paid or voided. If the save fails, it rejects and keeps the cart.
 */
export function saveOpenOrder(
  target: CheckoutTarget,
  update: (order: Order, context: ActionContext) => Order = order => order,
): AppThunk {
  return saveOrder(target.orderId, (state, context) => {
    const order = buildOpenOrder(state, target, context);
    return (
      order &&
      completeIfFinished(state, target, update(order, context), context)
    );
  });
}

/** Records a cash or card payment. Idempotent by `tender.id`. */
export function takePayment(target: CheckoutTarget, tender: Tender): AppThunk {
  return saveOpenOrder(target, (order, context) =>
    addPayment(order, tender, context),
  );
}

/** Applies the completion rules to an order that the server marked paid for this device's QR code. */
export function finishOnlineSale(target: CheckoutTarget): AppThunk {
  return async (dispatch, getState) => {
    const payment = selectOwnLatestPayment(getState(), target.orderId);
    if (payment?.method === 'online') {
      const save = updateRecord(
        'order',
        target.orderId,
        (order, context) =>
          completeIfFinished(getState(), target, order, context),
        {staffId: payment.staffId},
      );
      // The sale is already on the server. If this save fails, the order stays on the board.
      await dispatch(save).catch(() => {});
    }
  };
}
