import {memo} from 'react';
import {View} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import {IconButton} from '../../../components/Button';
import {useCardStyles} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Column, Divider, Row} from '../../../components/layout';
import {NotSyncedBadge} from '../../../components/orders/NotSyncedBadge';
import {OrderBadges} from '../../../components/orders/OrderBadges';
import {limitLines, Text} from '../../../components/Text';
import {touchStyles} from '../../../components/Touchable';
import {listModifierNames} from '../../../domain/menu/modifiers';
import {getBoardMove, getWaitStart, isLate} from '../../../domain/orders/board';
import {
  formatAllergy,
  formatLineName,
  ORDER_TYPE_LABELS,
} from '../../../domain/orders/labels';
import {
  describeProvisionalNumber,
  formatOrderNumber,
} from '../../../domain/orders/numbers';
import {listUnrefundedLines} from '../../../domain/orders/refundAmounts';
import {countUnits} from '../../../domain/orders/totals';
import {
  formatCount,
  joinDetails,
  preventBreaksAfterNumbers,
} from '../../../domain/text';
import {formatMinutes, getElapsedMinutes} from '../../../domain/time';
import type {Order, OrderLine} from '../../../domain/types';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useClockValue} from '../../../hooks/useClockValue';
import {useAppNavigation} from '../../../navigation/routes';
import {createThemedStyles} from '../../../theme/createThemedStyles';
import {sizes, spacing} from '../../../theme/tokens';

interface OrderCardProps {
  order: Order;
  onAdvance(order: Order): void;
}

/** An unfinished order. A tap advances it; a long press or the corner button opens its detail. */
export const OrderCard = memo(({order, onAdvance}: OrderCardProps) => {
  const styles = useStyles();
  const cardStyles = useCardStyles();
  const navigation = useAppNavigation();
  const lateThresholdMin = useAppSelector(
    state => selectStore(state).lateThresholdMin,
  );
  const isOrderLate = useClockValue(now =>
    isLate(order, lateThresholdMin, now),
  );
  const ageMinutes = useClockValue(now =>
    getElapsedMinutes(getWaitStart(order), now),
  );

  const move = getBoardMove(order);
  if (!move) {
    return null;
  }
  const number = formatOrderNumber(order);
  const lines = listUnrefundedLines(order);
  const refundedCount = countUnits(order.lines) - countUnits(lines);
  const headerColor = isOrderLate ? 'onWarning' : 'text';
  const openDetail = () =>
    navigation.navigate('OrderDetail', {orderId: order.id});

  return (
    <View>
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={`${move.label} ${number}`}
        accessibilityHint={[
          ...order.allergies.map(formatAllergy),
          ...(order.state === 'open' ? ['Unpaid'] : []),
          ...lines.map(line => `${line.qty} ${line.nameSnapshot}`),
        ].join(', ')}
        onPress={() => onAdvance(order)}
        onLongPress={openDetail}
        style={({pressed}) => [
          cardStyles.card,
          styles.card,
          isOrderLate && styles.lateCard,
          pressed && touchStyles.pressed,
        ]}>
        <Row gap="sm" style={[styles.header, isOrderLate && styles.lateHeader]}>
          <Row fill wrap gap="none" style={styles.title}>
            <Text variant="title" color={headerColor}>
              {number}
            </Text>
            {order.customerName ? (
              <Text
                variant="bodyStrong"
                color={headerColor}
                {...limitLines(order.customerName, 2)}
                style={styles.customerName}>
                {order.customerName}
              </Text>
            ) : null}
          </Row>
          {isOrderLate && <Icon name="alarm" size={16} color={headerColor} />}
          <Text variant="bodyStrong" color={headerColor} tabular>
            {formatMinutes(ageMinutes)}
          </Text>
        </Row>
        <Column gap="sm" style={styles.body}>
          <Text variant="caption" color="textMuted">
            {joinDetails(
              isOrderLate && 'Late',
              ORDER_TYPE_LABELS[order.type],
              formatCount(countUnits(lines), 'item'),
              refundedCount > 0 && `${refundedCount} more refunded`,
              describeProvisionalNumber(order),
            )}
          </Text>
          <OrderBadges
            allergies={order.allergies}
            dueAt={order.dueAt}
            isUnpaid={order.state === 'open'}
          />
          {lines.map(line => (
            <CardLine key={line.id} line={line} />
          ))}
          <NotSyncedBadge orderId={order.id} />
          <Divider />
        </Column>
        <Row gap="sm" style={styles.footer}>
          <Text variant="bodyStrong" color="primaryText">
            {move.label}
          </Text>
          <Icon name="arrow-forward" size={18} color="primaryText" />
        </Row>
      </Pressable>
      <View style={styles.detailButton}>
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={`Details of ${number}`}
          onPress={openDetail}
        />
      </View>
    </View>
  );
});

function CardLine({line}: {line: OrderLine}) {
  return (
    <Column gap="xxs">
      <Text variant="heading">{formatLineName(line)}</Text>
      {line.modifiers.length > 0 && (
        <Text color="textMuted">
          {preventBreaksAfterNumbers(
            listModifierNames(line.modifiers).join(', '),
          )}
        </Text>
      )}
      {line.note ? (
        <Text variant="bodyStrong" color="warningText">
          “{line.note}”
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {overflow: 'hidden'},
  lateCard: {borderColor: colors.warning, backgroundColor: colors.warningTint},
  header: {
    minHeight: 52,
    paddingVertical: spacing.xs,
    paddingHorizontal: 14,
    backgroundColor: colors.surfaceRaised,
  },
  title: {columnGap: spacing.sm},
  customerName: {maxWidth: '100%'},
  lateHeader: {backgroundColor: colors.warning},
  body: {paddingHorizontal: 14, paddingTop: spacing.md},
  footer: {minHeight: sizes.minTouchTarget, paddingHorizontal: 14},
  detailButton: {position: 'absolute', right: 1, bottom: 1},
}));
