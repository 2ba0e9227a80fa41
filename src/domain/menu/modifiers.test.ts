import {
  addChoice,
  createLineModifier,
  describeGroupRule,
  fillGroup,
  getDefaultSelection,
  isGroupSatisfied,
  listModifierNames,
  normalizeSelection,
  removeChoice,
} from './modifiers';
import {createModifierGroup, createModifierOption} from './records';

const WHOLE = createModifierOption({name: 'Whole', isDefault: true});
const SLICED = createModifierOption({name: 'Sliced'});
const PREPARATION = createModifierGroup({
  name: 'Preparation',
  minSelect: 1,
  options: [WHOLE, SLICED],
});
const PLAIN = createModifierOption({name: 'Plain', stockItemId: 'plain-id'});
const POPPY = createModifierOption({name: 'Poppy', stockItemId: 'poppy-id'});
const DOZEN = createModifierGroup({
  name: 'Dozen mix',
  minSelect: 12,
  maxSelect: 12,
  allowRepeats: true,
  options: [PLAIN, POPPY],
});
const PLAIN_DOZEN = fillGroup([], DOZEN, PLAIN);

test('preselects a default option unless it is sold out', () => {
  expect(getDefaultSelection([PREPARATION])).toMatchObject([{name: 'Whole'}]);
  expect(
    getDefaultSelection([PREPARATION], option => option === WHOLE),
  ).toEqual([]);
});

test('replaces the choice in a single-choice group', () => {
  expect(
    addChoice([createLineModifier(WHOLE)], PREPARATION, SLICED),
  ).toMatchObject([{name: 'Sliced'}]);
});

test('adds nothing to a full group', () => {
  expect(listModifierNames(addChoice(PLAIN_DOZEN, DOZEN, POPPY))).toEqual([
    '12 Plain',
  ]);
});

test('a dozen is satisfied by 12 choices and not by 11', () => {
  expect(isGroupSatisfied(PLAIN_DOZEN, DOZEN)).toBe(true);
  expect(isGroupSatisfied(removeChoice(PLAIN_DOZEN, PLAIN.id), DOZEN)).toBe(
    false,
  );
});

test('counts a single bagel in a mix, but not a preparation', () => {
  const selection = fillGroup(
    [SLICED, POPPY].map(createLineModifier),
    DOZEN,
    PLAIN,
  );

  expect(listModifierNames(selection)).toEqual([
    'Sliced',
    '1 Poppy',
    '11 Plain',
  ]);
});

test('does not count the one bagel of a sandwich', () => {
  expect(listModifierNames([createLineModifier(POPPY)])).toEqual(['Poppy']);
});

test('sorts a selection into menu order and drops options that are not offered', () => {
  expect(
    normalizeSelection([POPPY, SLICED, PLAIN].map(createLineModifier), [DOZEN]),
  ).toMatchObject([{name: 'Plain'}, {name: 'Poppy'}]);
});

test.each([
  [0, 1, 'Optional'],
  [0, 2, 'Up to 2'],
  [1, 1, 'Choose 1'],
  [1, 3, 'Choose 1 to 3'],
])('describes %i to %i choices as "%s"', (minSelect, maxSelect, expected) => {
  expect(describeGroupRule({minSelect, maxSelect})).toBe(expected);
});
