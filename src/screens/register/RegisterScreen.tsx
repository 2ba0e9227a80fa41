import {useState} from 'react';
import {IconButton} from '../../components/Button';
import {ChipRow} from '../../components/Chips';
import {SearchField} from '../../components/form/SearchField';
import {Column, Row} from '../../components/layout';
import {Screen} from '../../components/Screen';
import {SyncBadge} from '../../components/sync/SyncBadge';
import {joinDetails, matchesQuery} from '../../domain/text';
import {selectSellableCategories} from '../../features/menu/selectors';
import {selectDevice, selectStore} from '../../features/session/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {useGutter, useIsWide} from '../../hooks/useIsWide';
import {CartBar} from './components/CartBar';
import {CartPanel} from './components/CartPanel';
import {EmptyMenu} from './components/EmptyMenu';
import {ItemGrid} from './components/ItemGrid';
import {UnpaidOrdersButton} from './components/UnpaidOrdersButton';
import {useAddItem} from './useAddItem';
import {useCartReconciliation} from './useCartReconciliation';

/** Its own component, so that a change of focus does not re-render the menu and the cart. */
function CartReconciler(): null {
  useCartReconciliation();
  return null;
}

export function RegisterScreen() {
  const isWide = useIsWide();
  const gutter = useGutter();
  const storeName = useAppSelector(state => selectStore(state).name);
  const deviceName = useAppSelector(state => selectDevice(state).name);
  const categories = useAppSelector(selectSellableCategories);
  const [categoryId, setCategoryId] = useState<string | null>(null);
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const businessDate = useBusinessDate();
  const addItem = useAddItem(businessDate);

  const category =
    categories.find(({id}) => id === categoryId) ?? categories.at(0);
  const isSearching = query !== null;

  return (
    <Row fill gap="none" align="stretch">
      <Column fill>
        <Screen
          title="Register"
          subtitle={joinDetails(storeName, isWide && deviceName)}
          actions={
            <>
              <SyncBadge />
              {category && <UnpaidOrdersButton />}
              {category && (
                <IconButton
                  icon={isSearching ? 'close' : 'search'}
                  label={isSearching ? 'Close search' : 'Search'}
                  onPress={() => setQuery(isSearching ? null : '')}
                />
              )}
            </>
          }>
          {!category && <EmptyMenu />}
          {category && isSearching && (
            <>
              <SearchField
                autoFocus
                label="Search the menu"
                query={query}
                onChange={setQuery}
              />
              <ItemGrid
                items={categories.flatMap(({name, items}) =>
                  items.filter(item =>
                    matchesQuery(`${item.name} ${name}`, query),
                  ),
                )}
                businessDate={businessDate}
                onPressItem={addItem}
              />
            </>
          )}
          {category && !isSearching && (
            <>
              <ChipRow
                label="Category"
                choices={categories.map(({id, name}) => ({
                  value: id,
                  label: name,
                }))}
                value={category.id}
                onChange={setCategoryId}
                bleed={gutter}
              />
              <ItemGrid
                key={category.id}
                items={category.items}
                businessDate={businessDate}
                onPressItem={addItem}
              />
            </>
          )}
        </Screen>
        <CartBar />
      </Column>
      {isWide && <CartPanel />}
      <CartReconciler />
    </Row>
  );
}
