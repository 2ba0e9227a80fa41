import moment from 'moment';
import {createId} from '../../src/domain/ids';
import type {Schemas} from '../../src/domain/types';
import type {RouteHandler} from './FakeServer';

/** The store's open invitations. It mails no codes. */
export class FakeInvitations {
  openInvitations: Schemas['Invitation'][] = [];

  readonly routes: Record<string, RouteHandler> = {
    'GET /invitations': () => [200, this.openInvitations],
    'POST /invitations': ({body}) => [201, this.addInvitation(body)],
    'DELETE /invitations/:id': ({path}) => {
      this.openInvitations = this.openInvitations.filter(
        ({id}) => !path.endsWith(id),
      );
      return [204];
    },
  };

  private addInvitation({
    email,
    displayName,
    staffMemberId,
  }: Schemas['InvitationRequest']): Schemas['Invitation'] {
    const invitation = {
      id: createId(),
      email,
      displayName,
      staffMemberId,
      sentAt: moment.utc().toISOString(),
      expiresAt: moment.utc().add(7, 'days').toISOString(),
      isRedeemable: true,
    };
    this.openInvitations = [
      ...this.openInvitations.filter(other => other.email !== email),
      invitation,
    ];
    return invitation;
  }
}
