import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Screen} from '../../../components/Screen';
import {formatMoney} from '../../../domain/money';
import type {Bill, CheckoutTarget} from '../../../features/checkout/selectors';
import {useCurrency} from '../../../hooks/useCurrency';
import {useTakePayment} from '../useTakePayment';

interface NothingDueStepProps {
  target: CheckoutTarget;
  bill: Bill;
  onBack(): void;
}

/** Closes a free or already covered order with a payment of zero, since a paid order needs one. */
export function NothingDueStep({target, bill, onBack}: NothingDueStepProps) {
  const currency = useCurrency();
  const takePayment = useTakePayment(target);
  const excessCents = bill.paidCents - bill.content.totalCents;
  return (
    <Screen title="Checkout" onBack={onBack}>
      <EmptyState
        picture={<IconTile icon="gift-outline" tone="primary" size={72} />}
        title="Nothing to pay"
        message={
          excessCents > 0
            ? `The customer has paid ${formatMoney(excessCents, currency)} more than the new total. A manager can return it from Needs review.`
            : 'Finish the sale to place the order.'
        }>
        <Button
          size="large"
          label="Finish sale"
          onPress={() =>
            takePayment({
              method: 'cash',
              amountCents: 0,
              tipCents: 0,
              tenderedCents: 0,
            })
          }
        />
      </EmptyState>
    </Screen>
  );
}
