import {buildTimeEntry} from '../../../test/shiftBuilders';
import type {TimeEntry} from '../types';
import {
  buildTimesheets,
  formatWorkedTime,
  listWeekDates,
  listWorkedEntries,
} from './hours';

function listMinutes(...entries: TimeEntry[]): number[] {
  return listWorkedEntries(entries).map(row => row.workedMinutes);
}

test('a duration equals the difference of the displayed times', () => {
  expect(listMinutes(buildTimeEntry('15T06:00:50', '15T14:05:10'))).toEqual([
    485,
  ]);
});

test('overlapping entries of one person count each minute once', () => {
  expect(
    listMinutes(
      buildTimeEntry('15T09:00', '15T15:00'),
      buildTimeEntry('15T06:00', '15T14:00'),
      buildTimeEntry('15T07:00', '15T08:00'),
    ),
  ).toEqual([480, 0, 60]);
});

test('overlapping entries of two people both count', () => {
  expect(
    listMinutes(
      buildTimeEntry('15T06:00', '15T14:00'),
      buildTimeEntry('15T07:00', '15T08:00', 'staff-2'),
    ),
  ).toEqual([480, 60]);
});

test('an entry without a clock-out counts no minutes', () => {
  expect(
    listMinutes(
      buildTimeEntry('15T06:00', null),
      buildTimeEntry('15T06:05', '15T14:00'),
    ),
  ).toEqual([0, 475]);
});

test('an overnight shift counts on the date and in the week of its clock-in', () => {
  const entries = [
    buildTimeEntry('11T22:00', '12T06:00'),
    buildTimeEntry('13T23:00', '14T06:00'),
  ];

  const timesheet = buildTimesheets(entries, listWeekDates('2026-01-16')).get(
    'staff-1',
  )!;

  expect(timesheet.days.map(day => day.workedMinutes)).toEqual([
    0, 420, 0, 0, 0, 0, 0,
  ]);
});

test.each([
  [0, '0 min'],
  [480, '8 h'],
  [2945, '49 h 5 min'],
])('formats %d minutes as "%s"', (minutes, expected) => {
  expect(formatWorkedTime(minutes)).toBe(expected);
});
