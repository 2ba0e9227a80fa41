import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {Column, Divider, Row, ScrollColumn} from '../../components/layout';
import {OrderLineRow} from '../../components/orders/OrderLineRow';
import {TotalsSummary} from '../../components/orders/TotalsSummary';
import {Screen} from '../../components/Screen';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {SectionLabel, Text} from '../../components/Text';
import {formatMoney} from '../../domain/money';
import {ORDER_TYPE_LABELS} from '../../domain/orders/labels';
import {joinDetails} from '../../domain/text';
import {selectCart, selectCartTotals} from '../../features/cart/selectors';
import {selectRecord} from '../../features/records/selectors';
import {useAppSelector, useGetState} from '../../hooks/redux';
import {useCurrency} from '../../hooks/useCurrency';
import {useGutter, useIsWide} from '../../hooks/useIsWide';
import type {ScreenProps} from '../../navigation/routes';
import {CashTender} from './components/CashTender';
import {SaleSummary} from './components/SaleSummary';

/** Takes payment for the cart, and shows the summary once its order is on disk. */
export function CheckoutScreen({navigation}: ScreenProps<'Checkout'>) {
  const getState = useGetState();
  const [orderId] = useState(() => selectCart(getState()).orderId);
  const order = useAppSelector(state => selectRecord(state, 'order', orderId));
  return order ? (
    <SaleSummary order={order} onDone={navigation.goBack} />
  ) : (
    <PaymentStep onBack={navigation.goBack} />
  );
}

function PaymentStep({onBack}: {onBack(): void}) {
  const isWide = useIsWide();
  const gutter = useGutter();
  const cart = useAppSelector(selectCart);
  const totals = useAppSelector(selectCartTotals);
  const total = formatMoney(totals.totalCents, useCurrency());
  return (
    <Screen
      title="Checkout"
      subtitle={joinDetails(ORDER_TYPE_LABELS[cart.type], cart.customerName)}
      onBack={onBack}
      actions={
        isWide ? (
          <SyncBadge />
        ) : (
          <Text variant="statValue" tabular>
            {total}
          </Text>
        )
      }>
      <Row fill gap="lg" align="stretch" style={{paddingBottom: gutter}}>
        {isWide ? (
          <>
            <Card padding="xl" gap="lg" style={styles.orderCard}>
              <Column>
                <SectionLabel>Total due</SectionLabel>
                <Text
                  variant="display"
                  tabular
                  numberOfLines={1}
                  adjustsFontSizeToFit>
                  {total}
                </Text>
              </Column>
              <Divider />
              <ScrollColumn>
                {cart.lines.map(line => (
                  <OrderLineRow key={line.id} line={line} />
                ))}
              </ScrollColumn>
              <Divider />
              <TotalsSummary totals={totals} />
            </Card>
            <Card fill padding="xl">
              <CashTender dueCents={totals.totalCents} />
            </Card>
          </>
        ) : (
          <CashTender dueCents={totals.totalCents} />
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({orderCard: {width: '35%'}});
