import {expect} from '@playwright/test';
import {
  chooseOption,
  getButton,
  openSection,
  pressButton,
  signIn,
  unlockAs,
} from './support/actions';
import {PHONE, test} from './support/fixtures';
import {createServerSwitch} from './support/serverSwitch';

test('an offline sale survives a restart and reaches the other board once', async ({
  openDevice,
  demoAccount,
  serverUrl,
}) => {
  const kitchen = await openDevice();
  await signIn(kitchen, demoAccount);
  await unlockAs(kitchen, 'kitchen');
  await openSection(kitchen, 'Orders');
  const paidCards = getButton(kitchen, /^Start /);
  await expect(paidCards.first()).toBeVisible();
  const seededCount = await paidCards.count();

  const register = await openDevice({viewport: PHONE});
  const setServerReachable = await createServerSwitch(register, serverUrl);
  await signIn(register, demoAccount);
  await unlockAs(register, 'cashier');
  await setServerReachable(false);
  await openSection(register, 'Register');
  await chooseOption(register, 'Drinks');
  await pressButton(register, 'Lemonade');
  await pressButton(register, /^Charge/);
  await pressButton(register, '$10');
  await expect(register.getByText('Order L1')).toBeVisible();

  await register.reload();
  await expect(register.getByText('Offline – 1 change waiting')).toBeVisible();
  await unlockAs(register, 'cashier');
  await openSection(register, 'Orders');
  await expect(getButton(register, 'Start L1')).toBeVisible();
  await expect(paidCards).toHaveCount(seededCount);

  await setServerReachable(true);
  await expect(register.getByText('was L1')).toBeVisible();
  await expect(paidCards.filter({hasText: 'was L1'})).toContainText(
    '1 × Lemonade',
  );
  await expect(paidCards).toHaveCount(seededCount + 1);
});
