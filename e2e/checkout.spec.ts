import {expect, type Page} from '@playwright/test';
import type {Schemas} from '../src/domain/types';
import {
  chooseOption,
  getButton,
  openSection,
  pressButton,
  showQrCode,
  signIn,
  unlockAs,
} from './support/actions';
import {PHONE, test} from './support/fixtures';

async function ringLemonade(page: Page, account: Schemas['Credentials']) {
  await signIn(page, account);
  await unlockAs(page, 'cashier');
  await openSection(page, 'Register');
  await chooseOption(page, 'Drinks');
  await pressButton(page, 'Lemonade');
}

/** Shows the QR code, and presses `buttonName` on the gateway page that it links to. */
async function answerQrCode(
  register: Page,
  customer: Page,
  buttonName: 'Pay' | 'Decline',
) {
  await pressButton(register, /^Charge/);
  await chooseOption(register, 'Online / QR');
  await customer.goto(await showQrCode(register));
  await pressButton(customer, buttonName);
}

test('the server accepts a sale split between cash and a card with a tip', async ({
  openDevice,
  demoAccount,
}) => {
  const register = await openDevice();
  await ringLemonade(register, demoAccount);
  await pressButton(register, /^Charge/);
  await pressButton(register, 'Split');
  await pressButton(register, '2 ways');
  await pressButton(register, '$5');
  await pressButton(register, 'Next payment');
  await chooseOption(register, 'Card');
  await chooseOption(register, /^20%/);

  const push = register.waitForResponse(response =>
    Boolean(response.request().postData()?.includes('"card"')),
  );
  await pressButton(register, 'Confirm card payment');

  await expect(register.getByText('Paid by card')).toBeVisible();
  const {results} = await (await push).json();
  expect(results[0].confirmed.record).toMatchObject({
    state: 'paid',
    reviewFlags: [],
    payments: [
      {method: 'cash', amountCents: 204, tenderedCents: 500},
      {method: 'card', amountCents: 204, tipCents: 38},
    ],
  });
});

test('a captured QR payment completes the sale', async ({
  openDevice,
  demoAccount,
  page,
}) => {
  const register = await openDevice({viewport: PHONE});
  await ringLemonade(register, demoAccount);

  await answerQrCode(register, page, 'Pay');

  await expect(register.getByText('Paid online')).toBeVisible();
});

test('a declined QR payment is settled in cash', async ({
  openDevice,
  demoAccount,
  page,
}) => {
  const register = await openDevice();
  await ringLemonade(register, demoAccount);

  await answerQrCode(register, page, 'Decline');

  await expect(register.getByText('Payment not completed')).toBeVisible();
  await pressButton(register, 'Pay with cash');
  await pressButton(register, '$10');
  await expect(register.getByLabel('Change due $5.92')).toBeVisible();
  await expect(
    register.getByText('Synced', {exact: true}).last(),
  ).toBeVisible();
});

test('a second tap straight after Charge reaches no tender', async ({
  openDevice,
  demoAccount,
}) => {
  const register = await openDevice({viewport: PHONE});
  await ringLemonade(register, demoAccount);
  await register.clock.pauseAt(Date.now() + 60_000);

  await pressButton(register, /^Charge/);
  await getButton(register, 'Exact').click({force: true});

  await register.clock.resume();
  await pressButton(register, '$10');
  await expect(register.getByLabel('Change due $5.92')).toBeVisible();
});
