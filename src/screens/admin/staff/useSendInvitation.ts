import {showToast} from '../../../components/overlays/toasts';
import type {Schemas} from '../../../domain/types';
import {selectCurrentStaff} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useRuntime} from '../../../hooks/useRuntime';
import {postInvitation} from '../../../services/invitationsApi';

type Invitee = Omit<Schemas['InvitationRequest'], 'invitedById'>;

/** Returns a function that sends or resends an invitation in the current manager's name. */
export function useSendInvitation(): (invitee: Invitee) => Promise<void> {
  const {api} = useRuntime();
  const invitedById = useAppSelector(state => selectCurrentStaff(state).id);
  return async ({email, displayName, staffMemberId}) => {
    await postInvitation(api, {email, displayName, staffMemberId, invitedById});
    showToast({tone: 'success', title: 'Invitation sent', message: email});
  };
}
