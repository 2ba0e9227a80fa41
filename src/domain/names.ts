import {normalizeText} from './text';

const SUMMARY_NAME_COUNT = 3;

/** Ignores case, accents and spacing. */
export function findByName<Entry extends {name: string}>(
  records: Entry[],
  name: string,
): Entry | undefined {
  const normalizedName = normalizeText(name);
  return records.find(record => normalizeText(record.name) === normalizedName);
}

/** Lists the first names and counts the rest: "Plain, Sesame, Poppy and 9 more". */
export function summarizeNames(records: {name: string}[]): string {
  const names = records
    .slice(0, SUMMARY_NAME_COUNT)
    .map(({name}) => name)
    .join(', ');
  const remainingCount = records.length - SUMMARY_NAME_COUNT;
  return remainingCount > 0 ? `${names} and ${remainingCount} more` : names;
}
