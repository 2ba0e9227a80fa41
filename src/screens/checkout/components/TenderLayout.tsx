import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {useCardStyles} from '../../../components/Card';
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
import {spacing} from '../../../theme/tokens';
import {useTenderGap} from '../useTenderGap';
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
  const cardStyles = useCardStyles();
  const showsBill = isWide || isStacked;
  const gap = useTenderGap();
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
          <Text
            variant="statValue"
            tabular
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.headerAmount}>
            {formatMoney(chargeCents, currency)}
          </Text>
        )
      }>
      {/* All layouts share one tree, so that a rotation keeps the tender's state. */}
      <Column fill gap={gap} style={[bottomPadding, isWide && styles.wideBody]}>
        {showsBill && (
          <Column style={isWide ? styles.sideBill : styles.stackedBill}>
            <BillCard bill={bill} adjustments={adjustments} />
          </Column>
        )}
        <Column
          fill
          gap={gap}
          style={isWide && [cardStyles.card, styles.tenderCard]}>
          <Row gap="sm">
            <Column fill>{methodControl}</Column>
            {!showsBill && <BillButton bill={bill} adjustments={adjustments} />}
          </Row>
          {children}
        </Column>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerAmount: {maxWidth: '38%'},
  wideBody: {flexDirection: 'row'},
  tenderCard: {padding: spacing.xl},
  sideBill: {width: '35%'},
  stackedBill: {height: '42%'},
});
