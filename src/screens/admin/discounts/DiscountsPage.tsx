import {ListGroup, ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {selectDiscountPresets} from '../../../features/menu/selectors';
import {useAppSelector} from '../../../hooks/redux';
import type {AdminPageProps} from '../AdminPageProps';

export function DiscountsPage({onBack}: AdminPageProps) {
  const records = useAppSelector(selectDiscountPresets);
  return (
    <Screen scroll title="Discounts" onBack={onBack}>
      <ListGroup>
        {records.map(record => (
          <ListRow key={record.id} title={record.name} />
        ))}
      </ListGroup>
    </Screen>
  );
}
