import {formatLineName} from '../../domain/orders/labels';
import {
  describeProvisionalNumber,
  formatOrderTitle,
} from '../../domain/orders/numbers';
import {joinDetails} from '../../domain/text';
import type {Order} from '../../domain/types';
import {Column} from '../layout';
import {ListRow} from '../ListRow';
import {Text} from '../Text';
import {OrderStateBadge} from './OrderStateBadge';

interface OrderRowProps {
  order: Order;
  /** Precedes the order's lines. */
  detail?: string;
  /** The time or amount above the order's state. */
  value: string;
  onPress(): void;
}

export function OrderRow({order, detail, value, onPress}: OrderRowProps) {
  return (
    <ListRow
      truncate="detail"
      title={formatOrderTitle(order)}
      detail={joinDetails(
        describeProvisionalNumber(order),
        detail,
        order.lines.map(formatLineName).join(', '),
      )}
      trailing={
        <Column gap="xxs" align="flex-end">
          <Text variant="bodyStrong" tabular>
            {value}
          </Text>
          <OrderStateBadge state={order.state} />
        </Column>
      }
      onPress={onPress}
    />
  );
}
