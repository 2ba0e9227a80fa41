import {convertToMilliPct} from './percent';
import {calculateTaxCents, formatTaxRate, parseTaxRate} from './tax';

test.each([
  [1200, '8.875', 107],
  [200, '7.250', 15],
  [800, '8.875', 71],
  [250, '8.875', 22],
  [800, '0.000', 0],
])(
  'taxes %i cents at %s percent with %i cents',
  (taxableCents, taxRatePct, expectedCents) => {
    expect(
      calculateTaxCents({
        taxableCents,
        taxRateMilliPct: convertToMilliPct(taxRatePct),
      }),
    ).toBe(expectedCents);
  },
);

test.each([
  ['8.25', '8.250'],
  ['8,25', '8.250'],
  ['8.25 %', '8.250'],
  ['0', '0.000'],
  ['99.999', '99.999'],
])('parses the rate %j as %s', (text, expected) => {
  expect(parseTaxRate(text)).toBe(expected);
});

test.each(['', '%', '100', '-1', '8.8755', 'eight'])(
  'refuses the rate %j',
  text => {
    expect(parseTaxRate(text)).toBeNull();
  },
);

test('formats a rate without trailing zeros', () => {
  expect(formatTaxRate('8.250')).toBe('8.25%');
});
