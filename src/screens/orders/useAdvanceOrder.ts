import {useCallback, useRef} from 'react';
import {showErrorToast} from '../../components/overlays/toasts';
import {getBoardMove} from '../../domain/orders/board';
import type {Order} from '../../domain/types';
import {advanceOrder} from '../../features/orders/thunks';
import {useAppDispatch} from '../../hooks/redux';
import {useOpenCheckout} from './useOpenCheckout';

const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns a function that makes an order's next board move. It ignores the second tap
 * of a double tap, which would hit the card or button that replaced the first one.
 */
export function useAdvanceOrder(): (order: Order) => void {
  const dispatch = useAppDispatch();
  const openCheckout = useOpenCheckout();
  const lastTapMs = useRef(0);
  return useCallback(
    order => {
      const move = getBoardMove(order);
      // The difference is negative after the system clock is set back.
      const intervalMs = Math.abs(Date.now() - lastTapMs.current);
      if (!move || intervalMs < DOUBLE_TAP_INTERVAL_MS) {
        return;
      }
      lastTapMs.current = Date.now();
      if (order.state === 'open' && move.toState === 'completed') {
        openCheckout(order, {isHandOff: true});
      } else {
        dispatch(advanceOrder(order.id, move.toState)).catch(error =>
          showErrorToast('The order was not moved', error),
        );
      }
    },
    [dispatch, openCheckout],
  );
}
