import {useEffect, useRef} from 'react';
import {IconButton} from '../../../components/Button';
import {IconTile} from '../../../components/IconTile';
import {Column} from '../../../components/layout';
import {LIST_ROW_HEIGHT, ListGroup, ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {useDialog} from '../../../components/overlays/dialogs';
import {Skeleton} from '../../../components/Skeleton';
import {joinDetails} from '../../../domain/text';
import type {Schemas} from '../../../domain/types';
import {selectAllStaff} from '../../../features/staff/selectors';
import {selectIsOffline} from '../../../features/syncStatus/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {type ServerData, useServerData} from '../../../hooks/useServerData';
import {fetchInvitations} from '../../../services/invitationsApi';
import {InvitationSheet} from './InvitationSheet';
import {InviteManagerSheet} from './InviteManagerSheet';

/** Reloads when the staff changes, as it does when an invitation is accepted. */
function useInvitations(): ServerData<Schemas['Invitation'][]> {
  const invitations = useServerData(fetchInvitations);
  const {reload} = invitations;
  const staff = useAppSelector(selectAllStaff);
  const initialStaff = useRef(staff);
  useEffect(() => {
    if (staff !== initialStaff.current) {
      reload();
    }
  }, [staff, reload]);
  return invitations;
}

export function InvitationsGroup() {
  const showDialog = useDialog();
  const isOffline = useAppSelector(selectIsOffline);
  const invitations = useInvitations();

  async function openSheet(invitation?: Schemas['Invitation']): Promise<void> {
    await showDialog(close =>
      invitation ? (
        <InvitationSheet invitation={invitation} onClose={close} />
      ) : (
        <InviteManagerSheet onClose={close} />
      ),
    );
    invitations.reload();
  }

  return (
    <>
      <ListGroup title="Invitations">
        <ListRow
          leading={<IconTile icon="person-add" />}
          title="Invite a manager"
          detail={
            isOffline
              ? 'Invitations need a connection'
              : 'They get their own account to sign devices in'
          }
          disabled={isOffline}
          onPress={openSheet}
        />
        {invitations.data?.map(invitation => (
          <ListRow
            key={invitation.id}
            leading={
              <IconTile
                icon="mail"
                tone={invitation.isRedeemable ? 'neutral' : 'warning'}
              />
            }
            title={invitation.email}
            detail={joinDetails(
              invitation.displayName,
              invitation.isRedeemable ? 'not accepted yet' : 'needs a new code',
            )}
            disabled={isOffline}
            onPress={() => openSheet(invitation)}
          />
        ))}
      </ListGroup>
      {invitations.status === 'loading' && (
        <Column accessible role="progressbar" aria-label="Loading invitations">
          <Skeleton height={LIST_ROW_HEIGHT} />
        </Column>
      )}
      {invitations.status === 'failed' && (
        <Notice
          tone="danger"
          title="Couldn’t load invitations"
          message={invitations.errorMessage}
          action={
            <IconButton
              icon="refresh"
              label="Try again"
              onPress={invitations.reload}
            />
          }
        />
      )}
    </>
  );
}
