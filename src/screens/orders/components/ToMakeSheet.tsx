import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Sheet} from '../../../components/overlays/Sheet';
import {Text} from '../../../components/Text';
import {
  type ItemTotal,
  listItemTotals,
} from '../../../domain/orders/itemTotals';
import {formatCount} from '../../../domain/text';
import {selectTable} from '../../../features/records/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBoardColumns} from '../../../hooks/useBoard';

export function ToMakeSheet({onClose}: {onClose(): void}) {
  const columns = useBoardColumns();
  const itemsById = useAppSelector(state => selectTable(state, 'menuItem'));
  const orders = [...columns.paid, ...columns.in_progress];
  const totals = listItemTotals(orders, itemsById);
  return (
    <Sheet
      title="To make"
      subtitle={
        orders.length > 0
          ? `${formatCount(orders.length, 'order')} not ready yet`
          : undefined
      }
      onClose={onClose}>
      <TotalsGroup
        title="Baked goods"
        totals={totals.filter(total => total.isBaked)}
      />
      <TotalsGroup
        title="To prepare"
        totals={totals.filter(total => !total.isBaked)}
      />
      {totals.length === 0 && (
        <EmptyState
          picture={<IconTile icon="checkmark-done" tone="success" size={72} />}
          title="Nothing to make"
          message="New and started orders are added up here, item by item."
        />
      )}
    </Sheet>
  );
}

function TotalsGroup({title, totals}: {title: string; totals: ItemTotal[]}) {
  if (totals.length === 0) {
    return null;
  }
  return (
    <ListGroup title={title}>
      {totals.map(({itemId, name, qty, optionQty}) => (
        <ListRow
          key={itemId}
          leading={<ItemPicture itemId={itemId} size={40} />}
          title={name}
          detail={optionQty > 0 ? `${optionQty} for other items` : undefined}
          trailing={
            <Text variant="title" tabular aria-label={`${qty} ${name}`}>
              {qty}
            </Text>
          }
        />
      ))}
    </ListGroup>
  );
}
