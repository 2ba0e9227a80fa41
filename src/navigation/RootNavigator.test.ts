import {act, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {launchSignedInApp} from '../../test/renderApp';
import {editStaffRemotely, switchStaff} from '../../test/sessionActions';
import {getButton, pressButton, unlockAs} from '../../test/userActions';

test.each([
  ['cashier', ['Home', 'Register', 'Orders']],
  ['kitchen', ['Home', 'Orders']],
] as const)('the %s role has the tabs %j', async (role, expected) => {
  await launchSignedInApp({role});

  expect(
    screen.getAllByRole('tab').map(tab => tab.props.accessibilityLabel),
  ).toEqual(expected);
});

test.each([
  ['manager', 3],
  ['baker', 0],
] as const)(
  'the %s role has %i of Register, Orders and Admin',
  async (role, expectedCount) => {
    await launchSignedInApp({role});

    expect(
      screen.queryAllByRole('tab', {name: /^(Register|Orders|Admin)$/}),
    ).toHaveLength(expectedCount);
  },
);

test.each([
  ['Register', 'Register'],
  ['Admin', 'Home'],
] as const)(
  'a cashier who unlocks after a manager in %s starts in %s',
  async (section, expected) => {
    await launchSignedInApp({section});

    await switchStaff('cashier');

    expect(screen.getByRole('tab', {name: expected})).toBeSelected();
  },
);

test('a staff switch keeps the cart', async () => {
  await launchSignedInApp({section: 'Register'});
  await pressButton('Coffee');

  await switchStaff('cashier');

  expect(getButton('Charge $3.27')).toBeEnabled();
});

test('a demotion on another device closes Admin and its dialog', async () => {
  const {serverStore} = await launchSignedInApp({section: 'Admin'});
  await pressButton('Staff');
  await pressButton('Add staff member');

  await editStaffRemotely(serverStore, 'Sam Okafor', {role: 'manager'});
  await editStaffRemotely(serverStore, 'Dana Rosen', {role: 'cashier'});

  expect(screen.queryByText('New staff member')).toBeNull();
  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
});

describe('the Android back button', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');

  async function pressBackButton() {
    const [, handleBackPress] = addListener.mock.lastCall!;
    await act(async () =>
      handleBackPress({type: 'hardwareBackPress', timeStamp: 0}),
    );
  }

  test('leads from a section to Home', async () => {
    await launchSignedInApp({section: 'Orders'});

    await pressBackButton();

    expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
  });

  test('does not close the screen under the lock screen', async () => {
    await launchSignedInApp({section: 'Orders'});
    await pressButton('Lock Dana Rosen');

    await pressBackButton();
    await unlockAs('manager');

    expect(screen.getByRole('tab', {name: 'Orders'})).toBeSelected();
  });
});
