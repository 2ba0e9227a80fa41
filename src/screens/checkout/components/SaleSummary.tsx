import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Column, Grid, Row} from '../../../components/layout';
import {ReceiptView} from '../../../components/orders/ReceiptView';
import {PrintProblemNotices} from '../../../components/printing/PrintProblemNotices';
import {PrintReceiptButton} from '../../../components/printing/PrintReceiptButton';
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
import {selectReceiptPrinter} from '../../../features/printing/selectors';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useIsWide} from '../../../hooks/useIsWide';
import {useOrderPrintProblems} from '../../../hooks/usePrintJobs';
import {useHasElapsed} from '../../../hooks/useHasElapsed';
import {PaymentResult} from './PaymentResult';

// Long enough to read the order number to the customer.
const AUTO_RETURN_DELAY_MS = 2000;
// The cashier is waiting for the change. By this time the order usually has its number too.
const RECEIPT_DELAY_MS = 150;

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
  const printer = useAppSelector(selectReceiptPrinter);
  const problems = useOrderPrintProblems(order.id);
  const needsCashier =
    calculateChangeCents(finalPayment) > 0 || problems.length > 0;
  const returnsAutomatically = isFocused && !needsCashier && hasNumber(order);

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
      footer={
        <Row>
          {printer && (
            <PrintReceiptButton orderId={order.id} printerId={printer.id} />
          )}
          <Button fill size="large" label={doneLabel} onPress={onDone} />
        </Row>
      }>
      <Grid
        columnCount={isWide ? 2 : 1}
        gap={isWide ? 'lg' : 'md'}
        grow={isWide}>
        <Column gap="md" style={styles.grow}>
          <Card
            padding="xl"
            gap="lg"
            align="center"
            justify="center"
            style={styles.grow}>
            <PaymentResult payment={finalPayment} />
            <Column gap="xxs" style={styles.orderName}>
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
          <PrintProblemNotices problems={problems} />
        </Column>
        <Card padding={isWide ? 'xl' : 'lg'} style={styles.grow}>
          <SectionLabel>Receipt</SectionLabel>
          <DelayedReceipt order={order} />
        </Card>
      </Grid>
    </Screen>
  );
}

function DelayedReceipt({order}: {order: Order}) {
  return (
    useHasElapsed(RECEIPT_DELAY_MS) && <ReceiptView hidesHeader order={order} />
  );
}

const styles = StyleSheet.create({
  grow: {flexGrow: 1},
  orderName: {alignSelf: 'stretch'},
});
