import moment from 'moment-timezone';
import {z} from 'zod';
import {
  addDays,
  convertFromLocalTime,
  formatTime,
  getCalendarDate,
} from '../time';
import type {TimeEntry} from '../types';
import {buildParsedTextSchema, buildRequiredTextSchema} from '../validation';
import {calculateShiftMinutes} from './hours';
import {endTimeEntry, MAX_SHIFT_MINUTES} from './timeClock';

const TIME_PATTERN = /^(\d{1,2})(?:[:.]?([0-5]\d))?(?:([ap])\.?m?\.?)?$/;
const TIME_MESSAGE = 'Enter a time with AM or PM, like 6:30 AM.';

export const reasonSchema = buildRequiredTextSchema(
  200,
  'Give a reason for the correction.',
);

/**
 * Parses "6:30 am", "630a", "2 PM" or "14.30" to "HH:mm". Returns null if `text`
 * is malformed or ambiguous, as "2:30" is.
 */
export function parseTimeOfDay(text: string): string | null {
  const match = TIME_PATTERN.exec(text.toLowerCase().replace(/\s/g, ''));
  if (!match) {
    return null;
  }
  const [, hourText, minuteText = '00', meridiem] = match;
  const hour = Number(hourText);
  const isValid = meridiem
    ? hour >= 1 && hour <= 12
    : hourText.startsWith('0') || (hour > 12 && hour < 24);
  const dayHour = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour;
  return isValid ? `${String(dayHour).padStart(2, '0')}:${minuteText}` : null;
}

const fieldsSchema = z.object({
  staffId: z.string().min(1, 'Choose who worked.'),
  /** The calendar date of the clock-in. */
  date: z.string(),
  clockIn: buildParsedTextSchema(parseTimeOfDay, TIME_MESSAGE),
  clockOut: buildParsedTextSchema(
    text => (text.trim() === '' ? '' : parseTimeOfDay(text)),
    TIME_MESSAGE,
  ),
  reason: reasonSchema,
});

export type CorrectionValues = z.input<typeof fieldsSchema>;
type ShiftTimes = Pick<TimeEntry, 'clockInAt' | 'clockOutAt'>;
export type Correction = ShiftTimes &
  Pick<TimeEntry, 'staffId' | 'correctionReason'>;

/** A `clockOut` earlier in the day than `clockIn` is on the next date. */
function resolveTimes(
  {date, clockIn, clockOut}: z.output<typeof fieldsSchema>,
  timeZone: string,
): ShiftTimes {
  return {
    clockInAt: convertFromLocalTime(date, clockIn, timeZone),
    clockOutAt: clockOut
      ? convertFromLocalTime(
          clockOut < clockIn ? addDays(date, 1) : date,
          clockOut,
          timeZone,
        )
      : null,
  };
}

interface CorrectionRules {
  timeZone: string;
  isClockOutRequired: boolean;
  getNow(): string;
}

function findClockOutError(
  {clockInAt, clockOutAt}: ShiftTimes,
  isOvernight: boolean,
  {isClockOutRequired, getNow}: CorrectionRules,
): string | null {
  if (clockOutAt === null) {
    return isClockOutRequired ? 'Enter when the shift ended.' : null;
  }
  if (
    isOvernight &&
    calculateShiftMinutes(clockInAt, clockOutAt) > MAX_SHIFT_MINUTES
  ) {
    return 'The clock-out is before the clock-in.';
  }
  return findFutureError(clockOutAt, getNow());
}

function findFutureError(timestamp: string, now: string): string | null {
  return timestamp > now ? 'That time is in the future.' : null;
}

export function buildCorrectionSchema(rules: CorrectionRules) {
  return fieldsSchema.transform((fields, context): Correction => {
    const times = resolveTimes(fields, rules.timeZone);
    const errors = {
      clockIn: findFutureError(times.clockInAt, rules.getNow()),
      clockOut: findClockOutError(
        times,
        fields.clockOut < fields.clockIn,
        rules,
      ),
    };
    for (const [name, message] of Object.entries(errors)) {
      if (message) {
        context.addIssue({code: 'custom', path: [name], message});
      }
    }
    return {...times, staffId: fields.staffId, correctionReason: fields.reason};
  });
}

export function buildCorrectionValues(
  {staffId, clockInAt, clockOutAt}: TimeEntry,
  timeZone: string,
): CorrectionValues {
  return {
    staffId,
    date: getCalendarDate(clockInAt, timeZone),
    clockIn: formatTime(clockInAt, timeZone),
    clockOut: clockOutAt ? formatTime(clockOutAt, timeZone) : '',
    reason: '',
  };
}

/** The form has no seconds, so a time counts as edited only if its minute differs. */
function isSameMinute(first: string | null, second: string | null): boolean {
  return first === second || moment.utc(first).isSame(second, 'minute');
}

/** Applies `correction` to `latest`, except the times that the form left as they are in `original`. */
export function mergeCorrection(
  latest: TimeEntry,
  original: TimeEntry,
  correction: Correction,
): TimeEntry {
  const getSource = (field: keyof ShiftTimes) =>
    isSameMinute(correction[field], original[field]) ? latest : correction;
  const {clockInAt} = getSource('clockInAt');
  const {clockOutAt} = getSource('clockOutAt');
  const entry = {...latest, ...correction, clockInAt};
  return clockOutAt ? endTimeEntry(entry, clockOutAt) : entry;
}
