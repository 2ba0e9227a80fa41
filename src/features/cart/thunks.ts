import {createCart} from '../../domain/orders/cart';
import {sendToKitchen} from '../../domain/orders/kitchen';
import {
  convertOrderToCart,
  extractUnsavedUnits,
  hasSameContent,
  isOrderEditable,
  mergeCarts,
} from '../../domain/orders/resumedCart';
import {saveOrder} from '../orders/saveOrder';
import {selectRequiredRecord} from '../records/selectors';
import type {AppThunk} from '../reduxStore';
import {selectStore} from '../session/selectors';
import {buildCartOrder} from './cartOrder';
import {selectCart, selectSavedCartOrder} from './selectors';
import {cartRebased, cartReplaced} from './slice';

/**
 * Brings the cart up to date with its saved order, and returns whether its content changed.
 * If that order can no longer be edited, the units that were never saved become a new cart.
 */
export function reconcileCart(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const {current, base} = getState().cart;
    const order = selectSavedCartOrder(getState());
    const remote = order ? convertOrderToCart(order) : base;
    if (!remote) {
      return false;
    }
    // Without a `base`, the order was saved from this cart, which therefore has no edits.
    const ancestor = base ?? current;
    dispatch(
      order && isOrderEditable(order)
        ? cartRebased({
            current: mergeCarts(ancestor, current, remote),
            base: remote,
          })
        : cartReplaced(extractUnsavedUnits(ancestor, current, remote)),
    );
    return !hasSameContent(selectCart(getState()), current);
  };
}

/** Starts a new cart. If the cart's order was paid or voided, the units that it lacked carry over. */
export function clearCart(): AppThunk<void> {
  return (dispatch, getState) => {
    const order = selectSavedCartOrder(getState());
    if (order && order.state !== 'open') {
      dispatch(reconcileCart());
    } else {
      dispatch(cartReplaced(createCart()));
    }
  };
}

/** Clears a restored cart that belongs to another store, or that was sold just before a crash. */
export function discardStaleCart(storeId: string): AppThunk<void> {
  return (dispatch, getState) => {
    if (getState().preferences.lastStoreId !== storeId) {
      dispatch(cartReplaced(createCart()));
      return;
    }
    try {
      if (selectSavedCartOrder(getState())?.state !== 'open') {
        dispatch(reconcileCart());
      }
    } catch {
      // A cart that is too damaged to read would otherwise stop every launch.
      dispatch(cartReplaced(createCart()));
    }
  };
}

/**
 * Saves the cart as an unpaid order, and clears the cart once that is on disk.
 * If the save fails, it rejects and keeps the cart.
 */
export function saveCartUnpaid({
  sendsToKitchen,
}: {
  sendsToKitchen: boolean;
}): AppThunk {
  return async (dispatch, getState) => {
    const cart = selectCart(getState());
    if (cart.lines.length === 0) {
      return;
    }
    await dispatch(
      saveOrder(cart.orderId, (state, context) => {
        const order = buildCartOrder(state, cart, context);
        return order && sendsToKitchen
          ? sendToKitchen(order, selectStore(state).scheduledLeadMin, context)
          : order;
      }),
    );
    const latestCart = selectCart(getState());
    if (latestCart.orderId === cart.orderId) {
      // An item that was tapped during the write starts the next order.
      dispatch(
        cartReplaced({
          ...createCart(),
          lines: extractUnsavedUnits(cart, latestCart, cart).lines,
        }),
      );
    }
  };
}

/** Loads an unpaid order into the cart, after saving the cart's current lines as an unpaid order. */
export function resumeOrder(orderId: string): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(saveCartUnpaid({sendsToKitchen: false}));
    const cart = convertOrderToCart(
      selectRequiredRecord(getState(), 'order', orderId),
    );
    dispatch(cartRebased({current: cart, base: cart}));
  };
}
