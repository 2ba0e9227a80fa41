import {addDays, convertFromLocalTime, getWeekdayIndex} from '../time';
import type {Store} from '../types';

export interface OpeningTimes {
  isOpen: boolean;
  opensAt: string;
  closesAt: string;
}

/** Converts the opening hours of `date` to timestamps. Closing may be after midnight. */
export function getOpeningTimes(
  {openingHours, timeZone}: Pick<Store, 'openingHours' | 'timeZone'>,
  date: string,
): OpeningTimes {
  const {isOpen, opensAt, closesAt} = openingHours[getWeekdayIndex(date)];
  const closingDate = closesAt <= opensAt ? addDays(date, 1) : date;
  return {
    isOpen,
    opensAt: convertFromLocalTime(date, opensAt, timeZone),
    closesAt: convertFromLocalTime(closingDate, closesAt, timeZone),
  };
}
