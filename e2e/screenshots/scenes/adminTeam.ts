import {test} from '../support/fixtures';
import {startAs, switchAdminPage} from '../support/steps';

test('staff and the time clock', async ({captureScenes}) => {
  await captureScenes({
    staff: [startAs('manager'), 'Admin', 'Staff'],
    member: 'Sam Okafor',
    memberErrors: ['Close', 'Add staff member', 'Save'],
    inviteManager: ['Close', 'Invite a manager'],
    timeClock: ['Close', switchAdminPage('Time clock')],
    timeEntry: 'Add entry',
  });
});
