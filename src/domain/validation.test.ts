import type {z} from 'zod';
import {
  buildIntegerSchema,
  buildOptionalTextSchema,
  buildRequiredTextSchema,
} from './validation';

const nameSchema = buildRequiredTextSchema(5, 'Enter a name.');

function listMessages(schema: z.ZodType, text: string) {
  return schema.safeParse(text).error?.issues.map(issue => issue.message);
}

test('trims text before it checks the length', () => {
  expect(nameSchema.parse('  Plain\n')).toBe('Plain');
});

test.each([
  [' \t', 'Enter a name.'],
  ['Sesame', 'Use 5 characters or fewer.'],
])('refuses the text %j with %j', (text, expected) => {
  expect(listMessages(nameSchema, text)).toEqual([expected]);
});

test('parses blank optional text as null', () => {
  expect(buildOptionalTextSchema(5).parse('  ')).toBeNull();
});

test.each([
  ['0', 0],
  [' 240 ', 240],
])('accepts the bound %j', (text, expected) => {
  expect(buildIntegerSchema(0, 240).parse(text)).toBe(expected);
});

test.each(['', '0', '241', '1.5', '-3', 'ten'])(
  'refuses the integer %j and names the range',
  text => {
    expect(listMessages(buildIntegerSchema(1, 240), text)).toEqual([
      'Enter a whole number from 1 to 240.',
    ]);
  },
);

test.each(['1,200', '1 200'])('reads %j as 1200', text => {
  expect(buildIntegerSchema(0, 9999).parse(text)).toBe(1200);
});

test.each(['14,5', '0,500'])('refuses the decimal comma in %j', text => {
  expect(buildIntegerSchema(0, 9999).safeParse(text).success).toBe(false);
});
