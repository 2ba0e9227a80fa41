import type {Schemas} from '../domain/types';
import type {ApiClient} from './ApiClient';

export function postStore(
  api: ApiClient,
  setup: Schemas['StoreSetup'],
): Promise<Schemas['StoreSetupResult']> {
  return api.sendRequest({method: 'POST', url: '/stores', data: setup});
}

/** Idempotent by `data.store.id`. */
export function postAdditionalStore(
  api: ApiClient,
  data: Schemas['AdditionalStore'],
): Promise<Schemas['StoreSetupResult']> {
  return api.sendRequest({method: 'POST', url: '/account/stores', data});
}

export function fetchStoreSales(
  api: ApiClient,
  data: Schemas['ComparisonRequest'],
): Promise<Schemas['StoreSales'][]> {
  return api.sendRequest({method: 'POST', url: '/account/comparison', data});
}
