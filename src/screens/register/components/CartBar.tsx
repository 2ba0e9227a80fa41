import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {useCardStyles} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Column, Row} from '../../../components/layout';
import {Sheet} from '../../../components/overlays/Sheet';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatMoney} from '../../../domain/money';
import {formatCount, joinDetails} from '../../../domain/text';
import {
  selectCartTitle,
  selectCartTotals,
  selectCartUnitCount,
  selectIsCartInUse,
  selectSavedCartOrder,
} from '../../../features/cart/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useCurrency} from '../../../hooks/useCurrency';
import {FLOATING_SHADOW, radii, spacing} from '../../../theme/tokens';
import {useStartCheckout} from '../cartActions';
import {useStockWarning} from '../useStockWarning';
import {CartOptions, CustomerButton} from './cartControls';
import {CartFooter, CartTotals} from './CartFooter';
import {CartLines} from './CartLines';
import {CartMenuButton} from './CartMenuButton';
import {StockNotice} from './StockNotice';

/** The padding that lets a list scroll clear of the bar. */
export const CART_BAR_CLEARANCE = 112;

/** The phone's floating cart summary, which opens the cart as a sheet. */
export function CartBar() {
  const isCartInUse = useAppSelector(selectIsCartInUse);
  // Unmounting also closes the sheet, which would otherwise cover Checkout.
  const isFocused = useIsFocused();
  return isFocused && isCartInUse ? <FilledCartBar /> : null;
}

function FilledCartBar() {
  const unitCount = useAppSelector(selectCartUnitCount);
  const title = useAppSelector(selectCartTitle);
  const savedOrder = useAppSelector(selectSavedCartOrder);
  const cardStyles = useCardStyles();
  const total = formatMoney(
    useAppSelector(selectCartTotals).totalCents,
    useCurrency(),
  );
  const stockWarning = useStockWarning();
  const startCheckout = useStartCheckout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const itemCount = formatCount(unitCount, 'item');
  return (
    <Row style={[cardStyles.card, styles.bar]}>
      <Touchable
        label="View order"
        accessibilityHint={joinDetails(itemCount, stockWarning)}
        onPress={() => setIsSheetOpen(true)}
        style={styles.summary}>
        <Row gap="xs">
          {stockWarning ? (
            <Icon name="warning" size={16} color="warningText" />
          ) : null}
          <Text variant="caption" color="textMuted">
            {joinDetails(savedOrder && title, itemCount)}
          </Text>
          <Icon name="chevron-up" size={16} color="textMuted" />
        </Row>
        <Text variant="title" tabular>
          {total}
        </Text>
      </Touchable>
      <Row style={styles.charge}>
        <Button
          fill
          size="large"
          label="Charge"
          accessibilityLabel={`Charge ${total}`}
          disabled={unitCount === 0}
          onPress={startCheckout}
        />
      </Row>
      {isSheetOpen && (
        <Sheet
          title={title}
          subtitle={itemCount}
          onClose={() => setIsSheetOpen(false)}
          footer={<CartFooter />}>
          <Column gap="sm">
            <Row gap="sm">
              <Column fill>
                <CustomerButton />
              </Column>
              <CartMenuButton />
            </Row>
            <CartOptions />
          </Column>
          <CartLines />
          <StockNotice />
          <CartTotals />
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    padding: 10,
    borderRadius: radii.sheet - 2,
    boxShadow: FLOATING_SHADOW,
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 10,
  },
  charge: {width: 128},
});
