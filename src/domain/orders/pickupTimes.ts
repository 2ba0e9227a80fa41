/** Dates here are calendar dates in the store's time zone, as a customer names them. */
import moment from 'moment-timezone';
import {formatRelativeDate} from '../dateLabels';
import {isOpenAt, listTimesOfDay} from '../openingHours';
import {formatTime, getCalendarDate} from '../time';
import type {Store} from '../types';

const PICKUP_STEP_MINUTES = 15;

interface PickupTime {
  dueAt: string;
  isStoreOpen: boolean;
}

/** Lists the quarter hours of `date` that are after `now`, without those that daylight saving skips. */
export function listPickupTimes(
  date: string,
  {timeZone, openingHours}: Pick<Store, 'timeZone' | 'openingHours'>,
  now: string,
): PickupTime[] {
  return listTimesOfDay(PICKUP_STEP_MINUTES).flatMap(timeOfDay => {
    const localTime = moment.tz(`${date}T${timeOfDay}`, timeZone);
    const dueAt = localTime.toISOString();
    return dueAt > now && localTime.format('HH:mm') === timeOfDay
      ? {dueAt, isStoreOpen: isOpenAt(openingHours, date, timeOfDay)}
      : [];
  });
}

/** Returns "Tomorrow at 8:30 AM". */
export function formatPickupTime(
  dueAt: string,
  timeZone: string,
  now: string,
): string {
  const day = formatRelativeDate(
    getCalendarDate(dueAt, timeZone),
    getCalendarDate(now, timeZone),
  );
  return `${day} at ${formatTime(dueAt, timeZone)}`;
}
