import {test} from '../support/fixtures';
import {failRequests, goOffline} from '../support/networkSteps';
import {
  fillFields,
  scrollToEnd,
  startAs,
  switchAdminPage,
  waitForText,
} from '../support/steps';
import {addMissedClockOut} from '../support/storeStates';

test('staff', async ({captureScenes}) => {
  await captureScenes({
    staff: [startAs('manager'), 'Admin', 'Staff'],
    onlyManager: 'Dana Rosen',
    member: ['Close', 'Sam Okafor'],
    roles: /^Role:/,
    deactivate: ['Close', 'Active', 'Save'],
    memberErrors: ['Cancel', 'Close', 'Discard', 'Add staff member', 'Save'],
    inviteManager: ['Close', 'Invite a manager'],
    inviteManagerErrors: 'Send invitation',
    invitationsError: [
      'Close',
      switchAdminPage('Recipes'),
      failRequests('/invitations'),
      switchAdminPage('Staff'),
      waitForText('Couldn’t load invitations'),
      scrollToEnd,
    ],
  });
});

test('the time clock', async ({captureScenes, demoAccount}) => {
  await addMissedClockOut(demoAccount);
  await captureScenes({
    timeClock: [startAs('manager', demoAccount), 'Admin', 'Time clock'],
    timeEntry: 'Add entry',
    timeEntryErrors: [fillFields({'Clock in': '6:30'}), 'Save'],
    correctEntry: ['Close', 'Discard', /^Fix the entry/],
    deleteEntry: [fillFields({Reason: 'Was off that day'}), 'Delete entry'],
    lastWeek: ['Delete', 'Previous week', 'Dana Rosen'],
    timeClockOffline: [
      goOffline(),
      'Previous week',
      waitForText('You’re offline'),
    ],
  });
});
