import {type FieldValues, useController} from 'react-hook-form';
import {Chip} from '../Chips';
import {Row} from '../layout';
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
      <Row wrap gap="sm" role="radiogroup" aria-label="Common reasons">
        {commonReasons.map(reason => (
          <Chip
            key={reason}
            label={reason}
            selected={reason === field.value}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </Row>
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
