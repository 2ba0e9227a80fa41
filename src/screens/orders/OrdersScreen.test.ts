import {fireEvent, screen, within} from '@testing-library/react-native';
import {
  BAGEL,
  buildPaidOrder,
  COFFEE,
  getTimeMinutesAgo,
} from '../../../test/builders';
import {launchWithOrder} from '../../../test/orderActions';
import {
  buildKitchenOrder,
  buildOpenOrder,
  buildOrderRecords,
  buildSale,
  refundLines,
} from '../../../test/orderBuilders';
import {launchSignedInApp, switchLayout} from '../../../test/renderApp';
import {
  advanceTime,
  getButton,
  openSection,
  pressButton,
  setOnline,
} from '../../../test/userActions';
import {createId} from '../../domain/ids';
import {createLine} from '../../domain/orders/cart';
import {SECOND_MS} from '../../domain/time';
import type {Order} from '../../domain/types';

function launchPhoneBoard(...orders: Order[]) {
  return launchSignedInApp({
    role: 'kitchen',
    section: 'Orders',
    layout: 'phone',
    store: {scheduledLeadMin: 30},
    records: buildOrderRecords(...orders),
  });
}

async function setClock(timestamp: string) {
  jest.setSystemTime(Date.parse(timestamp) - SECOND_MS);
  await advanceTime(SECOND_MS);
}

test('a held order leaves the board empty', async () => {
  await launchPhoneBoard(buildOpenOrder());

  expect(screen.getByText('No orders yet today')).toBeOnTheScreen();
});

test('an order from another device appears by itself', async () => {
  const {serverStore} = await launchPhoneBoard();

  serverStore.addRecords(buildOrderRecords(buildPaidOrder()));
  await advanceTime(0);

  expect(getButton('Start #1')).toHaveTextContent(/1 × Coffee/);
});

test('a phone opens on the first column that has an order', async () => {
  await launchPhoneBoard({...buildKitchenOrder(), kitchenState: 'ready'});

  expect(getButton('Hand off #1')).toBeOnTheScreen();
});

test('To make stays open through a rotation', async () => {
  await launchPhoneBoard();
  await pressButton('To make');

  await switchLayout('tablet');

  expect(screen.getByText('Nothing to make')).toBeOnTheScreen();
});

test('a long press opens the detail without moving the order', async () => {
  const {serverStore} = await launchPhoneBoard(buildPaidOrder());

  fireEvent(getButton('Start #1'), 'longPress');
  await advanceTime(0);

  expect(screen.getByText('Order #1')).toBeOnTheScreen();
  expect(serverStore.listRecords('order')[0].state).toBe('paid');
});

test('the screen stays awake only while the board is open', async () => {
  const {platform} = await launchPhoneBoard();
  expect(platform.isScreenKeptAwake).toBe(true);

  await openSection('Home');

  expect(platform.isScreenKeptAwake).toBe(false);
});

test('a double tap does not move the next card, and a later tap does', async () => {
  const {serverStore} = await launchPhoneBoard(
    buildPaidOrder(),
    buildPaidOrder(),
  );
  const listStates = () =>
    serverStore.listRecords('order').map(order => order.state);

  await pressButton('Start #1');
  await advanceTime(200);
  await pressButton('Start #2');
  expect(listStates()).toEqual(['in_progress', 'paid']);

  await advanceTime(300);
  await pressButton('Start #2');
  expect(listStates()).toEqual(['in_progress', 'in_progress']);
});

test('past midnight an unfinished order stays and a completed one leaves', async () => {
  await launchPhoneBoard(buildPaidOrder(), {
    ...buildPaidOrder(),
    state: 'completed',
  });
  expect(screen.getByLabelText('Completed 1')).toBeOnTheScreen();

  await setClock('2026-01-17T05:01:00.000Z');

  expect(getButton('Start #1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Completed 0')).toBeOnTheScreen();
});

test('an offline board says since when it has had no updates', async () => {
  const {platform} = await launchPhoneBoard();

  await setOnline(platform, false);
  await setClock('2026-01-16T14:20:00.000Z');

  expect(
    screen.getByText('No updates from other devices since 9:00 AM'),
  ).toBeOnTheScreen();
});

test('a rejected order stays on the board, marked Not synced', async () => {
  const {serverStore} = await launchWithOrder(buildPaidOrder(), {
    section: 'Orders',
  });
  serverStore.findRejectionReason = () => 'The totals do not add up.';

  await pressButton('Start #1');

  expect(getButton('Mark ready #1')).toHaveTextContent(/Not synced/);
});

test('a customer’s allergy is on the card and in its accessibility hint', async () => {
  await launchPhoneBoard(buildPaidOrder({allergies: ['sesame']}));

  expect(getButton('Start #1')).toHaveTextContent(/Sesame allergy/);
  expect(screen.getByHintText('Sesame allergy, 1 Coffee')).toBeOnTheScreen();
});

