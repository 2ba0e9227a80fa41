import {useState} from 'react';
import {SearchField} from '../../../components/form/SearchField';
import {matchesQuery} from '../../../domain/text';
import {selectSellableCategories} from '../../../features/menu/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {ItemGrid} from './ItemGrid';

export function MenuSearch() {
  const categories = useAppSelector(selectSellableCategories);
  const [query, setQuery] = useState('');
  const matches = categories.flatMap(({name, items}) =>
    items.filter(item => matchesQuery(`${item.name} ${name}`, query)),
  );
  return (
    <>
      <SearchField
        autoFocus
        label="Search the menu"
        query={query}
        onChange={setQuery}
      />
      <ItemGrid items={matches} filterKey={query} />
    </>
  );
}
