import {test} from '../support/fixtures';
import {
  chooseCsvFile,
  fillFields,
  scrollToEnd,
  startAs,
  switchAdminPage,
  waitForText,
} from '../support/steps';

test('the menu editor', async ({captureScenes}) => {
  await captureScenes({
    items: [startAs('manager'), 'Admin', 'Menu editor'],
    item: 'Everything',
    itemEnd: scrollToEnd,
    pictures: /^Picture:/,
    itemErrors: [
      'Close',
      'Close',
      'Add item',
      fillFields({Price: 'free'}),
      'Save',
    ],
    discardEdits: 'Close',
    categories: ['Discard', 'Categories'],
    category: 'Bagels',
    reorder: ['Close', /^Reorder/],
    groups: ['Close', 'Modifiers'],
    group: 'Spread',
    groupEnd: scrollToEnd,
    groupItems: /^Offered on:/,
  });
});

test('importing a menu', async ({captureScenes}) => {
  await captureScenes({
    transfer: [startAs('manager'), 'Admin', 'Menu editor', 'Import or export'],
    importFile: 'Import a menu',
    importError: [
      chooseCsvFile('Choose a file', ''),
      waitForText('This file can’t be imported'),
    ],
    importPreview: [
      chooseCsvFile(
        'Choose another file',
        'Token,Item Name,Variation Name,Reporting Category,Price\nA,Mocha,Small,Drinks,4.50\nB,Babka,,Sweets,ask',
      ),
      waitForText('Columns'),
    ],
    importColumns: 'Columns',
  });
});

test('recipes and discounts', async ({captureScenes}) => {
  await captureScenes({
    recipes: [startAs('manager'), 'Admin', 'Recipes'],
    recipe: 'Classic dough',
    recipeEnd: scrollToEnd,
    discounts: ['Close', switchAdminPage('Discounts')],
    discount: 'Neighbor',
  });
});
