import {buildTimeEntry, getJanuaryTimestamp} from '../../../test/shiftBuilders';
import {endTimeEntry, splitOpenEntries} from './timeClock';

const NOW = getJanuaryTimestamp('16T09:00');

test('an open entry is missed after 16 hours', () => {
  const running = buildTimeEntry('15T17:00', null);
  const missed = buildTimeEntry('15T16:59', null);

  expect(splitOpenEntries([running, missed], NOW)).toEqual({
    running: [running],
    missed: [missed],
  });
});

test('a clock-out on another device takes only that person off the clock', () => {
  const duplicate = buildTimeEntry('16T06:00', null);
  const coworker = buildTimeEntry('16T06:00', null, 'staff-2');
  const entries = [duplicate, coworker, buildTimeEntry('16T06:05', '16T08:00')];

  expect(splitOpenEntries(entries, NOW)).toEqual({
    running: [coworker],
    missed: [duplicate],
  });
});

test('a slow clock cannot end an entry before its start', () => {
  expect(endTimeEntry(buildTimeEntry('16T09:01', null), NOW).clockOutAt).toBe(
    '2026-01-16T14:01:00.000Z',
  );
});
