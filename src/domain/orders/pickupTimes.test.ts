import {DEFAULT_OPENING_HOURS} from '../openingHours';
import type {DayHours} from '../types';
import {formatPickupTime, listPickupTimes} from './pickupTimes';

const TIME_ZONE = 'America/New_York';
const FRIDAY_9_AM = '2026-01-16T14:00:00.000Z';

function listOpenTimes(date: string, hours: Partial<DayHours> = {}) {
  const openingHours = DEFAULT_OPENING_HOURS.map(day => ({...day, ...hours}));
  return listPickupTimes(date, {timeZone: TIME_ZONE, openingHours}, FRIDAY_9_AM)
    .filter(time => time.isStoreOpen)
    .map(time => time.dueAt);
}

test('lists the quarter hours from now until closing', () => {
  expect(listOpenTimes('2026-01-16', {closesAt: '09:30'})).toEqual([
    '2026-01-16T14:15:00.000Z',
    '2026-01-16T14:30:00.000Z',
  ]);
});

test('has no open times on a closed day', () => {
  expect(listOpenTimes('2026-01-17', {isOpen: false})).toEqual([]);
});

test('includes the previous evening’s hours after midnight', () => {
  expect(
    listOpenTimes('2026-01-17', {opensAt: '23:45', closesAt: '00:15'}),
  ).toEqual([
    '2026-01-17T05:00:00.000Z',
    '2026-01-17T05:15:00.000Z',
    '2026-01-18T04:45:00.000Z',
  ]);
});

test('omits the hour that daylight saving skips', () => {
  expect(
    listOpenTimes('2026-03-08', {opensAt: '01:45', closesAt: '03:00'}),
  ).toEqual(['2026-03-08T06:45:00.000Z', '2026-03-08T07:00:00.000Z']);
});

test.each([
  ['2026-01-17T01:30:00.000Z', 'Today at 8:30 PM'],
  ['2026-01-17T13:00:00.000Z', 'Tomorrow at 8:00 AM'],
  ['2026-01-18T13:00:00.000Z', 'Sun, Jan 18 at 8:00 AM'],
  ['2026-01-15T13:00:00.000Z', 'Thu, Jan 15 at 8:00 AM'],
])('formats %s in the store’s time zone as "%s"', (dueAt, expected) => {
  expect(formatPickupTime(dueAt, TIME_ZONE, FRIDAY_9_AM)).toBe(expected);
});
