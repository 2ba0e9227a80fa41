import {z} from 'zod';
import {mergeEntries, mergeFields, mergeIds} from '../edits';
import {formatMoneyInput} from '../money';
import {findByName} from '../names';
import {formatCount} from '../text';
import type {Allergen, Currency, ModifierGroup, ModifierOption} from '../types';
import {buildIntegerSchema, buildRequiredTextSchema} from '../validation';
import {
  buildPriceDeltaSchema,
  buildUniqueNameSchema,
  MAX_NAME_LENGTH,
} from './fieldSchemas';

export const MAX_OPTION_COUNT = 100;
export const MAX_SELECTION_COUNT = 99;
export const MAX_ITEM_COUNT = 5000;

export type GroupEdit = Omit<ModifierGroup, 'id' | 'sortOrder' | 'deletedAt'>;

export function getOptionFormValues(
  option: ModifierOption,
  currency: Currency,
) {
  return {
    ...option,
    priceDeltaCents: option.priceDeltaCents
      ? formatMoneyInput(option.priceDeltaCents, currency)
      : '',
    stockItemId: option.stockItemId ?? '',
  };
}

export function getGroupFormValues(group: ModifierGroup, currency: Currency) {
  return {
    name: group.name,
    minSelect: String(group.minSelect),
    maxSelect: String(group.maxSelect),
    allowRepeats: group.allowRepeats,
    options: group.options.map(option => getOptionFormValues(option, currency)),
    itemIds: group.itemIds,
  };
}

export type GroupFormValues = ReturnType<typeof getGroupFormValues>;

interface RuleViolation {
  path: (keyof GroupEdit)[];
  message: string;
}

/** Returns why the register could not satisfy the group's rule, or null if it can. */
export function findRuleViolation({
  minSelect,
  maxSelect,
  allowRepeats,
  options,
}: GroupEdit): RuleViolation | null {
  if (minSelect > maxSelect) {
    return {
      path: ['maxSelect'],
      message: `Enter ${minSelect} or more, or lower “At least”.`,
    };
  }
  if (!allowRepeats && minSelect > options.length) {
    return {
      path: ['minSelect'],
      message: `This group has only ${formatCount(options.length, 'option')}. Add more, or allow repeats.`,
    };
  }
  const defaultCount = options.filter(option => option.isDefault).length;
  if (defaultCount > maxSelect) {
    return {
      path: ['maxSelect'],
      message: `${defaultCount} options are preselected. Raise this, or preselect fewer.`,
    };
  }
  return null;
}

const selectionLimitsSchema = z.object({
  minSelect: buildIntegerSchema(0, MAX_SELECTION_COUNT),
  maxSelect: buildIntegerSchema(1, MAX_SELECTION_COUNT),
});

/** Returns the typed limits as a sentence, or null while they are invalid. */
export function explainSelectionLimits(
  values: z.input<typeof selectionLimitsSchema>,
): string | null {
  const {data: limits} = selectionLimitsSchema.safeParse(values);
  if (!limits || limits.minSelect > limits.maxSelect) {
    return null;
  }
  const {minSelect, maxSelect} = limits;
  if (minSelect === 0) {
    return `Customers may choose up to ${maxSelect}`;
  }
  return minSelect === maxSelect
    ? `Customers must choose exactly ${minSelect}`
    : `Customers must choose ${minSelect} to ${maxSelect}`;
}

function buildOptionsSchema(currency: Currency) {
  const optionSchema = z.object({
    id: z.string(),
    name: buildRequiredTextSchema(MAX_NAME_LENGTH, 'Enter a name.'),
    priceDeltaCents: buildPriceDeltaSchema(currency),
    isDefault: z.boolean(),
    isPreparation: z.boolean(),
    stockItemId: z.string().transform(id => id || null),
    allergens: z.custom<Allergen[]>(),
  });
  return z.array(optionSchema).superRefine((options, context) => {
    options.forEach((option, index) => {
      if (findByName(options, option.name) !== option) {
        context.addIssue({
          code: 'custom',
          path: [index, 'name'],
          message: 'Another option has this name.',
        });
      }
    });
  });
}

/** Two devices' edits can each be valid and still merge into an unsatisfiable rule. */
function findMergeViolation(merged: ModifierGroup): RuleViolation | null {
  return merged.options.length === 0 || findRuleViolation(merged)
    ? {
        path: ['minSelect'],
        message:
          'This conflicts with a change on another device. Close the group and open it again.',
      }
    : null;
}

/** `group` is the version that the form opened with, and `groups` are the latest versions. */
export function buildGroupSchema(
  group: ModifierGroup,
  groups: ModifierGroup[],
  currency: Currency,
) {
  const latest = groups.find(({id}) => id === group.id) ?? group;
  return selectionLimitsSchema
    .extend({
      name: buildUniqueNameSchema(MAX_NAME_LENGTH, groups, group.name),
      allowRepeats: z.boolean(),
      options: buildOptionsSchema(currency),
      itemIds: z
        .array(z.string())
        .max(MAX_ITEM_COUNT, `Choose ${MAX_ITEM_COUNT} items or fewer.`),
    })
    .superRefine((edit, context) => {
      const violation =
        findRuleViolation(edit) ??
        findMergeViolation(mergeGroupEdit(latest, group, edit));
      if (violation) {
        context.addIssue({code: 'custom', ...violation});
      }
    });
}

export function mergeGroupEdit(
  latest: ModifierGroup,
  original: ModifierGroup,
  edit: GroupEdit,
): ModifierGroup {
  return {
    ...mergeFields(latest, original, edit),
    itemIds: mergeIds(latest.itemIds, original.itemIds, edit.itemIds),
    options: mergeEntries(latest.options, original.options, edit.options),
  };
}
