import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {showToast} from '../../components/overlays/toasts';
import {formatOrderNumber} from '../../domain/orders/numbers';
import {isOrderEditable} from '../../domain/orders/resumedCart';
import type {Order} from '../../domain/types';
import {
  selectCartUnitCount,
  selectSavedCartOrder,
} from '../../features/cart/selectors';
import {reconcileCart} from '../../features/cart/thunks';
import {useAppDispatch, useAppSelector, useGetState} from '../../hooks/redux';

function describeDetachedOrder(order: Order | undefined): string {
  if (!order) {
    return 'That order is no longer open';
  }
  const name = `Order ${formatOrderNumber(order)}`;
  if (order.state === 'open') {
    return `${name} is partly paid. Finish it under Unpaid.`;
  }
  return order.state === 'voided'
    ? `${name} was voided`
    : `${name} is already paid`;
}

/** Keeps a resumed cart in step with what other devices do to its order, and tells the cashier. */
export function useCartReconciliation(): void {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const isFocused = useIsFocused();
  const order = useAppSelector(selectSavedCartOrder);

  useEffect(() => {
    // Checkout, which covers this screen, clears the cart after its own payments.
    if (!isFocused && order && !isOrderEditable(order)) {
      return;
    }
    const outcome = dispatch(reconcileCart());
    if (outcome === 'merged') {
      showToast({
        tone: 'warning',
        title: 'This order was changed on another device',
        message: 'Those changes are in the cart now.',
      });
    } else if (outcome === 'detached') {
      showToast({
        tone: 'warning',
        title: describeDetachedOrder(order),
        message:
          selectCartUnitCount(getState()) > 0
            ? 'What you added is now a new order.'
            : 'It has left the cart.',
      });
    }
  }, [dispatch, getState, isFocused, order]);
}
