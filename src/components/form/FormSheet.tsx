import type {PropsWithChildren} from 'react';
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {Button, type ButtonVariant} from '../Button';
import {EditSheet} from '../overlays/EditSheet';
import type {SheetProps} from '../overlays/Sheet';
import {type Confirmation, useConfirm} from '../overlays/useConfirm';
import {Text} from '../Text';

interface FormSheetProps<Values extends FieldValues, Output> extends Omit<
  SheetProps,
  'footer'
> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  /** Blocks submission while a field's value is pending, as during an upload. */
  isBusy?: boolean;
  /** Whether closing would drop edits that `form` does not hold. */
  hasOtherEdits?: boolean;
  /** Returns the question to confirm before `values` are submitted, or null if there is none. */
  getConfirmation?(values: Output): Confirmation | null;
  /** The sheet closes when this resolves. If it rejects, a toast says why and the edits stay. */
  onSubmit(values: Output): Promise<unknown> | void;
}

/** A sheet with a submit button, which asks before it drops edits. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  submitLabel = 'Save',
  submitVariant,
  isBusy,
  hasOtherEdits = false,
  getConfirmation,
  onSubmit,
  onClose,
  ...sheetProps
}: PropsWithChildren<FormSheetProps<Values, Output>>) {
  const {isDirty, errors} = useFormState({control: form.control});
  const {isRunning, runAction} = useAsyncAction('Not saved');
  const confirm = useConfirm();

  const submitForm = form.handleSubmit(async values => {
    const confirmation = getConfirmation?.(values);
    if (!confirmation || (await confirm(confirmation))) {
      await onSubmit(values);
      onClose();
    }
  });

  return (
    <EditSheet
      {...sheetProps}
      isDirty={isDirty || hasOtherEdits}
      onClose={onClose}
      footer={
        <>
          {Object.keys(errors).length > 0 && (
            <Text variant="caption" color="dangerText" align="center">
              Check the fields marked above.
            </Text>
          )}
          <Button
            size="large"
            variant={submitVariant}
            label={submitLabel}
            busy={isRunning || isBusy}
            onPress={() => runAction(submitForm)}
          />
        </>
      }
    />
  );
}
