import {selectCart} from '../../src/features/cart/selectors';
import {saveOpenOrder} from '../../src/features/checkout/thunks';
import type {AppThunk} from '../../src/features/reduxStore';
import {payWithCash} from '../headless/payWithCash';

/** Pays everything that the cart owes in cash. A repeated call saves nothing. */
export function sellCartForCash(tenderedCents: number): AppThunk {
  return (dispatch, getState) =>
    dispatch(
      saveOpenOrder(
        {orderId: selectCart(getState()).orderId, source: 'cart'},
        (order, context) => payWithCash(order, tenderedCents, context),
      ),
    );
}
