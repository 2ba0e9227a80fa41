import {getPreviousRange, isRangeTooLong, setRangeBound} from './dateRanges';

test.each([
  ['month', '2026-02-01', '2026-02-28'],
  ['quarter', '2025-10-01', '2025-12-31'],
  ['year', '2025-01-01', '2025-12-31'],
] as const)('finds the %s before March 31', (unit, startDate, endDate) => {
  expect(getPreviousRange('2026-03-31', unit)).toEqual({startDate, endDate});
});

test('moves the start date to an earlier end date', () => {
  const range = {startDate: '2026-01-10', endDate: '2026-01-16'};

  expect(setRangeBound(range, 'endDate', '2026-01-05')).toEqual({
    startDate: '2026-01-05',
    endDate: '2026-01-05',
  });
});

test.each([
  ['2024-12-31', false],
  ['2025-01-01', true],
])('allows 366 days: a range to %s is too long: %s', (endDate, expected) => {
  expect(isRangeTooLong({startDate: '2024-01-01', endDate})).toBe(expected);
});
