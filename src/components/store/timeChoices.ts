import moment from 'moment-timezone';
import {formatTimeOfDay, listTimesOfDay} from '../../domain/openingHours';
import type {Choice} from '../choices';

/** A search finds "2:00 PM" also as "2pm", "200pm" or "14:00". */
export function listTimeChoices(stepMinutes: number): Choice<string>[] {
  return listTimesOfDay(stepMinutes).map(value => {
    const time = moment.utc(value, 'HH:mm');
    const hourFormat = time.minutes() === 0 ? 'ha' : '';
    return {
      value,
      label: formatTimeOfDay(value),
      keywords: time.format(`h:mma hmma HH:mm HHmm ${hourFormat}`),
    };
  });
}
