import type {Schemas} from '../domain/types';
import type {ApiClient} from './ApiClient';
import type {operations} from './schema';

type OrderSearchParams = operations['searchOrders']['parameters']['query'];

export function fetchOrderPage(
  api: ApiClient,
  params: OrderSearchParams,
): Promise<Schemas['OrderSearchPage']> {
  return api.sendRequest({url: '/orders', params});
}
