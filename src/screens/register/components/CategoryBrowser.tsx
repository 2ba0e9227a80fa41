import {ChipRow} from '../../../components/Chips';
import {selectSellableCategories} from '../../../features/menu/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useGutter} from '../../../hooks/useIsWide';
import {EmptyMenu} from './EmptyMenu';
import {ItemGrid} from './ItemGrid';

interface CategoryBrowserProps {
  /** Null selects the first category. */
  categoryId: string | null;
  onChange(categoryId: string): void;
}

/** The category chips above the items of the chosen one. */
export function CategoryBrowser({categoryId, onChange}: CategoryBrowserProps) {
  const gutter = useGutter();
  const categories = useAppSelector(selectSellableCategories);
  const category =
    categories.find(({id}) => id === categoryId) ?? categories.at(0);

  if (!category) {
    return <EmptyMenu />;
  }
  return (
    <>
      <ChipRow
        label="Category"
        choices={categories.map(({id, name}) => ({value: id, label: name}))}
        value={category.id}
        onChange={onChange}
        bleed={gutter}
      />
      <ItemGrid items={category.items} filterKey={category.id} />
    </>
  );
}
