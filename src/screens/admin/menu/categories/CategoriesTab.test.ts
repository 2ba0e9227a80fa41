import {screen} from '@testing-library/react-native';
import {listButtonLabels} from '../../../../../test/menuActions';
import {launchSignedInApp} from '../../../../../test/renderApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../../test/userActions';

async function submitCategoryName(buttonName: string, name: string) {
  await pressButton(buttonName);
  await fillField('Name', name);
  await pressButton('Save');
}

function listCategoryNames() {
  return listButtonLabels(/^(Counter|Drinks|Sweets)$/);
}

beforeEach(async () => {
  await launchSignedInApp({section: 'Admin'});
  await pressControl('radio', 'Categories');
});

test('a new category comes last', async () => {
  await submitCategoryName('Add category', 'Drinks');

  expect(listCategoryNames()).toEqual(['Counter', 'Drinks']);
});

test('renames a category', async () => {
  await submitCategoryName('Counter', 'Sweets');

  expect(listCategoryNames()).toEqual(['Sweets']);
});

test('refuses a duplicate name', async () => {
  await submitCategoryName('Add category', ' COUNTER');

  expect(screen.getByText('This name is already in use.')).toBeOnTheScreen();
});

test('moves a category to the top', async () => {
  await submitCategoryName('Add category', 'Drinks');
  await submitCategoryName('Add category', 'Sweets');
  await pressButton('Reorder categories');

  await pressButton('Move Sweets to the top');
  await pressButton('Save');

  expect(listCategoryNames()).toEqual(['Sweets', 'Counter', 'Drinks']);
});

test('names the items that must move before a deletion', async () => {
  await pressButton('Counter');

  expect(
    screen.getByText('First move its items to another one: Bagel, Coffee.'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Delete category')).toBeNull();
});

test('deletes an empty category', async () => {
  await submitCategoryName('Add category', 'Drinks');
  await pressButton('Drinks');

  await pressButton('Delete category');
  await pressButton('Delete');

  expect(listCategoryNames()).toEqual(['Counter']);
});
