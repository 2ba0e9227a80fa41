import type {Schemas} from '../domain/types';
import type {ApiClient} from './ApiClient';

export function postStore(
  api: ApiClient,
  setup: Schemas['StoreSetup'],
): Promise<Schemas['StoreSetupResult']> {
  return api.sendRequest({method: 'POST', url: '/stores', data: setup});
}
