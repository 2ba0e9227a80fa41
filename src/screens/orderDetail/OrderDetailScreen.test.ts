import {screen} from '@testing-library/react-native';
import {buildPaidOrder} from '../../../test/builders';
import {launchOrderDetail} from '../../../test/orderActions';
import {
  addTestPayments,
  buildOpenOrder,
  buildOrderRecords,
  buildSale,
} from '../../../test/orderBuilders';
import {
  advanceTime,
  enterPin,
  pressButton,
  setOnline,
} from '../../../test/userActions';

async function confirmVoid() {
  await pressButton('Void');
  await pressButton('Void order');
}

test('shows the lines, each payment and the history', async () => {
  await launchOrderDetail(
    buildSale(
      {amountCents: 400, tenderedCents: 500},
      {method: 'card', amountCents: 471, tipCents: 100},
    ),
  );

  for (const text of [
    '2 × Bagel',
    '9:00 AM · $1.00 change',
    '$5.71',
    '9:00 AM · includes $1.00 tip',
    'Ordered',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

describe('Edit order', () => {
  test('opens an unpaid order in the Register', async () => {
    await launchOrderDetail(buildOpenOrder(), 'cashier');

    await pressButton('Edit order');

    expect(screen.getByText('Order #1 · 2 items')).toBeVisible();
  });

  test.each([
    ['on a paid order', buildPaidOrder, 'cashier'],
    ['to the kitchen', buildOpenOrder, 'kitchen'],
  ] as const)('is not offered %s', async (_, buildOrder, role) => {
    await launchOrderDetail(buildOrder(), role);

    expect(screen.queryByLabelText('Edit order')).toBeNull();
  });
});

test('Reprint shows the receipt', async () => {
  await launchOrderDetail(buildSale({}));

  await pressButton('Reprint');

  expect(screen.getByText('Receipt')).toBeOnTheScreen();
});

test('a double tap on the move button moves the order once', async () => {
  const {getServerOrder} = await launchOrderDetail(buildSale({}));

  await pressButton('Start');
  await pressButton('Mark ready');

  expect(getServerOrder().state).toBe('in_progress');
});

test('Take payment collects what is still due', async () => {
  const {getServerOrder} = await launchOrderDetail(
    buildSale({amountCents: 500}),
    'cashier',
  );
  expect(screen.getByLabelText('Still to pay $3.71')).toBeOnTheScreen();

  await pressButton('Take payment');
  await advanceTime(1000);
  await pressButton('Exact');

  expect(getServerOrder()).toMatchObject({
    state: 'paid',
    payments: [{amountCents: 500}, {amountCents: 371}],
  });
});

describe('Void', () => {
  test('is not offered for a paid order', async () => {
    await launchOrderDetail(buildSale({}));

    expect(screen.queryByText('Void')).toBeNull();
  });

  test('lets a cashier void an unpaid order', async () => {
    const {getServerOrder} = await launchOrderDetail(
      buildOpenOrder(),
      'cashier',
    );

    await confirmVoid();

    expect(getServerOrder().state).toBe('voided');
    expect(screen.queryByText('Take payment')).toBeNull();
  });

  test('needs an override for kitchen staff', async () => {
    const {getServerOrder} = await launchOrderDetail(
      buildOpenOrder(),
      'kitchen',
    );

    await confirmVoid();
    await pressButton('Close');

    expect(getServerOrder().state).toBe('open');
  });

  test('returns a part payment as a reversal, with an override', async () => {
    const {getServerOrder, managerId} = await launchOrderDetail(
      buildSale({amountCents: 500}),
      'cashier',
    );

    await pressButton('Void');
    expect(screen.getByText(/Give back \$5.00 in cash/)).toBeOnTheScreen();
    await pressButton('Void order');
    await enterPin('1111');

    expect(getServerOrder()).toMatchObject({
      state: 'voided',
      payments: [{amountCents: 500}],
      refunds: [{kind: 'reversal', amountCents: 500, approvedById: managerId}],
    });
  });

  test('waits for the network if a part was paid online', async () => {
    const {platform} = await launchOrderDetail(
      buildSale({method: 'online', amountCents: 500}),
    );
    await setOnline(platform, false);

    await pressButton('Void');

    expect(
      screen.getByText('An online refund needs the network'),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Void order')).toBeNull();
  });

  test('leaves an order that another device paid during the confirmation', async () => {
    const {serverStore, getServerOrder} =
      await launchOrderDetail(buildOpenOrder());
    await pressButton('Void');
    serverStore.addRecords(
      buildOrderRecords(addTestPayments(getServerOrder(), {})),
    );
    await advanceTime(0);

    await pressButton('Void order');

    expect(screen.getByText('This order has just been paid')).toBeOnTheScreen();
    expect(getServerOrder().state).toBe('paid');
  });
});

test('a tender correction needs an override, and replaces the payment', async () => {
  const {getServerOrder, managerId} = await launchOrderDetail(
    buildSale({}),
    'cashier',
  );

  await pressButton('Change to card');
  await pressButton('Change');
  await enterPin('1111');

  expect(screen.getByText('Cash entry cancelled')).toBeOnTheScreen();
  expect(screen.queryByText('Change to card')).toBeNull();
  expect(getServerOrder()).toMatchObject({
    state: 'paid',
    payments: [{method: 'cash'}, {method: 'card', amountCents: 871}],
    refunds: [{kind: 'reversal', approvedById: managerId}],
  });
});
