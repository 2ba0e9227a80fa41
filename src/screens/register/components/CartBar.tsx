import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {useCardStyles} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/layout';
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
import {useIsWide} from '../../../hooks/useIsWide';
import {FLOATING_SHADOW, radii, spacing} from '../../../theme/tokens';
import {useStartCheckout} from '../cartActions';
import {useStockWarning} from '../useStockWarning';
import {CartSheet} from './CartSheet';
import {LastSaleBar} from './LastSaleBar';

/** The padding that lets a list scroll clear of the bar. */
export const CART_BAR_CLEARANCE = 112;

/** The phone's floating cart summary, which opens the cart as a sheet. */
export function CartBar() {
  const isCartInUse = useAppSelector(selectIsCartInUse);
  // Unmounting also closes the sheet, which would otherwise cover Checkout.
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const cardStyles = useCardStyles();

  if (!isFocused) {
    return null;
  }
  return isCartInUse ? (
    <FilledCartBar />
  ) : (
    !isWide && <LastSaleBar style={[cardStyles.card, styles.bar]} />
  );
}

/** An open sheet outlasts a rotation to the tablet layout, because its dialogs may hold edits. */
function FilledCartBar() {
  const isWide = useIsWide();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {!isWide && <CartSummary onPress={() => setIsSheetOpen(true)} />}
      {isSheetOpen && <CartSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function CartSummary({onPress}: {onPress(): void}) {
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
  const itemCount = formatCount(unitCount, 'item');
  return (
    <Row style={[cardStyles.card, styles.bar]}>
      <Touchable
        label="View order"
        accessibilityHint={joinDetails(itemCount, stockWarning)}
        onPress={onPress}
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
