import {useState} from 'react';
import {
  type Confirmation,
  useConfirm,
} from '../../components/overlays/useConfirm';
import type {Payment} from '../../domain/types';
import {cancelOnlinePayments} from '../../features/checkout/onlinePaymentThunks';
import {useAppDispatch} from '../../hooks/redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';

const SWITCH_WITHOUT_CANCELLING: Confirmation = {
  title: 'The QR code could not be cancelled',
  message:
    'Ask the customer whether they have already paid with it. If they pay twice, a manager can return the extra from Needs review.',
  confirmLabel: 'Switch anyway',
  cancelLabel: 'Keep waiting',
};

interface PaymentMethodState {
  method: Payment['method'];
  isCancelling: boolean;
  /** Cancels a pending online payment before it leaves that method. */
  changeMethod(method: Payment['method']): void;
}

export function usePaymentMethod(
  orderId: string,
  hasPendingPayment: boolean,
): PaymentMethodState {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const [method, setMethod] = useState<Payment['method']>(
    hasPendingPayment ? 'online' : 'cash',
  );
  const {isRunning, runAction} = useAsyncAction(
    SWITCH_WITHOUT_CANCELLING.title,
  );

  async function cancelAndSwitch(nextMethod: Payment['method']): Promise<void> {
    const canSwitch = await dispatch(cancelOnlinePayments(orderId)).then(
      () => true,
      () => confirm(SWITCH_WITHOUT_CANCELLING),
    );
    if (canSwitch) {
      setMethod(nextMethod);
    }
  }

  function changeMethod(nextMethod: Payment['method']): void {
    if (hasPendingPayment && method === 'online' && nextMethod !== 'online') {
      runAction(() => cancelAndSwitch(nextMethod));
    } else {
      setMethod(nextMethod);
    }
  }

  return {method, isCancelling: isRunning, changeMethod};
}
