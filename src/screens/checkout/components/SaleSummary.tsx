import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Column, Grid} from '../../../components/layout';
import {OrderBreakdown} from '../../../components/orders/OrderBreakdown';
import {Screen} from '../../../components/Screen';
import {SyncBadge} from '../../../components/sync/SyncBadge';
import {SectionLabel, Text} from '../../../components/Text';
import {sumBy} from '../../../domain/collections';
import {formatMoney} from '../../../domain/money';
import {ORDER_TYPE_LABELS} from '../../../domain/orders/labels';
import {
  describeProvisionalNumber,
  formatOrderNumber,
  hasNumber,
} from '../../../domain/orders/numbers';
import {calculateChangeCents} from '../../../domain/orders/payments';
import {joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import type {Order} from '../../../domain/types';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useIsWide} from '../../../hooks/useIsWide';

// Long enough to read the order number to the customer.
const AUTO_RETURN_DELAY_MS = 2000;

interface SaleSummaryProps {
  order: Order;
  onDone(): void;
}

export function SaleSummary({order, onDone}: SaleSummaryProps) {
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const {name, currency, timeZone} = useAppSelector(selectStore);
  const changeCents = sumBy(order.payments, calculateChangeCents);
  const change = formatMoney(changeCents, currency);
  const returnsAutomatically =
    isFocused && changeCents === 0 && hasNumber(order);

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
      subtitle={joinDetails(name, formatDateTime(order.createdAt, timeZone))}
      actions={<SyncBadge />}
      footer={<Button size="large" label="New order" onPress={onDone} />}>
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
              No change due
            </Text>
          )}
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
          <OrderBreakdown order={order} />
        </Card>
      </Grid>
    </Screen>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
