import {useCallback, useState} from 'react';
import {ChipRow} from '../../../../components/Chips';
import {SearchField} from '../../../../components/form/SearchField';
import {Column} from '../../../../components/layout';
import {useDialog} from '../../../../components/overlays/dialogs';
import {listIds, sortBy} from '../../../../domain/collections';
import type {MenuItem} from '../../../../domain/types';
import {
  selectCategoriesWithItems,
  selectMenuItems,
} from '../../../../features/menu/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {useGutter} from '../../../../hooks/useIsWide';
import {AddButton} from '../components/AddButton';
import {ItemSectionList} from '../components/ItemSectionList';
import {listRecordChoices} from '../components/recordChoices';
import {ReorderButton} from '../components/ReorderButton';
import {ItemRow} from './ItemRow';
import {ItemSheet} from './ItemSheet';
import {StarterMenuPrompt} from './StarterMenuPrompt';

const ALL_CHOICE = {value: 'all', label: 'All'};

/** Returns the category of the last item that was added since the caller mounted. */
function useLatestCategoryId(): string | undefined {
  const items = useAppSelector(selectMenuItems);
  const [initialIds] = useState(() => new Set(listIds(items)));
  const addedItems = items.filter(({id}) => !initialIds.has(id));
  return sortBy(addedItems, item => item.sortOrder).at(-1)?.categoryId;
}

export function ItemsTab() {
  const showDialog = useDialog();
  const gutter = useGutter();
  const categories = useAppSelector(selectCategoriesWithItems);
  const [query, setQuery] = useState('');
  const [filterId, setFilterId] = useState(ALL_CHOICE.value);
  // A search covers the whole menu.
  const openCategory = query
    ? undefined
    : categories.find(({id}) => id === filterId);
  const openCategoryId = openCategory?.id;
  const latestCategoryId = useLatestCategoryId();
  const defaultCategoryId = openCategoryId ?? latestCategoryId;

  const openEditor = useCallback(
    (item?: MenuItem) =>
      showDialog(close => (
        <ItemSheet
          item={item}
          defaultCategoryId={defaultCategoryId}
          onClose={close}
        />
      )),
    [showDialog, defaultCategoryId],
  );

  function changeFilter(id: string): void {
    setFilterId(id);
    setQuery('');
  }

  if (categories.every(({items}) => items.length === 0)) {
    return <StarterMenuPrompt onAddItem={openEditor} />;
  }
  return (
    <>
      <ItemSectionList
        categories={openCategory ? [openCategory] : categories}
        query={query}
        bleed={gutter}
        header={
          <Column gap="md">
            <SearchField
              label="Search items"
              query={query}
              onChange={setQuery}
            />
            <ChipRow
              label="Show category"
              bleed={gutter}
              choices={[ALL_CHOICE, ...listRecordChoices(categories)]}
              value={openCategoryId ?? ALL_CHOICE.value}
              onChange={changeFilter}
            />
          </Column>
        }
        renderCategoryAction={({name, items}) =>
          !query && (
            <ReorderButton type="menuItem" listName={name} records={items} />
          )
        }
        renderRow={item => <ItemRow item={item} onPress={openEditor} />}
      />
      <AddButton label="Add item" onPress={openEditor} />
    </>
  );
}
