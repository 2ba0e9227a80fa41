import {TODAY} from '../../../test/bakeBuilders';
import {buildDailyResult} from '../../../test/forecastBuilders';
import {summarizeDays, summarizeResults} from './bakeReport';

test('errors in opposite directions do not cancel', () => {
  const results = [90, 110].map(expectedQty => buildDailyResult({expectedQty}));

  expect(summarizeResults(results)).toMatchObject({
    expectedQty: 200,
    errorPct: 10,
  });
});

test('a day without a forecast is left out of the error', () => {
  const results = [90, null].map(expectedQty =>
    buildDailyResult({expectedQty}),
  );

  expect(summarizeResults(results)).toMatchObject({
    soldQty: 200,
    expectedQty: null,
    errorPct: 10,
  });
});

test('a closed day keeps its position among the days', () => {
  expect(summarizeDays([buildDailyResult()], TODAY, 2)).toMatchObject([
    {date: '2026-01-14', soldQty: 0, expectedQty: null, wastePct: null},
    {date: '2026-01-15', soldQty: 100, expectedQty: 90, wastePct: 10},
  ]);
});
