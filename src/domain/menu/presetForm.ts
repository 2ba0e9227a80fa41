import {z} from 'zod';
import {mergeFields} from '../edits';
import {formatMoney, formatMoneyInput, MAX_PRICE_CENTS} from '../money';
import {parseDiscountValue} from '../orders/discounts';
import {formatMilliPct} from '../percent';
import type {Currency, DiscountPreset} from '../types';
import {buildUniqueNameSchema} from './fieldSchemas';

type PresetEdit = Pick<DiscountPreset, 'name' | 'kind' | 'value'>;

/** `preset` is undefined for a new one. */
export function getPresetFormValues(
  preset: DiscountPreset | undefined,
  currency: Currency,
) {
  if (!preset) {
    return {name: '', kind: 'percent' as const, value: ''};
  }
  const {name, kind, value} = preset;
  return {
    name,
    kind,
    value:
      kind === 'percent'
        ? formatMilliPct(value)
        : formatMoneyInput(value, currency),
  };
}

export function buildPresetSchema(
  preset: DiscountPreset | undefined,
  presets: DiscountPreset[],
  currency: Currency,
) {
  const invalidMessages = {
    percent: 'Enter a percent above 0, up to 100.',
    amount: `Enter an amount above 0, up to ${formatMoney(MAX_PRICE_CENTS, currency)}.`,
  };
  return z
    .object({
      name: buildUniqueNameSchema(60, presets, preset?.name),
      kind: z.enum(['percent', 'amount']),
      value: z.string(),
    })
    .transform((fields, context): PresetEdit => {
      const value = parseDiscountValue(fields.value, fields.kind, currency);
      if (value === null) {
        context.addIssue({
          code: 'custom',
          path: ['value'],
          message: invalidMessages[fields.kind],
        });
        return z.NEVER;
      }
      return {...fields, value};
    });
}

/** `kind` is the unit of `value`, so the two merge as one field. */
export function mergePresetEdit(
  latest: DiscountPreset,
  original: DiscountPreset,
  edit: PresetEdit,
): DiscountPreset {
  const isValueUnchanged =
    edit.kind === original.kind && edit.value === original.value;
  const {kind, value} = isValueUnchanged ? latest : edit;
  return {...mergeFields(latest, original, edit), kind, value};
}
