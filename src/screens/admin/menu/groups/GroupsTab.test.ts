import {screen} from '@testing-library/react-native';
import {
  BAGEL,
  COFFEE,
  CREAM_CHEESE,
  SPREAD_GROUP,
} from '../../../../../test/builders';
import {getSavedRecord} from '../../../../../test/menuActions';
import {launchSignedInApp} from '../../../../../test/renderApp';
import {
  advanceTime,
  fillField,
  getButton,
  openSection,
  pressButton,
  pressControl,
  unlockAs,
} from '../../../../../test/userActions';
import {createModifierOption} from '../../../../domain/menu/records';
import {MINUTE_MS} from '../../../../domain/time';

async function openGroupEditor(buttonName = 'Spread') {
  const {serverStore} = await launchSignedInApp({
    section: 'Admin',
    records: [{type: 'menuItem', record: {...BAGEL, bakedProduct: true}}],
  });
  await pressControl('radio', 'Modifiers');
  await pressButton(buttonName);
  return {
    serverStore,
    getSavedGroup: (name = 'Spread') =>
      getSavedRecord(serverStore, 'modifierGroup', name),
  };
}

async function addOption(optionNumber: number, name: string) {
  await pressButton('Add option');
  await fillField(`Option ${optionNumber} name`, name);
}

test('adds a mixed dozen for a whole category', async () => {
  const {getSavedGroup} = await openGroupEditor('Add modifier group');
  await fillField('Name', 'Mix');
  await fillField('At least', '12');
  await fillField('At most', '12');
  await pressControl('switch', 'Allow repeats');
  await fillField('Option 1 name', 'Plain');
  await pressButton('Offered on: No items yet');
  await pressButton('Select all in Counter');
  await pressButton('Done');
  expect(
    screen.getByText('Customers must choose exactly 12'),
  ).toBeOnTheScreen();

  await pressButton('Save');

  expect(getSavedGroup('Mix')).toMatchObject({
    minSelect: 12,
    maxSelect: 12,
    allowRepeats: true,
    sortOrder: 1,
    itemIds: [BAGEL.id, COFFEE.id],
    options: [{name: 'Plain', priceDeltaCents: 0}],
  });
});

test('a search in the item picker keeps the hidden selection', async () => {
  const {getSavedGroup} = await openGroupEditor();
  await pressButton('Offered on: Bagel');
  await fillField('Search items', 'cof');
  await pressControl('checkbox', 'Coffee');
  await pressButton('Done');

  await pressButton('Save');

  expect(getSavedGroup().itemIds).toEqual([BAGEL.id, COFFEE.id]);
});

test('saves every field of an option and keeps its id', async () => {
  const {getSavedGroup} = await openGroupEditor();
  await fillField('Option 1 price change', '-0,50');
  await pressButton('Option 1 details');
  await pressControl('switch', 'Preselected');
  await pressControl('switch', 'Counts as preparation');
  await pressControl('checkbox', 'Milk');
  await pressButton('Uses stock of: None');
  await pressControl('radio', 'Bagel');

  await pressButton('Save');

  expect(getSavedGroup().options).toEqual([
    {
      ...CREAM_CHEESE,
      priceDeltaCents: -50,
      isDefault: true,
      isPreparation: true,
      allergens: ['milk'],
      stockItemId: BAGEL.id,
    },
  ]);
});

test('removes a blank option without opening its details', async () => {
  await openGroupEditor();
  await pressButton('Add option');

  await pressButton('Remove option 2');

  expect(screen.queryByLabelText('Option 2 name')).toBeNull();
});

test('reorders and removes options', async () => {
  const {getSavedGroup} = await openGroupEditor();
  await addOption(2, 'Jam');
  await addOption(3, 'Butter');
  await pressButton('Option 2 details');
  await pressButton('Remove option 2');
  await pressButton('Option 2 details');
  await pressButton('Move option 2 up');

  await pressButton('Save');

  expect(getSavedGroup().options).toMatchObject([
    {name: 'Butter'},
    CREAM_CHEESE,
  ]);
});

test('an unsatisfiable rule is refused until another field resolves it', async () => {
  const {getSavedGroup} = await openGroupEditor();
  await fillField('At least', '2');
  await fillField('At most', '2');

  await pressButton('Save');
  expect(screen.getByText(/^This group has only 1 option/)).toBeOnTheScreen();
  expect(getSavedGroup().minSelect).toBe(0);

  await pressControl('switch', 'Allow repeats');
  expect(screen.queryByText(/^This group has only/)).toBeNull();
});

test('a price change keeps an option and an item that another device added', async () => {
  const {serverStore, getSavedGroup} = await openGroupEditor();
  const options = [CREAM_CHEESE, createModifierOption({name: 'Jam'})];
  const itemIds = [BAGEL.id, COFFEE.id];
  serverStore.addRecords([
    {type: 'modifierGroup', record: {...SPREAD_GROUP, options, itemIds}},
  ]);
  await fillField('Option 1 price change', '1.75');

  await pressButton('Save');

  expect(getSavedGroup()).toMatchObject({
    itemIds,
    options: [{priceDeltaCents: 175}, {name: 'Jam'}],
  });
});

test('a new option survives the idle lock', async () => {
  const {getSavedGroup} = await openGroupEditor();
  await addOption(2, 'Jam');

  await advanceTime(3 * MINUTE_MS);
  await unlockAs('manager');
  expect(screen.getByDisplayValue('Jam')).toBeOnTheScreen();
  await pressButton('Save');

  expect(getSavedGroup().options).toMatchObject([CREAM_CHEESE, {name: 'Jam'}]);
});

test('after its group is deleted, an item goes into the cart on one tap', async () => {
  await openGroupEditor();
  await pressButton('Delete modifier group');
  await pressButton('Delete');
  expect(screen.getByText('No modifiers yet')).toBeOnTheScreen();

  await openSection('Register');
  await pressButton('Bagel');

  expect(getButton('Charge $2.72')).toBeEnabled();
});
