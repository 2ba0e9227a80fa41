import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/overlays/useConfirm';
import {useManagerApproval} from '../../../components/staff/useManagerApproval';
import {getOtherMethod} from '../../../domain/orders/corrections';
import type {Payment} from '../../../domain/types';
import {correctOrderTender} from '../../../features/orders/moneyThunks';
import {useAppDispatch} from '../../../hooks/redux';
import {useRunAction} from '../../../hooks/useAsyncAction';
import {useCurrency} from '../../../hooks/useCurrency';
import {formatAmountWithTips} from '../describeRefunds';

interface CorrectTenderButtonProps {
  orderId: string;
  payment: Payment;
}

export function CorrectTenderButton({
  orderId,
  payment,
}: CorrectTenderButtonProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const requestApproval = useManagerApproval();
  const runAction = useRunAction('The payment was not changed');
  const amount = formatAmountWithTips([payment], useCurrency());
  const otherMethod = getOtherMethod(payment);
  const description = `Change ${amount} from ${payment.method} to ${otherMethod}`;

  async function requestCorrection(): Promise<void> {
    const isConfirmed = await confirm({
      title: `${description}?`,
      message:
        'Use this when the wrong button was tapped at the register. It corrects the records, and no money moves.',
      confirmLabel: 'Change',
    });
    const managerId = isConfirmed && (await requestApproval(description));
    if (managerId) {
      await dispatch(correctOrderTender(orderId, payment, managerId));
    }
  }

  return (
    <Button
      variant="plain"
      icon="swap-horizontal"
      label={`Change to ${otherMethod}`}
      onPress={() => runAction(requestCorrection)}
    />
  );
}
