import {test} from '../support/fixtures';
import {fillFields, scrollToEnd, startAs, waitForText} from '../support/steps';

test('the cash drawer', async ({captureScenes, demoAccount}) => {
  await captureScenes({
    drawerClosed: [startAs('manager', demoAccount), 'Cash drawer'],
    float: ['Open drawer', ...'15000'],
    drawerOpen: [/^Open with/, waitForText('Drawer is open')],
    paidOutErrors: ['Paid out', 'Save paid out'],
    paidIn: [
      'Close',
      'Paid in',
      fillFields({Reason: 'Quarters from the bank'}),
      ...'2000',
    ],
    movements: ['Save paid in', waitForText('+$20.00')],
    count: ['Count and close', '$20', '7'],
    countTotal: ['Total only', ...'16750'],
    countConfirmation: /^Save count/,
    countResult: ['Close drawer', waitForText('Drawer closed')],
    drawerCounted: 'Done',
    previousFloat: 'Open drawer',
  });
});

test('closing the day', async ({captureScenes, demoAccount}) => {
  await captureScenes({
    closeOrders: [startAs('manager', demoAccount), 'Close day'],
    closeSummary: /^Summary/,
    handOff: [/^Orders,/, /^Hand off \d/],
    closeLeftovers: ['Hand off', 'Next: Leftovers'],
    leftoverCount: 'Plain',
    leftovers: ['Close', 'Choose what to waste'],
    closeLeftoversDone: [
      'Waste',
      'Save leftovers',
      waitForText('Nothing is left on the shelf'),
    ],
    closeDrawer: 'Next: Drawer',
    closeDrawerResult: [
      'Device 1',
      '4',
      /^Save count/,
      'Close drawer',
      waitForText('Drawer closed'),
      scrollToEnd,
    ],
    closeDrawerDone: 'Done',
    closeStaff: 'Next: Staff',
    clockOut: 'Clock everyone out now',
    closeStaffDone: ['Clock out', waitForText('No one is on the clock')],
    closeSummaryEnd: ['Next: Summary', scrollToEnd],
  });
});
