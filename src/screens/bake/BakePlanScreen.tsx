import {ListGroup, ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {selectBakedItems} from '../../features/menu/selectors';
import {useAppSelector} from '../../hooks/redux';

export function BakePlanScreen() {
  const records = useAppSelector(selectBakedItems);
  return (
    <Screen scroll title="Bake plan">
      <ListGroup>
        {records.map(record => (
          <ListRow key={record.id} title={record.name} />
        ))}
      </ListGroup>
    </Screen>
  );
}
