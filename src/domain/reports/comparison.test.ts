import {buildBaselineQuery, describeChange} from './comparison';
import {getPeriod} from './periods';

const CALENDAR = {timeZone: 'America/New_York', dayStartHour: 0};

test('a finished week is compared with the whole week before', () => {
  expect(
    buildBaselineQuery(
      getPeriod('week', '2026-01-11'),
      '2026-01-16T14:00:00.000Z',
      CALENDAR,
    ),
  ).toEqual({startDate: '2025-12-29', endDate: '2026-01-04'});
});

test('an unfinished month is compared up to the same day and time', () => {
  expect(
    buildBaselineQuery(
      getPeriod('month', '2026-01-16'),
      '2026-01-16T14:00:00.000Z',
      CALENDAR,
    ),
  ).toEqual({
    startDate: '2025-12-01',
    endDate: '2025-12-31',
    until: '2025-12-16T14:00:00.000Z',
  });
});

test('today is compared up to the same clock time across daylight saving', () => {
  expect(
    buildBaselineQuery(
      getPeriod('day', '2026-03-09'),
      '2026-03-09T13:00:00.000Z',
      CALENDAR,
    ),
  ).toEqual({
    startDate: '2026-03-02',
    endDate: '2026-03-02',
    until: '2026-03-02T14:00:00.000Z',
  });
});

test('a day is unfinished after midnight until dayStartHour', () => {
  const query = buildBaselineQuery(
    getPeriod('day', '2026-01-16'),
    '2026-01-17T06:00:00.000Z',
    {...CALENDAR, dayStartHour: 4},
  );

  expect(query.until).toBe('2026-01-10T06:00:00.000Z');
});

test.each([
  [1080, 1000, '8% above May'],
  [500, 1000, '50% below May'],
  [999, 1000, 'Level with May'],
  [500, 0, null],
])('describes %i against %i as %s', (value, baselineValue, expected) => {
  expect(describeChange(value, baselineValue, 'May')).toBe(expected);
});
