import {BAGEL, CATEGORY, COFFEE} from '../../../test/builders';
import {groupItemsByCategory, searchCategories} from './categories';

test('a deleted category is listed only while it has items', () => {
  const deleted = {...CATEGORY, deletedAt: '2026-01-16T13:00:00.000Z'};

  expect(groupItemsByCategory([deleted], [])).toEqual([]);
  expect(groupItemsByCategory([deleted], [BAGEL])).toMatchObject([
    {name: 'Counter', items: [BAGEL]},
  ]);
});

test('a search matches words of the item and of its category', () => {
  const categories = groupItemsByCategory([CATEGORY], [BAGEL, COFFEE]);

  expect(searchCategories(categories, 'counter COF')[0].items).toEqual([
    COFFEE,
  ]);
});
