import type {PropsWithChildren} from 'react';
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from 'react-hook-form';
import {Button} from '../Button';
import {Notice} from '../Notice';
import {EditSheet} from '../overlays/EditSheet';
import type {SheetProps} from '../overlays/Sheet';
import {useRequestForm} from './useRequestForm';

interface RequestSheetProps<Values extends FieldValues, Output> extends Omit<
  SheetProps,
  'footer'
> {
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  failureTitle: string;
  /** Sends the request, and closes the sheet with its result. */
  onSubmit(values: Output): Promise<void>;
}

/** A form sheet whose values the server may refuse. */
export function RequestSheet<Values extends FieldValues, Output>({
  form,
  submitLabel,
  failureTitle,
  onSubmit,
  ...sheetProps
}: PropsWithChildren<RequestSheetProps<Values, Output>>) {
  const {isDirty} = useFormState({control: form.control});
  const {isRunning, refusal, submitForm} = useRequestForm(
    form,
    failureTitle,
    onSubmit,
  );
  return (
    <EditSheet
      width="narrow"
      {...sheetProps}
      isDirty={isDirty}
      footer={
        <>
          {refusal ? <Notice tone="danger" title={refusal} /> : null}
          <Button
            size="large"
            label={submitLabel}
            busy={isRunning}
            onPress={submitForm}
          />
        </>
      }
    />
  );
}
