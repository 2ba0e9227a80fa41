import {screen} from '@testing-library/react-native';
import {launchSignedInApp, restartApp} from '../../test/renderApp';
import {queryLockScreen} from '../../test/sessionActions';
import {unlockAs} from '../../test/userActions';

test('a restart locks the app', async () => {
  const {platform} = await launchSignedInApp({section: 'Register'});

  await restartApp(platform);

  expect(queryLockScreen()).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Coffee'})).toBeNull();
});

test('the section renders under the lock screen', async () => {
  const {platform} = await launchSignedInApp({section: 'Register'});

  await restartApp(platform);

  expect(
    screen.getByLabelText('Coffee', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
});

test.each([
  ['Register', 'manager', 'Register'],
  ['Orders', 'kitchen', 'Orders'],
  ['Register', 'baker', 'Home'],
  ['Admin', 'manager', 'Home'],
] as const)(
  'after a restart in %s, the %s role starts in %s',
  async (section, role, expected) => {
    const {platform} = await launchSignedInApp({section});
    await restartApp(platform);

    await unlockAs(role);

    expect(screen.getByRole('tab', {name: expected})).toBeSelected();
  },
);
