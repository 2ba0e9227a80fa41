import type {Control, FieldPath} from 'react-hook-form';
import {FormTextField} from '../../components/form/formFields';

interface NameFieldProps<Values extends {name: string}, Output> {
  control: Control<Values, unknown, Output>;
  /** Focuses the field when the form opens. */
  isNew: boolean;
}

export function NameField<Values extends {name: string}, Output>({
  control,
  isNew,
}: NameFieldProps<Values, Output>) {
  return (
    <FormTextField
      control={control}
      name={'name' as FieldPath<Values>}
      label="Name"
      autoComplete="off"
      autoFocus={isNew}
    />
  );
}
