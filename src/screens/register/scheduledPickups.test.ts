import {screen} from '@testing-library/react-native';
import {COFFEE} from '../../../test/builders';
import {
  chooseOrderOption,
  launchRegister,
} from '../../../test/registerFixtures';
import {
  fillField,
  getButton,
  pressButton,
  pressControl,
} from '../../../test/userActions';
import {DEFAULT_OPENING_HOURS} from '../../domain/openingHours';

async function chooseTime(time: string) {
  await pressButton(/^Time/);
  await fillField('Search', time);
  await pressControl('radio', time);
  await pressButton('Set pickup time');
}

async function scheduleBagelForTomorrow() {
  await pressButton('Plain');
  await chooseOrderOption('Schedule pickup');
  await pressControl('radio', 'Tomorrow');
  await chooseTime('8:30 AM');
}

async function enterCustomerName() {
  await fillField('Name', 'Priya');
  await pressButton('Save');
}

const SCHEDULED_FIELDS = {
  customerName: 'Priya',
  dueAt: '2026-01-17T13:30:00.000Z',
  kitchenAt: '2026-01-17T13:00:00.000Z',
};

test('a pickup is scheduled in the store’s time zone, to be paid at pickup', async () => {
  const {serverStore} = await launchRegister();
  await scheduleBagelForTomorrow();

  await pressButton('Pay at pickup');
  await enterCustomerName();

  expect(serverStore.listRecords('order')).toMatchObject([
    {...SCHEDULED_FIELDS, state: 'open'},
  ]);
});

test('a pickup that is paid ahead still reaches the kitchen at its lead time', async () => {
  const {serverStore} = await launchRegister();
  await scheduleBagelForTomorrow();

  await pressButton('Charge $2.72');
  await enterCustomerName();
  await pressButton(/^Exact/);

  expect(serverStore.listRecords('order')).toMatchObject([
    {...SCHEDULED_FIELDS, state: 'paid'},
  ]);
});

test('today’s stock is checked only once the pickup time is removed', async () => {
  await launchRegister();
  await scheduleBagelForTomorrow();
  expect(screen.queryByText('Check the stock')).toBeNull();

  await pressButton('Pickup · Tomorrow at 8:30 AM');
  await pressButton('Remove pickup time');

  expect(screen.getByText('Check the stock')).toBeOnTheScreen();
});

test('a closed day has times only outside opening hours', async () => {
  const openingHours = DEFAULT_OPENING_HOURS.map((hours, index) => ({
    ...hours,
    isOpen: index !== 6,
  }));
  await launchRegister({store: {openingHours}});
  await chooseOrderOption('Schedule pickup');

  await pressControl('radio', 'Later…');
  await pressControl('radio', 'Sun, Jan 25');
  expect(screen.getByText(/^Closed on Sundays/)).toBeOnTheScreen();
  expect(getButton('Set pickup time')).toBeDisabled();

  await pressControl('switch', 'Outside opening hours');
  await chooseTime('5:00 AM');
  expect(getButton('Pickup · Sun, Jan 25 at 5:00 AM')).toBeOnTheScreen();
});

test.each([
  ['Tomorrow', 'Coffee$3.00'],
  ['Today', 'Coffee$3.00Sold out'],
])(
  'for a pickup %s, an item that is sold out today reads "%s"',
  async (day, expectedText) => {
    await launchRegister({
      records: [
        {
          type: 'soldOutFlag',
          record: {id: COFFEE.id, soldOutDate: '2026-01-16'},
        },
      ],
    });

    await pressButton('Coffee');
    await pressButton('Order for a later day');
    await pressControl('radio', day);
    await chooseTime('11:30 AM');

    expect(getButton('Coffee')).toHaveTextContent(expectedText);
  },
);
