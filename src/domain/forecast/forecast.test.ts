import {TODAY} from '../../../test/bakeBuilders';
import {buildForecastRecord} from '../../../test/forecastBuilders';
import {explainMissingForecast, suggestWeekdayPars} from './forecast';

const EXPIRED_FORECAST = buildForecastRecord({firstDate: '2026-01-08'}).record;

test('suggested pars start on Monday, whatever the first forecast day', () => {
  expect(suggestWeekdayPars(buildForecastRecord().record, TODAY)).toEqual([
    193, 194, 195, 196, 190, 191, 192,
  ]);
});

test('an expired forecast suggests no pars', () => {
  expect(suggestWeekdayPars(EXPIRED_FORECAST, TODAY)).toBeNull();
});

test('an expired forecast is not reported as a short history', () => {
  expect(explainMissingForecast([EXPIRED_FORECAST], TODAY)?.title).toBe(
    'The forecast is out of date',
  );
});
