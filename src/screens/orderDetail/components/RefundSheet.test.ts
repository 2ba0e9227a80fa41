import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  launchOrderDetail,
  openRefundWithReason,
} from '../../../../test/orderActions';
import {
  buildOrderRecords,
  buildSale,
  failPendingRefunds,
  refundLines,
} from '../../../../test/orderBuilders';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  pressControl,
  setOnline,
} from '../../../../test/userActions';

async function chooseOneBagel() {
  await openRefundWithReason();
  await pressControl('radio', 'Choose items');
  await pressButton('Increase Bagel');
}

test('one unit refunds $4.36, the other $4.35, and then Refund is gone', async () => {
  const {getServerOrder} = await launchOrderDetail(buildSale({}));

  await chooseOneBagel();
  await pressButton('Refund $4.36');
  expect(screen.getByText('1 refunded')).toBeOnTheScreen();
  await chooseOneBagel();
  expect(getButton('Increase Bagel')).toBeDisabled();
  await pressButton('Refund $4.35');

  expect(getServerOrder().state).toBe('refunded');
  expect(screen.queryByText('Refund')).toBeNull();
});

test('a missing reason and an empty choice are errors at their fields', async () => {
  const {getServerOrder} = await launchOrderDetail(buildSale({}));
  await pressButton('Refund');
  await pressControl('radio', 'Choose items');
  await fillField('Reason', '   ');

  await pressButton('Refund $0.00');

  expect(screen.getByText('Choose or type a reason.')).toBeOnTheScreen();
  expect(screen.getByText('Choose at least one item.')).toBeOnTheScreen();
  expect(getServerOrder().refunds).toEqual([]);
});

test('a cancelled override refunds nothing and keeps the form', async () => {
  const {getServerOrder} = await launchOrderDetail(buildSale({}), 'cashier');
  await chooseOneBagel();
  await pressButton('Refund $4.36');

  fireEvent.press(
    within(screen.getByLabelText('Manager approval')).getByLabelText('Close'),
  );
  await advanceTime(0);

  expect(getButton('Refund $4.36')).toBeEnabled();
  expect(getServerOrder().refunds).toEqual([]);
});

test('a refund from another device resets the open form', async () => {
  const {serverStore, getServerOrder} = await launchOrderDetail(buildSale({}));
  await chooseOneBagel();
  const order = getServerOrder();

  serverStore.addRecords(
    buildOrderRecords(
      refundLines(order, [{lineId: order.lines[0].id, qty: 1}]),
    ),
  );
  await advanceTime(0);

  expect(screen.getByText('1 already refunded')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Increase Bagel')).toBeNull();
});

describe('an online payment', () => {
  const buildOnlineSale = () => buildSale({method: 'online'});

  test('is refunded through the server', async () => {
    const {getServerOrder} = await launchOrderDetail(
      buildSale({amountCents: 471}, {method: 'online', amountCents: 400}),
    );
    await openRefundWithReason();
    expect(
      screen.getByText('Give back $4.00 online and $4.71 in cash.'),
    ).toBeOnTheScreen();

    await pressButton('Refund $8.71');

    expect(getServerOrder()).toMatchObject({
      state: 'refunded',
      refunds: [{method: 'online', status: 'completed'}, {method: 'cash'}],
    });
  });

  test('shows Pending until the gateway confirms', async () => {
    const {server} = await launchOrderDetail(buildOnlineSale());
    server.payments.refundStatus = 'pending';
    await openRefundWithReason();

    await pressButton('Refund $8.71');

    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(screen.queryByText('Refund')).toBeNull();
  });

  test('repeats the same refund id after a request fails', async () => {
    const {server} = await launchOrderDetail(buildOnlineSale());
    const refundIds: string[] = [];
    server.routes['POST /payments/:id/refunds'] = ({body: {id}}) => {
      refundIds.push(id);
      return [503];
    };
    await chooseOneBagel();

    await pressButton('Refund $4.36');
    await pressButton('Refund $4.36');

    expect(screen.getByText('The refund was not confirmed')).toBeOnTheScreen();
    expect(refundIds).toEqual([expect.any(String), refundIds[0]]);
  });

  test('needs the network, or is given in cash', async () => {
    const {platform} = await launchOrderDetail(buildOnlineSale());
    await setOnline(platform, false);
    await openRefundWithReason();
    expect(
      screen.getByText('An online refund needs the network'),
    ).toBeOnTheScreen();
    expect(getButton('Refund $8.71')).toBeDisabled();

    await pressControl('switch', 'Give the online part in cash');
    await pressButton('Refund $8.71');

    expect(screen.getByText('Cash refund')).toBeOnTheScreen();
  });

  test.each([
    ['Try again', 'online'],
    ['Give in cash', 'cash'],
  ])('whose refund failed is settled by "%s"', async (label, method) => {
    const {getServerOrder, managerId} = await launchOrderDetail(
      failPendingRefunds(refundLines(buildOnlineSale())),
    );
    expect(screen.getByText('Failed')).toBeOnTheScreen();

    await pressButton(label);
    await pressButton('Return it');

    expect(screen.queryByText(/Online refund failed/)).toBeNull();
    expect(getServerOrder()).toMatchObject({
      state: 'refunded',
      refunds: [
        {status: 'failed'},
        {method, status: 'completed', amountCents: 871},
      ],
      reviewedById: managerId,
    });
  });

  test('whose refund failed takes no other refund, which would absorb the cash part', async () => {
    const sale = buildSale(
      {method: 'online', amountCents: 400},
      {amountCents: 471},
    );

    await launchOrderDetail(
      failPendingRefunds(
        refundLines(sale, [{lineId: sale.lines[0].id, qty: 1}]),
      ),
    );

    expect(getButton('Try again')).toBeEnabled();
    expect(screen.queryByText('Refund')).toBeNull();
  });

  test('offers the cash part of a refund that was interrupted after its online part', async () => {
    const sale = buildSale(
      {method: 'online', amountCents: 400},
      {amountCents: 471},
    );
    const {refunds} = refundLines(sale, [{lineId: sale.lines[0].id, qty: 1}]);
    const {getServerOrder} = await launchOrderDetail({
      ...sale,
      refunds: refunds.slice(0, 1),
    });

    await pressButton('Return $0.36');
    await pressButton('Return it');

    expect(screen.queryByText('Refund not finished')).toBeNull();
    expect(getServerOrder()).toMatchObject({
      refunds: [
        {amountCents: 400},
        {method: 'cash', amountCents: 36, taxCents: 3, reason: 'Quality'},
      ],
    });
  });
});
