/** The field components, bound to a react-hook-form form. */
import {
  type Control,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import {SelectField, type SelectFieldProps} from './SelectField';
import {SwitchRow, type SwitchRowProps} from './SwitchRow';
import {TextField, type TextFieldProps} from './TextField';

export interface FieldBinding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Unbound<Props> = Omit<Props, 'value' | 'onChange' | 'error'>;

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  dependentName,
  ...props
}: FieldBinding<Values, Output> &
  Unbound<TextFieldProps> & {
    /** Another field to validate again when this one changes. */
    dependentName?: FieldPath<Values>;
  }) {
  const {field, fieldState} = useController({
    control,
    name,
    rules: {deps: dependentName},
  });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormSelectField<
  Values extends FieldValues,
  Output,
  Value extends string | number,
>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & Unbound<SelectFieldProps<Value>>) {
  const {field, fieldState} = useController({control, name});
  return (
    <SelectField<Value>
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitchRow<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FieldBinding<Values, Output> & Unbound<SwitchRowProps>) {
  const {field} = useController({control, name});
  return <SwitchRow {...props} value={field.value} onChange={field.onChange} />;
}
