import {Button} from '../../../components/Button';
import {Column, Divider} from '../../../components/layout';
import {TotalsSummary} from '../../../components/orders/TotalsSummary';
import {formatMoney} from '../../../domain/money';
import {
  selectCartTotals,
  selectCartUnitCount,
} from '../../../features/cart/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useCurrency} from '../../../hooks/useCurrency';
import {useStartCheckout} from './cartControls';

export function CartFooter() {
  const currency = useCurrency();
  const totals = useAppSelector(selectCartTotals);
  const unitCount = useAppSelector(selectCartUnitCount);
  const startCheckout = useStartCheckout();
  return (
    <Column gap="lg">
      <Divider />
      <TotalsSummary totals={totals} />
      <Button
        size="large"
        label={`Charge ${formatMoney(totals.totalCents, currency)}`}
        disabled={unitCount === 0}
        onPress={startCheckout}
      />
    </Column>
  );
}
