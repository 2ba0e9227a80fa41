import {expect} from '@playwright/test';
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

test('a new store loads the starter menu, edits it and sells on a second device', async ({
  openDevice,
  newAccount,
}) => {
  const office = await openDevice({viewport: PHONE});
  await signIn(office, newAccount);
  await fillField(office, 'Store name', 'Smith Street');
  await fillField(office, 'Tax rate', '8.875');
  await fillField(office, 'Your name', 'Dana Rosen');
  await fillField(office, 'PIN', '1111');
  await fillField(office, 'Repeat PIN', '1111');
  await pressButton(office, 'Create store');
  await pressButton(office, 'Build your menu');
  await pressButton(office, 'Load the starter menu');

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
