import {screen} from '@testing-library/react-native';
import {BAGEL, buildPaidOrder, COFFEE} from '../../../../../test/builders';
import {getSavedRecord} from '../../../../../test/menuActions';
import {launchSignedInApp} from '../../../../../test/renderApp';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  pressControl,
  selectChoice,
  unlockAs,
} from '../../../../../test/userActions';
import {buildStarterMenu} from '../../../../domain/menu/starterMenu';
import {MINUTE_MS} from '../../../../domain/time';
import type {TypedRecord} from '../../../../domain/types';

async function openCoffeeEditor(records: TypedRecord[] = []) {
  const {serverStore} = await launchSignedInApp({section: 'Admin', records});
  await pressButton('Coffee');
  return {
    serverStore,
    getSavedItem: () => getSavedRecord(serverStore, 'menuItem', 'Coffee'),
  };
}

test('saves the price, picture, tax class, allergens and switches', async () => {
  const {getSavedItem} = await openCoffeeEditor();
  await fillField('Price', '$8,71');
  await pressButton(/^Picture/);
  await pressControl('radio', 'Iced coffee');
  await pressButton('Sales tax: Always taxed');
  await pressControl('radio', 'Never taxed');
  await pressControl('checkbox', 'Milk');
  await pressControl('switch', 'Made to order');
  await pressControl('switch', 'Active');

  await pressButton('Save');

  expect(getSavedItem()).toEqual({
    ...COFFEE,
    priceCents: 871,
    illustration: 'iced-coffee',
    taxClass: 'exempt',
    allergens: ['milk'],
    madeToOrder: false,
    active: false,
  });
});

test('saves the pars, times and recipe of a baked product', async () => {
  const [recipe] = buildStarterMenu();
  const {getSavedItem} = await openCoffeeEditor([recipe]);
  await pressControl('switch', 'Baked here');
  await fillField('Par', '60');
  await pressControl('switch', 'Different par on some days');
  await fillField('Saturday', '120');
  await fillField('Boil', '45');
  await fillField('Oven', '16');
  await pressButton('Dough recipe: None');
  await pressControl('radio', 'Classic dough');

  await pressButton('Save');

  expect(getSavedItem()).toMatchObject({
    bakedProduct: true,
    parLevel: 60,
    weekdayPars: [60, 60, 60, 60, 60, 120, 60],
    boilSeconds: 45,
    ovenMinutes: 16,
    recipeId: recipe.record.id,
  });
});

test('the first recipe can be added from an item, which then uses it', async () => {
  await openCoffeeEditor();
  await pressControl('switch', 'Baked here');

  await pressButton('Add recipe');
  await fillField('Name', 'House dough');
  await fillField('Water percentage', '57');
  await fillField('Salt percentage', '2');
  await fillField('Yeast percentage', '1');
  await pressButton('Save');

  expect(getButton('Dough recipe: House dough')).toBeOnTheScreen();
});

test('links the item to a modifier group, and unlinks it', async () => {
  const {serverStore} = await openCoffeeEditor();
  const getItemIds = () =>
    getSavedRecord(serverStore, 'modifierGroup', 'Spread').itemIds;

  await pressControl('checkbox', 'Spread');
  await pressButton('Save');
  expect(getItemIds()).toEqual([BAGEL.id, COFFEE.id]);

  await pressButton('Coffee');
  await pressControl('checkbox', 'Spread');
  await pressButton('Save');
  expect(getItemIds()).toEqual([BAGEL.id]);
});

