import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {showToast} from '../../components/overlays/toasts';
import {formatOrderNumber} from '../../domain/orders/numbers';
import {isOrderEditable} from '../../domain/orders/resumedCart';
import type {Order} from '../../domain/types';
import {
  selectCartUnitCount,
  selectSavedCartOrder,
} from '../../features/cart/selectors';
import {reconcileCart} from '../../features/cart/thunks';
import {selectRecord} from '../../features/records/selectors';
import {useAppDispatch, useAppSelector, useGetState} from '../../hooks/redux';

function describeDetachedOrder(order: Order): string {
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
  // Checkout clears a paid cart at once, so the effect may never see that order in the cart.
  const previousOrderIdRef = useRef<string>(undefined);

  useEffect(() => {
    const latestOrder =
      order ?? selectRecord(getState(), 'order', previousOrderIdRef.current);
    const isDetached = latestOrder && !isOrderEditable(latestOrder);
    previousOrderIdRef.current = isDetached ? undefined : order?.id;
    if (isDetached && !isFocused) {
      // Checkout covers this screen, and may be between the tenders of a split payment.
      return;
    }
    const hasChanged = dispatch(reconcileCart());
    if (isDetached) {
      showToast({
        tone: 'warning',
        title: describeDetachedOrder(latestOrder),
        message:
          selectCartUnitCount(getState()) > 0
            ? 'What you added is now a new order.'
            : 'It has left the cart.',
      });
    } else if (hasChanged && order) {
      showToast({
        tone: 'warning',
        title: 'This order was changed on another device',
        message: 'Those changes are in the cart now.',
      });
    }
  }, [dispatch, getState, isFocused, order]);
}
