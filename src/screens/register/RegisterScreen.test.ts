import {act, fireEvent, screen} from '@testing-library/react-native';
import {COFFEE} from '../../../test/builders';
import {
  chooseOrderOption,
  launchRegister,
} from '../../../test/registerFixtures';
import {restartApp} from '../../../test/renderApp';
import {
  advanceTime,
  fillField,
  getButton,
  openSection,
  pressButton,
  pressControl,
  unlockAs,
} from '../../../test/userActions';
import {ItemPicture} from '../../components/illustrations/ItemPicture';

// Each tile and cart line renders one picture, so its calls count their renders.
jest.mock('../../components/illustrations/ItemPicture', () => ({
  ItemPicture: jest.fn(() => null),
}));

test('an exact cash sale takes three taps', async () => {
  const {serverStore} = await launchRegister({layout: 'phone'});

  await pressButton('Coffee');
  await pressButton('Charge $3.27');
  await pressButton(/^Exact/);

  expect(serverStore.listRecords('order')).toMatchObject([
    {state: 'paid', totalCents: 327},
  ]);
});

test('a category shows only its own items', async () => {
  await launchRegister();

  await pressControl('radio', 'Sweets');

  expect(getButton('Éclair')).toBeOnTheScreen();
  expect(screen.queryByText('Coffee')).toBeNull();
});

test.each([
  [' ECLAIR', 'Éclair'],
  ['pizza', 'No items match'],
])(
  'a search of all categories for "%s" shows "%s"',
  async (query, expected) => {
    await launchRegister();
    await pressButton('Search');

    await fillField('Search the menu', query);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.queryByText('Coffee')).toBeNull();
  },
);

test('closing the search returns to the chosen category', async () => {
  await launchRegister();
  await pressControl('radio', 'Sweets');
  await pressButton('Search');

  await pressButton('Close search');

  expect(screen.getByRole('radio', {name: 'Sweets'})).toBeChecked();
});

test('a group at its maximum disables its other options', async () => {
  await launchRegister();
  await pressButton('Lox sandwich');

  await pressControl('checkbox', 'Butter');
  await pressControl('checkbox', 'Capers');

  expect(screen.getByRole('checkbox', {name: 'Tomato'})).toBeDisabled();
});

test('a mixed dozen can be added only with 12 bagels, and counts a single one', async () => {
  await launchRegister();
  await pressButton('Dozen');
  await pressControl('checkbox', 'Sesame');
  await pressControl('checkbox', 'Plain');
  expect(getButton('Add · $24.00')).toBeDisabled();
  expect(screen.getByText('2 of 12')).toBeOnTheScreen();

  await pressButton('Fill the other 10 with Plain');
  await pressButton('Add · $24.00');

  expect(screen.getByText('11 Plain · 1 Sesame')).toBeOnTheScreen();
});

test('a double tap on Add adds one item', async () => {
  await launchRegister();
  await pressButton('Bagel');
  const addButton = getButton('Add · $2.50');

  act(() => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });
  await advanceTime(0);

  expect(screen.getByLabelText('Subtotal $2.50')).toBeOnTheScreen();
});

test('a line’s quantity, options and note can be edited', async () => {
  await launchRegister();
  await pressButton('Bagel');
  await pressButton('Add · $2.50');
  await pressButton('1 × Bagel');

  await pressButton('Increase Bagel');
  await pressButton('Edit');
  await pressControl('checkbox', 'Cream cheese');
  await fillField('Note for the kitchen', ' Cut in four ');
  await pressButton('Update · $8.00');

  expect(getButton('2 × Bagel')).toHaveTextContent(
    '2 × BagelCream cheese“Cut in four”$8.00',
  );
});

test('removing the last line disables Charge', async () => {
  await launchRegister();
  await pressButton('Coffee');
  await pressButton('1 × Coffee');

  await pressButton('Remove Coffee');

  expect(getButton('Charge $0.00')).toBeDisabled();
});

test('clearing the order asks first', async () => {
  await launchRegister();
  await pressButton('Coffee');

  await chooseOrderOption('Clear order');
  expect(getButton('1 × Coffee')).toBeOnTheScreen();
  await pressButton('Clear');

  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
});

test('a phone pickup requires a name', async () => {
  await launchRegister();

  await pressControl('radio', 'Phone pickup');
  await pressButton('Save');

  expect(screen.getByText('Enter a name for the pickup.')).toBeOnTheScreen();
});

test('the cart survives a restart', async () => {
  const {platform} = await launchRegister();
  await pressButton('Coffee');

  await restartApp(platform);
  await unlockAs('cashier');
  await openSection('Register');

  expect(getButton('1 × Coffee')).toBeOnTheScreen();
});

test('a phone shows the lines only in the cart sheet', async () => {
  await launchRegister({layout: 'phone'});
  await pressButton('Coffee');
  expect(screen.queryByText('1 × Coffee')).toBeNull();

  await pressButton('View order');

  expect(getButton('1 × Coffee')).toBeOnTheScreen();
});

test('a phone keeps the cart visible while it has a customer but no lines', async () => {
  await launchRegister({layout: 'phone'});
  await pressButton('Coffee');
  await pressButton('View order');
  await pressButton('Add customer');
  await fillField('Name', 'Priya');
  await pressButton('Save');

  await pressButton('1 × Coffee');
  await pressButton('Remove Coffee');

  expect(getButton('View order')).toHaveTextContent(/0 items/);
});

test('an item tap renders the picture of its new line and of no tile', async () => {
  await launchRegister();
  await pressButton('Plain');
  jest.mocked(ItemPicture).mockClear();

  await pressButton('Coffee');
  await advanceTime(5000);

  expect(
    jest.mocked(ItemPicture).mock.calls.map(([{itemId}]) => itemId),
  ).toEqual([COFFEE.id]);
});
