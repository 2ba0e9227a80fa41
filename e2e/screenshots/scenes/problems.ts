import type {Device} from '../support/Device';
import {test} from '../support/fixtures';
import {goOffline, invalidatePushedNames} from '../support/networkSteps';
import {
  fillFields,
  restartApp,
  scrollToEnd,
  startAs,
  waitForText,
} from '../support/steps';

test('working offline', async ({captureScenes}) => {
  await captureScenes({
    offlineHome: [startAs('manager'), goOffline(), waitForText(/^Offline –/)],
    offlineOrders: 'Orders',
    offlineReports: ['Home', 'Reports', 'Month'],
    offlineExport: 'Export',
    offlineDevice: ['Close', 'Home', 'Admin', 'This device', scrollToEnd],
  });
});

test('a rejected change', async ({captureScenes}) => {
  await captureScenes({
    rejectedBanner: [
      startAs('manager'),
      invalidatePushedNames(),
      'Admin',
      'Discounts',
      'Neighbor',
      fillFields({Name: 'Neighbors'}),
      'Save',
      waitForText('1 change needs review'),
    ],
    rejectedChange: [
      '1 change needs review',
      waitForText('Send again'),
      scrollToEnd,
    ],
    dismissConfirmation: 'Dismiss',
  });
});

test('refused permissions', async ({captureScenes}) => {
  await captureScenes({
    notificationsOff: [
      restartApp('notifications=denied&camera=permissionDenied'),
      startAs('manager'),
      'Bake',
    ],
    cameraOff: ['Home', 'Admin', 'Menu editor', 'Plain', 'Take photo'],
  });
});

/** Makes any search throw while it renders. */
function breakTextSearch({page, expectedErrorPatterns}: Device) {
  expectedErrorPatterns.push(/Simulated crash/);
  return page.evaluate(() =>
    Reflect.set(String.prototype, 'normalize', () => {
      throw new Error('Simulated crash');
    }),
  );
}

test('recovering from a crash', async ({captureScenes}) => {
  await captureScenes({
    crash: [
      startAs('manager'),
      'Register',
      breakTextSearch,
      'Search',
      waitForText('Something went wrong here'),
    ],
    crashAgain: ['Try again', 'Search', waitForText('This still won’t open')],
    clearCartConfirmation: 'Clear the order in progress',
  });
});
