import type {Schemas} from '../domain/types';
import type {ApiClient} from './ApiClient';

export function fetchRoyalties(api: ApiClient): Promise<Schemas['Royalties']> {
  return api.sendRequest({url: '/royalties'});
}
