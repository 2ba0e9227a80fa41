import {useEffect} from 'react';
import {
  calculateRemainingMs,
  listPendingPayments,
} from '../../domain/orders/onlinePayments';
import type {Payment} from '../../domain/types';
import {
  abandonOnlinePayments,
  refreshOnlinePayment,
} from '../../features/checkout/onlinePaymentThunks';
import type {Bill} from '../../features/checkout/selectors';
import {useAppDispatch} from '../../hooks/redux';
import {useClockValue} from '../../hooks/useClockValue';

// Live updates report a webhook at once. The poll covers a webhook that never arrives.
const POLL_INTERVAL_MS = 3000;

function usePaymentPolling(paymentId: string | undefined): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    if (paymentId) {
      const interval = setInterval(() => {
        // The next poll is the retry.
        dispatch(refreshOnlinePayment(paymentId)).catch(() => {});
      }, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [dispatch, paymentId]);
}

/**
 * Returns the online payment that the customer can still pay, and polls its status.
 * Cancels one that has timed out, or that no longer fits the bill.
 */
export function useActivePayment(
  orderId: string,
  {savedOrder, content, dueCents}: Bill,
): Payment | undefined {
  const dispatch = useAppDispatch();
  const payment = listPendingPayments(savedOrder).at(-1);
  const isObsolete = useClockValue(
    now =>
      payment !== undefined &&
      (calculateRemainingMs(payment, now) === 0 ||
        payment.amountCents > dueCents ||
        savedOrder?.totalCents !== content.totalCents),
  );
  useEffect(() => {
    if (isObsolete) {
      dispatch(abandonOnlinePayments(orderId));
    }
  }, [dispatch, isObsolete, orderId]);

  const activePayment = isObsolete ? undefined : payment;
  usePaymentPolling(activePayment?.id);
  return activePayment;
}
