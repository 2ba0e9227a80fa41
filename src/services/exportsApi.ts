import type {Schemas} from '../domain/types';
import type {ApiClient} from './ApiClient';

export function postExport(
  api: ApiClient,
  request: Schemas['ExportRequest'],
): Promise<Schemas['Export']> {
  return api.sendRequest({method: 'POST', url: '/exports', data: request});
}

/** Each response for a ready export carries a newly signed link. */
export function fetchExport(
  api: ApiClient,
  exportId: string,
): Promise<Schemas['Export']> {
  return api.sendRequest({url: `/exports/${exportId}`});
}
