import {Button} from '../../../components/Button';
import {Column, Divider} from '../../../components/layout';
import {TotalsSummary} from '../../../components/orders/TotalsSummary';
import {formatMoney} from '../../../domain/money';
import {isPickupOrder} from '../../../domain/orders/cart';
import {
  selectCart,
  selectCartTotals,
  selectCartUnitCount,
  selectSavedCartOrder,
} from '../../../features/cart/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useCurrency} from '../../../hooks/useCurrency';
import {useSaveUnpaid, useStartCheckout} from '../cartActions';

/** The alternative to charging: for a pickup, which is often paid later, and for a resumed order. */
function SaveUnpaidButton({disabled}: {disabled: boolean}) {
  const saveUnpaid = useSaveUnpaid();
  const savedOrder = useAppSelector(selectSavedCartOrder);
  const isPickup = useAppSelector(state => isPickupOrder(selectCart(state)));
  const sendsToKitchen = isPickup && !savedOrder?.kitchenAt;
  const saveLabel = savedOrder?.kitchenAt ? 'Save changes' : 'Hold again';
  return isPickup || savedOrder ? (
    <Button
      variant="tinted"
      label={sendsToKitchen ? 'Pay at pickup' : saveLabel}
      disabled={disabled}
      onPress={() => saveUnpaid({sendsToKitchen})}
    />
  ) : null;
}

function CartTotalsSummary() {
  return <TotalsSummary totals={useAppSelector(selectCartTotals)} />;
}

export function CartTotals() {
  return (
    <Column gap="md">
      <Divider />
      <CartTotalsSummary />
    </Column>
  );
}

function ChargeButton({disabled}: {disabled: boolean}) {
  const currency = useCurrency();
  const {totalCents} = useAppSelector(selectCartTotals);
  const startCheckout = useStartCheckout();
  return (
    <Button
      size="large"
      label={`Charge ${formatMoney(totalCents, currency)}`}
      disabled={disabled}
      onPress={startCheckout}
    />
  );
}

export function CartFooter() {
  const isEmpty = useAppSelector(state => selectCartUnitCount(state) === 0);
  return (
    <Column gap="sm">
      <SaveUnpaidButton disabled={isEmpty} />
      <ChargeButton disabled={isEmpty} />
    </Column>
  );
}
