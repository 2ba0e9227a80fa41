import type {Change, Schemas} from '../domain/types';
import type {ApiClient} from './ApiClient';

export const MAX_PUSH_SIZE = 200;
export const MAX_PULL_SIZE = 500;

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
  limit: number,
  signal?: AbortSignal,
): Promise<Schemas['PullPage']> {
  return api.sendRequest({
    url: '/sync',
    params: {since: cursor, limit},
    signal,
  });
}
