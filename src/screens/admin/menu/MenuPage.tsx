import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Illustration} from '../../../components/illustrations/Illustration';
import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Screen} from '../../../components/Screen';
import {buildStarterMenu} from '../../../domain/menu/starterMenu';
import {formatMoney} from '../../../domain/money';
import {selectSellableCategories} from '../../../features/menu/selectors';
import {saveRecords} from '../../../features/records/thunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrency} from '../../../hooks/useCurrency';
import type {AdminPageProps} from '../AdminPageProps';

export function MenuPage({onBack}: AdminPageProps) {
  const dispatch = useAppDispatch();
  const currency = useCurrency();
  const categories = useAppSelector(selectSellableCategories);
  const {isRunning, runAction} = useAsyncAction(
    'The starter menu was not added',
  );
  return (
    <Screen scroll={categories.length > 0} title="Menu editor" onBack={onBack}>
      {categories.length === 0 && (
        <EmptyState
          picture={<Illustration name="dozen" size={128} />}
          title="Your menu is empty"
          message="Start from the chain’s 40 items, then change anything.">
          <Button
            size="large"
            label="Load the starter menu"
            busy={isRunning}
            onPress={() =>
              runAction(() => dispatch(saveRecords(buildStarterMenu)))
            }
          />
        </EmptyState>
      )}
      {categories.map(category => (
        <ListGroup key={category.id} title={category.name}>
          {category.items.map(item => (
            <ListRow
              key={item.id}
              leading={<ItemPicture itemId={item.id} size={44} />}
              title={item.name}
              detail={formatMoney(item.priceCents, currency)}
            />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}
