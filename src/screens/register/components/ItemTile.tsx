import {memo} from 'react';
import {Badge, type BadgeProps} from '../../../components/Badge';
import {useCardStyles} from '../../../components/Card';
import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {Column, Row, Spacer} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatMoney} from '../../../domain/money';
import {joinDetails} from '../../../domain/text';
import type {MenuItem} from '../../../domain/types';
import {selectCartItemQty} from '../../../features/cart/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useCurrency} from '../../../hooks/useCurrency';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {radii, spacing} from '../../../theme/tokens';
import {useSoldOutToggle} from '../useSoldOutToggle';
import {useStockBadge} from '../useStockBadge';

const SOLD_OUT_BADGE: BadgeProps = {tone: 'danger', label: 'Sold out'};

interface ItemTileProps {
  item: MenuItem;
  businessDate: string;
  pictureSize: number;
  onPress(item: MenuItem): void;
}

export const ItemTile = memo(
  ({item, businessDate, pictureSize, onPress}: ItemTileProps) => {
    const styles = useStyles();
    const cardStyles = useCardStyles();
    const price = formatMoney(item.priceCents, useCurrency());
    const cartQty = useAppSelector(state => selectCartItemQty(state, item.id));
    const {isSoldOut, toggleSoldOut} = useSoldOutToggle(item, businessDate);
    const stockBadge = useStockBadge(item.id, businessDate);
    const badge = isSoldOut ? SOLD_OUT_BADGE : stockBadge;
    const isUnavailable = isSoldOut || stockBadge?.level === 'none';
    return (
      <Touchable
        label={item.name}
        accessibilityHint={joinDetails(
          price,
          badge?.label,
          cartQty > 0 && `${cartQty} in the cart`,
        )}
        onPress={isSoldOut ? toggleSoldOut : () => onPress(item)}
        onLongPress={toggleSoldOut}
        style={[
          cardStyles.card,
          styles.tile,
          cartQty > 0 && cardStyles.selected,
        ]}>
        <Column
          align="center"
          justify="center"
          style={[
            {height: pictureSize * 1.17},
            isUnavailable && styles.unavailablePicture,
          ]}>
          <ItemPicture itemId={item.id} size={pictureSize} />
        </Column>
        <Text variant="heading" numberOfLines={3}>
          {item.name}
        </Text>
        <Spacer />
        <Row gap="xs" justify="space-between" wrap style={styles.priceRow}>
          <Text color="textMuted" tabular>
            {price}
          </Text>
          {badge && <Badge {...badge} />}
        </Row>
        {cartQty > 0 && (
          <Column align="center" justify="center" style={styles.count}>
            <Text variant="bodyStrong" color="onPrimary" tabular>
              {cartQty}
            </Text>
          </Column>
        )}
      </Touchable>
    );
  },
);

const useStyles = createThemedStyles(colors => ({
  tile: {flexGrow: 1, gap: spacing.xxs, padding: 14},
  unavailablePicture: {opacity: 0.35},
  priceRow: {minHeight: 24},
  count: {
    position: 'absolute',
    top: 10,
    right: 10,
    minWidth: 28,
    minHeight: 28,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
