import {expect, type Page} from '@playwright/test';
import type {Role, Schemas} from '../src/domain/types';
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

/** Opens the demo store's unpaid phone order. */
async function openUnpaidOrder(
  page: Page,
  account: Schemas['Credentials'],
  role: Role,
) {
  await signIn(page, account);
  await unlockAs(page, role);
  await openSection(page, 'Orders');
  await pressButton(page, 'Find an order');
  await fillField(page, 'Number, name or phone', 'gabe');
  await pressButton(page, /^#\d+ Gabe$/);
}

async function payExactCash(page: Page) {
  await pressButton(page, 'Take payment');
  await chooseOption(page, 'Cash');
  await pressButton(page, 'Exact');
  await expect(getButton(page, 'Change to card')).toBeVisible();
}

async function submitWholeRefund(page: Page) {
  await pressButton(page, 'Refund');
  await chooseOption(page, 'Wrong item');
  await pressButton(page, /^Refund \$/);
}

test('a tender correction and a refund reach another device', async ({
  openDevice,
  demoAccount,
}) => {
  const office = await openDevice();
  await openUnpaidOrder(office, demoAccount, 'manager');
  const register = await openDevice({viewport: PHONE});
  await openUnpaidOrder(register, demoAccount, 'cashier');
  await payExactCash(register);

  await pressButton(office, 'Change to card');
  await pressButton(office, 'Change');
  await expect(register.getByText('Cash entry cancelled')).toBeVisible();

  await submitWholeRefund(register);
  await pressDigits(register, '1111');
  await pressButton(register, 'Enter');

  await expect(office.getByText('Card refund')).toBeVisible();
  await expect(
    office.getByText('Refunded', {exact: true}).last(),
  ).toBeVisible();
  await openSection(office, 'Home');
  // The demo store starts with one flagged order.
  await expect(getButton(office, '1 order needs review')).toBeVisible();
});

const offlineTest = test.extend<{
  /** Runs `action` on the unpaid order on two offline devices, then reconnects them. */
  runOnTwoOfflineDevices(
    action: (device: Page) => Promise<void>,
    setUp?: (devices: Page[]) => Promise<void>,
  ): Promise<Page[]>;
}>({
  runOnTwoOfflineDevices: ({openDevice, demoAccount, serverUrl}, provide) =>
    provide(async (action, setUp) => {
      const devices = [await openDevice(), await openDevice()];
      const serverSwitches = [];
      for (const device of devices) {
        serverSwitches.push(await createServerSwitch(device, serverUrl));
        await openUnpaidOrder(device, demoAccount, 'manager');
      }
      await setUp?.(devices);
      await Promise.all(
        serverSwitches.map(setReachable => setReachable(false)),
      );
      await Promise.all(devices.map(action));
      await Promise.all(serverSwitches.map(setReachable => setReachable(true)));
      return devices;
    }),
});

offlineTest(
  'an order paid on two offline devices is overpaid until the excess is returned',
  async ({runOnTwoOfflineDevices}) => {
    const [office, register] = await runOnTwoOfflineDevices(payExactCash);
    await expect(register.getByText(/^Overpaid · \$/)).toBeVisible();

    await openSection(office, 'Home');
    await pressButton(office, '2 orders need review');
    await pressButton(office.getByRole('group', {name: /Gabe$/}), /^Return \$/);
    await pressButton(office, 'Return it');

    await expect(register.getByText('Cash returned')).toBeVisible();
    await expect(register.getByText(/^Overpaid · \$/)).toBeHidden();
  },
);

offlineTest(
  'an order refunded on two offline devices is settled by collecting the money back',
  async ({runOnTwoOfflineDevices}) => {
    const [office, register] = await runOnTwoOfflineDevices(
      submitWholeRefund,
      async ([firstDevice, secondDevice]) => {
        await payExactCash(firstDevice);
        await expect(getButton(secondDevice, 'Refund')).toBeVisible();
      },
    );
    await expect(register.getByText(/^Refunded too much/)).toBeVisible();

    await pressButton(office, 'Collect in cash');
    await pressButton(office, 'Collected');

    await expect(
      register.getByText(/^(Refunded too much|Overpaid)/),
    ).toBeHidden();
  },
);
