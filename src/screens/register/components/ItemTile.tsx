import {memo, type PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Badge, type BadgeProps} from '../../../components/Badge';
import {useCardStyles} from '../../../components/Card';
import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {Column, Row} from '../../../components/layout';
import {limitLines, Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {formatMoney} from '../../../domain/money';
import {joinDetails, preventBreaksAfterNumbers} from '../../../domain/text';
import type {MenuItem} from '../../../domain/types';
import {selectCartItemQty} from '../../../features/cart/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useCurrency} from '../../../hooks/useCurrency';
import {spacing} from '../../../theme/tokens';
import {useSoldOutToggle} from '../useSoldOutToggle';
import {useStockBadge} from '../useStockBadge';
import {CountBubble} from './CountBubble';

const SOLD_OUT_BADGE: BadgeProps = {tone: 'danger', label: 'Sold out'};

interface ItemTileProps {
  item: MenuItem;
  businessDate: string;
  pictureSize: number;
  onPress(item: MenuItem): void;
}

export const ItemTile = memo(
  ({item, businessDate, pictureSize, onPress}: ItemTileProps) => {
    const price = formatMoney(item.priceCents, useCurrency());
    const {isSoldOut, toggleSoldOut} = useSoldOutToggle(item, businessDate);
    const stockBadge = useStockBadge(item.id, businessDate);
    const badge = isSoldOut ? SOLD_OUT_BADGE : stockBadge;
    const isUnavailable = isSoldOut || stockBadge?.level === 'none';
    return (
      <TileButton
        item={item}
        hint={joinDetails(price, badge?.label)}
        onPress={isSoldOut ? toggleSoldOut : () => onPress(item)}
        onLongPress={toggleSoldOut}>
        <Column
          align="center"
          justify="center"
          style={[
            {height: pictureSize * 1.17},
            isUnavailable && styles.unavailablePicture,
          ]}>
          <ItemPicture itemId={item.id} size={pictureSize} />
        </Column>
        <Text variant="heading" {...limitLines(item.name, 3)}>
          {preventBreaksAfterNumbers(item.name)}
        </Text>
        <Row gap="xs" justify="space-between" wrap style={styles.priceRow}>
          <Text color="textMuted" tabular>
            {price}
          </Text>
          {badge && <Badge {...badge} />}
        </Row>
      </TileButton>
    );
  },
);

interface TileButtonProps {
  item: MenuItem;
  hint: string;
  onPress(): void;
  onLongPress(): void;
}

/** Holds all that depends on the cart, so that a tap does not render `children` again. */
function TileButton({
  item,
  hint,
  children,
  ...handlers
}: PropsWithChildren<TileButtonProps>) {
  const cardStyles = useCardStyles();
  const cartQty = useAppSelector(state => selectCartItemQty(state, item.id));
  return (
    <Touchable
      label={item.name}
      accessibilityHint={joinDetails(
        hint,
        cartQty > 0 && `${cartQty} in the cart`,
      )}
      {...handlers}
      style={[
        cardStyles.card,
        styles.tile,
        cartQty > 0 && cardStyles.selected,
      ]}>
      {children}
      <CountBubble count={cartQty} inset={10} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {flexGrow: 1, gap: spacing.xxs, padding: 14},
  unavailablePicture: {opacity: 0.35},
  priceRow: {minHeight: 26, marginTop: 'auto', paddingTop: spacing.xxs},
});
