import {screen} from '@testing-library/react-native';
import {CATEGORY} from '../../../../../test/builders';
import {
  getSavedRecord,
  listButtonLabels,
} from '../../../../../test/menuActions';
import {launchSignedInApp} from '../../../../../test/renderApp';
import {
  fillField,
  getButton,
  openSection,
  pressButton,
  pressControl,
  setOnline,
} from '../../../../../test/userActions';
import {createMenuItem} from '../../../../domain/menu/records';
import {buildStarterMenu} from '../../../../domain/menu/starterMenu';
import {tagRecords} from '../../../../domain/tagRecords';

test('the starter menu loads only on a tap', async () => {
  const {serverStore} = await launchSignedInApp({section: 'Admin', menu: []});
  expect(serverStore.listRecords('menuItem')).toHaveLength(0);

  await pressButton('Load the starter menu');

  expect(serverStore.listRecords('menuItem')).toHaveLength(40);
  expect(getButton('Everything')).toBeOnTheScreen();
});

test('the starter menu reuses a category that the manager added', async () => {
  const {serverStore} = await launchSignedInApp({
    section: 'Admin',
    menu: tagRecords('category', [{...CATEGORY, name: 'drinks'}]),
  });

  await pressButton('Load the starter menu');

  expect(serverStore.listRecords('category')).toHaveLength(6);
  expect(getSavedRecord(serverStore, 'menuItem', 'Latte').categoryId).toBe(
    CATEGORY.id,
  );
});

test('a first item creates its category and sells, offline', async () => {
  const {platform} = await launchSignedInApp({section: 'Admin', menu: []});
  await setOnline(platform, false);
  await pressButton('Add your own item');
  await fillField('Name', 'Bialy');
  await fillField('Price', '8');
  await fillField('Category name', 'Breads');
  await pressButton('Save');
  expect(screen.getByRole('radio', {name: 'Breads'})).toBeOnTheScreen();

  await openSection('Register');
  await pressButton('Bialy');

  expect(getButton('Charge $8.71')).toBeEnabled();
});

test('a new item starts in the open category', async () => {
  await launchSignedInApp({section: 'Admin', menu: buildStarterMenu()});
  await pressControl('radio', 'Sweets');

  await pressButton('Add item');

  expect(getButton('Category: Sweets')).toBeOnTheScreen();
});

test('a search covers every category', async () => {
  await launchSignedInApp({section: 'Admin', menu: buildStarterMenu()});
  await pressControl('radio', 'Sweets');

  await fillField('Search items', 'LOX');

  expect(listButtonLabels(/lox|cookie/i)).toEqual([
    'Classic lox',
    'Lox spread, 8 oz',
  ]);
});

test('a search without results says so', async () => {
  await launchSignedInApp({section: 'Admin'});

  await fillField('Search items', 'pizza');

  expect(screen.getByText(/^Nothing matches “pizza”/)).toBeOnTheScreen();
});

test('the register shows the items in their new order', async () => {
  await launchSignedInApp({section: 'Admin'});
  await pressButton('Reorder Counter');
  await pressButton('Move Coffee up');
  await pressButton('Save');

  await openSection('Register');

  expect(listButtonLabels(/^(Bagel|Coffee)$/)).toEqual(['Coffee', 'Bagel']);
});

test('renders only the first rows of 5,000 items, and finds the last', async () => {
  const items = Array.from({length: 5000}, (_, sortOrder) =>
    createMenuItem({
      name: `Item ${sortOrder + 1}`,
      priceCents: 100,
      categoryId: CATEGORY.id,
      sortOrder,
    }),
  );
  await launchSignedInApp({
    section: 'Admin',
    records: tagRecords('menuItem', items),
  });
  expect(listButtonLabels(/^Item \d/).length).toBeLessThan(30);

  await fillField('Search items', '5000');

  expect(listButtonLabels(/^Item \d/)).toEqual(['Item 5000']);
});
