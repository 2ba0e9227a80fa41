import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Card} from '../../../components/Card';
import {Column, Row} from '../../../components/layout';
import {Screen} from '../../../components/Screen';
import {SyncBadge} from '../../../components/sync/SyncBadge';
import {Text} from '../../../components/Text';
import {formatMoney} from '../../../domain/money';
import {ORDER_TYPE_LABELS} from '../../../domain/orders/labels';
import {formatOrderNumber} from '../../../domain/orders/numbers';
import {joinDetails} from '../../../domain/text';
import {useCurrency} from '../../../hooks/useCurrency';
import {useGutter, useIsWide} from '../../../hooks/useIsWide';
import {BillButton} from './BillButton';
import {BillCard, type BillProps} from './BillCard';

/** From this window height, the narrow layout has room for the bill above the tender. */
const MIN_STACKED_HEIGHT = 1100;

interface TenderLayoutProps extends BillProps {
  chargeCents: number;
  methodControl: ReactNode;
  onBack(): void;
}

/** Puts the tender, `children`, beside or below the bill on a tablet, and on its own on a phone. */
export function TenderLayout({
  bill,
  adjustments,
  chargeCents,
  methodControl,
  onBack,
  children,
}: PropsWithChildren<TenderLayoutProps>) {
  const isWide = useIsWide();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_HEIGHT;
  const currency = useCurrency();
  const bottomPadding = {paddingBottom: useGutter()};
  const {content, savedOrder} = bill;
  const billCard = <BillCard bill={bill} adjustments={adjustments} />;
  return (
    <Screen
      title="Checkout"
      subtitle={joinDetails(
        savedOrder && formatOrderNumber(savedOrder),
        ORDER_TYPE_LABELS[content.type],
        content.customerName,
      )}
      onBack={onBack}
      actions={
        isWide ? (
          <SyncBadge />
        ) : (
          <Text variant="statValue" tabular>
            {formatMoney(chargeCents, currency)}
          </Text>
        )
      }>
      {isWide ? (
        <Row fill gap="lg" align="stretch" style={bottomPadding}>
          <Column style={styles.sideBill}>{billCard}</Column>
          <Card fill padding="xl" gap="lg">
            {methodControl}
            {children}
          </Card>
        </Row>
      ) : (
        <Column fill gap="md" style={bottomPadding}>
          {isStacked && <Column style={styles.stackedBill}>{billCard}</Column>}
          <Row gap="sm">
            <Column fill>{methodControl}</Column>
            {!isStacked && <BillButton bill={bill} adjustments={adjustments} />}
          </Row>
          {children}
        </Column>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sideBill: {width: '35%'},
  stackedBill: {height: '42%'},
});
