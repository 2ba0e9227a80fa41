import {useState} from 'react';
import {z} from 'zod';
import {Button, IconButton} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/form/formFields';
import {useZodForm} from '../../components/form/useZodForm';
import {Notice} from '../../components/Notice';
import {WelcomeScreen} from '../../components/WelcomeScreen';
import {parseServerUrl} from '../../domain/serverUrl';
import {buildParsedTextSchema} from '../../domain/validation';
import {signIn} from '../../features/session/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useRuntime} from '../../hooks/useRuntime';
import {RefusalError} from '../../services/errors';

const signInSchema = z.object({
  email: z
    .string()
    .trim()
    .min(1, 'Enter your e-mail address.')
    .pipe(z.email('Enter the whole address, such as name@example.com.')),
  password: z.string().min(1, 'Enter your password.'),
  serverUrl: buildParsedTextSchema(
    parseServerUrl,
    'Enter the address that your chain gave you, such as pos.example.com.',
  ),
});

export function SignInScreen() {
  const dispatch = useAppDispatch();
  const {defaultServerUrl} = useRuntime().platform;
  const {lastEmail, lastServerUrl} = useAppSelector(state => state.preferences);
  const endReason = useAppSelector(state => state.session.endReason);
  const initialServerUrl = lastServerUrl ?? defaultServerUrl;
  const form = useZodForm(signInSchema, {
    email: lastEmail ?? '',
    password: '',
    serverUrl: initialServerUrl,
  });
  const [refusal, setRefusal] = useState(endReason);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const [isEditingServer, setIsEditingServer] = useState(
    parseServerUrl(initialServerUrl) === null,
  );
  const {isRunning, runAction} = useAsyncAction('Could not sign in');

  const submitForm = form.handleSubmit(async ({serverUrl, ...credentials}) => {
    setRefusal(null);
    try {
      await dispatch(signIn(serverUrl, credentials));
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        throw error;
      }
      setRefusal(error.message);
    }
  });

  return (
    <WelcomeScreen
      title="Welcome to Poppyseed"
      subtitle="Sign in once to connect this device.">
      <Card padding="xl" gap="lg">
        {refusal ? <Notice tone="danger" title={refusal} /> : null}
        <FormTextField
          control={form.control}
          name="email"
          label="E-mail"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          secureTextEntry={!isPasswordVisible}
          autoComplete="current-password"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => runAction(submitForm)}
          trailing={
            <IconButton
              variant="plain"
              icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
              label={isPasswordVisible ? 'Hide password' : 'Show password'}
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        {isEditingServer && (
          <FormTextField
            control={form.control}
            name="serverUrl"
            label="Server address"
            placeholder="pos.example.com"
            inputMode="url"
            returnKeyType="go"
            onSubmitEditing={() => runAction(submitForm)}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <Button
          size="large"
          label="Sign in"
          busy={isRunning}
          onPress={() => runAction(submitForm)}
        />
      </Card>
      {!isEditingServer && (
        <Button
          variant="plain"
          icon="server-outline"
          label={initialServerUrl}
          accessibilityLabel="Change server address"
          onPress={() => setIsEditingServer(true)}
        />
      )}
    </WelcomeScreen>
  );
}
