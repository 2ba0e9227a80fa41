import {screen} from '@testing-library/react-native';
import {buildRefusal} from '../../../../test/fakeServer/FakeServer';
import {mockRoute} from '../../../../test/fakeServer/mockRoute';
import {launchSignedInApp} from '../../../../test/renderApp';
import {switchStaff} from '../../../../test/sessionActions';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  pressControl,
  setOnline,
  unlockAs,
} from '../../../../test/userActions';
import type {Currency, Schemas} from '../../../domain/types';

function buildStoreSales(
  name: string,
  netCents: number,
  currency: Currency = 'USD',
): Schemas['StoreSales'] {
  return {
    store: {id: name, name, currency},
    totals: {
      grossCents: netCents,
      discountCents: 0,
      refundCents: 0,
      netCents,
      taxCents: 0,
      refundTaxCents: 0,
      orderCount: 10,
    },
    averageTicketCents: netCents / 10,
  };
}

const TWO_STORES = [
  buildStoreSales('Court Street', 10_000),
  buildStoreSales('Smith Street', 30_000),
];

async function openStoresPage(storeSales = TWO_STORES) {
  const {server, platform} = await launchSignedInApp({section: 'Admin'});
  await pressButton('Your stores');
  return {
    platform,
    issueGrant: mockRoute(server, 'POST /account/grant', [
      200,
      {grant: 'signed-grant'},
    ]),
    compareStores: mockRoute(server, 'POST /account/comparison', [
      200,
      storeSales,
    ]),
    addStore: mockRoute(server, 'POST /account/stores', [201, {}]),
  };
}

async function submitPassword() {
  await fillField('Password', 'typed-password');
  await pressButton('Show my stores');
}

async function fillNewStore() {
  await pressButton('Add a store');
  await fillField('Store name', 'Smith Street');
  await fillField('Your password', 'typed-password');
}

describe('comparison', () => {
  test('totals the stores and ranks them by net sales', async () => {
    await openStoresPage();

    await submitPassword();

    expect(screen.getByText('$400.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Average ticket $30.00')).toBeOnTheScreen();
    expect(
      screen
        .getAllByLabelText(/share of net sales$/)
        .map(bar => bar.props['aria-valuenow']),
    ).toEqual([75, 25]);
  });

  test('never adds different currencies', async () => {
    await openStoresPage([
      ...TWO_STORES,
      buildStoreSales('Mile End', 5000, 'CAD'),
    ]);

    await submitPassword();

    expect(screen.getByText('$400.00')).toBeOnTheScreen();
    expect(screen.getByText('Net sales in CAD')).toBeOnTheScreen();
  });

  test('another period needs no second password', async () => {
    const {compareStores} = await openStoresPage();
    await submitPassword();

    await pressControl('radio', 'Month');
    await pressButton('Previous month');

    expect(compareStores).toHaveBeenLastCalledWith({
      grant: 'signed-grant',
      startDate: '2025-12-01',
      endDate: '2025-12-31',
    });
  });

  test('one store has nothing to compare with', async () => {
    await openStoresPage([buildStoreSales('Court Street', 0)]);

    await submitPassword();

    expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
    expect(screen.getByLabelText('Refunds $0.00')).toBeOnTheScreen();
  });

  test.each([
    [403, 'That password is not right.', 'wrong_password'],
    [429, 'Too many attempts.', 'throttled'],
  ])(
    'a %d loads nothing and keeps the session',
    async (status, message, code) => {
      const {issueGrant, compareStores} = await openStoresPage();
      issueGrant.mockReturnValue(buildRefusal(status, message, code));

      await submitPassword();

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(compareStores).not.toHaveBeenCalled();
      expect(getButton('Add a store')).toBeEnabled();
    },
  );

  test('asks for the password again after a lock', async () => {
    await openStoresPage();
    await submitPassword();

    await switchStaff('manager');

    expect(getButton('Show my stores')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('typed-password')).toBeNull();
  });

  test('asks for the password again when the grant has expired', async () => {
    const {compareStores} = await openStoresPage();
    await submitPassword();
    compareStores.mockReturnValue(
      buildRefusal(403, 'Enter your password again.', 'password_required'),
    );

    await pressButton('Previous day');

    expect(getButton('Show my stores')).toBeOnTheScreen();
  });

  test('a failed load offers a retry, which shows a skeleton', async () => {
    const {compareStores} = await openStoresPage();
    compareStores
      .mockReturnValueOnce([500])
      .mockReturnValueOnce(new Promise(() => {}));
    await submitPassword();
    expect(screen.getByText('Couldn’t load your stores')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByLabelText('Loading your stores')).toBeOnTheScreen();
  });

  test('says that it needs a connection', async () => {
    const {platform} = await openStoresPage();

    await setOnline(platform, false);

    expect(
      screen.getByText('Adding and comparing stores needs a connection.'),
    ).toBeOnTheScreen();
    expect(getButton('Add a store')).toBeDisabled();
  });
});

describe('adding a store', () => {
  test('starts from this store’s settings and opens the comparison', async () => {
    const {addStore} = await openStoresPage();
    await fillNewStore();

    await pressButton('Create store');

    expect(addStore.mock.calls[0][0]).toMatchObject({
      grant: 'signed-grant',
      copiesMenu: true,
      store: {
        name: 'Smith Street',
        taxRatePct: '8.875',
        timeZone: 'America/New_York',
      },
    });
    expect(screen.getByText('Net sales, all stores')).toBeOnTheScreen();
  });

  test('a retry names the same store', async () => {
    const {addStore} = await openStoresPage();
    addStore.mockReturnValueOnce([504]);
    await fillNewStore();
    await pressControl('switch', 'Copy the menu and recipes');

    await pressButton('Create store');
    await pressButton('Create store');

    const [[firstRequest], [secondRequest]] = addStore.mock.calls;
    expect(firstRequest).toMatchObject({copiesMenu: false});
    expect(secondRequest).toEqual(firstRequest);
  });

  test('warns that prices are not converted to another currency', async () => {
    await openStoresPage();
    await fillNewStore();

    await pressButton(/^Currency/);
    await pressControl('radio', /^CAD/);

    expect(screen.getByText('Prices are not converted')).toBeOnTheScreen();
  });

  test('an idle lock keeps the name and drops the password', async () => {
    await openStoresPage();
    await fillNewStore();

    await advanceTime(3 * 60_000);
    await unlockAs('manager');

    expect(screen.getByDisplayValue('Smith Street')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('typed-password')).toBeNull();
  });
});
