import {test} from '../support/fixtures';
import {
  chooseCsvFile,
  fillFields,
  scrollToEnd,
  scrollToText,
  startAs,
  switchAdminPage,
  waitForText,
} from '../support/steps';

test('the menu editor', async ({captureScenes}) => {
  await captureScenes({
    items: [startAs('manager'), 'Admin', 'Menu editor'],
    noMatch: fillFields({'Search items': 'babka'}),
    item: ['Clear search', 'Everything'],
    itemSelling: scrollToText('Selling'),
    itemEnd: scrollToEnd,
    deleteItem: 'Delete item',
    weekdayPars: [
      'Cancel',
      'Different par on some days',
      scrollToText('Different par on some days'),
    ],
    taxClasses: /^Sales tax:/,
    pictures: ['Close', /^Picture:/],
    itemErrors: [
      'Close',
      'Close',
      'Discard',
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
    deleteGroup: 'Delete modifier group',
    option: ['Cancel', 'Option 1 details', scrollToText('Options')],
    groupItems: /^Offered on:/,
    groupErrors: [
      'Done',
      'Close',
      'Add modifier group',
      fillFields({'Option 1 price change': 'free'}),
      'Save',
      scrollToEnd,
    ],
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
    importSkipped: /^Skipped:/,
    importColumns: 'Columns',
    importColumnChoice: /^Price:/,
    importUnchanged: [
      'Close',
      'Close',
      'Import or export',
      'Import a menu',
      chooseCsvFile(
        'From a spreadsheet',
        'Name,Category,Price\nPlain,Bagels,2.50',
      ),
      waitForText('Nothing to import'),
    ],
  });
});

test('recipes and discounts', async ({captureScenes}) => {
  await captureScenes({
    recipes: [startAs('manager'), 'Admin', 'Recipes'],
    recipe: 'Classic dough',
    recipeEnd: scrollToEnd,
    recipeErrors: ['Close', 'Add recipe', 'Save'],
    discounts: ['Close', switchAdminPage('Discounts')],
    discount: 'Neighbor',
    discountError: [fillFields({'Percent off': '110'}), 'Save'],
    deleteDiscount: 'Delete discount',
  });
});
