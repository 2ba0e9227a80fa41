import type {StaffMember} from '../../domain/types';
import {selectActiveManagers} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {Button} from '../Button';
import {useDialog} from '../overlays/dialogs';
import {PinResetSheet} from './PinResetSheet';

/** Renders nothing unless `staffId` names a manager with an account. */
export function ForgotPinButton({
  staffId,
  onPress,
}: {
  staffId: string;
  onPress(): void;
}) {
  const showDialog = useDialog();
  const manager = useAppSelector(selectActiveManagers).find(
    ({id}) => id === staffId,
  );

  function openResetSheet(member: StaffMember): void {
    onPress();
    showDialog(close => <PinResetSheet manager={member} onClose={close} />);
  }

  return manager?.authUserId ? (
    <Button
      variant="plain"
      label="Forgot your PIN?"
      onPress={() => openResetSheet(manager)}
    />
  ) : null;
}
