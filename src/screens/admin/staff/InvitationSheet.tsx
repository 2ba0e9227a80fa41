import {Button} from '../../../components/Button';
import {IconTile} from '../../../components/IconTile';
import {Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {Sheet} from '../../../components/overlays/Sheet';
import {useConfirm} from '../../../components/overlays/useConfirm';
import {ValueRow} from '../../../components/ValueRow';
import {formatDateTime} from '../../../domain/time';
import type {Schemas} from '../../../domain/types';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useRuntime} from '../../../hooks/useRuntime';
import {deleteInvitation} from '../../../services/invitationsApi';
import {useSendInvitation} from './useSendInvitation';

interface InvitationSheetProps {
  invitation: Schemas['Invitation'];
  onClose(): void;
}

export function InvitationSheet({invitation, onClose}: InvitationSheetProps) {
  const {api} = useRuntime();
  const confirm = useConfirm();
  const sendInvitation = useSendInvitation();
  const {timeZone} = useAppSelector(selectStore);
  const resendAction = useAsyncAction('Invitation not sent');
  const withdrawAction = useAsyncAction('Invitation not withdrawn');

  async function resendInvitation(): Promise<void> {
    await sendInvitation(invitation);
    onClose();
  }

  async function withdrawInvitation(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Withdraw ${invitation.displayName}’s invitation?`,
      message: `The code sent to ${invitation.email} stops working.`,
      confirmLabel: 'Withdraw',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteInvitation(api, invitation.id);
      onClose();
    }
  }

  return (
    <Sheet
      title={invitation.displayName}
      subtitle={invitation.email}
      leading={<IconTile icon="mail" />}
      width="narrow"
      onClose={onClose}
      footer={
        <Row>
          <Button
            fill
            size="large"
            variant="danger"
            label="Withdraw"
            accessibilityLabel="Withdraw the invitation"
            busy={withdrawAction.isRunning}
            onPress={() => withdrawAction.runAction(withdrawInvitation)}
          />
          <Button
            fill
            size="large"
            label="Resend"
            busy={resendAction.isRunning}
            onPress={() => resendAction.runAction(resendInvitation)}
          />
        </Row>
      }>
      <ValueRow
        label="Sent"
        value={formatDateTime(invitation.sentAt, timeZone)}
      />
      {invitation.isRedeemable ? (
        <ValueRow
          label="Code works until"
          value={formatDateTime(invitation.expiresAt, timeZone)}
        />
      ) : (
        <Notice
          tone="warning"
          title="Its code no longer works"
          message="It has expired, or a wrong code was entered too often. Resend it for a new one."
        />
      )}
    </Sheet>
  );
}
