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

async function openRegister(page: Page, account: Schemas['Credentials']) {
  await signIn(page, account);
  await unlockAs(page, 'cashier');
  await openSection(page, 'Register');
}

test('an order held on a phone is resumed, changed and paid on a tablet', async ({
  openDevice,
  demoAccount,
}) => {
  const phone = await openDevice({viewport: PHONE});
  await openRegister(phone, demoAccount);
  await chooseOption(phone, 'Drinks');
  await pressButton(phone, 'Lemonade');
  await pressButton(phone, 'View order');
  await pressButton(phone, 'Add customer');
  await fillField(phone, 'Name', 'Table 9');
  await pressButton(phone, 'Save');
  await pressButton(phone, 'Order options');
  await pressButton(phone, 'Discount');
  await chooseOption(phone, 'Neighbor');
  await pressButton(phone, 'Order options');
  await pressButton(phone, 'Hold order');
  await pressButton(phone, /^Unpaid/);
  await expect(getButton(phone, /^#\d+ Table 9$/)).toContainText('$3.67');

  const tablet = await openDevice();
  await openRegister(tablet, demoAccount);
  await pressButton(tablet, /^Unpaid/);
  await pressButton(tablet, / Table 9$/);
  await chooseOption(tablet, 'Drinks');
  await pressButton(tablet, 'Lemonade');
  await expect(getButton(tablet, '2 × Lemonade')).toBeVisible();
  await pressButton(tablet, 'Charge $7.35');
  await pressButton(tablet, /^Exact/);

  await expect(getButton(phone, / Table 9$/)).toBeHidden();
});

test('a new line scrolls into view in a full cart', async ({
  openDevice,
  demoAccount,
}) => {
  const tablet = await openDevice({viewport: {width: 1280, height: 560}});
  await openRegister(tablet, demoAccount);
  await chooseOption(tablet, 'Spreads');

  for (const name of [
    'Cream cheese',
    'Scallion',
    'Veggie',
    'Honey walnut',
    'Lox spread',
    'Tofu spread',
  ]) {
    await pressButton(tablet, `${name}, 8 oz`);
  }

  await expect(getButton(tablet, '1 × Tofu spread, 8 oz')).toBeInViewport();
  await expect(
    getButton(tablet, '1 × Cream cheese, 8 oz'),
  ).not.toBeInViewport();
});

test('another category starts at its first item', async ({
  openDevice,
  demoAccount,
}) => {
  const phone = await openDevice({viewport: PHONE});
  await openRegister(phone, demoAccount);
  await getButton(phone, 'Mark items sold out').scrollIntoViewIfNeeded();
  await expect(getButton(phone, 'Plain')).not.toBeInViewport();

  await chooseOption(phone, 'Spreads');

  await expect(getButton(phone, 'Cream cheese, 8 oz')).toBeInViewport({
    ratio: 1,
  });
});
