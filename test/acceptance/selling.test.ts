import {screen, within} from '@testing-library/react-native';
import {lightColors} from '../../src/theme/tokens';
import {buildPaidOrder, getTimeMinutesAgo} from '../builders';
import {createPlatform} from '../devices';
import {CREDENTIALS, FakeServer} from '../fakeServer/FakeServer';
import {launchApp, launchSignedInApp} from '../renderApp';
import {
  fillField,
  getButton,
  openSection,
  pressButton,
  pressControl,
  pressDigits,
  setOnline,
} from '../userActions';

async function addTwoBagelsWithCreamCheese() {
  await pressButton('Bagel');
  await pressControl('checkbox', 'Cream cheese');
  await pressButton('Increase quantity');
  await pressButton('Add · $8.00');
}

function getColumn(name: string) {
  return within(screen.getByLabelText(`${name} column`));
}

test('acceptance 1: store setup ends on Home, and Register shows the empty-menu prompt', async () => {
  const server = new FakeServer();
  await launchApp(createPlatform(server));
  await fillField('E-mail', CREDENTIALS.email);
  await fillField('Password', CREDENTIALS.password);
  await pressButton('Sign in');

  await fillField('Store name', 'Court Street');
  await fillField('Tax rate', '8.875');
  await fillField('Your name', 'Dana Rosen');
  await fillField('PIN', '1234');
  await fillField('Repeat PIN', '1234');
  await pressButton('Create store');

  expect(screen.getByText(/^Good \w+, Dana$/)).toBeOnTheScreen();
  expect(server.store!.listRecords('store')[0].taxRatePct).toBe('8.875');
  await openSection('Register');
  expect(screen.getByText('Add menu items to start selling')).toBeOnTheScreen();
});

test('acceptance 2: two items at 250 with a 150 option come to 800, tax 71, total 871', async () => {
  await launchSignedInApp({role: 'cashier', section: 'Register'});

  await addTwoBagelsWithCreamCheese();

  expect(screen.getByLabelText('Subtotal $8.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('Tax 8.875% $0.71')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total $8.71')).toBeOnTheScreen();
});

test('acceptance 3: 1000 tendered for 871 gives change 129, a Paid card and an event', async () => {
  const {serverStore} = await launchSignedInApp({
    role: 'cashier',
    section: 'Register',
  });
  await addTwoBagelsWithCreamCheese();
  await pressButton('Charge $8.71');

  await pressDigits('1000');
  await pressButton('Confirm cash payment');

  expect(screen.getByText('Sale complete')).toBeOnTheScreen();
  expect(screen.getByLabelText('Change due $1.29')).toBeOnTheScreen();
  await openSection('Orders');
  expect(getColumn('Paid').getByText('#1')).toBeOnTheScreen();
  expect(serverStore.listRecords('order')[0].events).toMatchObject([
    {fromState: 'open', toState: 'paid'},
  ]);
});

test('acceptance 4: 500 tendered for 871 leaves the confirm button disabled', async () => {
  await launchSignedInApp({role: 'cashier', section: 'Register'});
  await addTwoBagelsWithCreamCheese();
  await pressButton('Charge $8.71');

  await pressDigits('500');

  expect(screen.getByLabelText('Cash received $5.00')).toBeOnTheScreen();
  expect(getButton('Confirm cash payment')).toBeDisabled();
});

test('acceptance 5: three taps complete a paid order, with no way to move it back', async () => {
  const {serverStore} = await launchSignedInApp({
    role: 'kitchen',
    section: 'Orders',
    records: [{type: 'order', record: buildPaidOrder()}],
  });

  await pressButton('Start #1');
  expect(getColumn('In progress').getByText('#1')).toBeOnTheScreen();
  await pressButton('Mark ready #1');
  expect(getColumn('Ready').getByText('#1')).toBeOnTheScreen();
  await pressButton('Hand off #1');
  expect(getColumn('Completed').getAllByRole('button')).toEqual([
    getButton('Details of #1'),
  ]);

  await pressButton('Details of #1');
  expect(
    screen.queryByRole('button', {name: /Start|Mark ready|Hand off/}),
  ).toBeNull();
  expect(serverStore.listRecords('order')[0].state).toBe('completed');
});

test('acceptance 6: an order paid 11 minutes ago is amber at a threshold of 10', async () => {
  const order = buildPaidOrder({paidAt: getTimeMinutesAgo(11)});
  await launchSignedInApp({
    role: 'kitchen',
    store: {lateThresholdMin: 10},
    records: [{type: 'order', record: order}],
  });

  await openSection('Orders');

  expect(getButton('Start #1')).toHaveStyle({
    borderColor: lightColors.warning,
    backgroundColor: lightColors.warningTint,
  });
  expect(getButton('Start #1')).toHaveTextContent(/11 min.*Late/);
});

test('acceptance 7: an offline sale is L1 with 1 change waiting, then gets a real number', async () => {
  const {platform, serverStore} = await launchSignedInApp({
    role: 'cashier',
    section: 'Register',
  });
  await setOnline(platform, false);

  await pressButton('Coffee');
  await pressButton('Charge $3.27');
  await pressButton('$5');

  expect(screen.getByText('Order L1')).toBeOnTheScreen();
  expect(screen.getByText('Offline – 1 change waiting')).toBeOnTheScreen();
  await setOnline(platform, true);
  expect(screen.getByText('Order #1')).toBeOnTheScreen();
  expect(screen.queryByText(/^Offline/)).toBeNull();
  expect(serverStore.listRecords('order')).toMatchObject([
    {number: 1, provisionalNumber: 1},
  ]);
});
