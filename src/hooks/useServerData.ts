import {useCallback, useEffect, useState} from 'react';
import {selectIsOffline} from '../features/syncStatus/selectors';
import type {ApiClient} from '../services/ApiClient';
import {describeError} from '../services/errors';
import {useAppSelector} from './redux';
import {useRuntime} from './useRuntime';

export type FetchData<Data> = (api: ApiClient) => Promise<Data>;

type RequestState<Data> =
  | {status: 'loading' | 'offline'; data?: undefined}
  | {status: 'failed'; data?: undefined; errorMessage: string}
  | {status: 'loaded'; data: Data};

export type ServerData<Data> = RequestState<Data> & {
  /** Repeats the request. Loaded data stays until the response arrives. */
  reload(): void;
};

/**
 * Calls `fetchData` on mount, whenever it changes and when the device comes back online, so it
 * must be a module's function or memoized. Null sends no request. Loaded data stays while offline.
 */
export function useServerData<Data>(
  fetchData: FetchData<Data> | null,
): ServerData<Data> {
  const {api} = useRuntime();
  const isOffline = useAppSelector(selectIsOffline);
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState<{
    fetchData: FetchData<Data>;
    state: RequestState<Data>;
  }>();

  useEffect(() => {
    if (!fetchData || isOffline) {
      return;
    }
    let isCurrent = true;
    fetchData(api)
      .then<RequestState<Data>, RequestState<Data>>(
        data => ({status: 'loaded', data}),
        error => ({status: 'failed', errorMessage: describeError(error)}),
      )
      .then(state => isCurrent && setResult({fetchData, state}));
    return () => {
      isCurrent = false;
    };
  }, [api, fetchData, isOffline, reloadCount]);

  const reload = useCallback(() => {
    setResult(current =>
      current?.state.status === 'loaded' ? current : undefined,
    );
    setReloadCount(count => count + 1);
  }, []);

  const state: RequestState<Data> =
    result?.fetchData === fetchData ? result.state : {status: 'loading'};
  return isOffline && state.status !== 'loaded'
    ? {status: 'offline', reload}
    : {...state, reload};
}
