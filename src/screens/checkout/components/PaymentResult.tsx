import {IconTile} from '../../../components/IconTile';
import {Column} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {formatMoney} from '../../../domain/money';
import {calculateChangeCents} from '../../../domain/orders/payments';
import type {Payment} from '../../../domain/types';
import {useCurrency} from '../../../hooks/useCurrency';
import {useIsWide} from '../../../hooks/useIsWide';

const NO_CHANGE_TITLES: Record<Payment['method'], string> = {
  cash: 'No change due',
  card: 'Paid by card',
  online: 'Paid online',
};

/** Confirms one payment and shows its change. */
export function PaymentResult({payment}: {payment: Payment}) {
  const isWide = useIsWide();
  const changeCents = calculateChangeCents(payment);
  const change = formatMoney(changeCents, useCurrency());
  return (
    <Column gap="lg" align="center">
      <IconTile icon="checkmark" tone="success" size={isWide ? 88 : 56} />
      {changeCents > 0 ? (
        <Column
          accessible
          role="group"
          aria-label={`Change due ${change}`}
          align="center">
          <Text variant="label" color="successText">
            Change due
          </Text>
          <Text variant="display" color="successText" tabular>
            {change}
          </Text>
        </Column>
      ) : (
        <Text variant="title" color="successText">
          {NO_CHANGE_TITLES[payment.method]}
        </Text>
      )}
    </Column>
  );
}
