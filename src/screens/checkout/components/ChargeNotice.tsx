import {Notice} from '../../../components/Notice';
import {formatMoney} from '../../../domain/money';
import type {Charge} from '../../../domain/orders/payments';
import type {SplitPart} from '../../../domain/orders/split';
import {joinDetails} from '../../../domain/text';
import type {Bill} from '../../../features/checkout/selectors';
import {useCurrency} from '../../../hooks/useCurrency';
import {describeCharge} from '../describeCharge';
import {useIsShort} from '../useIsShort';

interface ChargeNoticeProps {
  bill: Bill;
  part: SplitPart;
  charge: Charge;
  /** False where the tender shows the tip itself. */
  showsTip: boolean;
}

/** Explains a charge that differs from the order's total. Renders nothing for any other. */
export function ChargeNotice({
  bill,
  part,
  charge,
  showsTip,
}: ChargeNoticeProps) {
  const currency = useCurrency();
  const isShort = useIsShort();
  const tipCents = showsTip ? charge.tipCents : 0;
  const amount = describeCharge({...charge, tipCents}, currency);
  if (charge.amountCents === bill.content.totalCents) {
    return tipCents > 0 ? (
      <Notice
        tone="primary"
        isCompact={isShort}
        icon="heart-outline"
        title={amount}
      />
    ) : null;
  }
  const partName =
    part.count > 1 ? `Payment ${part.number} of ${part.count}` : 'This payment';
  return (
    <Notice
      tone="primary"
      isCompact={isShort}
      icon="git-branch-outline"
      title={`${partName}: ${amount}`}
      message={joinDetails(
        `Paid so far ${formatMoney(bill.paidCents, currency)}`,
        `Remaining ${formatMoney(bill.dueCents, currency)}`,
      )}
    />
  );
}
