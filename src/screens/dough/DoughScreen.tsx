import {ListGroup, ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {formatDoughName} from '../../domain/production/dough';
import {selectUnfinishedDough} from '../../features/production/selectors';
import {useAppSelector} from '../../hooks/redux';

export function DoughScreen() {
  const records = useAppSelector(selectUnfinishedDough);
  return (
    <Screen scroll title="Dough prep">
      <ListGroup>
        {records.map(record => (
          <ListRow key={record.id} title={formatDoughName(record)} />
        ))}
      </ListGroup>
    </Screen>
  );
}
