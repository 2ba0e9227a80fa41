import {formatDateTime, formatTime, getBusinessDate} from '../domain/time';
import {selectStore} from '../features/session/selectors';
import {useAppSelector} from './redux';
import {useBusinessDate} from './useBusinessDate';

/** Returns a function that formats a timestamp in the store's time zone, with its date unless that is today. */
export function useFormatTimestamp(): (timestamp: string) => string {
  const store = useAppSelector(selectStore);
  const today = useBusinessDate();
  return timestamp =>
    getBusinessDate(timestamp, store) === today
      ? formatTime(timestamp, store.timeZone)
      : formatDateTime(timestamp, store.timeZone);
}
