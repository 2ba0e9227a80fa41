import {screen} from '@testing-library/react-native';
import {launchOrderDetail, launchWithOrder} from '../../../test/orderActions';
import {buildSale, refundOnTwoDevices} from '../../../test/orderBuilders';
import {
  enterPin,
  getButton,
  pressButton,
  setOnline,
} from '../../../test/userActions';
import type {Order} from '../../domain/types';

function buildOverpaidOrder(): Order {
  return {...buildSale({}, {method: 'card'}), reviewFlags: ['overpaid']};
}

async function launchNeedsReview(order: Order) {
  const app = await launchWithOrder(order, {layout: 'phone'});
  await pressButton('1 order needs review');
  return app;
}

async function returnExcess() {
  await pressButton('Return $8.71');
  await pressButton('Return it');
}

test('a cashier’s Home does not count flagged orders', async () => {
  await launchWithOrder(buildOverpaidOrder(), {role: 'cashier'});

  expect(screen.queryByText('1 order needs review')).toBeNull();
});

test('an overpayment is returned as a reversal, offline too', async () => {
  const {getServerOrder, platform} =
    await launchNeedsReview(buildOverpaidOrder());
  await setOnline(platform, false);
  expect(screen.getByText('Overpaid · $8.71')).toBeOnTheScreen();

  await returnExcess();

  expect(screen.getByText('Nothing needs review')).toBeOnTheScreen();
  await setOnline(platform, true);
  expect(getServerOrder()).toMatchObject({
    state: 'paid',
    refunds: [{kind: 'reversal', method: 'card', amountCents: 871}],
  });
});

test('an overpayment must be returned before another flag can be marked reviewed', async () => {
  await launchNeedsReview({
    ...buildOverpaidOrder(),
    reviewFlags: ['discarded_lines', 'overpaid'],
  });
  expect(screen.queryByText('Mark reviewed')).toBeNull();

  await returnExcess();

  expect(getButton('Mark reviewed')).toBeOnTheScreen();
});

test('an over-refund is collected back as a payment', async () => {
  const {getServerOrder} = await launchNeedsReview(
    refundOnTwoDevices(buildSale({})),
  );
  expect(screen.getByText('Refunded too much · $8.71')).toBeOnTheScreen();

  await pressButton('Collect by card');
  await pressButton('Collected');

  expect(getServerOrder().payments[1]).toMatchObject({
    method: 'card',
    amountCents: 871,
  });
  expect(screen.getByText('Nothing needs review')).toBeOnTheScreen();
});

test('an over-refund is written off with both refunds kept', async () => {
  const {getServerOrder, managerId} = await launchNeedsReview(
    refundOnTwoDevices(buildSale({})),
  );

  await pressButton('Write off $8.71');
  await pressButton('Write off');

  expect(getServerOrder()).toMatchObject({
    payments: [{amountCents: 871}],
    refunds: [{amountCents: 871}, {amountCents: 871}],
    reviewedById: managerId,
  });
});

test.each([
  ['discarded_lines', 'Items may be missing'],
  ['doubtful_approval', 'Approval in doubt'],
  ['amount_mismatch', 'Online amount doesn’t match'],
] as const)(
  '%s reads "%s" and is marked reviewed',
  async (flag, expectedTitle) => {
    const {getServerOrder, managerId} = await launchNeedsReview({
      ...buildSale({}),
      reviewFlags: [flag],
    });
    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();

    await pressButton('Mark reviewed');

    expect(getServerOrder()).toMatchObject({
      reviewedAt: '2026-01-16T14:00:00.000Z',
      reviewedById: managerId,
    });
    expect(screen.getByText('Nothing needs review')).toBeOnTheScreen();
  },
);

test('a cashier settles a flag from Order detail with an override', async () => {
  const {getServerOrder, managerId} = await launchOrderDetail(
    buildOverpaidOrder(),
    'cashier',
  );

  await returnExcess();
  await enterPin('1111');

  expect(getServerOrder().refunds).toMatchObject([{approvedById: managerId}]);
});
