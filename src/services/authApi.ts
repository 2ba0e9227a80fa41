import type {Schemas} from '../domain/types';
import type {ApiClient} from './ApiClient';

export function postSignIn(
  api: ApiClient,
  credentials: Schemas['Credentials'],
): Promise<Schemas['SignInResult']> {
  return api.sendPublicRequest({
    method: 'POST',
    url: '/auth/sign-in',
    data: credentials,
  });
}

export function postSignOut(api: ApiClient): Promise<void> {
  return api.sendRequest({
    method: 'POST',
    url: '/auth/sign-out',
    timeout: 3000,
  });
}
