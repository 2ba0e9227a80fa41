import {payWithCash} from '../../domain/orders/payments';
import {buildCartOrder} from '../cart/cartOrder';
import {selectCart} from '../cart/selectors';
import {clearCart} from '../cart/thunks';
import {
  numberIfOffline,
  scheduleProvisionalNumber,
} from '../orders/provisionalNumbers';
import {saveRecords} from '../records/thunks';
import type {AppThunk} from '../reduxStore';

/**
 * Sells the cart for cash and resolves once the sale is on disk. A repeated call
 * saves nothing. If the save fails, it rejects and keeps the cart.
 */
export function sellCartForCash(tenderedCents: number): AppThunk {
  return async (dispatch, getState) => {
    const cart = selectCart(getState());
    if (cart.lines.length === 0) {
      return;
    }
    await dispatch(
      saveRecords((state, context) => {
        const openOrder = buildCartOrder(state, cart, context);
        if (!openOrder) {
          return [];
        }
        const order = payWithCash(openOrder, tenderedCents, context);
        return [{type: 'order', record: numberIfOffline(state, order)}];
      }),
    );
    if (selectCart(getState()).orderId === cart.orderId) {
      dispatch(clearCart());
    }
    dispatch(scheduleProvisionalNumber(cart.orderId));
  };
}
