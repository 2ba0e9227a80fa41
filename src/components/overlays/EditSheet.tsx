import type {PropsWithChildren} from 'react';
import {Sheet, type SheetProps} from './Sheet';
import {DISCARD_EDITS, useConfirm} from './useConfirm';

/** A sheet that asks before it closes while `isDirty`. */
export function EditSheet({
  isDirty,
  onClose,
  ...sheetProps
}: PropsWithChildren<SheetProps & {isDirty: boolean}>) {
  const confirm = useConfirm();

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirm(DISCARD_EDITS))) {
      onClose();
    }
  }

  return <Sheet {...sheetProps} onClose={requestClose} />;
}
