import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Column, Grid} from '../../../components/layout';
import {ReceiptView} from '../../../components/orders/ReceiptView';
import {Screen} from '../../../components/Screen';
import {SyncBadge} from '../../../components/sync/SyncBadge';
import {SectionLabel, Text} from '../../../components/Text';
import {ORDER_TYPE_LABELS} from '../../../domain/orders/labels';
import {
  describeProvisionalNumber,
  formatOrderNumber,
  hasNumber,
} from '../../../domain/orders/numbers';
import {calculateChangeCents} from '../../../domain/orders/payments';
import {joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import type {Order, Payment} from '../../../domain/types';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useIsWide} from '../../../hooks/useIsWide';
import {PaymentResult} from './PaymentResult';

// Long enough to read the order number to the customer.
const AUTO_RETURN_DELAY_MS = 2000;

interface SaleSummaryProps {
  order: Order;
  /** The change of any earlier part has already been given. */
  finalPayment: Payment;
  doneLabel: string;
  onDone(): void;
}

export function SaleSummary({
  order,
  finalPayment,
  doneLabel,
  onDone,
}: SaleSummaryProps) {
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const {name, timeZone} = useAppSelector(selectStore);
  const returnsAutomatically =
    isFocused && calculateChangeCents(finalPayment) === 0 && hasNumber(order);

  useEffect(() => {
    if (returnsAutomatically) {
      const timer = setTimeout(onDone, AUTO_RETURN_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [returnsAutomatically, onDone]);

  return (
    <Screen
      scroll
      title="Sale complete"
      subtitle={joinDetails(
        name,
        formatDateTime(finalPayment.createdAt, timeZone),
      )}
      actions={<SyncBadge />}
      footer={<Button size="large" label={doneLabel} onPress={onDone} />}>
      <Grid
        columnCount={isWide ? 2 : 1}
        gap={isWide ? 'lg' : 'md'}
        grow={isWide}>
        <Card
          padding="xl"
          gap="lg"
          align="center"
          justify="center"
          style={styles.card}>
          <PaymentResult payment={finalPayment} />
          <Column gap="xxs">
            <Text variant="statValue" align="center">
              Order {formatOrderNumber(order)}
            </Text>
            <Text color="textMuted" align="center">
              {joinDetails(
                describeProvisionalNumber(order),
                ORDER_TYPE_LABELS[order.type],
                order.customerName,
              )}
            </Text>
          </Column>
        </Card>
        <Card padding={isWide ? 'xl' : 'lg'} style={styles.card}>
          <SectionLabel>Receipt</SectionLabel>
          <ReceiptView hidesHeader order={order} />
        </Card>
      </Grid>
    </Screen>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
