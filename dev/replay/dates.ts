import moment from 'moment';

const UNAMBIGUOUS_FORMATS = [
  'YYYY M D',
  'YYYYMMDD',
  'YYYY MMM D',
  'D MMM YYYY',
  'D MMMM YYYY',
  'MMM D YYYY',
  'MMMM D YYYY',
  'D MMM YY',
];
const DAY_FIRST_FORMATS = [...UNAMBIGUOUS_FORMATS, 'D M YYYY', 'D M YY'];
const MONTH_FIRST_FORMATS = [...UNAMBIGUOUS_FORMATS, 'M D YYYY', 'M D YY'];

const WEEKDAY_PREFIX = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/i;
const TIME_SUFFIX = /[T\s]\d{1,2}:\d{2}.*$/;
const ORDINAL_SUFFIX = /(?<=\d)(st|nd|rd|th)\b/i;
const LEADING_ZERO = /\b0(?=\d\b)/g;

interface DateCell {
  rowNumber: number;
  text: string;
}

function parseDate(text: string, formats: string[]): string | null {
  const dateParts = text
    .replace(WEEKDAY_PREFIX, '')
    .replace(TIME_SUFFIX, '')
    .replace(ORDINAL_SUFFIX, '')
    .replace(LEADING_ZERO, '')
    .replace(/\W+/g, ' ')
    .trim();
  const date = moment.utc(dateParts, formats, true);
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
}

/**
 * Returns each cell's date as YYYY-MM-DD. The whole column decides whether the day
 * or the month comes first. Throws if it does not, or if a cell holds no date.
 */
export function parseDateColumn(cells: DateCell[]): string[] {
  const candidates = cells.map(cell => ({
    ...cell,
    dayFirst: parseDate(cell.text, DAY_FIRST_FORMATS),
    monthFirst: parseDate(cell.text, MONTH_FIRST_FORMATS),
  }));
  const isDayFirst = candidates.some(cell => cell.dayFirst && !cell.monthFirst);
  const isMonthFirst = candidates.some(
    cell => cell.monthFirst && !cell.dayFirst,
  );
  return candidates.map(({rowNumber, text, dayFirst, monthFirst}) => {
    if (dayFirst !== monthFirst && isDayFirst === isMonthFirst) {
      throw new Error(
        `Row ${rowNumber}: the order of day and month in "${text}" is ambiguous. Write dates as YYYY-MM-DD.`,
      );
    }
    const date = isDayFirst ? dayFirst : monthFirst;
    if (date === null) {
      throw new Error(
        `Row ${rowNumber}: ${JSON.stringify(text)} is not a date. Write dates as YYYY-MM-DD.`,
      );
    }
    return date;
  });
}
