import {
  buildContextAt,
  PLAIN,
  TODAY,
  YESTERDAY,
} from '../../../test/bakeBuilders';
import {createLeftoverEntry, type LeftoverDecision} from './leftovers';

function createEntry(decision: LeftoverDecision, businessDate: string) {
  return createLeftoverEntry(
    {item: PLAIN, businessDate, qty: 12},
    decision,
    {timeZone: 'America/New_York', dayStartHour: 3},
    buildContextAt('15:00'),
  );
}

test('both decisions for one item and date share an id', () => {
  expect(createEntry('waste', YESTERDAY)!.id).toBe(
    createEntry('carryOver', YESTERDAY)!.id,
  );
});

test('another date has another id', () => {
  expect(createEntry('waste', YESTERDAY)!.id).not.toBe(
    createEntry('waste', TODAY)!.id,
  );
});

test('a carry-over is timed at dayStartHour', () => {
  expect(createEntry('carryOver', YESTERDAY)).toMatchObject({
    date: TODAY,
    at: '2026-01-16T08:00:00.000Z',
  });
});

test('waste of an ended day is timed at its last millisecond', () => {
  expect(createEntry('waste', YESTERDAY)).toMatchObject({
    date: YESTERDAY,
    at: '2026-01-16T07:59:59.999Z',
  });
});

test('no entry of the current day has a future time', () => {
  expect(createEntry('waste', TODAY)!.at).toBe('2026-01-16T20:00:00.000Z');
  expect(createEntry('carryOver', TODAY)).toBeNull();
});
