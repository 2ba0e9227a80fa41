import type {Schemas} from '../domain/types';
import type {ApiClient} from './ApiClient';

export function fetchBakeReport(
  api: ApiClient,
): Promise<Schemas['BakeReport']> {
  return api.sendRequest({url: '/bake-report'});
}
