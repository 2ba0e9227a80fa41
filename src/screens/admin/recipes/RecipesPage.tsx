import {ListGroup, ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {selectRecipes} from '../../../features/production/selectors';
import {useAppSelector} from '../../../hooks/redux';
import type {AdminPageProps} from '../AdminPageProps';

export function RecipesPage({onBack}: AdminPageProps) {
  const records = useAppSelector(selectRecipes);
  return (
    <Screen scroll title="Recipes" onBack={onBack}>
      <ListGroup>
        {records.map(record => (
          <ListRow key={record.id} title={record.name} />
        ))}
      </ListGroup>
    </Screen>
  );
}
