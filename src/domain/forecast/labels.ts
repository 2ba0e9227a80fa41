import {WEEKDAY_NAMES} from '../openingHours';
import {formatQty} from '../text';
import {getWeekdayIndex} from '../time';
import type {MenuItem} from '../types';

export const SHORT_WEEKDAY_NAMES = WEEKDAY_NAMES.map(name => name.slice(0, 3));

export function formatWeekday(date: string): string {
  return WEEKDAY_NAMES[getWeekdayIndex(date)];
}

export function formatPieces(qty: number): string {
  return `${formatQty(qty)} ${qty === 1 ? 'piece' : 'pieces'}`;
}

/** Adds "bagel" to a name that is only its variety, because "Everything runs out" would mislead. */
export function formatProductName({name, illustration}: MenuItem): string {
  const variety = name.toLowerCase().replace(/ /g, '-');
  return illustration === `bagel-${variety}` ? `${name} bagel` : name;
}
