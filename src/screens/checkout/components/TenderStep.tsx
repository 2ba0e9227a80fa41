import {Column} from '../../../components/layout';
import {calculateChargeCents} from '../../../domain/orders/payments';
import type {Split, SplitPart} from '../../../domain/orders/split';
import {calculateTipBaseCents} from '../../../domain/orders/tips';
import type {Bill, CheckoutTarget} from '../../../features/checkout/selectors';
import {useActivePayment} from '../useActivePayment';
import {useAdjustments} from '../useAdjustments';
import {usePaymentMethod} from '../usePaymentMethod';
import {useTip} from '../useTip';
import {CardTender} from './CardTender';
import {CashTender} from './CashTender';
import {ChargeNotice} from './ChargeNotice';
import {MethodControl} from './MethodControl';
import {OnlineTender} from './OnlineTender';
import {TenderLayout} from './TenderLayout';

interface TenderStepProps {
  target: CheckoutTarget;
  bill: Bill;
  part: SplitPart;
  onSplitChange(split: Split): void;
  onBack(): void;
}

/** Takes one payment, by the method and with the tip that the customer chooses. */
export function TenderStep({
  target,
  bill,
  part,
  onSplitChange,
  onBack,
}: TenderStepProps) {
  const activePayment = useActivePayment(target.orderId, bill);
  const {method, isCancelling, changeMethod} = usePaymentMethod(
    target.orderId,
    activePayment !== undefined,
  );
  const tipState = useTip(
    calculateTipBaseCents(bill.content, part.amountCents),
  );
  const adjustments = useAdjustments({
    target,
    bill,
    isSplit: part.count > 1,
    onSplitChange,
    onEditTip: tipState.editTip,
  });
  const isShowingQrCode = method === 'online' && activePayment !== undefined;
  const charge = isShowingQrCode
    ? activePayment
    : {amountCents: part.amountCents, tipCents: tipState.tipCents};

  return (
    <TenderLayout
      bill={bill}
      chargeCents={calculateChargeCents(charge)}
      adjustments={isShowingQrCode ? [] : adjustments}
      methodControl={<MethodControl method={method} onChange={changeMethod} />}
      onBack={onBack}>
      <ChargeNotice
        bill={bill}
        part={part}
        charge={charge}
        showsTip={method === 'cash'}
      />
      <Column fill>
        {method === 'cash' && <CashTender target={target} charge={charge} />}
        {method === 'card' && (
          <CardTender target={target} charge={charge} tipState={tipState} />
        )}
        {method === 'online' && (
          <OnlineTender
            target={target}
            charge={charge}
            tipState={tipState}
            activePayment={activePayment}
            isCancelling={isCancelling}
            onSwitchToCash={() => changeMethod('cash')}
          />
        )}
      </Column>
    </TenderLayout>
  );
}
