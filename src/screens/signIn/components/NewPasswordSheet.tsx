import {z} from 'zod';
import {Button} from '../../../components/Button';
import {
  FormCodeField,
  FormPasswordField,
} from '../../../components/form/credentialFields';
import {FormSwitchRow} from '../../../components/form/formFields';
import {RequestSheet} from '../../../components/form/RequestSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {IconTile} from '../../../components/IconTile';
import {showToast} from '../../../components/overlays/toasts';
import {Text} from '../../../components/Text';
import {mailedCodeSchema, newPasswordSchema} from '../../../domain/credentials';
import type {Schemas} from '../../../domain/types';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useRuntime} from '../../../hooks/useRuntime';
import {
  postPasswordReset,
  postResetCodeRequest,
} from '../../../services/authApi';

const resetSchema = z.object({
  code: mailedCodeSchema,
  password: newPasswordSchema,
  signsOutDevices: z.boolean(),
});

interface NewPasswordSheetProps {
  email: string;
  onClose(credentials?: Schemas['Credentials']): void;
}

export function NewPasswordSheet({email, onClose}: NewPasswordSheetProps) {
  const {api} = useRuntime();
  const {isRunning, runAction} = useAsyncAction('Code not sent');
  const form = useZodForm(resetSchema, {
    code: '',
    password: '',
    signsOutDevices: false,
  });

  async function resetPassword(
    values: z.output<typeof resetSchema>,
  ): Promise<void> {
    await postPasswordReset(api, {...values, email});
    showToast({tone: 'success', title: 'Password changed'});
    onClose({email, password: values.password});
  }

  async function resendCode(): Promise<void> {
    await postResetCodeRequest(api, {email});
    form.resetField('code');
    showToast({
      tone: 'success',
      title: 'New code requested',
      message: 'Only the newest code works.',
    });
  }

  return (
    <RequestSheet
      title="Check your e-mail"
      subtitle={email}
      leading={<IconTile icon="mail-unread" />}
      form={form}
      submitLabel="Change password"
      failureTitle="Password not changed"
      onSubmit={resetPassword}
      onClose={onClose}>
      <Text color="textMuted">
        If this address has an account, a code is on its way.
      </Text>
      <FormCodeField
        control={form.control}
        name="code"
        trailing={
          <Button
            variant="plain"
            label="Resend"
            accessibilityLabel="Resend the code"
            busy={isRunning}
            onPress={() => runAction(resendCode)}
          />
        }
      />
      <FormPasswordField isNewPassword control={form.control} name="password" />
      <FormSwitchRow
        control={form.control}
        name="signsOutDevices"
        label="Sign out all my devices"
        detail="If someone else knows your password. Registers stop until they are signed in again."
      />
    </RequestSheet>
  );
}
