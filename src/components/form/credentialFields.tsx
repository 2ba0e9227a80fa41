import {useState} from 'react';
import type {FieldValues} from 'react-hook-form';
import {NEW_PASSWORD_HINT} from '../../domain/credentials';
import {IconButton} from '../Button';
import {type FieldBinding, FormTextField} from './formFields';
import type {TextFieldProps} from './TextField';

type CredentialFieldProps<Values extends FieldValues, Output> = FieldBinding<
  Values,
  Output
> &
  Partial<
    Pick<
      TextFieldProps,
      | 'label'
      | 'hint'
      | 'trailing'
      | 'autoComplete'
      | 'returnKeyType'
      | 'submitBehavior'
      | 'onSubmitEditing'
    >
  >;

export function FormEmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FormCodeField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  return (
    <FormTextField
      label="Code"
      placeholder="XXXX-XXXX"
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}

export function FormPasswordField<Values extends FieldValues, Output>({
  isNewPassword,
  ...props
}: CredentialFieldProps<Values, Output> & {isNewPassword?: boolean}) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={isNewPassword ? 'New password' : 'Your password'}
      hint={isNewPassword ? NEW_PASSWORD_HINT : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
