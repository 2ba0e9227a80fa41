import {screen} from '@testing-library/react-native';
import {launchSignedInApp} from '../../../../test/renderApp';
import {
  editStaffRemotely,
  getStaffMember,
} from '../../../../test/sessionActions';
import {
  enterPin,
  fillField,
  pressButton,
  pressControl,
} from '../../../../test/userActions';
import {createId} from '../../../domain/ids';
import {verifyPin} from '../../../domain/pin';

async function openStaffEditor(buttonName: string) {
  const app = await launchSignedInApp({section: 'Admin'});
  await pressButton('Staff');
  await pressButton(buttonName);
  return app;
}

async function toggleActiveAndSave() {
  await pressControl('switch', 'Active');
  await pressButton('Save');
}

test('a new member gets the chosen role and unlocks with their PIN', async () => {
  const {serverStore} = await openStaffEditor('Add staff member');
  await fillField('Name', 'Noor Haddad');
  await pressButton('Role: Cashier');
  await pressControl('radio', 'Kitchen');
  await fillField('PIN', '05050');
  await fillField('Repeat PIN', '05050');
  await pressButton('Save');

  await pressButton('Lock Dana Rosen');
  await pressButton('Noor Haddad');
  await enterPin('05050');

  expect(screen.getByText('Good morning, Noor')).toBeOnTheScreen();
  expect(getStaffMember(serverStore, 'Noor Haddad').role).toBe('kitchen');
});

test('a rename keeps the PIN, and a role that another device saved meanwhile', async () => {
  const {serverStore} = await openStaffEditor('Sam Okafor');
  const {pinHash} = getStaffMember(serverStore, 'Sam Okafor');
  await editStaffRemotely(serverStore, 'Sam Okafor', {role: 'baker'});

  await fillField('Name', 'Samuel Okafor');
  await pressButton('Save');

  expect(getStaffMember(serverStore, 'Samuel Okafor')).toMatchObject({
    pinHash,
    role: 'baker',
  });
});

test.each([
  ['New PIN', '12', 'Use 4 to 6 digits.'],
  ['New PIN', '1234', 'The two PINs differ.'],
  ['Name', 'mei  tanaka', /^Someone already has this name/],
])('refuses %s as %j', async (label, text, expected) => {
  await openStaffEditor('Sam Okafor');
  await fillField(label, text);

  await pressButton('Save');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('deactivation waits for a confirmation by name', async () => {
  const {serverStore} = await openStaffEditor('Sam Okafor');

  await toggleActiveAndSave();
  expect(screen.getByText('Deactivate Sam Okafor?')).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(getStaffMember(serverStore, 'Sam Okafor').active).toBe(true);

  await pressButton('Save');
  await pressButton('Deactivate');
  expect(getStaffMember(serverStore, 'Sam Okafor').active).toBe(false);
  expect(screen.getByText('No longer active')).toBeOnTheScreen();
});

test('reactivates a member without a confirmation', async () => {
  const {serverStore} = await openStaffEditor('Sam Okafor');
  await toggleActiveAndSave();
  await pressButton('Deactivate');

  await pressButton('Sam Okafor');
  await toggleActiveAndSave();

  expect(getStaffMember(serverStore, 'Sam Okafor').active).toBe(true);
});

test('the only manager can be neither demoted nor deactivated', async () => {
  await openStaffEditor('Dana Rosen');

  expect(screen.getByText('The store’s only manager')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.queryByRole('button', {name: /^Role/})).toBeNull();
});

test('the only account holder stays active until someone else has an account', async () => {
  const {serverStore} = await openStaffEditor('Dana Rosen');

  await editStaffRemotely(serverStore, 'Sam Okafor', {role: 'manager'});
  expect(screen.getByText('The store’s only account')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();

  await editStaffRemotely(serverStore, 'Sam Okafor', {
    id: createId(),
    authUserId: createId(),
  });
  expect(screen.getByRole('switch', {name: 'Active'})).toBeOnTheScreen();
});

test('a new PIN keeps a name that another device changed while the sheet was open', async () => {
  const {serverStore} = await launchSignedInApp({section: 'Admin'});
  await pressButton('Staff');
  await pressButton('Sam Okafor');
  await editStaffRemotely(serverStore, 'Sam Okafor', {displayName: 'Sam Lee'});

  await fillField('New PIN', '9876');
  await fillField('Repeat PIN', '9876');
  await pressButton('Save');

  expect(
    verifyPin('9876', getStaffMember(serverStore, 'Sam Lee').pinHash),
  ).toBe(true);
});
