import type {Schemas} from '../domain/types';
import type {ApiClient} from './ApiClient';

export function fetchInvitations(
  api: ApiClient,
): Promise<Schemas['Invitation'][]> {
  return api.sendRequest({url: '/invitations'});
}

/** Replaces the store's earlier invitation to the same address or staff member. */
export function postInvitation(
  api: ApiClient,
  data: Schemas['InvitationRequest'],
): Promise<Schemas['Invitation']> {
  return api.sendRequest({method: 'POST', url: '/invitations', data});
}

export function deleteInvitation(api: ApiClient, id: string): Promise<void> {
  return api.sendRequest({method: 'DELETE', url: `/invitations/${id}`});
}
