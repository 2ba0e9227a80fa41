import {ListGroup, ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {formatOrderNumber} from '../../domain/orders/numbers';
import {selectOrders} from '../../features/orders/selectors';
import {useAppSelector} from '../../hooks/redux';

export function OrderSearchScreen() {
  const records = useAppSelector(selectOrders);
  return (
    <Screen scroll title="Find an order">
      <ListGroup>
        {records.map(record => (
          <ListRow key={record.id} title={formatOrderNumber(record)} />
        ))}
      </ListGroup>
    </Screen>
  );
}
