import moment from 'moment';
import {convertToLocalTime, getWeekdayIndex} from './time';
import type {DayHours, Store} from './types';

export const WEEKDAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export const DEFAULT_OPENING_HOURS: DayHours[] = WEEKDAY_NAMES.map(() => ({
  isOpen: true,
  opensAt: '06:00',
  closesAt: '15:00',
}));

/** Formats "15:00" as "3:00 PM". */
export function formatTimeOfDay(timeOfDay: string): string {
  return moment.utc(timeOfDay, 'HH:mm').format('h:mm A');
}

export function closesAfterMidnight(hours: DayHours): boolean {
  return hours.isOpen && hours.closesAt <= hours.opensAt;
}

/** Whether the store is open at "HH:mm" on the calendar `date`. The closing time counts as open. */
export function isOpenAt(
  openingHours: DayHours[],
  date: string,
  timeOfDay: string,
): boolean {
  const weekdayIndex = getWeekdayIndex(date);
  const hours = openingHours[weekdayIndex];
  const previousHours = openingHours[(weekdayIndex + 6) % 7];
  if (
    closesAfterMidnight(previousHours) &&
    timeOfDay <= previousHours.closesAt
  ) {
    return true;
  }
  return (
    hours.isOpen &&
    timeOfDay >= hours.opensAt &&
    (closesAfterMidnight(hours) || timeOfDay <= hours.closesAt)
  );
}

/** Returns "Open 6:00 AM to 3:00 PM" or "Closed on Sundays". */
export function describeDayHours(
  openingHours: DayHours[],
  date: string,
): string {
  const weekdayIndex = getWeekdayIndex(date);
  const {isOpen, opensAt, closesAt} = openingHours[weekdayIndex];
  return isOpen
    ? `Open ${formatTimeOfDay(opensAt)} to ${formatTimeOfDay(closesAt)}`
    : `Closed on ${WEEKDAY_NAMES[weekdayIndex]}s`;
}

export function describeOpeningStatus(
  {openingHours, timeZone}: Pick<Store, 'openingHours' | 'timeZone'>,
  now: string,
): string {
  const localTime = convertToLocalTime(now, timeZone);
  const timeOfDay = localTime.format('HH:mm');
  const weekdayIndex = localTime.isoWeekday() - 1;
  const today = openingHours[weekdayIndex];
  const yesterday = openingHours[(weekdayIndex + 6) % 7];

  if (closesAfterMidnight(yesterday) && timeOfDay < yesterday.closesAt) {
    return `open until ${formatTimeOfDay(yesterday.closesAt)}`;
  }
  if (!today.isOpen) {
    return 'closed today';
  }
  if (timeOfDay < today.opensAt) {
    return `opens at ${formatTimeOfDay(today.opensAt)}`;
  }
  return closesAfterMidnight(today) || timeOfDay < today.closesAt
    ? `open until ${formatTimeOfDay(today.closesAt)}`
    : `closed at ${formatTimeOfDay(today.closesAt)}`;
}

/** Lists a day's times as "HH:mm", `stepMinutes` apart. */
export function listTimesOfDay(stepMinutes: number): string[] {
  return Array.from({length: (24 * 60) / stepMinutes}, (_, index) =>
    moment
      .utc(0)
      .add(index * stepMinutes, 'minutes')
      .format('HH:mm'),
  );
}
