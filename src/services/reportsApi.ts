import type {PeriodReport, SalesTrend} from '../domain/reports/types';
import type {ApiClient} from './ApiClient';
import type {operations} from './schema';

export function fetchPeriodReport(
  api: ApiClient,
  params: operations['getPeriodReport']['parameters']['query'],
): Promise<PeriodReport> {
  return api.sendRequest({url: '/reports/period', params});
}

export function fetchSalesTrend(
  api: ApiClient,
  params: operations['getSalesTrend']['parameters']['query'],
): Promise<SalesTrend> {
  return api.sendRequest({url: '/reports/trend', params});
}
