import {Button} from '../../../components/Button';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {useDialog} from '../../../components/overlays/dialogs';
import {Screen} from '../../../components/Screen';
import {StaffAvatar} from '../../../components/staff/StaffAvatar';
import {ROLE_LABELS} from '../../../domain/staff';
import {formatCount, joinDetails} from '../../../domain/text';
import type {StaffMember} from '../../../domain/types';
import {
  selectActiveStaff,
  selectAllStaff,
} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import type {AdminPageProps} from '../AdminPageProps';
import {InvitationsGroup} from './InvitationsGroup';
import {StaffMemberSheet} from './StaffMemberSheet';

export function StaffPage({onBack}: AdminPageProps) {
  const showDialog = useDialog();
  const activeStaff = useAppSelector(selectActiveStaff);
  const inactiveStaff = useAppSelector(selectAllStaff).filter(
    member => !member.active,
  );

  function openEditor(member?: StaffMember): void {
    showDialog(close => <StaffMemberSheet member={member} onClose={close} />);
  }

  const renderMember = (member: StaffMember) => (
    <ListRow
      key={member.id}
      leading={<StaffAvatar member={member} />}
      title={member.displayName}
      detail={joinDetails(
        ROLE_LABELS[member.role],
        member.authUserId && 'has an account',
      )}
      onPress={() => openEditor(member)}
    />
  );

  return (
    <Screen
      scroll
      title="Staff"
      subtitle={formatCount(activeStaff.length, 'person', 'people')}
      onBack={onBack}
      mainAction={
        <Button
          size="large"
          icon="add"
          label="Add staff member"
          onPress={openEditor}
        />
      }>
      <ListGroup>{activeStaff.map(renderMember)}</ListGroup>
      {activeStaff.length === 1 && (
        <Notice
          tone="primary"
          title="Add your team"
          message="Each person gets their own PIN, and sees only the screens that their role needs."
        />
      )}
      <InvitationsGroup />
      {inactiveStaff.length > 0 && (
        <ListGroup title="No longer active">
          {inactiveStaff.map(renderMember)}
        </ListGroup>
      )}
    </Screen>
  );
}
