import {readMailedCode} from '../../support/mail';
import {test} from '../support/fixtures';
import {allowFailures} from '../support/networkSteps';
import {SHARED_ACCOUNT} from '../support/seedSharedStore';
import {
  fillFields,
  restartApp,
  runStep,
  signInTo,
  startAs,
  type Step,
  switchAdminPage,
  waitForText,
} from '../support/steps';

test('inviting a manager', async ({captureScenes, demoAccount}) => {
  const email = `noor.${test.info().project.name}@poppyseed.test`;
  const fillMailedCode: Step = async device =>
    runStep(
      device,
      fillFields({
        'Your e-mail': email,
        Code: await readMailedCode(email, 'Your invitation to Poppyseed'),
      }),
    );
  await captureScenes({
    invitations: [
      startAs('manager', demoAccount),
      'Admin',
      'Staff',
      'Invite a manager',
      fillFields({Name: 'Noor Haddad', 'E-mail': email}),
      'Send invitation',
      waitForText('Invitation sent'),
    ],
    invitation: email,
    invitationCode: [
      'Close',
      switchAdminPage('This device'),
      'Sign out this device',
      'Sign out',
      'I have an invitation',
    ],
    join: [fillMailedCode, 'Continue', waitForText('Join Court Street')],
    joinErrors: 'Accept invitation',
  });
});

test('forgotten credentials', async ({captureScenes, newAccount}) => {
  await captureScenes({
    resetRequest: [
      'Forgot your password?',
      fillFields({'Your e-mail': newAccount.email}),
    ],
    newPassword: ['Send code', waitForText('Check your e-mail')],
    wrongCode: [
      allowFailures('/auth'),
      fillFields({Code: '00000000', 'New password': 'toasted-sesame'}),
      'Change password',
    ],
    resetPin: [
      restartApp(),
      signInTo(SHARED_ACCOUNT),
      'Dana Rosen',
      ...'9999',
      'Enter',
      'Forgot your PIN?',
    ],
  });
});

test('several stores', async ({captureScenes, demoAccount}) => {
  await captureScenes({
    storesLocked: [startAs('manager', demoAccount), 'Admin', 'Your stores'],
    addStore: [
      'Add a store',
      fillFields({
        'Store name': 'Smith Street',
        'Your password': demoAccount.password,
      }),
    ],
    stores: ['Create store', waitForText('Net sales, all stores')],
    storeChooser: [
      switchAdminPage('This device'),
      'Sign out this device',
      'Sign out',
      signInTo(demoAccount),
      waitForText('Choose a store'),
    ],
  });
});
