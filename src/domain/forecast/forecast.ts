import {WEEKDAY_NAMES} from '../openingHours';
import {getPar, getWeekdayPars} from '../production/par';
import {getWeekdayIndex} from '../time';
import type {MenuItem, Schemas} from '../types';

export type Forecast = Schemas['Forecast'];
export type DayForecast = Schemas['DayForecast'];

export const FORECAST_METHOD =
  'The forecast is your recent sales, raised or lowered for the day of the week, with sold-out days counted as if you hadn’t run out.';
export const SUGGESTION_METHOD =
  'Suggestions add a few spare, because a lost sale costs more than a wasted bagel.';

const MIN_HISTORY_DAY_COUNT = 14;

export function findDayForecast(
  forecast: Forecast | undefined,
  date: string,
): DayForecast | undefined {
  return forecast?.days.find(day => day.date === date);
}

/** Returns the pieces to bake on `date` for walk-in customers. Without a forecast, that is par. */
export function suggestDayQty(
  item: MenuItem,
  forecast: Forecast | undefined,
  date: string,
): number {
  return findDayForecast(forecast, date)?.suggestedQty ?? getPar(item, date);
}

interface MissingForecastReason {
  title: string;
  message: string;
}

/** Returns null if any of `forecasts` covers `date`. */
export function explainMissingForecast(
  forecasts: Forecast[],
  date: string,
): MissingForecastReason | null {
  if (forecasts.some(forecast => findDayForecast(forecast, date))) {
    return null;
  }
  const dayCount = Math.max(
    0,
    ...forecasts.map(forecast => forecast.historyDayCount),
  );
  return dayCount < MIN_HISTORY_DAY_COUNT
    ? {
        title: 'No forecast yet',
        message: `It takes two weeks of sales, and you have ${dayCount} of ${MIN_HISTORY_DAY_COUNT} days. Until then, plans use par.`,
      }
    : {
        title: 'The forecast is out of date',
        message: 'Plans use par until this device syncs a new one.',
      };
}

/** Returns seven pars, Monday first, or null unless `forecast` covers `today`. */
export function suggestWeekdayPars(
  forecast: Forecast | undefined,
  today: string,
): number[] | null {
  if (!forecast || !findDayForecast(forecast, today)) {
    return null;
  }
  return WEEKDAY_NAMES.map(
    (_name, weekdayIndex) =>
      forecast.days.find(day => getWeekdayIndex(day.date) === weekdayIndex)
        ?.suggestedQty ?? 0,
  );
}

export function hasWeekdayPars(item: MenuItem, pars: number[]): boolean {
  return getWeekdayPars(item).every((par, index) => par === pars[index]);
}
