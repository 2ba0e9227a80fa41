import fc from 'fast-check';
import moment from 'moment-timezone';
import {
  addDays,
  formatDateTime,
  formatMinutes,
  formatTime,
  getBusinessDate,
  getDayStart,
  getElapsedMinutes,
  getLocalHour,
  getTimestampAfter,
  getWeekdayIndex,
} from './time';

const NEW_YORK = {timeZone: 'America/New_York', dayStartHour: 0};

describe('with the store in New York and the device in Tokyo', () => {
  beforeAll(() => {
    moment.tz.setDefault('Asia/Tokyo');
  });
  afterAll(() => {
    moment.tz.setDefault();
  });

  test.each([
    ['2026-01-16T01:30:00.000Z', 0, '2026-01-15'],
    ['2026-11-02T04:30:00.000Z', 0, '2026-11-01'],
    ['2026-01-16T05:00:00.000Z', 0, '2026-01-16'],
    ['2026-01-16T08:59:59.999Z', 4, '2026-01-15'],
    ['2026-01-16T09:00:00.000Z', 4, '2026-01-16'],
    ['2026-03-08T08:00:00.000Z', 4, '2026-03-08'],
  ])(
    '%s with dayStartHour %i has business date %s',
    (timestamp, dayStartHour, expected) => {
      expect(getBusinessDate(timestamp, {...NEW_YORK, dayStartHour})).toBe(
        expected,
      );
    },
  );

  test.each([
    ['2026-01-16', 0, '2026-01-16T05:00:00.000Z'],
    ['2026-03-08', 2, '2026-03-08T07:00:00.000Z'],
    ['2026-11-01', 4, '2026-11-01T09:00:00.000Z'],
  ])('%s with dayStartHour %i starts at %s', (date, dayStartHour, expected) => {
    expect(getDayStart(date, {...NEW_YORK, dayStartHour})).toBe(expected);
  });

  test('formats timestamps in the time zone of the store', () => {
    const timestamp = '2026-01-16T01:30:00.000Z';

    expect(formatTime(timestamp, NEW_YORK.timeZone)).toBe('8:30 PM');
    expect(formatDateTime(timestamp, NEW_YORK.timeZone)).toBe(
      'Jan 15, 8:30 PM',
    );
  });
});

test('the local date and hour agree with moment-timezone', () => {
  const times = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2050-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(
      times,
      fc.constantFrom(...moment.tz.names()),
      (time, timeZone) => {
        const timestamp = time.toISOString();
        const date = getBusinessDate(timestamp, {timeZone, dayStartHour: 0});

        expect(`${date} ${getLocalHour(timestamp, timeZone)}`).toBe(
          moment.tz(time, timeZone).format('YYYY-MM-DD H'),
        );
      },
    ),
    {seed: 20260116, numRuns: 500},
  );
});

test('subtracts days across a year boundary', () => {
  expect(addDays('2026-01-01', -1)).toBe('2025-12-31');
});

test('indexes weekdays from Monday', () => {
  expect(['2026-01-12', '2026-01-18'].map(getWeekdayIndex)).toEqual([0, 6]);
});

test.each([
  ['2026-01-16T14:10:59.000Z', 10],
  ['2026-01-16T13:55:00.000Z', 0],
])('counts the whole minutes from 14:00 to %s as %i', (end, expected) => {
  expect(getElapsedMinutes('2026-01-16T14:00:00.000Z', end)).toBe(expected);
});

test.each([
  [undefined, '2026-01-16T14:00:00.000Z'],
  ['2026-01-16T13:00:00.000Z', '2026-01-16T14:00:00.000Z'],
  ['2026-01-16T15:00:00.000Z', '2026-01-16T15:00:00.001Z'],
])('at 14:00, the timestamp after %s is %s', (previous, expected) => {
  expect(getTimestampAfter(previous, '2026-01-16T14:00:00.000Z')).toBe(
    expected,
  );
});

test.each([
  [0, '0 min'],
  [59, '59 min'],
  [60, '1 h'],
  [125, '2 h 5 min'],
  [630, '10 h'],
  [2880, '2 days'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatMinutes(minutes)).toBe(expected);
});
