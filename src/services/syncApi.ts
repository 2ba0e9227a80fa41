import type {Change, Schemas} from '../domain/types';
import type {ApiClient} from './ApiClient';

export const MAX_PUSH_SIZE = 200;

export function postChanges(
  api: ApiClient,
  changes: Change[],
  signal?: AbortSignal,
): Promise<Schemas['PushResponse']> {
  return api.sendRequest({
    method: 'POST',
    url: '/sync',
    data: {changes} satisfies Schemas['PushRequest'],
    signal,
  });
}

export function fetchPullPage(
  api: ApiClient,
  cursor: string | null,
  signal?: AbortSignal,
): Promise<Schemas['PullPage']> {
  return api.sendRequest({url: '/sync', params: {since: cursor}, signal});
}
