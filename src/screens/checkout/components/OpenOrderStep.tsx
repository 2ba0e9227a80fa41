import {useState} from 'react';
import {getNextPart, type Split} from '../../../domain/orders/split';
import {
  type Bill,
  type CheckoutTarget,
  selectOwnLatestPayment,
} from '../../../features/checkout/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {DoubleTapGuard} from './DoubleTapGuard';
import {NothingDueStep} from './NothingDueStep';
import {PartSummary} from './PartSummary';
import {TenderStep} from './TenderStep';

interface OpenOrderStepProps {
  target: CheckoutTarget;
  bill: Bill;
  onBack(): void;
}

/** Takes one payment after another, with a summary after each that leaves a balance. */
export function OpenOrderStep({target, bill, onBack}: OpenOrderStepProps) {
  const {totalCents} = bill.content;
  const [plan, setPlan] = useState<{split: Split; totalCents: number}>();
  // A discount changes the total, which invalidates the planned parts.
  const split = plan?.totalCents === totalCents ? plan.split : [];
  const latestPayment = useAppSelector(state =>
    selectOwnLatestPayment(state, target.orderId),
  );
  const [acknowledgedPaymentId, setAcknowledgedPaymentId] = useState(
    latestPayment?.id,
  );

  if (latestPayment && latestPayment.id !== acknowledgedPaymentId) {
    return (
      <DoubleTapGuard key={latestPayment.id}>
        <PartSummary
          bill={bill}
          payment={latestPayment}
          onContinue={() => setAcknowledgedPaymentId(latestPayment.id)}
        />
      </DoubleTapGuard>
    );
  }
  return (
    <DoubleTapGuard key={bill.paidCents}>
      {bill.dueCents === 0 ? (
        <NothingDueStep target={target} bill={bill} onBack={onBack} />
      ) : (
        <TenderStep
          target={target}
          bill={bill}
          part={getNextPart(split, bill.dueCents)}
          onSplitChange={nextSplit => setPlan({split: nextSplit, totalCents})}
          onBack={onBack}
        />
      )}
    </DoubleTapGuard>
  );
}
