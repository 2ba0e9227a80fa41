import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useCardStyles} from '../../../components/Card';
import {Column} from '../../../components/layout';
import {OrderRow} from '../../../components/orders/OrderRow';
import {formatMoney} from '../../../domain/money';
import {formatTime} from '../../../domain/time';
import type {Order} from '../../../domain/types';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {spacing} from '../../../theme/tokens';

interface ResultCardProps {
  order: Order;
  isSelected: boolean;
  onPress(orderId: string): void;
}

export const ResultCard = memo(
  ({order, isSelected, onPress}: ResultCardProps) => {
    const cardStyles = useCardStyles();
    const {currency, timeZone} = useAppSelector(selectStore);
    return (
      <Column
        style={[
          cardStyles.card,
          styles.card,
          isSelected && cardStyles.selected,
        ]}>
        <OrderRow
          order={order}
          detail={formatTime(order.createdAt, timeZone)}
          value={formatMoney(order.totalCents, currency)}
          onPress={() => onPress(order.id)}
        />
      </Column>
    );
  },
);

const styles = StyleSheet.create({
  card: {paddingHorizontal: spacing.lg, marginBottom: spacing.sm},
});
