import {test} from '../support/fixtures';
import {
  allowFailures,
  failRequests,
  stallRequests,
} from '../support/networkSteps';
import {SHARED_ACCOUNT} from '../support/seedSharedStore';
import {restartApp, signInTo, waitForText} from '../support/steps';

test('signing in and unlocking', async ({captureScenes}) => {
  await captureScenes({
    form: waitForText('Welcome to Poppyseed'),
    fieldErrors: 'Sign in',
    refused: [
      allowFailures('/auth/sign-in'),
      signInTo({...SHARED_ACCOUNT, password: 'incorrect'}),
    ],
    staffSwitch: [signInTo(SHARED_ACCOUNT), waitForText('Who’s working?')],
    pin: ['Dana Rosen', ...'99'],
    wrongPin: [...'99', 'Enter'],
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
