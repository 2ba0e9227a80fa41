import {COFFEE} from '../../../test/builders';
import type {ModifierGroup} from '../types';
import {listItemsBelowZero} from './lowestPrice';
import {createModifierGroup, createModifierOption} from './records';

function buildGroup(deltas: number[], fields: Partial<ModifierGroup> = {}) {
  return createModifierGroup({
    name: 'Cup',
    itemIds: [COFFEE.id],
    options: deltas.map(priceDeltaCents =>
      createModifierOption({name: 'Option', priceDeltaCents}),
    ),
    ...fields,
  });
}

test.each<[string, ModifierGroup[], number]>([
  ['an option of exactly its price', [buildGroup([-300])], 0],
  ['an option of one cent more', [buildGroup([50, -301])], 1],
  ['two options of which one is allowed', [buildGroup([-200, -200])], 0],
  ['two options together', [buildGroup([-200, -200, 500], {maxSelect: 3})], 1],
  [
    'a repeated option',
    [buildGroup([-200], {maxSelect: 2, allowRepeats: true})],
    1,
  ],
  [
    'a required surcharge',
    [buildGroup([-400]), buildGroup([100, 200], {minSelect: 1})],
    0,
  ],
  ['another item’s group', [buildGroup([-400], {itemIds: []})], 0],
])('a coffee at 300 with %s', (_name, groups, expectedCount) => {
  expect(listItemsBelowZero([COFFEE], groups)).toHaveLength(expectedCount);
});
