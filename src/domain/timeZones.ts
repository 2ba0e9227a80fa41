import moment from 'moment-timezone';
import {sortBy} from './collections';
import {joinDetails} from './text';

/** The names that people search for where the IANA name's city is not theirs. */
const COMMON_NAMES: Partial<Record<string, string>> = {
  'America/Halifax': 'Atlantic Time',
  'America/New_York': 'Eastern Time',
  'America/Toronto': 'Eastern Time',
  'America/Chicago': 'Central Time',
  'America/Winnipeg': 'Central Time',
  'America/Denver': 'Mountain Time',
  'America/Edmonton': 'Mountain Time',
  'America/Phoenix': 'Arizona',
  'America/Los_Angeles': 'Pacific Time',
  'America/Vancouver': 'Pacific Time',
  'America/Anchorage': 'Alaska',
  'Pacific/Honolulu': 'Hawaii',
};

/** Formats "America/New_York" as "New York (Eastern Time)" and "Asia/Tokyo" as "Tokyo". */
export function formatTimeZone(timeZone: string): string {
  const city = timeZone.replace(/.*\//, '').replaceAll('_', ' ');
  const commonName = COMMON_NAMES[timeZone];
  return commonName ? `${city} (${commonName})` : city;
}

export function formatTimeZoneRegion(timeZone: string): string {
  return joinDetails(...timeZone.replaceAll('_', ' ').split('/').slice(0, -1));
}

/** Lists `currentTimeZone` and each country's zones, by city. This omits aliases such as "US/Eastern". */
export function listTimeZones(currentTimeZone: string): string[] {
  const timeZones = moment.tz
    .countries()
    .flatMap(country => moment.tz.zonesForCountry(country));
  return sortBy([...new Set([currentTimeZone, ...timeZones])], formatTimeZone);
}
