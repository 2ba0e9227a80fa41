import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {ORDER_STATE_TONES} from '../../../components/orders/orderStateTones';
import {Text} from '../../../components/Text';
import {ORDER_STATE_LABELS} from '../../../domain/orders/labels';
import type {Order, OrderState} from '../../../domain/types';
import {selectTable} from '../../../features/records/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useFormatTimestamp} from '../../../hooks/useFormatTimestamp';

const STATE_ICONS: Record<OrderState, IconName> = {
  open: 'create-outline',
  voided: 'close-circle-outline',
  paid: 'cash-outline',
  in_progress: 'restaurant-outline',
  ready: 'bag-check-outline',
  completed: 'checkmark-done',
  refunded: 'return-down-back',
};

export function OrderHistory({order}: {order: Order}) {
  const formatTimestamp = useFormatTimestamp();
  const staffById = useAppSelector(state => selectTable(state, 'staffMember'));
  const creation = {
    toState: 'open',
    staffId: order.createdBy,
    at: order.createdAt,
  } as const;
  return (
    <ListGroup title="History">
      {[creation, ...order.events].map(({toState, staffId, at}) => (
        <ListRow
          key={toState}
          leading={
            <IconTile
              icon={STATE_ICONS[toState]}
              tone={ORDER_STATE_TONES[toState]}
              size={40}
            />
          }
          title={toState === 'open' ? 'Ordered' : ORDER_STATE_LABELS[toState]}
          detail={staffById.get(staffId)?.displayName}
          trailing={
            <Text color="textMuted" tabular>
              {formatTimestamp(at)}
            </Text>
          }
        />
      ))}
    </ListGroup>
  );
}
