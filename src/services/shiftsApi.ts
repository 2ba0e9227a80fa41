import type {TimeEntry} from '../domain/types';
import type {ApiClient} from './ApiClient';
import type {operations} from './schema';

export function fetchTimeEntries(
  api: ApiClient,
  params: operations['listTimeEntries']['parameters']['query'],
): Promise<TimeEntry[]> {
  return api.sendRequest({url: '/time-entries', params});
}
