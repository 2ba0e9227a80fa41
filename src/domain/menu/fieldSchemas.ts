import {
  formatMoney,
  formatMoneyInput,
  MAX_PRICE_CENTS,
  parseMoney,
} from '../money';
import {findByName} from '../names';
import type {Currency} from '../types';
import {buildParsedTextSchema, buildRequiredTextSchema} from '../validation';

export const MAX_ITEM_NAME_LENGTH = 120;
/** For categories, modifier groups and options. */
export const MAX_NAME_LENGTH = 80;

/** A name that none of `records` has. `currentName`, the edited record's own, stays valid. */
export function buildUniqueNameSchema(
  maxLength: number,
  records: {name: string}[],
  currentName?: string,
) {
  const otherRecords = records.filter(({name}) => name !== currentName);
  return buildRequiredTextSchema(maxLength, 'Enter a name.').refine(
    name => !findByName(otherRecords, name),
    'This name is already in use.',
  );
}

function buildAmountSchema(
  currency: Currency,
  parseText: (text: string) => number | null,
  invalidMessage: string,
) {
  return buildParsedTextSchema(parseText, invalidMessage).refine(
    cents => Math.abs(cents) <= MAX_PRICE_CENTS,
    `The limit is ${formatMoney(MAX_PRICE_CENTS, currency)}.`,
  );
}

export function buildPriceSchema(currency: Currency) {
  return buildAmountSchema(
    currency,
    text => parseMoney(text, currency),
    `Enter a price such as ${formatMoneyInput(250, currency)}.`,
  ).refine(cents => cents >= 0, 'A price can’t be negative.');
}

/** May be negative. Empty text parses to 0. */
export function buildPriceDeltaSchema(currency: Currency) {
  const example = formatMoneyInput(50, currency);
  return buildAmountSchema(
    currency,
    text => parseMoney(text.trim() || '0', currency),
    `Type it as ${example} or -${example}.`,
  );
}