test.each([
  ['Name', ' ', 'Enter a name.'],
  ['Name', 'bagel', 'This category already has an item with this name.'],
  ['Price', 'free', 'Enter a price such as 2.50.'],
])('refuses %s as %j', async (label, text, expected) => {
  await openCoffeeEditor();
  await fillField(label, text);

  await pressButton('Save');

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('a price change keeps what another device saved meanwhile', async () => {
  const {serverStore, getSavedItem} = await openCoffeeEditor();
  serverStore.addRecords([
    {type: 'menuItem', record: {...COFFEE, active: false, sortOrder: 7}},
  ]);
  await fillField('Price', '3.25');

  await pressButton('Save');

  expect(getSavedItem()).toMatchObject({
    priceCents: 325,
    active: false,
    sortOrder: 7,
  });
});

test('edits survive the idle lock', async () => {
  const {getSavedItem} = await openCoffeeEditor();
  await fillField('Price', '3.25');

  await advanceTime(3 * MINUTE_MS);
  await unlockAs('manager');
  await pressButton('Save');

  expect(getSavedItem().priceCents).toBe(325);
});

describe('an unfinished recipe', () => {
  beforeEach(async () => {
    await openCoffeeEditor();
    await pressControl('switch', 'Baked here');
    await pressButton('Add recipe');
    await fillField('Name', 'House dough');
    await fillField('Water percentage', '57');
  });

  test('can be finished after the idle lock', async () => {
    await advanceTime(3 * MINUTE_MS);
    await unlockAs('manager');

    await pressButton('Finish the recipe');
    await fillField('Salt percentage', '2');
    await fillField('Yeast percentage', '1');
    await pressButton('Save');

    expect(getButton('Dough recipe: House dough')).toBeOnTheScreen();
  });

  test('starts empty after it is discarded', async () => {
    await pressButton('Close');
    await pressButton('Discard');

    await pressButton('Add recipe');

    expect(screen.queryByDisplayValue('57')).toBeNull();
  });
});

describe('a recipe that the idle lock interrupted', () => {
  beforeEach(async () => {
    const record = {...COFFEE, bakedProduct: true};
    await openCoffeeEditor([{type: 'menuItem', record}]);
    await pressButton('Add recipe');
    await fillField('Name', 'House dough');
    await advanceTime(3 * MINUTE_MS);
    await unlockAs('manager');
  });

  test.each([
    ['Close', 'Discard your changes?'],
    ['Save', 'Save without the recipe?'],
  ])('is not dropped by %s without a question', async (label, question) => {
    await pressButton(label);

    expect(screen.getByText(question)).toBeOnTheScreen();
  });
});

test('deletes an unsold item after a confirmation by name', async () => {
  const {getSavedItem} = await openCoffeeEditor();
  await pressButton('Delete item');
  expect(screen.getByText('Delete Coffee?')).toBeOnTheScreen();

  await pressButton('Delete');

  expect(getSavedItem().deletedAt).toEqual(expect.any(String));
  expect(screen.queryByText('Coffee')).toBeNull();
});

test('deleting an item with past orders deactivates it', async () => {
  const {getSavedItem} = await openCoffeeEditor([
    {type: 'order', record: buildPaidOrder()},
  ]);
  await pressButton('Delete item');
  expect(screen.getByText(/^It has past orders/)).toBeOnTheScreen();

  await pressButton('Deactivate');

  expect(getSavedItem()).toMatchObject({active: false, deletedAt: null});
  expect(screen.getByText('Inactive')).toBeOnTheScreen();
});

describe('a new item', () => {
  async function openNewItem() {
    await launchSignedInApp({section: 'Admin'});
    await pressButton('Add item');
  }

  test('takes its picture from its name', async () => {
    await openNewItem();

    await fillField('Name', 'Green tea');

    expect(getButton('Picture: Tea')).toBeOnTheScreen();
  });

  test('keeps a chosen picture when its name changes', async () => {
    await openNewItem();
    await selectChoice('Picture', 'Cookie');

    await fillField('Name', 'Green tea');

    expect(getButton('Picture: Cookie')).toBeOnTheScreen();
  });

  test('starts in the category of the item added before it', async () => {
    await openNewItem();
    await fillField('Name', 'Borscht');
    await fillField('Price', '6');
    await selectChoice('Category', 'New category');
    await fillField('Category name', 'Soups');
    await pressButton('Save');

    await pressButton('Add item');

    expect(getButton('Category: Soups')).toBeOnTheScreen();
  });
});
