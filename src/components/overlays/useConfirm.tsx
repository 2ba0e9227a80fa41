import {useCallback} from 'react';
import {Button} from '../Button';
import {Row} from '../layout';
import {Text} from '../Text';
import {useDialog} from './dialogs';
import {Sheet} from './Sheet';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const DISCARD_EDITS: Confirmation = {
  title: 'Discard your changes?',
  message: 'What you entered here has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Returns a function that asks a question and resolves with whether the user confirmed. */
export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const showDialog = useDialog();
  return useCallback(
    async ({
      title,
      message,
      confirmLabel,
      cancelLabel = 'Cancel',
      isDestructive,
    }) => {
      const isConfirmed = await showDialog<boolean>(close => (
        <Sheet
          title={title}
          width="narrow"
          onClose={() => close()}
          footer={
            <Row>
              <Button
                fill
                size="large"
                variant="secondary"
                label={cancelLabel}
                onPress={() => close()}
              />
              <Button
                fill
                size="large"
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => close(true)}
              />
            </Row>
          }>
          <Text color="textMuted">{message}</Text>
        </Sheet>
      ));
      return isConfirmed ?? false;
    },
    [showDialog],
  );
}
