import {useDialog} from '../../components/overlays/dialogs';
import type {Schemas} from '../../domain/types';
import {
  InvitationCodeSheet,
  type VerifiedInvitation,
} from './components/InvitationCodeSheet';
import {JoinSheet} from './components/JoinSheet';
import {NewPasswordSheet} from './components/NewPasswordSheet';
import {ResetRequestSheet} from './components/ResetRequestSheet';

type Credentials = Schemas['Credentials'];

/** Redeems a mailed code. Resolves with the credentials to sign in with, unless it is cancelled. */
export type CodeFlow = (
  initialEmail: string,
) => Promise<Credentials | undefined>;

export function useCodeFlows(): Record<
  'acceptInvitation' | 'resetPassword',
  CodeFlow
> {
  const showDialog = useDialog();
  return {
    async acceptInvitation(initialEmail) {
      const invitation = await showDialog<VerifiedInvitation>(close => (
        <InvitationCodeSheet initialEmail={initialEmail} onClose={close} />
      ));
      return invitation
        ? showDialog<Credentials>(close => (
            <JoinSheet invitation={invitation} onClose={close} />
          ))
        : undefined;
    },
    async resetPassword(initialEmail) {
      const email = await showDialog<string>(close => (
        <ResetRequestSheet initialEmail={initialEmail} onClose={close} />
      ));
      return email
        ? showDialog<Credentials>(close => (
            <NewPasswordSheet email={email} onClose={close} />
          ))
        : undefined;
    },
  };
}
