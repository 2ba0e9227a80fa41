import {StyleSheet} from 'react-native';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {OrderStateBadge} from '../../../components/orders/OrderStateBadge';
import {formatMoney} from '../../../domain/money';
import {formatOrderTitle} from '../../../domain/orders/numbers';
import {joinDetails} from '../../../domain/text';
import {formatDateTime} from '../../../domain/time';
import type {Order} from '../../../domain/types';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useAppNavigation} from '../../../navigation/routes';
import {OrderReview} from '../../orderDetail/components/OrderReview';

export function FlaggedOrderCard({order}: {order: Order}) {
  const navigation = useAppNavigation();
  const {currency, timeZone} = useAppSelector(selectStore);
  const title = `Order ${formatOrderTitle(order)}`;
  return (
    <Card role="group" aria-label={title} gap="xs" style={styles.card}>
      <ListRow
        title={title}
        detail={joinDetails(
          formatMoney(order.totalCents, currency),
          formatDateTime(order.createdAt, timeZone),
        )}
        trailing={<OrderStateBadge state={order.state} />}
        onPress={() => navigation.navigate('OrderDetail', {orderId: order.id})}
      />
      <OrderReview order={order} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
