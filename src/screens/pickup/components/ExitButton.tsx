import {useEffect, useState} from 'react';
import {IconButton} from '../../../components/Button';
import {ManagerOverrideSheet} from '../../../components/staff/ManagerOverrideSheet';
import {SECOND_MS} from '../../../domain/time';
import {pickupScreenToggled} from '../../../features/preferences/slice';
import {useAppDispatch} from '../../../hooks/redux';

/** A prompt that a customer opened must not keep covering the orders. */
const PROMPT_TIMEOUT_MS = 30 * SECOND_MS;

export function ExitButton() {
  const dispatch = useAppDispatch();
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  useEffect(() => {
    if (isPromptOpen) {
      const timeout = setTimeout(
        () => setIsPromptOpen(false),
        PROMPT_TIMEOUT_MS,
      );
      return () => clearTimeout(timeout);
    }
  }, [isPromptOpen]);

  return (
    <>
      <IconButton
        variant="plain"
        icon="lock-closed-outline"
        label="Leave the pickup screen"
        onPress={() => setIsPromptOpen(true)}
      />
      {isPromptOpen && (
        <ManagerOverrideSheet
          actionDescription="Leave the pickup screen"
          onClose={managerId =>
            managerId
              ? dispatch(pickupScreenToggled(false))
              : setIsPromptOpen(false)
          }
        />
      )}
    </>
  );
}
