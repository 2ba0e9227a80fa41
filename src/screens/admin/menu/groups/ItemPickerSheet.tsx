import {memo, useState} from 'react';
import useLatestCallback from 'use-latest-callback';
import {Button} from '../../../../components/Button';
import {SearchField} from '../../../../components/form/SearchField';
import {Icon} from '../../../../components/Icon';
import {ItemPicture} from '../../../../components/illustrations/ItemPicture';
import {ListRow} from '../../../../components/ListRow';
import {Sheet} from '../../../../components/overlays/Sheet';
import {listIds, setIncluded} from '../../../../domain/collections';
import type {CategoryWithItems} from '../../../../domain/menu/categories';
import type {MenuItem} from '../../../../domain/types';
import {selectCategoriesWithItems} from '../../../../features/menu/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {ItemSectionList} from '../components/ItemSectionList';
import type {GroupSectionProps} from './GroupSectionProps';
import {useServedItems} from './useServedItems';

export function ItemPickerSheet({
  control,
  onClose,
}: GroupSectionProps & {onClose(): void}) {
  const categories = useAppSelector(selectCategoriesWithItems);
  const [query, setQuery] = useState('');
  const {field, selectedIds, items: selectedItems} = useServedItems(control);
  const {value: itemIds, onChange} = field;

  function renderCategoryAction({name, items}: CategoryWithItems) {
    const isSelected = items.every(({id}) => selectedIds.has(id));
    const label = isSelected ? 'Clear all' : 'Select all';
    return (
      <Button
        variant="plain"
        label={label}
        accessibilityLabel={`${label} in ${name}`}
        onPress={() =>
          onChange(setIncluded(itemIds, listIds(items), !isSelected))
        }
      />
    );
  }

  const setItemSelected = useLatestCallback((id: string, isSelected: boolean) =>
    onChange(setIncluded(itemIds, [id], isSelected)),
  );

  return (
    <Sheet
      holdsList
      title="Offered on"
      subtitle={`${selectedItems.length} selected`}
      onClose={onClose}
      footer={<Button size="large" label="Done" onPress={onClose} />}>
      <SearchField label="Search items" query={query} onChange={setQuery} />
      <ItemSectionList
        categories={categories}
        query={query}
        renderCategoryAction={renderCategoryAction}
        renderRow={item => (
          <PickerRow
            item={item}
            isSelected={selectedIds.has(item.id)}
            onChange={setItemSelected}
          />
        )}
      />
    </Sheet>
  );
}

interface PickerRowProps {
  item: MenuItem;
  isSelected: boolean;
  onChange(itemId: string, isSelected: boolean): void;
}

const PickerRow = memo(({item, isSelected, onChange}: PickerRowProps) => (
  <ListRow
    role="checkbox"
    aria-checked={isSelected}
    leading={<ItemPicture itemId={item.id} size={40} />}
    title={item.name}
    detail={item.active ? undefined : 'Inactive'}
    trailing={
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={24}
        color={isSelected ? 'primaryText' : 'textMuted'}
      />
    }
    onPress={() => onChange(item.id, !isSelected)}
  />
));
