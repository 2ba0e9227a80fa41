/** A selection is a list of line modifiers, with one entry per choice of an option. */
import {groupBy} from '../collections';
import type {LineModifier, ModifierGroup, ModifierOption} from '../types';

export function createLineModifier(option: ModifierOption): LineModifier {
  return {
    optionId: option.id,
    name: option.name,
    priceDeltaCents: option.priceDeltaCents,
    isPreparation: option.isPreparation,
    stockItemId: option.stockItemId,
  };
}

function belongsToGroup(modifier: LineModifier, group: ModifierGroup): boolean {
  return group.options.some(option => option.id === modifier.optionId);
}

export function getDefaultSelection(
  groups: ModifierGroup[],
  isSoldOut: (option: ModifierOption) => boolean = () => false,
): LineModifier[] {
  return groups.flatMap(group =>
    group.options
      .filter(option => option.isDefault && !isSoldOut(option))
      .slice(0, group.maxSelect)
      .map(createLineModifier),
  );
}

export function countOptionChoices(
  selection: LineModifier[],
  optionId: string,
): number {
  return selection.filter(modifier => modifier.optionId === optionId).length;
}

export function countGroupChoices(
  selection: LineModifier[],
  group: ModifierGroup,
): number {
  return selection.filter(modifier => belongsToGroup(modifier, group)).length;
}

export function isGroupSatisfied(
  selection: LineModifier[],
  group: ModifierGroup,
): boolean {
  const choiceCount = countGroupChoices(selection, group);
  return choiceCount >= group.minSelect && choiceCount <= group.maxSelect;
}

/** Adds `option` if the group has room. In a single-choice group it replaces the choice. */
export function addChoice(
  selection: LineModifier[],
  group: ModifierGroup,
  option: ModifierOption,
): LineModifier[] {
  const kept =
    group.maxSelect === 1
      ? selection.filter(modifier => !belongsToGroup(modifier, group))
      : selection;
  return countGroupChoices(kept, group) < group.maxSelect
    ? [...kept, createLineModifier(option)]
    : selection;
}

/** Adds `option` as many times as the group has room for: "the rest plain". */
export function fillGroup(
  selection: LineModifier[],
  group: ModifierGroup,
  option: ModifierOption,
): LineModifier[] {
  const length = group.maxSelect - countGroupChoices(selection, group);
  return [
    ...selection,
    ...Array.from({length}, () => createLineModifier(option)),
  ];
}

export function removeChoice(
  selection: LineModifier[],
  optionId: string,
): LineModifier[] {
  const removedIndex = selection.findIndex(
    modifier => modifier.optionId === optionId,
  );
  return selection.filter((_, index) => index !== removedIndex);
}

/** Puts `selection` in menu order and drops the options that `groups` no longer offer. */
export function normalizeSelection(
  selection: LineModifier[],
  groups: ModifierGroup[],
): LineModifier[] {
  const choicesByOption = groupBy(selection, modifier => modifier.optionId);
  return groups
    .flatMap(group => group.options)
    .flatMap(option => choicesByOption.get(option.id) ?? []);
}

export function describeGroupRule({
  minSelect,
  maxSelect,
}: Pick<ModifierGroup, 'minSelect' | 'maxSelect'>): string {
  if (minSelect === 0) {
    return maxSelect === 1 ? 'Optional' : `Up to ${maxSelect}`;
  }
  return minSelect === maxSelect
    ? `Choose ${minSelect}`
    : `Choose ${minSelect} to ${maxSelect}`;
}

/**
 * Lists the chosen options, counting repeats and every part of a mix of stock items:
 * ["11 Plain", "1 Poppy", "Sliced"].
 */
export function listModifierNames(modifiers: LineModifier[]): string[] {
  const isMix = modifiers.filter(({stockItemId}) => stockItemId).length > 1;
  return [...groupBy(modifiers, modifier => modifier.optionId).values()].map(
    choices => {
      const [{name, stockItemId}] = choices;
      return choices.length > 1 || (isMix && stockItemId)
        ? `${choices.length} ${name}`
        : name;
    },
  );
}
