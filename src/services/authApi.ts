import type {Schemas} from '../domain/types';
import type {ApiClient} from './ApiClient';

function postPublicRequest<Body>(
  api: ApiClient,
  url: string,
  data: unknown,
): Promise<Body> {
  return api.sendPublicRequest({method: 'POST', url, data});
}

export function postSignIn(
  api: ApiClient,
  credentials: Schemas['Credentials'],
): Promise<Schemas['SignInResponse']> {
  return postPublicRequest(api, '/auth/sign-in', credentials);
}

export function postSignOut(api: ApiClient): Promise<void> {
  return api.sendRequest({
    method: 'POST',
    url: '/auth/sign-out',
    timeout: 3000,
  });
}

/** Checks an invitation's code without redeeming it. */
export function postInvitationPreview(
  api: ApiClient,
  mailedCode: Schemas['MailedCode'],
): Promise<Schemas['InvitationPreview']> {
  return postPublicRequest(api, '/auth/invitation/preview', mailedCode);
}

export function postInvitationAcceptance(
  api: ApiClient,
  acceptance: Schemas['InvitationAcceptance'],
): Promise<void> {
  return postPublicRequest(api, '/auth/invitation/accept', acceptance);
}

export function postResetCodeRequest(
  api: ApiClient,
  address: Schemas['Address'],
): Promise<void> {
  return postPublicRequest(api, '/auth/password/code', address);
}

export function postPasswordReset(
  api: ApiClient,
  reset: Schemas['PasswordReset'],
): Promise<void> {
  return postPublicRequest(api, '/auth/password/reset', reset);
}

/** Rejects unless `data` has the password of the manager's own account. */
export function postManagerPassword(
  api: ApiClient,
  staffId: string,
  data: Schemas['Password'],
): Promise<void> {
  return api.sendRequest({
    method: 'POST',
    url: `/staff/${staffId}/confirm-password`,
    data,
  });
}

export function postGrantRequest(
  api: ApiClient,
  data: Schemas['Password'],
): Promise<Schemas['Grant']> {
  return api.sendRequest({method: 'POST', url: '/account/grant', data});
}
