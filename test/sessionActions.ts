import {screen} from '@testing-library/react-native';
import type {Role, StaffMember} from '../src/domain/types';
import {CREDENTIALS} from './fakeServer/FakeServer';
import type {FakeStore} from './fakeServer/FakeStore';
import {
  advanceTime,
  enterPin,
  fillField,
  openSection,
  pressButton,
  pressControl,
  unlockAs,
} from './userActions';

export async function submitSignIn({
  email = CREDENTIALS.email,
  password = CREDENTIALS.password,
} = {}) {
  await fillField('E-mail', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export function queryLockScreen() {
  return screen.queryByText('Who’s working?');
}

/** Requires the tablet layout. */
export async function switchStaff(role: Role) {
  await pressButton(/^Lock /);
  await unlockAs(role);
}

export async function enterWrongPins(attemptCount: number) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await enterPin('0000');
  }
}

export async function openDevicePage() {
  await openSection('Admin');
  await pressButton('This device');
}

export async function toggleDeviceSwitch(label: string) {
  await openDevicePage();
  await pressControl('switch', label);
}

export async function renameDevice(name: string) {
  await openDevicePage();
  await pressButton('Device name');
  await fillField('Name', name);
  await pressButton('Save');
}

export function getStaffMember(serverStore: FakeStore, displayName: string) {
  return serverStore
    .listRecords('staffMember')
    .find(member => member.displayName === displayName)!;
}

/** Edits a staff member as another device would. */
export async function editStaffRemotely(
  serverStore: FakeStore,
  displayName: string,
  fields: Partial<StaffMember>,
) {
  serverStore.addRecords([
    {
      type: 'staffMember',
      record: {...getStaffMember(serverStore, displayName), ...fields},
    },
  ]);
  await advanceTime(0);
}
