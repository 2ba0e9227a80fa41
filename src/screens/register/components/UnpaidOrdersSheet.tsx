import {IconButton} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Column, Row} from '../../../components/layout';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/overlays/Sheet';
import {Text} from '../../../components/Text';
import {groupBy} from '../../../domain/collections';
import {formatMoney} from '../../../domain/money';
import {
  calculateDueCents,
  calculatePaidCents,
} from '../../../domain/orders/balances';
import {formatLineName, ORDER_TYPE_LABELS} from '../../../domain/orders/labels';
import {
  describeProvisionalNumber,
  formatOrderNumber,
  formatOrderTitle,
} from '../../../domain/orders/numbers';
import {formatPickupTime} from '../../../domain/orders/pickupTimes';
import {joinDetails} from '../../../domain/text';
import type {Order} from '../../../domain/types';
import {selectCart, selectUnpaidOrders} from '../../../features/cart/selectors';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useClockValue} from '../../../hooks/useClockValue';
import {useCurrency} from '../../../hooks/useCurrency';

const GROUP_TITLES = ['On hold', 'Sent to the kitchen', 'Scheduled'] as const;

export interface UnpaidOrderChoice {
  order: Order;
  action: 'open' | 'showDetails';
}

function getGroupTitle({
  dueAt,
  kitchenAt,
}: Order): (typeof GROUP_TITLES)[number] {
  if (dueAt) {
    return 'Scheduled';
  }
  return kitchenAt ? 'Sent to the kitchen' : 'On hold';
}

function summarizeLines({lines}: Order): string {
  const [firstLine, ...otherLines] = lines;
  return `${formatLineName(firstLine)}${otherLines.length > 0 ? ` and ${otherLines.length} more` : ''}`;
}

export function UnpaidOrdersSheet({
  onClose,
}: {
  onClose(choice?: UnpaidOrderChoice): void;
}) {
  const orders = useAppSelector(selectUnpaidOrders);
  const ordersByGroup = groupBy(orders, getGroupTitle);
  return (
    <Sheet
      title="Unpaid orders"
      subtitle={
        orders.length > 0 ? 'Tap one to change it or take payment' : undefined
      }
      onClose={() => onClose()}>
      {orders.length === 0 && (
        <EmptyState
          picture={<IconTile icon="pause-circle-outline" size={72} />}
          title="Every order is paid"
          message="To keep an order for later, choose Hold order from its “…” menu."
        />
      )}
      {GROUP_TITLES.filter(title => ordersByGroup.has(title)).map(title => (
        <ListGroup key={title} title={title}>
          {ordersByGroup.get(title)?.map(order => (
            <UnpaidOrderRow
              key={order.id}
              order={order}
              onChoose={action => onClose({order, action})}
            />
          ))}
        </ListGroup>
      ))}
    </Sheet>
  );
}

interface UnpaidOrderRowProps {
  order: Order;
  onChoose(action: UnpaidOrderChoice['action']): void;
}

function UnpaidOrderRow({order, onChoose}: UnpaidOrderRowProps) {
  const currency = useCurrency();
  const {timeZone} = useAppSelector(selectStore);
  const isInCart = useAppSelector(
    state => selectCart(state).orderId === order.id,
  );
  const time = useClockValue(now =>
    formatPickupTime(order.dueAt ?? order.createdAt, timeZone, now),
  );
  const number = formatOrderNumber(order);
  const status = joinDetails(
    isInCart && 'In the cart',
    calculatePaidCents(order) > 0 && 'Partly paid',
  );
  return (
    <Row>
      <Column fill>
        <ListRow
          role="button"
          title={joinDetails(
            formatOrderTitle(order),
            !order.customerName && ORDER_TYPE_LABELS[order.type],
          )}
          detail={`${summarizeLines(order)}\n${joinDetails(time, describeProvisionalNumber(order))}`}
          trailing={
            <Column align="flex-end">
              <Text variant="bodyStrong" tabular>
                {formatMoney(calculateDueCents(order), currency)}
              </Text>
              {status ? (
                <Text variant="badge" color="primaryText">
                  {status}
                </Text>
              ) : null}
            </Column>
          }
          onPress={() => onChoose('open')}
        />
      </Column>
      <IconButton
        icon="receipt-outline"
        label={`Details of ${number}`}
        onPress={() => onChoose('showDetails')}
      />
    </Row>
  );
}
