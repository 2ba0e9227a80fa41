import {useEffect, useState} from 'react';
import {addDays} from '../../domain/time';
import type {ConfirmedRecord} from '../../domain/types';
import {selectIsOffline} from '../../features/syncStatus/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {useRuntime} from '../../hooks/useRuntime';
import {describeError} from '../../services/errors';
import {fetchOrderPage} from '../../services/ordersApi';

const DEBOUNCE_MS = 300;

type ConfirmedOrder = Extract<ConfirmedRecord, {type: 'order'}>;

interface SearchState {
  records: ConfirmedOrder[];
  status: 'loading' | 'offline' | 'failed' | 'hasMore' | 'complete';
  errorMessage?: string;
}

export interface OlderOrders extends SearchState {
  loadNextPage(): void;
}

/**
 * Pages through the server's matches from before yesterday, which the device does not
 * keep. The pages belong to one `query`, so the caller must be keyed by it.
 */
export function useOlderOrders(query: string): OlderOrders {
  const {api} = useRuntime();
  const isOffline = useAppSelector(selectIsOffline);
  const yesterday = addDays(useBusinessDate(), -1);
  const [state, setState] = useState<SearchState>({
    records: [],
    status: 'loading',
  });
  const {records, status} = state;

  useEffect(() => {
    if (status !== 'loading' || isOffline) {
      return;
    }
    let isCurrent = true;
    const timeout = setTimeout(async () => {
      const lastOrder = records.at(-1)?.record;
      const nextState = await fetchOrderPage(api, {
        query,
        afterDate: lastOrder?.businessDate ?? yesterday,
        afterNumber: lastOrder?.number ?? 0,
      }).then<SearchState, SearchState>(
        page => ({
          records: [
            ...records,
            ...page.records.filter(record => record.type === 'order'),
          ],
          status: page.hasMore ? 'hasMore' : 'complete',
        }),
        error => ({
          records,
          status: 'failed',
          errorMessage: describeError(error),
        }),
      );
      if (isCurrent) {
        setState(nextState);
      }
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeout);
    };
  }, [api, isOffline, query, records, status, yesterday]);

  return {
    ...state,
    status: isOffline && status !== 'complete' ? 'offline' : status,
    loadNextPage: () => setState({records, status: 'loading'}),
  };
}
