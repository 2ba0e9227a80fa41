import {test} from '../support/fixtures';
import {
  fillFields,
  restartApp,
  scrollToEnd,
  startAs,
  switchAdminPage,
  waitForText,
} from '../support/steps';

test('device settings', async ({captureScenes}) => {
  await captureScenes({
    thisDevice: [startAs('manager'), 'Admin', 'This device'],
    thisDeviceEnd: scrollToEnd,
    signOut: 'Sign out this device',
    deviceName: ['Cancel', 'Device name'],
    allDevices: ['Close', switchAdminPage('All devices')],
    device: /^Device \d/,
  });
});

test('printers', async ({captureScenes}) => {
  await captureScenes({
    printersEmpty: [
      restartApp('printer=notSent'),
      startAs('manager'),
      'Admin',
      'Printers',
    ],
    printer: [
      'Add printer',
      fillFields({Name: 'Counter', Address: 'printer.test'}),
    ],
    testPrintError: ['Test print', waitForText('No answer from'), scrollToEnd],
    printers: 'Save',
    printError: [
      'Orders',
      /^Details of/,
      'Reprint',
      'Print receipt',
      waitForText('did not print'),
    ],
    printBanner: ['Close', 'Back'],
    printProblems: /print/i,
  });
});
