import {test} from '../support/fixtures';
import {
  allowFailures,
  failRequests,
  goOffline,
  goOnline,
  refuseRequests,
  stallRequests,
} from '../support/networkSteps';
import {SHARED_ACCOUNT} from '../support/seedSharedStore';
import {fillFields, restartApp, signInTo, waitForText} from '../support/steps';

const ENTER_WRONG_PIN = [...'9999', 'Enter'];

test('signing in and unlocking', async ({captureScenes}) => {
  await captureScenes({
    form: waitForText('Welcome to Poppyseed'),
    fieldErrors: 'Sign in',
    serverAddress: [
      'Change server address',
      fillFields({'Server address': 'not an address'}),
      'Sign in',
    ],
    unreachable: [
      restartApp(),
      goOffline(),
      signInTo(SHARED_ACCOUNT),
      waitForText('Could not sign in'),
    ],
    refused: [
      goOnline,
      restartApp(),
      allowFailures('/auth/sign-in'),
      signInTo({...SHARED_ACCOUNT, password: 'incorrect'}),
    ],
    staffSwitch: [signInTo(SHARED_ACCOUNT), waitForText('Who’s working?')],
    pin: ['Dana Rosen', ...'99'],
    wrongPin: [...'99', 'Enter'],
    pinLockout: [
      Array(4).fill(ENTER_WRONG_PIN),
      waitForText('Too many wrong tries'),
    ],
    staffSwitchOffline: ['Close', goOffline(), waitForText(/^Offline –/)],
    sessionExpired: [
      refuseRequests('/', 401, {
        code: 'token_not_valid',
        message: 'Your sign-in has expired. Sign in again.',
      }),
      restartApp(),
      waitForText('Your sign-in has expired'),
    ],
  });
});

test('the time clock', async ({captureScenes, demoAccount}) => {
  await captureScenes({
    clockOut: [signInTo(demoAccount), 'Sam Okafor', 'Clock out', ...'2222'],
    clockedOut: ['Enter', waitForText('Clocked out at')],
    clockIn: ['Sam Okafor', 'Clock in'],
  });
});

test('the first sync', async ({captureScenes}) => {
  await captureScenes({
    firstSync: [
      stallRequests('/sync'),
      signInTo(SHARED_ACCOUNT),
      waitForText('Getting your store ready'),
    ],
    firstSyncError: [
      failRequests('/sync'),
      restartApp(),
      waitForText('Can’t reach the server'),
    ],
  });
});
