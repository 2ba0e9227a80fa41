import {getWeekdayIndex} from '../time';
import type {MenuItem} from '../types';

/** Returns seven pars, Monday first. */
export function getWeekdayPars(item: MenuItem): number[] {
  return item.weekdayPars ?? Array<number>(7).fill(item.parLevel);
}

export function getPar(item: MenuItem, businessDate: string): number {
  return getWeekdayPars(item)[getWeekdayIndex(businessDate)];
}
