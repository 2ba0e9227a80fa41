import {listAxisTicks, listDayPoints, listHourPoints} from './charts';
import {getPeriod} from './periods';
import {calculateSalesTotals} from './sales';
import type {SalesTrend} from './types';

function buildTrend(
  date: string,
  hour: number,
  grossCents: number,
): SalesTrend {
  const totals = {...calculateSalesTotals([], date), grossCents};
  return {
    totals,
    days: [{date, totals}],
    hours: [{hour, grossCents, orderCount: 1}],
  };
}

test('hours before dayStartHour come last', () => {
  const points = listHourPoints(
    buildTrend('2026-01-16', 1, 300),
    buildTrend('2026-01-09', 20, 250),
    4,
  );

  expect(points.map(point => point.name)).toEqual([
    '8 PM',
    '9 PM',
    '10 PM',
    '11 PM',
    '12 AM',
    '1 AM',
  ]);
});

test('pairs a day with the same weekday of the week before', () => {
  const points = listDayPoints(
    buildTrend('2026-01-16', 8, 300),
    buildTrend('2026-01-09', 8, 250),
    getPeriod('week', '2026-01-16'),
  );

  expect(points[4]).toEqual({
    name: 'Fri, Jan 16',
    axisLabel: 'Fri',
    cents: 300,
    baselineCents: 250,
  });
});

test.each([
  [0, [0, 100]],
  [80_000, [0, 20_000, 40_000, 60_000, 80_000]],
  [2600, [0, 1000, 2000, 3000]],
])('the axis for %i has round ticks', (maxCents, expected) => {
  expect(listAxisTicks(maxCents)).toEqual(expected);
});
