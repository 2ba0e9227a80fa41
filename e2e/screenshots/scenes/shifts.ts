import {test} from '../support/fixtures';
import {startAs, waitForText} from '../support/steps';

test('the cash drawer', async ({captureScenes, demoAccount}) => {
  await captureScenes({
    drawerClosed: [startAs('manager', demoAccount), 'Cash drawer'],
    float: ['Open drawer', ...'15000'],
    drawerOpen: [/^Open with/, waitForText('Drawer is open')],
    paidOutErrors: ['Paid out', 'Save paid out'],
    count: ['Close', 'Count and close'],
    countTotal: ['Total only', ...'14750'],
    countResult: [/^Save count/, 'Close drawer', waitForText('Drawer closed')],
  });
});

test('closing the day', async ({captureScenes}) => {
  await captureScenes({
    closeOrders: [startAs('manager'), 'Close day'],
    closeLeftovers: 'Next: Leftovers',
    leftovers: 'Choose what to waste',
    closeDrawer: ['Close', 'Next: Drawer'],
    closeStaff: 'Next: Staff',
    closeSummary: 'Next: Summary',
  });
});
