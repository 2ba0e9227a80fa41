import {screen} from '@testing-library/react-native';
import {launchSignedInApp, restartApp} from '../../../test/renderApp';
import {
  editStaffRemotely,
  enterWrongPins,
  getStaffMember,
  renameDevice,
  switchStaff,
} from '../../../test/sessionActions';
import {
  enterPin,
  getButton,
  openSection,
  pressButton,
  pressControl,
  unlockAs,
} from '../../../test/userActions';
import type {Change} from '../../domain/types';

/** Leaves the manager in This device, with one rejected rename. The server accepts later changes. */
async function launchWithRejectedChange() {
  const app = await launchSignedInApp();
  app.platform.biometricSensor = 'accepts';
  app.serverStore.findRejectionReason = () => 'That name is in use.';
  await renameDevice('Counter');
  const acceptedChanges: Change[] = [];
  app.serverStore.findRejectionReason = change => {
    acceptedChanges.push(change);
    return null;
  };
  return {
    ...app,
    acceptedChanges,
    managerId: getStaffMember(app.serverStore, 'Dana Rosen').id,
  };
}

function openNeedsReview() {
  return pressButton('1 change needs review');
}

async function openNeedsReviewAsCashier() {
  await switchStaff('cashier');
  await openSection('Orders');
  await openNeedsReview();
}

async function requestOverride() {
  await openNeedsReviewAsCashier();
  await pressButton('Send again');
}

test('lists a rejected change with its author, time and reason after a restart', async () => {
  const {platform} = await launchWithRejectedChange();
  await restartApp(platform);
  await unlockAs('manager');

  await openNeedsReviewAsCashier();

  expect(screen.getByText('Device name “Counter”')).toBeOnTheScreen();
  expect(screen.getByText('Dana Rosen · Jan 16, 9:00 AM')).toBeOnTheScreen();
  expect(screen.getByText('That name is in use.')).toBeOnTheScreen();
});

test('a manager retries without an override', async () => {
  const {acceptedChanges} = await launchWithRejectedChange();
  await openNeedsReview();

  await pressButton('Send again');

  expect(acceptedChanges).toMatchObject([{record: {name: 'Counter'}}]);
  expect(screen.getByText('Nothing needs review')).toBeOnTheScreen();
});

test('a cashier dismisses with a confirmation and an override', async () => {
  const {acceptedChanges} = await launchWithRejectedChange();
  await openNeedsReviewAsCashier();

  await pressButton('Dismiss');
  await pressButton('Dismiss change');
  await enterPin('1111');

  expect(screen.getByText('Nothing needs review')).toBeOnTheScreen();
  expect(acceptedChanges).toEqual([]);
});

describe('an override by PIN', () => {
  test('records the chosen manager as the approver', async () => {
    const {serverStore, acceptedChanges} = await launchWithRejectedChange();
    await editStaffRemotely(serverStore, 'Mei Tanaka', {role: 'manager'});
    await requestOverride();

    await pressControl('radio', 'Mei Tanaka');
    await enterPin('3333');

    expect(acceptedChanges).toMatchObject([
      {approvedById: getStaffMember(serverStore, 'Mei Tanaka').id},
    ]);
  });

  test('refuses the PIN of the cashier', async () => {
    const {acceptedChanges} = await launchWithRejectedChange();
    await requestOverride();

    await enterPin('2222');

    expect(screen.getByText('Wrong PIN. 4 tries left.')).toBeOnTheScreen();
    expect(acceptedChanges).toEqual([]);
  });

  test('changes nothing when cancelled', async () => {
    const {acceptedChanges} = await launchWithRejectedChange();
    await requestOverride();

    await pressButton('Close');

    expect(screen.getByText('Device name “Counter”')).toBeOnTheScreen();
    expect(acceptedChanges).toEqual([]);
  });

  test('approves only one action', async () => {
    const {serverStore} = await launchWithRejectedChange();
    serverStore.findRejectionReason = () => 'Still in use.';
    await requestOverride();
    await enterPin('1111');
    expect(screen.queryByText('Manager approval')).toBeNull();

    await pressButton('Send again');

    expect(screen.getByText('Manager approval')).toBeOnTheScreen();
  });

  test('shares its failure count and lockout with the lock screen', async () => {
    await launchWithRejectedChange();
    await requestOverride();
    await enterWrongPins(3);
    await pressButton('Close');
    await pressButton('Lock Sam Okafor');
    await pressButton('Dana Rosen');
    await enterWrongPins(2);
    await pressButton('Close');
    await unlockAs('cashier');

    await pressButton('Send again');

    expect(
      screen.getByText('Too many wrong tries. Try again in 60 s.'),
    ).toBeOnTheScreen();
    expect(getButton('1')).toBeDisabled();
  });
});

describe('an override by biometrics', () => {
  const BIOMETRICS_LABEL = 'Use Dana’s fingerprint or face';

  async function launchWithBiometrics() {
    const app = await launchWithRejectedChange();
    await pressControl('switch', 'Fingerprint or face');
    await enterPin('1111');
    return app;
  }

  test('is not offered until a manager enables it', async () => {
    await launchWithRejectedChange();

    await requestOverride();

    expect(screen.getByText('Enter Dana’s PIN')).toBeOnTheScreen();
    expect(screen.queryByText(BIOMETRICS_LABEL)).toBeNull();
  });

  test('approves in the name of the manager who enabled it', async () => {
    const {acceptedChanges, managerId} = await launchWithBiometrics();
    await requestOverride();

    await pressButton(BIOMETRICS_LABEL);

    expect(acceptedChanges).toMatchObject([{approvedById: managerId}]);
  });

  test('falls back to the PIN when the sensor refuses', async () => {
    const {platform, acceptedChanges, managerId} = await launchWithBiometrics();
    platform.biometricSensor = 'refuses';
    await requestOverride();

    await pressButton(BIOMETRICS_LABEL);
    expect(
      screen.getByText('Not confirmed. Enter Dana’s PIN.'),
    ).toBeOnTheScreen();
    expect(acceptedChanges).toEqual([]);

    await enterPin('1111');
    expect(acceptedChanges).toMatchObject([{approvedById: managerId}]);
  });

  test('is not offered once the sensor is unavailable', async () => {
    const {platform} = await launchWithBiometrics();
    platform.biometricSensor = 'absent';

    await requestOverride();

    expect(screen.getByText('Enter Dana’s PIN')).toBeOnTheScreen();
    expect(screen.queryByText(BIOMETRICS_LABEL)).toBeNull();
  });

  test('is not offered once its manager is demoted', async () => {
    const {serverStore} = await launchWithBiometrics();
    await editStaffRemotely(serverStore, 'Mei Tanaka', {role: 'manager'});
    await editStaffRemotely(serverStore, 'Dana Rosen', {role: 'kitchen'});

    await requestOverride();

    expect(screen.getByText('Enter Mei’s PIN')).toBeOnTheScreen();
    expect(screen.queryByText(BIOMETRICS_LABEL)).toBeNull();
  });
});
