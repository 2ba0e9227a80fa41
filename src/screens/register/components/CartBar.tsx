import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {useCardStyles} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Row} from '../../../components/layout';
import {Sheet} from '../../../components/overlays/Sheet';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatMoney} from '../../../domain/money';
import {formatCount} from '../../../domain/text';
import {
  selectCartTotals,
  selectCartUnitCount,
} from '../../../features/cart/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useCurrency} from '../../../hooks/useCurrency';
import {FLOATING_SHADOW, radii, spacing} from '../../../theme/tokens';
import {CartOptions, useStartCheckout} from './cartControls';
import {CartFooter} from './CartFooter';
import {CartLines} from './CartLines';
import {StockNotice} from './StockNotice';

/** The padding that lets a list scroll clear of the bar. */
export const CART_BAR_CLEARANCE = 112;

/** The phone's floating cart summary, which opens the cart as a sheet. */
export function CartBar() {
  const unitCount = useAppSelector(selectCartUnitCount);
  // Unmounting also closes the sheet, which would otherwise cover Checkout.
  const isFocused = useIsFocused();
  return isFocused && unitCount > 0 ? (
    <FilledCartBar unitCount={unitCount} />
  ) : null;
}

function FilledCartBar({unitCount}: {unitCount: number}) {
  const cardStyles = useCardStyles();
  const total = formatMoney(
    useAppSelector(selectCartTotals).totalCents,
    useCurrency(),
  );
  const startCheckout = useStartCheckout();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const itemCount = formatCount(unitCount, 'item');
  return (
    <Row style={[cardStyles.card, styles.bar]}>
      <Touchable
        label="View order"
        accessibilityHint={itemCount}
        onPress={() => setIsSheetOpen(true)}
        style={styles.summary}>
        <Row gap="xs">
          <Text variant="caption" color="textMuted">
            {itemCount}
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
          onPress={startCheckout}
        />
      </Row>
      {isSheetOpen && (
        <Sheet
          title="New order"
          subtitle={itemCount}
          onClose={() => setIsSheetOpen(false)}
          footer={<CartFooter />}>
          <CartOptions />
          <CartLines />
          <StockNotice />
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
