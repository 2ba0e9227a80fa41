import {IconTile} from '../../../../components/IconTile';
import {ItemPicture} from '../../../../components/illustrations/ItemPicture';
import {formatCount} from '../../../../domain/text';
import {selectCategoriesWithItems} from '../../../../features/menu/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {RecordList} from '../components/RecordList';
import {CategorySheet} from './CategorySheet';

export function CategoriesTab() {
  const categories = useAppSelector(selectCategoriesWithItems);
  return (
    <RecordList
      type="category"
      records={categories}
      listName="categories"
      addLabel="Add category"
      emptyState={{
        picture: <IconTile icon="albums-outline" size={72} />,
        title: 'No categories yet',
        message:
          'Each category is a tab on the register, such as Bagels or Drinks.',
      }}
      getRowProps={({items}) => ({
        detail: formatCount(items.length, 'item'),
        leading:
          items.length > 0 ? (
            <ItemPicture itemId={items[0].id} size={44} />
          ) : (
            <IconTile icon="albums" tone="neutral" size={44} />
          ),
      })}
      renderEditor={(category, close) => (
        <CategorySheet category={category} onClose={close} />
      )}
    />
  );
}
