import {screen} from '@testing-library/react-native';
import {
  chooseOrderOption,
  launchRegister,
} from '../../../test/registerFixtures';
import {getStaffMember} from '../../../test/sessionActions';
import {
  enterPin,
  getButton,
  pressButton,
  pressControl,
  pressDigits,
} from '../../../test/userActions';
import {createId} from '../../domain/ids';
import type {DiscountPreset} from '../../domain/types';

const PRESET: DiscountPreset = {
  id: createId(),
  name: 'Neighbor',
  kind: 'percent',
  value: 10_000,
  sortOrder: 0,
  deletedAt: null,
};

async function launchWithCoffee() {
  const app = await launchRegister({
    records: [{type: 'discountPreset', record: PRESET}],
  });
  await pressButton('Coffee');
  return app;
}

async function typeCustomDiscount(kind: string, digits: string) {
  // Hides the coffee tile, whose count would also match the keypad's "1".
  await pressControl('radio', 'Sweets');
  await chooseOrderOption('Discount');
  await pressButton('Custom discount');
  await pressControl('radio', kind);
  await pressDigits(digits);
}

test('a cashier applies a preset to the order, and removes it', async () => {
  await launchWithCoffee();

  await chooseOrderOption('Discount');
  await pressControl('radio', 'Neighbor');
  expect(screen.getByLabelText('Neighbor · 10% off −$0.30')).toBeOnTheScreen();
  expect(getButton('Charge $2.94')).toBeOnTheScreen();

  await chooseOrderOption('Discount');
  await pressButton('Remove discount');
  expect(getButton('Charge $3.27')).toBeOnTheScreen();
});

test('a line discount leaves the other lines at full price', async () => {
  await launchWithCoffee();
  await pressButton('Plain');

  await pressButton('1 × Coffee');
  await pressButton('Discount Coffee');
  await pressControl('radio', 'Neighbor');

  expect(getButton('1 × Coffee')).toHaveTextContent(/Neighbor · 10% off/);
  expect(screen.getByLabelText('Item discounts −$0.30')).toBeOnTheScreen();
});

test('a custom discount stores the manager who approved it', async () => {
  const {serverStore} = await launchWithCoffee();

  await typeCustomDiscount('Amount', '75');
  await pressButton('Apply discount');
  await enterPin('1111');
  await chooseOrderOption('Hold order');

  expect(serverStore.listRecords('order')[0].discount).toEqual({
    name: 'Discount',
    kind: 'amount',
    value: 75,
    presetId: null,
    approvedById: getStaffMember(serverStore, 'Dana Rosen').id,
  });
});

test('a custom percentage can have decimals', async () => {
  await launchWithCoffee();

  await typeCustomDiscount('Percent', '12');
  await pressButton('Decimal point');
  await pressButton('Decimal point');
  await pressDigits('5');
  await pressButton('Apply discount');
  await enterPin('1111');

  expect(
    screen.getByLabelText('Discount · 12.5% off −$0.38'),
  ).toBeOnTheScreen();
});

test('an override does not approve a second discount', async () => {
  await launchWithCoffee();
  await typeCustomDiscount('Percent', '20');
  await pressButton('Apply discount');
  await enterPin('1111');

  await typeCustomDiscount('Percent', '90');
  await pressButton('Apply discount');

  expect(screen.getByText('Take 90% off: Whole order')).toBeOnTheScreen();
  expect(screen.getByLabelText('Discount · 20% off −$0.60')).toBeOnTheScreen();
});

test.each([
  ['Percent', '150', '100%'],
  ['Amount', '301', '$3.00'],
])('a custom %s of %s is refused above %s', async (kind, digits, limit) => {
  await launchWithCoffee();

  await typeCustomDiscount(kind, digits);

  expect(
    screen.getByText(`The most you can take off is ${limit}.`),
  ).toBeOnTheScreen();
  expect(getButton('Apply discount')).toBeDisabled();
});

test('the tax row names the taxed amount when part of the order is untaxed', async () => {
  await launchRegister();
  await pressButton('Dozen');
  await pressControl('checkbox', 'Plain');
  await pressButton('Fill the other 11 with Plain');
  await pressButton('Add · $24.00');
  expect(
    screen.getByLabelText('Tax (nothing taxable) $0.00'),
  ).toBeOnTheScreen();

  await pressButton('Coffee');

  expect(screen.getByLabelText('Tax 8.875% on $3.00 $0.27')).toBeOnTheScreen();
});
