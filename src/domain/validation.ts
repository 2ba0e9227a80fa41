/** Builders of the zod schemas that forms share. Their messages are shown at the field. */
import {z} from 'zod';
import {parseDecimal} from './decimal';
import {cleanText} from './text';

function buildTextSchema(maxLength: number) {
  return z
    .string()
    .overwrite(cleanText)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}

export function buildRequiredTextSchema(
  maxLength: number,
  missingMessage: string,
) {
  return buildTextSchema(maxLength).min(1, missingMessage);
}

/** Empty text parses to null. */
export function buildOptionalTextSchema(maxLength: number) {
  return buildTextSchema(maxLength).transform(text => text || null);
}

/** Text that `parseText` converts to a value. It is invalid if `parseText` returns null. */
export function buildParsedTextSchema<Value>(
  parseText: (text: string) => Value | null,
  invalidMessage: string,
) {
  return z.string().transform((text, context) => {
    const value = parseText(text);
    if (value === null) {
      context.addIssue({code: 'custom', message: invalidMessage});
      return z.NEVER;
    }
    return value;
  });
}

/** Accepts a thousands separator, as in "1,200". */
function parseInteger(text: string): number | null {
  return parseDecimal(
    text.trim().replace(/^([1-9]\d{0,2})[, ](\d{3})$/, '$1$2'),
    0,
  );
}

export function buildIntegerSchema(min: number, max: number) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return buildParsedTextSchema(parseInteger, message).refine(
    value => value >= min && value <= max,
    message,
  );
}
