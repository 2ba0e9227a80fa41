import {fireEvent, screen} from '@testing-library/react-native';
import {CATEGORY, COFFEE} from '../../../test/builders';
import {launchCheckout} from '../../../test/checkoutActions';
import {restartApp} from '../../../test/renderApp';
import {
  advanceTime,
  getButton,
  openSection,
  pressButton,
  pressControl,
  pressDigits,
  setOnline,
  unlockAs,
} from '../../../test/userActions';
import {createId} from '../../domain/ids';
import type {TypedRecord} from '../../domain/types';

function buildPreset(percent: number): TypedRecord {
  return {
    type: 'discountPreset',
    record: {
      id: createId(),
      name: 'Neighbor',
      kind: 'percent',
      value: percent * 1000,
      deletedAt: null,
    },
  };
}

/** The cash keypad stays mounted under a sheet, and dialogs precede it in the tree. */
function pressSheetDigits(digits: string) {
  for (const digit of digits) {
    fireEvent.press(screen.getAllByRole('button', {name: digit})[0]);
  }
}

describe('cash', () => {
  test('an exact sale takes three taps and returns to an empty Register', async () => {
    const {getServerOrder} = await launchCheckout();

    await pressButton('Exact');
    expect(screen.getByText('No change due')).toBeOnTheScreen();
    await advanceTime(2000);

    expect(getButton('Charge $0.00')).toBeDisabled();
    expect(getServerOrder()).toMatchObject({
      state: 'paid',
      payments: [{method: 'cash', amountCents: 327, tenderedCents: 327}],
    });
  });

  test('the summary stays while change is due', async () => {
    await launchCheckout();

    await pressButton('$5');
    await advanceTime(10_000);

    expect(screen.getByLabelText('Change due $1.73')).toBeOnTheScreen();
  });

  test('the summary also returns while the app is locked', async () => {
    await launchCheckout();
    await pressButton('Exact');

    await pressButton(/^Lock /);
    await advanceTime(2000);
    await unlockAs('cashier');

    expect(getButton('Charge $0.00')).toBeOnTheScreen();
  });

  test('a sale that cannot be saved says so and keeps the cart', async () => {
    const {platform, getServerOrder} = await launchCheckout();
    platform.storage.isFull = true;

    await pressButton('Exact');

    expect(screen.getByText('This sale was not saved')).toBeOnTheScreen();
    expect(getServerOrder()).toBeUndefined();
    await pressButton('Back');
    expect(getButton('Charge $3.27')).toBeEnabled();
  });
});

test('a card payment is recorded offline and syncs later', async () => {
  const {platform, getServerOrder} = await launchCheckout();
  await setOnline(platform, false);

  await pressControl('radio', 'Card');
  await pressButton('Confirm card payment');

  expect(screen.getByText('Order L1')).toBeOnTheScreen();
  await setOnline(platform, true);
  expect(getServerOrder().payments).toMatchObject([
    {method: 'card', amountCents: 327, tenderedCents: null},
  ]);
});

describe('tips', () => {
  test('a percent chip tips on the amount before tax, outside the total', async () => {
    const {getServerOrder} = await launchCheckout();
    await pressControl('radio', 'Card');

    await pressControl('radio', '20% · $0.60');
    expect(screen.getByLabelText('To charge $3.87')).toBeOnTheScreen();
    await pressButton('Confirm card payment');

    expect(getServerOrder()).toMatchObject({
      totalCents: 327,
      payments: [{amountCents: 327, tipCents: 60}],
    });
  });

  test('a custom tip raises the cash that is due', async () => {
    const {getServerOrder} = await launchCheckout();

    await pressButton('Tip');
    pressSheetDigits('100');
    await pressButton('Add $1.00 tip');
    await pressButton('$5');

    expect(screen.getByLabelText('Change due $0.73')).toBeOnTheScreen();
    expect(getServerOrder().payments).toMatchObject([{tipCents: 100}]);
  });

  test('"Keep the change" turns the change into the tip', async () => {
    const {getServerOrder} = await launchCheckout();

    await pressDigits('500');
    await pressButton('Keep the change');

    expect(screen.getByText('No change due')).toBeOnTheScreen();
    expect(getServerOrder().payments).toMatchObject([
      {amountCents: 327, tipCents: 173, tenderedCents: 500},
    ]);
  });
});

