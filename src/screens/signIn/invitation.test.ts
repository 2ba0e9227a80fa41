import {screen} from '@testing-library/react-native';
import {MemoryPlatform} from '../../../dev/headless/MemoryPlatform';
import {createPlatform, createServerWithStore} from '../../../test/devices';
import {
  buildRefusal,
  CREDENTIALS,
  FakeServer,
} from '../../../test/fakeServer/FakeServer';
import {mockRoute} from '../../../test/fakeServer/mockRoute';
import {launchApp} from '../../../test/renderApp';
import {queryLockScreen} from '../../../test/sessionActions';
import {fillField, pressButton, setOnline} from '../../../test/userActions';
import {verifyPin} from '../../domain/pin';
import type {Schemas} from '../../domain/types';

async function enterCode(
  server: FakeServer,
  preview: Partial<Schemas['InvitationPreview']> = {},
) {
  const previewInvitation = mockRoute(server, 'POST /auth/invitation/preview', [
    200,
    {
      storeId: null,
      storeName: null,
      hasAccount: false,
      needsPin: false,
      ...preview,
    },
  ]);
  const acceptInvitation = mockRoute(
    server,
    'POST /auth/invitation/accept',
    [204],
  );
  const platform = createPlatform(server);
  await launchApp(platform, 'phone');
  await pressButton('I have an invitation');
  await fillField('Your e-mail', CREDENTIALS.email);
  await fillField('Code', 'k7m2 9xq4');
  return {platform, previewInvitation, acceptInvitation};
}

async function acceptWithPassword(password = CREDENTIALS.password) {
  await pressButton('Continue');
  await fillField('New password', password);
  await pressButton('Accept invitation');
}

test('a franchisee chooses a password and reaches store setup', async () => {
  const {acceptInvitation} = await enterCode(new FakeServer());

  await acceptWithPassword();

  expect(acceptInvitation).toHaveBeenCalledWith({
    ...CREDENTIALS,
    code: 'K7M29XQ4',
  });
  expect(screen.getByText('Set up your store')).toBeOnTheScreen();
});

test('a new manager must also choose a PIN', async () => {
  const {acceptInvitation} = await enterCode(createServerWithStore(), {
    storeName: 'Court Street',
    needsPin: true,
  });
  await acceptWithPassword();
  expect(screen.getByText('Join Court Street')).toBeOnTheScreen();
  expect(screen.getByText('Use 4 to 6 digits.')).toBeOnTheScreen();

  await fillField('Your PIN', '0505');
  await fillField('Repeat PIN', '0505');
  await pressButton('Accept invitation');

  const {pinHash} = acceptInvitation.mock.calls[0][0] as {pinHash: string};
  expect(verifyPin('0505', pinHash)).toBe(true);
  expect(queryLockScreen()).toBeOnTheScreen();
});

test('an existing account is asked for its current password', async () => {
  const {acceptInvitation} = await enterCode(createServerWithStore(), {
    hasAccount: true,
  });
  acceptInvitation.mockReturnValue(
    buildRefusal(403, 'That password is not right.', 'wrong_password'),
  );
  await pressButton('Continue');

  await fillField('Your password', 'short');
  await pressButton('Accept invitation');

  expect(screen.getByText(/^You already have an account/)).toBeOnTheScreen();
  expect(screen.getByText('That password is not right.')).toBeOnTheScreen();
});

test('a short new password sends no request', async () => {
  const {acceptInvitation} = await enterCode(new FakeServer());

  await acceptWithPassword('1234567');

  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(acceptInvitation).not.toHaveBeenCalled();
});

test.each([
  [400, 'That code is not right.', 'wrong_code'],
  [429, 'Too many attempts.', 'throttled'],
])(
  'a %d is shown, and the code can be sent again',
  async (status, message, code) => {
    const {previewInvitation} = await enterCode(new FakeServer());
    previewInvitation.mockReturnValueOnce(buildRefusal(status, message, code));

    await pressButton('Continue');
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressButton('Continue');
    expect(screen.getByText('Join Poppyseed')).toBeOnTheScreen();
  },
);

test('an invitation withdrawn between the steps says so', async () => {
  const {acceptInvitation} = await enterCode(new FakeServer());
  acceptInvitation.mockReturnValue(
    buildRefusal(400, 'That code no longer works.', 'wrong_code'),
  );

  await acceptWithPassword();

  expect(screen.getByText('That code no longer works.')).toBeOnTheScreen();
});

test('an unreachable server gives a toast and keeps the code', async () => {
  const {platform} = await enterCode(new FakeServer());
  await setOnline(platform, false);

  await pressButton('Continue');

  expect(screen.getByText('Could not check the code')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('k7m2 9xq4')).toBeOnTheScreen();
});

test('a sign-in that fails after acceptance is retried without the code', async () => {
  const server = new FakeServer();
  const signIn = jest.fn(server.routes['POST /auth/sign-in']);
  server.routes['POST /auth/sign-in'] = signIn.mockReturnValueOnce([503]);
  await enterCode(server);
  await acceptWithPassword();

  await pressButton('Sign in');

  expect(screen.getByText('Set up your store')).toBeOnTheScreen();
});

test('a missing server address is asked for first', async () => {
  await launchApp(new MemoryPlatform('', new FakeServer()));

  await pressButton('I have an invitation');

  expect(
    screen.getByText(/^Enter the address that your chain gave you/),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Your invitation')).toBeNull();
});
