import {expect, type Page} from '@playwright/test';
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

async function enterPin(page: Page, pin: string) {
  const dialog = page.getByRole('dialog').last();
  await expect(getButton(dialog, 'Enter')).toBeVisible();
  for (const key of [...pin, 'Enter']) {
    await pressButton(dialog, key);
  }
}

/** Leaves 150.00 + 10.00 − 12.00 = 148.00 in the drawer. */
async function workCashierShift(page: Page) {
  await pressButton(page, 'Cash drawer');
  await pressButton(page, 'Open drawer');
  await pressDigits(page, '15000');
  await pressButton(page, 'Open with $150.00');
  await pressButton(page, 'Paid out');
  await fillField(page, 'Reason', 'Lemons');
  await pressDigits(page, '1200');
  await pressButton(page, 'Save paid out');
  await enterPin(page, '1111');
  await pressButton(page, 'Back');

  await openSection(page, 'Register');
  await chooseOption(page, 'Drinks');
  await pressButton(page, 'Lemonade');
  await pressButton(page, /^Charge/);
  await pressDigits(page, '1000');
  await pressButton(page, 'Keep the change');
  await expect(page.getByText('Order L1').first()).toBeVisible();
}

async function countNewestDrawer(page: Page, digits: string) {
  await page.getByText('To count', {exact: true}).first().click();
  await chooseOption(page, 'Total only');
  await pressDigits(page, digits);
  await pressButton(page, /^Save count/);
  await pressButton(page, 'Close drawer');
}

test('a day runs offline from float to close, and another device sees the result', async ({
  openDevice,
  demoAccount,
  serverUrl,
}) => {
  const register = await openDevice({viewport: PHONE});
  const setServerReachable = await createServerSwitch(register, serverUrl);
  await signIn(register, demoAccount);
  await pressButton(register, 'Mei Tanaka');
  await setServerReachable(false);
  await chooseOption(register, 'Clock in');
  await enterPin(register, '3333');
  await pressButton(register, 'Switch staff');
  await unlockAs(register, 'cashier');
  await workCashierShift(register);

  await register.reload();
  await unlockAs(register, 'manager');
  await openSection(register, 'Home');
  await pressButton(register, 'Close day');
  await pressButton(register, /^Hand off \d+ paid orders/);
  await pressButton(register, 'Hand off');
  await pressButton(register, 'Next: Leftovers');
  await pressButton(register, 'Choose what to waste');
  await register.getByRole('radio', {name: 'Waste'}).first().click();
  await pressButton(register, 'Save leftovers');
  await pressButton(register, 'Next: Drawer');
  await countNewestDrawer(register, '14750');
  await expect(register.getByLabel('Cash expected $148.00')).toBeVisible();
  await pressButton(register, 'Done');
  await pressButton(register, 'Next: Staff');
  await expect(getButton(register, 'Mei Tanaka')).toBeVisible();
  await pressButton(register, 'Clock everyone out now');
  await pressButton(register, 'Clock out');
  await pressButton(register, 'Next: Summary');
  const offlineSales = await register
    .getByLabel(/^Net sales .* orders$/)
    .getAttribute('aria-label');

  await setServerReachable(true);
  const office = await openDevice();
  await signIn(office, demoAccount);
  await unlockAs(office, 'manager');
  await pressButton(office, 'Close day');
  await chooseOption(office, 'Staff, No one on the clock');
  await chooseOption(office, 'Leftovers, Nothing on the shelf');
  await chooseOption(office, /^Orders/);
  await expect(getButton(office, /^Hand off/)).toBeHidden();
  await chooseOption(office, /^Drawer/);
  await expect(office.getByText('$0.50 short')).toBeVisible();
  await chooseOption(office, /^Summary/);
  await expect(office.getByLabel(offlineSales!)).toBeVisible();
});
