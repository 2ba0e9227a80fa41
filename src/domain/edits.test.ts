import {mergeEntries, mergeFields, mergeIds} from './edits';

test('an edited field wins and an untouched one keeps its latest value', () => {
  const original = {name: 'Plain', allergens: ['wheat']};
  const latest = {name: 'Original', allergens: ['wheat', 'egg']};

  expect(
    mergeFields(latest, original, {name: 'Classic', allergens: ['wheat']}),
  ).toEqual({name: 'Classic', allergens: ['wheat', 'egg']});
});

test.each([
  ['additions on both sides', 'abc', 'abd', 'abdc'],
  ['removals on both sides', 'a', 'b', ''],
  ['a remote removal and a local addition', 'b', 'abd', 'bd'],
  ['a remote reorder', 'ba', 'ab', 'ba'],
  ['a local reorder', 'abc', 'ba', 'bac'],
])('merges %s', (_name, latest, edited, expected) => {
  expect(mergeIds([...latest], ['a', 'b'], [...edited]).join('')).toBe(
    expected,
  );
});

test('merges edits to different fields of one entry', () => {
  const jam = {id: 'a', name: 'Jam', cents: 75};

  expect(
    mergeEntries([{...jam, name: 'Jelly'}], [jam], [{...jam, cents: 90}]),
  ).toEqual([{id: 'a', name: 'Jelly', cents: 90}]);
});
