import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Column} from '../../../components/layout';
import {Screen} from '../../../components/Screen';
import {SyncBadge} from '../../../components/sync/SyncBadge';
import {formatMoney} from '../../../domain/money';
import {PAYMENT_METHOD_LABELS} from '../../../domain/orders/labels';
import {joinDetails} from '../../../domain/text';
import type {Payment} from '../../../domain/types';
import type {Bill} from '../../../features/checkout/selectors';
import {useCurrency} from '../../../hooks/useCurrency';
import {BalanceRows} from './BalanceRows';
import {PaymentResult} from './PaymentResult';

interface PartSummaryProps {
  bill: Bill;
  payment: Payment;
  onContinue(): void;
}

export function PartSummary({bill, payment, onContinue}: PartSummaryProps) {
  const currency = useCurrency();
  const {method, amountCents, tipCents} = payment;
  return (
    <Screen
      scroll
      title="Part paid"
      subtitle={joinDetails(
        `${PAYMENT_METHOD_LABELS[method]} ${formatMoney(amountCents, currency)}`,
        tipCents > 0 && `Tip ${formatMoney(tipCents, currency)}`,
      )}
      actions={<SyncBadge />}
      footer={
        <Button size="large" label="Next payment" onPress={onContinue} />
      }>
      <Card
        padding="xl"
        gap="xxl"
        align="center"
        justify="center"
        style={styles.card}>
        <PaymentResult payment={payment} />
        <Column style={styles.balance}>
          <BalanceRows bill={bill} />
        </Column>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  balance: {width: '100%', maxWidth: 400},
});
