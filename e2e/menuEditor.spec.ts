import {expect, type Page} from '@playwright/test';
import type {Schemas} from '../src/domain/types';
import {
  chooseOption,
  fillField,
  getButton,
  openSection,
  pressButton,
  signIn,
  unlockAs,
} from './support/actions';
import {PHONE, test} from './support/fixtures';
import {createServerSwitch} from './support/serverSwitch';

async function setUpStarterStore(page: Page, account: Schemas['Credentials']) {
  await signIn(page, account);
  await fillField(page, 'Store name', 'Smith Street');
  await fillField(page, 'Tax rate', '8.875');
  await fillField(page, 'Your name', 'Dana Rosen');
  await fillField(page, 'PIN', '1111');
  await fillField(page, 'Repeat PIN', '1111');
  await pressButton(page, 'Create store');
  await pressButton(page, 'Build your menu');
  await pressButton(page, 'Load the starter menu');
}

test('a new store loads the starter menu, edits it and sells on a second device', async ({
  openDevice,
  newAccount,
}) => {
  const office = await openDevice({viewport: PHONE});
  await setUpStarterStore(office, newAccount);

  await pressButton(office, 'Plain');
  await fillField(office, 'Name', 'Café €');
  await fillField(office, 'Price', '8,50');
  await pressButton(office, 'Save');
  await chooseOption(office, 'Modifiers');
  await pressButton(office, 'Preparation');
  await fillField(office, 'Option 1 price change', '-0.50');
  await pressButton(office, 'Save');
  await openSection(office, 'Orders');

  const register = await openDevice();
  await signIn(register, newAccount);
  await unlockAs(register, 'manager');
  await openSection(register, 'Register');
  await pressButton(register, 'Café €');
  await pressButton(register, /^Add.* \$8\.00$/);
  await chooseOption(register, 'Dine-in');
  await pressButton(register, 'Charge $8.71');
  await pressButton(register, /^Exact/);

  await expect(getButton(office, /^Start /)).toContainText('1 × Café €');
});

test('an item deleted offline returns as inactive if another device sold it', async ({
  openDevice,
  newAccount,
  serverUrl,
}) => {
  const office = await openDevice();
  const setServerReachable = await createServerSwitch(office, serverUrl);
  await setUpStarterStore(office, newAccount);
  const register = await openDevice();
  await signIn(register, newAccount);
  await unlockAs(register, 'manager');
  await openSection(register, 'Register');
  await chooseOption(register, 'Drinks');
  await pressButton(register, 'Lemonade');

  await setServerReachable(false);
  await pressButton(register, /^Charge/);
  await pressButton(register, '$10');
  await expect(register.getByText('Order #1')).toBeVisible();
  await fillField(office, 'Search items', 'lemon');
  await pressButton(office, 'Lemonade');
  await pressButton(office, 'Delete item');
  await pressButton(office, 'Delete');
  await expect(office.getByText('39 items')).toBeVisible();
  await setServerReachable(true);

  await expect(getButton(office, 'Lemonade')).toContainText('Inactive');
});