test('To make adds up orders that are not ready, with the bagels inside dozens', async () => {
  const bagelChoice = {
    optionId: createId(),
    name: 'Plain',
    priceDeltaCents: 0,
    isPreparation: false,
    stockItemId: BAGEL.id,
  };
  const dozens = createLine(
    {...COFFEE, id: createId(), name: 'Dozen'},
    {qty: 2, modifiers: Array(12).fill(bagelChoice)},
  );
  await launchPhoneBoard(
    buildPaidOrder({lines: [dozens]}),
    buildKitchenOrder(),
    {...buildKitchenOrder(), kitchenState: 'ready'},
    buildKitchenOrder({dueAt: getTimeMinutesAgo(-120)}),
  );

  await pressButton('To make');

  expect(screen.getByLabelText('26 Bagel')).toBeOnTheScreen();
  expect(screen.getByText('24 for other items')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 Dozen')).toBeOnTheScreen();
});

describe('with one of two bagels refunded', () => {
  beforeEach(async () => {
    const order = buildSale({});
    await launchPhoneBoard(
      refundLines(order, [{lineId: order.lines[0].id, qty: 1}]),
    );
  });

  test('the card lists one, and names the refund', () => {
    expect(getButton('Start #1')).toHaveTextContent(
      /1 item · 1 more refunded.*1\s×\sBagel/,
    );
  });

  test('To make counts one', async () => {
    await pressButton('To make');

    expect(screen.getByLabelText('1 Bagel')).toBeOnTheScreen();
  });
});

describe('an unpaid order', () => {
  const buildReadyOrder = (): Order => ({
    ...buildKitchenOrder(),
    kitchenState: 'ready',
  });

  test('moves to Ready, marked Unpaid and still open', async () => {
    const {getServerOrder} = await launchWithOrder(buildKitchenOrder(), {
      role: 'kitchen',
      section: 'Orders',
    });

    await pressButton('Start #1');
    await pressButton('Mark ready #1');

    expect(
      within(screen.getByLabelText('Ready column')).getByText('Unpaid'),
    ).toBeOnTheScreen();
    expect(getServerOrder()).toMatchObject({
      state: 'open',
      kitchenState: 'ready',
      kitchenReadyAt: '2026-01-16T14:00:00.000Z',
    });
  });

  test('is paid and completed by a cashier’s hand-off', async () => {
    const {getServerOrder} = await launchWithOrder(buildReadyOrder(), {
      role: 'cashier',
      section: 'Orders',
    });

    await pressButton('Hand off #1');
    await advanceTime(SECOND_MS);
    await pressButton('Exact');

    expect(getServerOrder()).toMatchObject({
      state: 'completed',
      payments: [{amountCents: 871}],
    });
  });

  test('tells kitchen staff that a cashier must take the payment', async () => {
    await launchWithOrder(buildReadyOrder(), {
      role: 'kitchen',
      section: 'Orders',
    });

    await pressButton('Hand off #1');

    expect(
      screen.getByText('A cashier must take the payment.'),
    ).toBeOnTheScreen();
    expect(getButton('Hand off #1')).toBeOnTheScreen();
  });
});

describe('a scheduled order', () => {
  const buildScheduledOrder = (dueAt = '2026-01-16T16:00:00.000Z') =>
    buildKitchenOrder({dueAt});

  test('appears at its kitchen time, with its due time', async () => {
    await launchPhoneBoard(buildScheduledOrder());
    await setClock('2026-01-16T15:29:00.000Z');
    expect(screen.queryByLabelText('Start #1')).toBeNull();

    await setClock('2026-01-16T15:30:01.000Z');

    expect(getButton('Start #1')).toHaveTextContent(/Due 11:00 AM/);
    expect(getButton('Scheduled')).toBeOnTheScreen();
  });

  test('is late only after its due time', async () => {
    await launchPhoneBoard(buildScheduledOrder());

    await setClock('2026-01-16T15:59:00.000Z');
    expect(getButton('Start #1')).not.toHaveTextContent(/Late/);

    await setClock('2026-01-16T16:01:00.000Z');
    expect(getButton('Start #1')).toHaveTextContent(/Late/);
  });

  test('is listed by day, and opens from the list', async () => {
    await launchPhoneBoard(
      buildScheduledOrder('2026-01-19T13:00:00.000Z'),
      buildScheduledOrder('2026-01-17T12:30:00.000Z'),
      buildScheduledOrder(),
    );

    await pressButton('Scheduled · 3');

    expect(
      screen
        .getAllByText(/^(Today|Tomorrow|Mon, .*)$/)
        .map(heading => heading.props.children),
    ).toEqual(['Today', 'Tomorrow', 'Mon, Jan 19, 2026']);
    await pressButton('#2');
    expect(screen.getByText('Due Jan 17, 7:30 AM')).toBeOnTheScreen();
  });
});
