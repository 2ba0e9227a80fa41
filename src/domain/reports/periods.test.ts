import {formatPeriod, getPeriod} from './periods';

test.each([
  ['week', '2026-01-18', '2026-01-12', '2026-01-18'],
  ['week', '2026-01-19', '2026-01-19', '2026-01-25'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
] as const)(
  'the %s of %s runs from %s to %s',
  (kind, date, startDate, endDate) => {
    expect(getPeriod(kind, date)).toEqual({kind, startDate, endDate});
  },
);

test.each([
  ['day', '2026-01-16', 'Fri, Jan 16'],
  ['day', '2025-12-31', 'Wed, Dec 31, 2025'],
  ['week', '2026-01-16', 'Jan 12 – 18'],
  ['week', '2026-01-01', 'Dec 29 – Jan 4'],
  ['month', '2026-01-16', 'January 2026'],
] as const)('formats the %s of %s as %s', (kind, date, expected) => {
  expect(formatPeriod(getPeriod(kind, date), '2026-01-16')).toBe(expected);
});
