import {useEffect, useState} from 'react';
import {formatOrderNumber} from '../../../domain/orders/numbers';
import type {Order} from '../../../domain/types';
import {
  type CheckoutTarget,
  selectOwnLatestPayment,
} from '../../../features/checkout/selectors';
import {finishOnlineSale} from '../../../features/checkout/thunks';
import {useAppDispatch, useGetState} from '../../../hooks/redux';
import {DoubleTapGuard} from './DoubleTapGuard';
import {NoPaymentStep} from './NoPaymentStep';
import {SaleSummary} from './SaleSummary';

interface ClosedOrderStepProps {
  target: CheckoutTarget;
  order: Order;
  onDone(): void;
}

/** The end of a checkout: the order was paid here, paid on another device, or voided. */
export function ClosedOrderStep({target, order, onDone}: ClosedOrderStepProps) {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  // Read once, so that a payment which syncs in later does not replace the change due.
  const [finalPayment] = useState(() =>
    selectOwnLatestPayment(getState(), order.id),
  );
  useEffect(() => {
    dispatch(finishOnlineSale(target));
  }, [dispatch, target]);

  if (order.state === 'voided') {
    return (
      <NoPaymentStep
        title={`Order ${formatOrderNumber(order)} was voided`}
        message="It was voided on another device. Take no payment for it."
        onDone={onDone}
      />
    );
  }
  if (!finalPayment) {
    return (
      <NoPaymentStep
        title={`Order ${formatOrderNumber(order)} is already paid`}
        message="It was paid on another device. Take no payment for it here."
        onDone={onDone}
      />
    );
  }
  return (
    <DoubleTapGuard>
      <SaleSummary
        order={order}
        finalPayment={finalPayment}
        doneLabel={target.source === 'cart' ? 'New order' : 'Done'}
        onDone={onDone}
      />
    </DoubleTapGuard>
  );
}
