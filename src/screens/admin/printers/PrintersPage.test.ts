import {screen} from '@testing-library/react-native';
import {expectText} from '../../../../test/assertions';
import {showQrCode} from '../../../../test/checkoutActions';
import {listPrintouts} from '../../../../test/printing';
import {
  chooseOrderOption,
  launchRegister,
} from '../../../../test/registerFixtures';
import {
  launchSignedInApp,
  restartApp,
  switchLayout,
} from '../../../../test/renderApp';
import {
  advanceTime,
  fillField,
  getButton,
  openSection,
  pressButton,
  pressControl,
  setOnline,
  unlockAs,
} from '../../../../test/userActions';

async function launchPrinterForm(address = 'printer.test') {
  const app = await launchSignedInApp({section: 'Admin'});
  await pressButton('Printers');
  await pressButton('Add printer');
  await fillField('Name', 'Counter');
  await fillField('Address', address);
  return app;
}

/** Adds a printer for every ticket and for receipts on request, and puts a coffee in the cart. */
async function launchRegisterWithPrinter() {
  const app = await launchPrinterForm();
  await pressButton(/^Print kitchen tickets/);
  await pressControl('radio', 'Always');
  await pressButton('Save');
  await openSection('Register');
  await pressButton('Coffee');
  return app;
}

async function payInCash() {
  await pressButton(/^Charge/);
  await pressButton('$5');
  await advanceTime(1500);
}

test('a test print goes to the address as typed, before it is saved', async () => {
  const {platform} = await launchPrinterForm(' Printer.test:9101 ');

  await pressButton('Test print');

  expect(platform.printer.jobs).toMatchObject([
    {address: {host: 'printer.test', port: 9101}},
  ]);
});

test('a failed test print names the address', async () => {
  const {platform} = await launchPrinterForm();
  platform.printer.errorKind = 'notSent';

  await pressButton('Test print');

  expect(
    screen.getByText('No answer from printer.test:9100'),
  ).toBeOnTheScreen();
});

test('an incomplete address is refused at its field', async () => {
  await launchPrinterForm('192.168.1');

  await pressButton('Save');

  expect(
    screen.getByText('Enter an address such as 192.168.1.50.'),
  ).toBeOnTheScreen();
});

test('a printer is removed after confirmation', async () => {
  await launchPrinterForm();
  await pressButton('Save');

  await pressButton('Counter');
  await pressButton('Remove printer');
  await pressButton('Remove');

  expect(screen.getByText('No printers yet')).toBeOnTheScreen();
});

test('a QR sale prints its ticket on capture, and its receipt on request', async () => {
  const {platform, server} = await launchRegisterWithPrinter();
  await pressButton(/^Charge/);
  await showQrCode();
  expect(listPrintouts(platform)).toEqual([]);

  server.payments.settlePayment('captured');
  await advanceTime(1000);
  await pressButton('Print receipt');

  expect(listPrintouts(platform)).toEqual([
    '#1|Takeout|Jan 16, 9:00 AM|---|1 × Coffee',
    expect.stringContaining('Online / QR'),
  ]);
});

describe('with receipts on request, an exact sale returns to Register by itself', () => {
  async function sellForExactCash() {
    await pressButton(/^Charge/);
    await pressButton('Exact');
    await advanceTime(2000);
  }

  test('where the cart’s menu prints its receipt', async () => {
    const {platform} = await launchRegisterWithPrinter();
    await sellForExactCash();

    await chooseOrderOption('Print last receipt');

    expect(listPrintouts(platform).slice(1)).toEqual([
      expect.stringContaining('|Order #1|'),
    ]);
  });

  test('where a phone’s last-sale bar prints its receipt', async () => {
    const {platform} = await launchRegisterWithPrinter();
    await switchLayout('phone');
    await sellForExactCash();
    expectText('Last sale · #1');

    await pressButton('Print receipt');

    expect(listPrintouts(platform).slice(1)).toEqual([
      expect.stringContaining('|Order #1|'),
    ]);
  });
});

test('a scheduled order prints when it reaches the kitchen', async () => {
  const {platform} = await launchRegisterWithPrinter();
  await chooseOrderOption('Schedule pickup');
  await pressButton(/^Time/);
  await fillField('Search', '11:00 AM');
  await pressControl('radio', '11:00 AM');
  await pressButton('Set pickup time');
  await pressButton('Pay at pickup');
  await fillField('Name', 'Priya');
  await pressButton('Save');
  await restartApp(platform);
  expect(listPrintouts(platform)).toEqual([]);

  jest.setSystemTime(Date.parse('2026-01-16T15:30:00.000Z'));
  await advanceTime(1000);
  await advanceTime(0);

  expect(listPrintouts(platform)).toEqual([
    expect.stringContaining('|Priya|UNPAID|Due Jan 16, 11:00 AM|'),
  ]);
});

test('a failed ticket survives a restart and prints from the banner', async () => {
  const {platform} = await launchRegisterWithPrinter();
  platform.printer.errorKind = 'notSent';
  await payInCash();
  platform.printer.errorKind = null;
  await restartApp(platform);
  await unlockAs('cashier');

  await pressButton('The kitchen has not received the ticket for #1');
  await pressButton('Print again');

  expect(listPrintouts(platform)).toHaveLength(1);
  expect(screen.queryByText(/has not received/)).toBeNull();
});

test('without a printer, the register warns until an offline order syncs', async () => {
  const {platform} = await launchRegister();
  await setOnline(platform, false);
  await pressButton('Coffee');

  await payInCash();
  expect(
    screen.getByText('The kitchen has not received order L1'),
  ).toBeOnTheScreen();
  await pressButton('New order');
  expect(getButton('The kitchen has not received order L1')).toBeOnTheScreen();

  await setOnline(platform, true);
  expect(screen.queryByText(/has not received/)).toBeNull();
});
