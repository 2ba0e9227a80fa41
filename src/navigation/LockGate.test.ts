import {fireEvent, screen} from '@testing-library/react-native';
import {launchSignedInApp} from '../../test/renderApp';
import {queryLockScreen} from '../../test/sessionActions';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  pressControl,
  unlockAs,
} from '../../test/userActions';

async function startStaffEdit() {
  await launchSignedInApp({section: 'Admin'});
  await pressButton('Staff');
  await pressButton('Mei Tanaka');
  await fillField('Name', 'Mei Ito');
}

test('Admin locks after 2 idle minutes', async () => {
  await launchSignedInApp({section: 'Admin'});

  await advanceTime(119_000);
  expect(queryLockScreen()).toBeNull();
  await advanceTime(1000);
  expect(queryLockScreen()).toBeOnTheScreen();
});

test('Register does not lock when idle', async () => {
  await launchSignedInApp({section: 'Register'});

  await advanceTime(180_000);

  expect(queryLockScreen()).toBeNull();
});

test('a screen opened from Admin locks too', async () => {
  await launchSignedInApp({section: 'Admin'});
  await pressButton('This device');
  await pressButton('Needs review');

  await advanceTime(120_000);

  expect(queryLockScreen()).toBeOnTheScreen();
});

test.each([
  ['a touch', async () => fireEvent(screen.getByText('New PIN'), 'touchStart')],
  ['typing', () => fillField('Name', 'Mei I')],
])('%s in a dialog restarts the idle timeout', async (_name, performInput) => {
  await startStaffEdit();
  await advanceTime(100_000);

  await performInput();
  await advanceTime(100_000);

  expect(queryLockScreen()).toBeNull();
});

test('the lock hides a dialog and restores its edits for the same person', async () => {
  await startStaffEdit();

  await advanceTime(120_000);
  expect(
    screen.queryByDisplayValue('Mei Ito', {includeHiddenElements: true}),
  ).toBeNull();

  await unlockAs('manager');
  expect(screen.getByDisplayValue('Mei Ito')).toBeOnTheScreen();
});

test('a dialog does not reappear for a different person', async () => {
  await startStaffEdit();
  await advanceTime(120_000);

  await unlockAs('cashier');

  expect(screen.getByText('Good morning, Sam')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Mei Ito')).toBeNull();
});

test('the lock cancels a pending confirmation and leaves its form usable', async () => {
  await startStaffEdit();
  await pressControl('switch', 'Active');
  await pressButton('Save');
  await advanceTime(120_000);

  await unlockAs('manager');

  expect(screen.queryByText('Deactivate Mei Tanaka?')).toBeNull();
  expect(getButton('Save')).toBeEnabled();
});
