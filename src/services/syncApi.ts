import type {Change, Schemas} from '../domain/types';
import type {ApiClient} from './ApiClient';
import {isRefusal} from './errors';

export const MAX_PUSH_SIZE = 200;
export const MAX_PULL_SIZE = 500;

const PUSH_URLS = {edit: '/sync', restore: '/sync/restore'};

export type ChangeKind = keyof typeof PUSH_URLS;

export interface PushOptions {
  kind?: ChangeKind;
  /** Lets a server that was restored from a backup refuse the request. */
  cursor?: string | null;
  /** Lets the response carry a page in place of the next pull. */
  isLastBatch?: boolean;
  signal?: AbortSignal;
}

export function isInvalidCursor(error: unknown): boolean {
  return isRefusal(error, 400) && error.code === 'invalid_cursor';
}

export function postChanges(
  api: ApiClient,
  changes: Change[],
  {kind = 'edit', cursor, isLastBatch, signal}: PushOptions = {},
): Promise<Schemas['PushResponse']> {
  return api.sendRequest({
    method: 'POST',
    url: PUSH_URLS[kind],
    params: {since: cursor, isLastBatch},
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
