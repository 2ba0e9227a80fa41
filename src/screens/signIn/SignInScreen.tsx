import {useState} from 'react';
import {z} from 'zod';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {
  FormEmailField,
  FormPasswordField,
} from '../../components/form/credentialFields';
import {FormTextField} from '../../components/form/formFields';
import {useZodForm} from '../../components/form/useZodForm';
import {Column} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {WelcomeScreen} from '../../components/WelcomeScreen';
import {buildEmailSchema, passwordSchema} from '../../domain/credentials';
import {parseServerUrl} from '../../domain/serverUrl';
import {buildParsedTextSchema} from '../../domain/validation';
import {useAppSelector} from '../../hooks/redux';
import {useRuntime} from '../../hooks/useRuntime';
import {type CodeFlow, useCodeFlows} from './useCodeFlows';
import {useSignIn} from './useSignIn';

const signInSchema = z.object({
  email: buildEmailSchema(),
  password: passwordSchema,
  serverUrl: buildParsedTextSchema(
    parseServerUrl,
    'Enter the address that your chain gave you, such as pos.example.com.',
  ),
});

export function SignInScreen() {
  const {api, platform} = useRuntime();
  const {lastEmail, lastServerUrl} = useAppSelector(state => state.preferences);
  const initialServerUrl = lastServerUrl ?? platform.defaultServerUrl;
  const form = useZodForm(signInSchema, {
    email: lastEmail ?? '',
    password: '',
    serverUrl: initialServerUrl,
  });
  const [isEditingServer, setIsEditingServer] = useState(
    parseServerUrl(initialServerUrl) === null,
  );
  const {isRunning, refusal, startSignIn} = useSignIn();
  const {acceptInvitation, resetPassword} = useCodeFlows();

  const submitForm = form.handleSubmit(({serverUrl, ...credentials}) =>
    startSignIn(serverUrl, credentials),
  );

  async function signInAfter(runFlow: CodeFlow): Promise<void> {
    const serverUrl = parseServerUrl(form.getValues('serverUrl'));
    await form.trigger('serverUrl', {shouldFocus: true});
    if (serverUrl === null) {
      return;
    }
    api.serverUrl = serverUrl;
    const credentials = await runFlow(form.getValues('email'));
    if (credentials) {
      // The code is now redeemed, so a failed sign-in is retried from the form.
      form.reset({
        email: credentials.email,
        password: credentials.password,
        serverUrl,
      });
      await startSignIn(serverUrl, credentials);
    }
  }

  return (
    <WelcomeScreen
      title="Welcome to Poppyseed"
      subtitle="Sign in once to connect this device.">
      <Card padding="xl" gap="lg">
        {refusal ? <Notice tone="danger" title={refusal} /> : null}
        <FormEmailField
          control={form.control}
          name="email"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormPasswordField
          control={form.control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
        {isEditingServer && (
          <FormTextField
            control={form.control}
            name="serverUrl"
            label="Server address"
            placeholder="pos.example.com"
            inputMode="url"
            returnKeyType="go"
            onSubmitEditing={() => submitForm()}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <Column gap="xs">
          <Button
            size="large"
            label="Sign in"
            busy={isRunning}
            onPress={submitForm}
          />
          <Button
            variant="plain"
            label="Forgot your password?"
            disabled={isRunning}
            onPress={() => signInAfter(resetPassword)}
          />
        </Column>
      </Card>
      <Column gap="xs">
        <Button
          variant="tinted"
          icon="mail-open-outline"
          label="I have an invitation"
          disabled={isRunning}
          onPress={() => signInAfter(acceptInvitation)}
        />
        {!isEditingServer && (
          <Button
            variant="plain"
            icon="server-outline"
            label={initialServerUrl}
            accessibilityLabel="Change server address"
            onPress={() => setIsEditingServer(true)}
          />
        )}
      </Column>
    </WelcomeScreen>
  );
}
