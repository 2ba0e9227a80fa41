import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useCardStyles} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Column} from '../../../components/layout';
import {NotSyncedBadge} from '../../../components/orders/NotSyncedBadge';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {getCompletionTime, getWaitStart} from '../../../domain/orders/board';
import {
  describeProvisionalNumber,
  formatOrderNumber,
  formatOrderTitle,
} from '../../../domain/orders/numbers';
import {countUnits} from '../../../domain/orders/totals';
import {formatCount, joinDetails} from '../../../domain/text';
import {formatMinutes, getElapsedMinutes} from '../../../domain/time';
import type {Order} from '../../../domain/types';
import {useAppNavigation} from '../../../navigation/routes';
import {spacing} from '../../../theme/tokens';

export const CompletedCard = memo(({order}: {order: Order}) => {
  const cardStyles = useCardStyles();
  const navigation = useAppNavigation();
  const number = formatOrderNumber(order);
  const duration = formatMinutes(
    getElapsedMinutes(getWaitStart(order), getCompletionTime(order)),
  );
  return (
    <Touchable
      label={`Details of ${number}`}
      onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}
      style={[cardStyles.card, styles.card]}>
      <Column fill gap="xxs">
        <Text variant="heading">{formatOrderTitle(order)}</Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            formatCount(countUnits(order.lines), 'item'),
            `took ${duration}`,
            describeProvisionalNumber(order),
          )}
        </Text>
        <NotSyncedBadge orderId={order.id} />
      </Column>
      <Icon name="checkmark-circle" size={22} color="successText" />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
});
