import {Button} from '../../../components/Button';
import type {Charge} from '../../../domain/orders/payments';
import type {CheckoutTarget} from '../../../features/checkout/selectors';
import {useTakePayment} from '../useTakePayment';
import type {TipState} from '../useTip';
import {ChargePanel} from './ChargePanel';

interface CardTenderProps {
  target: CheckoutTarget;
  charge: Charge;
  tipState: TipState;
}

/** Records a payment taken on the store's own terminal. No card data enters the app. */
export function CardTender({target, charge, tipState}: CardTenderProps) {
  const takePayment = useTakePayment(target);
  return (
    <ChargePanel
      icon="card-outline"
      instruction="Charge this on the card terminal, and confirm once it is approved."
      charge={charge}
      tipState={tipState}>
      <Button
        size="large"
        label="Confirm card payment"
        onPress={() =>
          takePayment({...charge, method: 'card', tenderedCents: null})
        }
      />
    </ChargePanel>
  );
}