describe('split', () => {
  test('an even split takes each part by its own tender and shows its change', async () => {
    const {getServerOrder} = await launchCheckout();
    await pressButton('Split');
    await pressButton('2 ways');

    await pressButton('$5');
    expect(screen.getByLabelText('Change due $3.36')).toBeOnTheScreen();
    expect(screen.getByLabelText('Paid so far $1.64')).toBeOnTheScreen();
    expect(screen.getByLabelText('Remaining $1.63')).toBeOnTheScreen();
    await pressButton('Next payment');
    expect(screen.getByText('Payment 2 of 2: $1.63')).toBeOnTheScreen();
    await pressControl('radio', 'Card');
    await pressButton('Confirm card payment');

    expect(screen.getByText('Paid by card')).toBeOnTheScreen();
    expect(getServerOrder()).toMatchObject({
      state: 'paid',
      payments: [
        {method: 'cash', amountCents: 164},
        {method: 'card', amountCents: 163},
      ],
    });
  });

  test('a part must be less than what is due', async () => {
    await launchCheckout();
    await pressButton('Split');

    pressSheetDigits('327');

    expect(screen.getByText('Enter less than $3.27.')).toBeOnTheScreen();
    expect(getButton('Split off $3.27')).toBeDisabled();
  });

  test('a part taken offline survives a restart', async () => {
    const {platform} = await launchCheckout();
    await setOnline(platform, false);
    await pressButton('Split');
    pressSheetDigits('100');
    await pressButton('Split off $1.00');
    await pressButton('Exact');

    await restartApp(platform);
    await unlockAs('cashier');
    await openSection('Register');
    await pressButton(/^Unpaid/);
    await pressButton(/^L1/);

    expect(
      screen.getByText('Paid so far $1.00 · Remaining $2.27'),
    ).toBeOnTheScreen();
  });

  test('a phone reaches Split through the order sheet, and can stop splitting', async () => {
    await launchCheckout({layout: 'phone'});
    await pressButton('Order, discount, split and tip');
    await pressButton('Split');
    await pressButton('3 ways');
    expect(screen.getByText('Payment 1 of 3: $1.09')).toBeOnTheScreen();

    await pressButton('Order, discount, split and tip');
    await pressButton('Split');
    await pressButton('Stop splitting');

    expect(screen.getByLabelText('Still due $3.27')).toBeOnTheScreen();
  });
});

describe('discounts', () => {
  test('a discount lowers the charge and ends a planned split', async () => {
    const {getServerOrder} = await launchCheckout({records: [buildPreset(10)]});
    await pressButton('Split');
    await pressButton('2 ways');

    await pressButton('Discount');
    await pressControl('radio', /^Neighbor/);
    await pressButton('Exact');

    expect(getServerOrder()).toMatchObject({
      state: 'paid',
      discountCents: 30,
      payments: [{amountCents: 294}],
    });
  });

  test('a free order is finished without a tender', async () => {
    const {getServerOrder} = await launchCheckout({
      records: [buildPreset(100)],
    });
    await pressButton('Discount');
    await pressControl('radio', /^Neighbor/);

    await pressButton('Finish sale');

    expect(getServerOrder()).toMatchObject({
      state: 'paid',
      totalCents: 0,
      payments: [{amountCents: 0}],
    });
  });
});

test.each([
  {autoCompleteOrders: true, madeToOrder: false, state: 'completed'},
  {autoCompleteOrders: true, madeToOrder: true, state: 'paid'},
  {autoCompleteOrders: false, madeToOrder: false, state: 'paid'},
])(
  'autoCompleteOrders $autoCompleteOrders and madeToOrder $madeToOrder leave a sale $state',
  async ({autoCompleteOrders, madeToOrder, state}) => {
    const {getServerOrder} = await launchCheckout({
      store: {autoCompleteOrders},
      menu: [
        {type: 'category', record: CATEGORY},
        {type: 'menuItem', record: {...COFFEE, madeToOrder}},
      ],
    });

    await pressButton('Exact');

    expect(getServerOrder().state).toBe(state);
  },
);
