import moment from 'moment-timezone';
import type {Schemas} from '../../../domain/types';

/** Formats a charge's week as "Dec 29 – Jan 4, 2026". */
export function formatWeek({
  weekStart,
  weekEnd,
}: Schemas['RoyaltyCharge']): string {
  return `${moment.utc(weekStart).format('MMM D')} – ${moment.utc(weekEnd).format('ll')}`;
}
