import {
  DEFAULT_OPENING_HOURS,
  describeOpeningStatus,
  formatTimeOfDay,
  listTimesOfDay,
} from './openingHours';

const STORE = {
  timeZone: 'America/New_York',
  openingHours: [
    ...DEFAULT_OPENING_HOURS.slice(0, 5),
    {isOpen: true, opensAt: '18:00', closesAt: '02:00'},
    {isOpen: false, opensAt: '18:00', closesAt: '02:00'},
  ],
};

test.each([
  ['Friday 5:59', 'opens at 6:00 AM', '2026-01-16T10:59Z'],
  ['Friday 6:00', 'open until 3:00 PM', '2026-01-16T11:00Z'],
  ['Friday 15:00', 'closed at 3:00 PM', '2026-01-16T20:00Z'],
  ['Saturday 23:00', 'open until 2:00 AM', '2026-01-18T04:00Z'],
  ['Sunday 1:00', 'open until 2:00 AM', '2026-01-18T06:00Z'],
  ['Sunday 2:00', 'closed today', '2026-01-18T07:00Z'],
  ['Monday 1:00', 'opens at 6:00 AM', '2026-01-19T06:00Z'],
])('describes %s as %j', (_localTime, expected, now) => {
  expect(describeOpeningStatus(STORE, now)).toBe(expected);
});

test.each([
  ['0:00', '12:00 AM'],
  ['12:00', '12:00 PM'],
  ['15:45', '3:45 PM'],
])('formats %s as %s', (timeOfDay, expected) => {
  expect(formatTimeOfDay(timeOfDay)).toBe(expected);
});

test('lists the times of one day from midnight', () => {
  expect(listTimesOfDay(360)).toEqual(['00:00', '06:00', '12:00', '18:00']);
});
