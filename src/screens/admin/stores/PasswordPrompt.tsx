import {z} from 'zod';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {FormPasswordField} from '../../../components/form/credentialFields';
import {useRequestForm} from '../../../components/form/useRequestForm';
import {useZodForm} from '../../../components/form/useZodForm';
import {IconTile} from '../../../components/IconTile';
import {Column} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {passwordSchema} from '../../../domain/credentials';
import {useRuntime} from '../../../hooks/useRuntime';
import {postGrantRequest} from '../../../services/authApi';

const promptSchema = z.object({password: passwordSchema});

interface PasswordPromptProps {
  isOffline: boolean;
  onGranted(grant: string): void;
}

export function PasswordPrompt({isOffline, onGranted}: PasswordPromptProps) {
  const {api} = useRuntime();
  const form = useZodForm(promptSchema, {password: ''});
  const {isRunning, refusal, submitForm} = useRequestForm(
    form,
    'Could not check the password',
    async values => {
      const {grant} = await postGrantRequest(api, values);
      onGranted(grant);
    },
  );

  if (isOffline) {
    return (
      <EmptyState
        picture={
          <IconTile icon="cloud-offline-outline" tone="warning" size={72} />
        }
        title="You’re offline"
        message="Adding and comparing stores needs a connection."
      />
    );
  }
  return (
    <EmptyState
      picture={<IconTile icon="lock-closed-outline" size={72} />}
      title="Compare your stores"
      message="This device sees only its own store until you enter the account’s password.">
      <Column gap="md">
        {refusal ? <Notice tone="danger" title={refusal} /> : null}
        <FormPasswordField
          control={form.control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Button
          size="large"
          label="Show my stores"
          busy={isRunning}
          onPress={submitForm}
        />
      </Column>
    </EmptyState>
  );
}
