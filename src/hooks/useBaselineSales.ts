import {useCallback} from 'react';
import {buildBaselineQuery} from '../domain/reports/comparison';
import type {Period} from '../domain/reports/periods';
import type {SalesTrend} from '../domain/reports/types';
import {selectStore} from '../features/session/selectors';
import {selectIsOffline} from '../features/syncStatus/selectors';
import type {ApiClient} from '../services/ApiClient';
import {fetchSalesTrend} from '../services/reportsApi';
import {useAppSelector} from './redux';
import {usePolledServerData} from './usePolledServerData';
import {useRuntime} from './useRuntime';

/** Returns the sales to compare `period` with, or undefined while the server cannot give them. */
export function useBaselineSales({
  kind,
  startDate,
  endDate,
}: Period): SalesTrend | undefined {
  const {clock} = useRuntime();
  const store = useAppSelector(selectStore);
  const isOffline = useAppSelector(selectIsOffline);
  const fetchBaseline = useCallback(
    (api: ApiClient) =>
      fetchSalesTrend(
        api,
        buildBaselineQuery({kind, startDate, endDate}, clock.getNow(), store),
      ),
    [clock, endDate, kind, startDate, store],
  );
  const {data} = usePolledServerData(fetchBaseline);
  // Offline, a total "by now" would fall further behind with every minute.
  return isOffline ? undefined : data;
}
