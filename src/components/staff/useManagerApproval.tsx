import {
  selectCurrentStaff,
  selectIsManagerUnlocked,
} from '../../features/staff/selectors';
import {useGetState} from '../../hooks/redux';
import {useDialog} from '../overlays/dialogs';
import {ManagerOverrideSheet} from './ManagerOverrideSheet';

/**
 * Returns a function that gets a manager's approval for one action. It resolves with
 * the manager's id, at once if the current user is one, or with undefined if cancelled.
 */
export function useManagerApproval(): (
  actionDescription: string,
) => Promise<string | undefined> {
  const getState = useGetState();
  const showDialog = useDialog();
  return async actionDescription =>
    selectIsManagerUnlocked(getState())
      ? selectCurrentStaff(getState()).id
      : showDialog<string>(close => (
          <ManagerOverrideSheet
            actionDescription={actionDescription}
            onClose={close}
          />
        ));
}
