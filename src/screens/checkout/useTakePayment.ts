import {useState} from 'react';
import {createId} from '../../domain/ids';
import type {Tender} from '../../domain/orders/payments';
import type {CheckoutTarget} from '../../features/checkout/selectors';
import {takePayment} from '../../features/checkout/thunks';
import {useAppDispatch} from '../../hooks/redux';
import {useRunAction} from '../../hooks/useAsyncAction';

/** Returns a function that records a payment: at most one while the component stays mounted. */
export function useTakePayment(
  target: CheckoutTarget,
): (tender: Omit<Tender, 'id'>) => Promise<void> {
  const dispatch = useAppDispatch();
  const [id] = useState(createId);
  const runAction = useRunAction('This sale was not saved');
  return tender =>
    runAction(() => dispatch(takePayment(target, {...tender, id})));
}
