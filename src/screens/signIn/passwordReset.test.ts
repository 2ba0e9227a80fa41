import {screen} from '@testing-library/react-native';
import {createPlatform, createServerWithStore} from '../../../test/devices';
import {buildRefusal, CREDENTIALS} from '../../../test/fakeServer/FakeServer';
import {mockRoute} from '../../../test/fakeServer/mockRoute';
import {launchApp} from '../../../test/renderApp';
import {queryLockScreen} from '../../../test/sessionActions';
import {fillField, pressButton, pressControl} from '../../../test/userActions';

async function fillResetForm() {
  const server = createServerWithStore();
  const requestCode = mockRoute(server, 'POST /auth/password/code', [204]);
  const resetPassword = mockRoute(server, 'POST /auth/password/reset', [204]);
  await launchApp(createPlatform(server));
  await fillField('E-mail', ` ${CREDENTIALS.email} `);
  await pressButton('Forgot your password?');
  await pressButton('Send code');
  await fillField('Code', 'K7M2-9XQ4');
  await fillField('New password', CREDENTIALS.password);
  return {requestCode, resetPassword};
}

test('a reset keeps the other devices and signs this one in', async () => {
  const {resetPassword} = await fillResetForm();

  await pressButton('Change password');

  expect(resetPassword).toHaveBeenCalledWith({
    ...CREDENTIALS,
    code: 'K7M29XQ4',
    signsOutDevices: false,
  });
  expect(queryLockScreen()).toBeOnTheScreen();
});

test('a reset signs the other devices out if asked', async () => {
  const {resetPassword} = await fillResetForm();

  await pressControl('switch', 'Sign out all my devices');
  await pressButton('Change password');

  expect(resetPassword).toHaveBeenCalledWith(
    expect.objectContaining({signsOutDevices: true}),
  );
});

test.each([
  ['Code', 'wrong_code'],
  ['New password', 'weak_password'],
])('a refusal of %s stays until that field is edited', async (label, code) => {
  const {resetPassword} = await fillResetForm();
  resetPassword.mockReturnValue(buildRefusal(400, 'Refused.', code));

  await pressButton('Change password');
  expect(screen.getByText('Refused.')).toBeOnTheScreen();

  await fillField(label, 'AAAA-BBBB');
  expect(screen.queryByText('Refused.')).toBeNull();
});

test('resending requests another code and clears the old one', async () => {
  const {requestCode} = await fillResetForm();

  await pressButton('Resend the code');

  expect(requestCode).toHaveBeenNthCalledWith(2, {email: 'dana@example.test'});
  expect(screen.queryByDisplayValue('K7M2-9XQ4')).toBeNull();
});
