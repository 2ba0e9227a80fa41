import {createListenerMiddleware, type Middleware} from '@reduxjs/toolkit';
import {isPaid} from '../../domain/orders/payments';
import {selectSavedCartOrder} from '../cart/selectors';
import {reconcileCart} from '../cart/thunks';
import {databaseUpdated} from '../records/reducer';
import type {AppDispatch, RootState} from '../reduxStore';
import {finishOnlineSale} from './thunks';

/** Removes an order from the cart once it is paid, which a QR code or another device can do at any time. */
export function createPaidCartListener(): Middleware {
  const listener = createListenerMiddleware<RootState, AppDispatch>();
  listener.startListening({
    actionCreator: databaseUpdated,
    async effect(_action, {dispatch, getState}) {
      const state = getState();
      const order = selectSavedCartOrder(state);
      if (state.session.phase === 'ready' && order && isPaid(order)) {
        dispatch(reconcileCart());
        await dispatch(finishOnlineSale({orderId: order.id, source: 'cart'}));
      }
    },
  });
  return listener.middleware as Middleware;
}
