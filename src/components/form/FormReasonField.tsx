import {type FieldValues, useController} from 'react-hook-form';
import {ChipGroup} from '../Chips';

import {Field} from './Field';
import type {FieldBinding} from './formFields';
import {TextField} from './TextField';

/** A typed reason, with a chip for each of `commonReasons`. */
export function FormReasonField<Values extends FieldValues, Output>({
  commonReasons,
  ...binding
}: FieldBinding<Values, Output> & {commonReasons: string[]}) {
  const {field, fieldState} = useController(binding);

  return (
    <Field label="Reason">
      <ChipGroup
        label="Common reasons"
        choices={commonReasons.map(reason => ({value: reason, label: reason}))}
        value={field.value}
        onChange={field.onChange}
      />
      <TextField
        hideLabel
        label="Reason"
        placeholder="Or type a reason"
        ref={field.ref}
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
    </Field>
  );
}
