import {createCart} from '../../domain/orders/cart';
import {selectRecord} from '../records/selectors';
import type {AppThunk} from '../reduxStore';
import {selectCart} from './selectors';
import {cartReplaced} from './slice';

export function clearCart(): AppThunk<void> {
  return dispatch => {
    dispatch(cartReplaced(createCart()));
  };
}

/** Clears a restored cart that belongs to another store, or that was sold just before a crash. */
export function discardStaleCart(storeId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    const isSold =
      selectRecord(state, 'order', selectCart(state).orderId) !== undefined;
    if (isSold || state.preferences.lastStoreId !== storeId) {
      dispatch(clearCart());
    }
  };
}
