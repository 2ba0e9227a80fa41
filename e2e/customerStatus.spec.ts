import {expect} from '@playwright/test';
import {
  chooseOption,
  fillField,
  getButton,
  openSection,
  pressButton,
  pressDigits,
  signIn,
  unlockAs,
} from './support/actions';
import {PHONE, test} from './support/fixtures';
import {createServerSwitch} from './support/serverSwitch';

test('a customer follows an offline sale on the tracking page and the pickup screen', async ({
  openDevice,
  demoAccount,
  serverUrl,
  page: customer,
}) => {
  const display = await openDevice();
  await signIn(display, demoAccount);
  await unlockAs(display, 'manager');
  await openSection(display, 'Admin');
  await pressButton(display, 'Pickup screen');
  await pressButton(display, 'Start on this device');

  const register = await openDevice();
  const setServerReachable = await createServerSwitch(register, serverUrl);
  await signIn(register, demoAccount);
  await unlockAs(register, 'manager');
  await openSection(register, 'Admin');
  await pressButton(register, 'Printers');
  await pressButton(register, 'Add printer');
  await fillField(register, 'Name', 'Counter');
  await fillField(register, 'Address', 'printer.test');
  await pressButton(register, 'Save');

  await setServerReachable(false);
  await openSection(register, 'Register');
  await chooseOption(register, 'Drinks');
  await pressButton(register, 'Lemonade');
  await pressButton(register, /^Charge/);
  await pressButton(register, '$10');
  await expect(
    register.getByRole('img', {name: 'Order tracking QR code'}),
  ).toBeVisible();
  // The preview's printer logs each job to the console.
  const printout = register.waitForEvent('console', message =>
    message.text().includes('/track/'),
  );
  await pressButton(register, 'Print receipt');
  const [trackingUrl] = (await printout)
    .text()
    .match(/http\S+\/track\/[0-9a-f]{32}/)!;

  await customer.setViewportSize(PHONE);
  await customer.goto(trackingUrl);
  await expect(customer.getByRole('heading')).toHaveText(
    'Waiting for the store',
  );

  await setServerReachable(true);
  await expect(customer.getByRole('heading')).toHaveText(
    'We’ve got your order',
  );
  await expect(display.getByRole('region', {name: 'Preparing'})).toContainText(
    'was L1',
  );

  await openSection(register, 'Orders');
  await getButton(register, /^Start /)
    .filter({hasText: 'was L1'})
    .click();
  await expect(customer.getByRole('heading')).toHaveText('We’re making it now');
  await getButton(register, /^Mark ready/)
    .filter({hasText: 'was L1'})
    .click();
  await expect(customer.getByRole('heading')).toHaveText('Ready for pickup');

  await display.reload();
  await expect(display.getByRole('region', {name: 'Ready'})).toContainText(
    'was L1',
  );
  await pressButton(display, 'Leave the pickup screen');
  await pressDigits(display, '1111');
  await pressButton(display, 'Enter');
  await expect(display.getByText('Who’s working?')).toBeVisible();
});
