import {selectDevice} from '../../../src/features/session/selectors';
import {test} from '../support/fixtures';
import {runHeadless} from '../support/headless';
import {failRequests} from '../support/networkSteps';
import {
  fillFields,
  restartApp,
  scrollToEnd,
  startAs,
  switchAdminPage,
  waitForText,
} from '../support/steps';

test('device settings', async ({captureScenes, demoAccount}) => {
  const otherDevice = await runHeadless(demoAccount, app =>
    selectDevice(app.getState()),
  );
  await captureScenes({
    thisDevice: [startAs('manager', demoAccount), 'Admin', 'This device'],
    thisDeviceEnd: scrollToEnd,
    signOut: 'Sign out this device',
    deviceName: ['Cancel', 'Device name'],
    biometrics: ['Close', 'Fingerprint or face'],
    allDevices: ['Close', switchAdminPage('All devices')],
    device: otherDevice.name,
    revoke: /^Revoke/,
    allDevicesError: [
      'Cancel',
      failRequests('/devices'),
      'Close',
      waitForText('Couldn’t load your devices'),
    ],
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
    printerErrors: ['Add printer', 'Save'],
    printer: fillFields({Name: 'Counter', Address: 'printer.test'}),
    testPrintError: ['Test print', waitForText('No answer from'), scrollToEnd],
    printers: 'Save',
    kitchenTickets: ['Counter', /^Print kitchen tickets:/],
    removePrinter: ['Never', 'Remove printer'],
    noKitchenPrinter: ['Cancel', 'Save'],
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
