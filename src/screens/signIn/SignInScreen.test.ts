import {screen} from '@testing-library/react-native';
import {MemoryPlatform} from '../../../dev/headless/MemoryPlatform';
import {createPlatform, createServerWithStore} from '../../../test/devices';
import {buildRefusal} from '../../../test/fakeServer/FakeServer';
import {
  launchApp,
  launchSignedInApp,
  restartApp,
} from '../../../test/renderApp';
import {queryLockScreen, submitSignIn} from '../../../test/sessionActions';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  setOnline,
} from '../../../test/userActions';

async function launchSignedOutApp() {
  const server = createServerWithStore();
  const sendRequest = jest.fn(server.httpAdapter);
  const platform = new MemoryPlatform('https://pos.example.test', {
    httpAdapter: sendRequest,
    openSocket: server.openSocket,
  });
  await launchApp(platform);
  return {platform, sendRequest};
}

test('an account with a store signs in to the lock screen', async () => {
  await launchSignedOutApp();

  await submitSignIn({email: ' Dana@example.test '});

  expect(queryLockScreen()).toBeOnTheScreen();
});

test.each([
  [{email: ''}, 'Enter your e-mail address.'],
  [{email: 'dana@'}, 'Enter the whole address, such as name@example.com.'],
  [{password: ''}, 'Enter your password.'],
])('%j shows %j and sends no request', async (credentials, expected) => {
  const {sendRequest} = await launchSignedOutApp();

  await submitSignIn(credentials);

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(sendRequest).not.toHaveBeenCalled();
});

test('shows the message of a refusal as is', async () => {
  const server = createServerWithStore();
  server.routes['POST /auth/sign-in'] = () =>
    buildRefusal(401, 'Ask head office <today>.');
  await launchApp(createPlatform(server));

  await submitSignIn();

  expect(screen.getByText('Ask head office <today>.')).toBeOnTheScreen();
});

test('an unreachable server gives a toast and keeps the input', async () => {
  const {platform} = await launchSignedOutApp();
  await setOnline(platform, false);

  await submitSignIn();

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Could not sign inThe server can’t be reached/,
  );
  expect(screen.getByDisplayValue('correct-password')).toBeOnTheScreen();
});

test('signs in at the edited server address', async () => {
  const {sendRequest} = await launchSignedOutApp();
  await pressButton('Change server address');
  await fillField('Server address', 'Other.example.test/');

  await submitSignIn();

  expect(sendRequest.mock.calls[0][0].baseURL).toBe(
    'https://other.example.test',
  );
});

test('refuses a malformed server address at the field', async () => {
  await launchSignedOutApp();
  await pressButton('Change server address');
  await fillField('Server address', 'my server');

  await submitSignIn();

  expect(
    screen.getByText(/^Enter the address that your chain gave you/),
  ).toBeOnTheScreen();
});

test('a revoked device returns to sign-in with the reason', async () => {
  const {server, platform} = await launchSignedInApp();
  server.revokeDevices();

  await restartApp(platform);

  expect(
    screen.getByText('This device has been signed out. Sign in again.'),
  ).toBeOnTheScreen();
  expect(getButton('Sign in')).toBeEnabled();
});

test('signing in again waits for the new device’s record', async () => {
  const {server, platform} = await launchSignedInApp({role: null});
  server.revokeDevices();
  await restartApp(platform);
  server.routes['GET /sync'] = jest
    .fn(server.routes['GET /sync'])
    .mockReturnValueOnce(
      new Promise(resolve => setTimeout(() => resolve([503]), 1000)),
    );

  await submitSignIn();
  expect(queryLockScreen()).toBeNull();

  await advanceTime(30_000);
  expect(screen.getByText('Court Street · Device 2')).toBeOnTheScreen();
});
