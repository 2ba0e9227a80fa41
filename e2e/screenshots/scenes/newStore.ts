import {test} from '../support/fixtures';
import {
  fillFields,
  scrollToEnd,
  signInTo,
  switchAdminPage,
  waitForText,
} from '../support/steps';

test('store setup and empty states', async ({captureScenes, newAccount}) => {
  await captureScenes({
    setup: [signInTo(newAccount), waitForText('Set up your store')],
    setupErrors: ['Create store', scrollToEnd],
    home: [
      fillFields({
        'Store name': 'Smith Street',
        'Tax rate': '8.875',
        'Your name': 'Dana Rosen',
        PIN: '1111',
        'Repeat PIN': '1111',
      }),
      'Create store',
      waitForText('Your store is set up'),
    ],
    register: 'Register',
    orders: 'Orders',
    bake: 'Bake',
    dough: 'Dough',
    reports: ['Home', 'Reports'],
    bakeReport: 'Bake report',
    closeDay: ['Back', 'Close day'],
    closeOrders: /^Orders,/,
    closeDrawer: /^Drawer,/,
    menu: ['Back', 'Home', 'Admin', 'Menu editor'],
    firstItem: 'Add your own item',
    groups: ['Close', 'Modifiers'],
    categories: 'Categories',
    emptyCategory: [
      'Add category',
      fillFields({Name: 'Soups'}),
      'Save',
      'Soups',
    ],
    deleteCategory: 'Delete category',
    recipes: ['Delete', switchAdminPage('Recipes')],
    firstRecipe: 'Add recipe',
    deleteRecipe: [
      fillFields({
        Name: 'House dough',
        'Water percentage': '57',
        'Salt percentage': '2',
        'Yeast percentage': '1',
      }),
      'Save',
      'House dough',
      'Delete recipe',
    ],
    discounts: ['Cancel', 'Close', switchAdminPage('Discounts')],
    staff: switchAdminPage('Staff'),
    timeClock: switchAdminPage('Time clock'),
    royalties: switchAdminPage('Royalties'),
    noDough: 'Dough',
    firstBake: [
      'Bake',
      'Open Menu editor',
      'Load the starter menu',
      waitForText('Sesame'),
      'Bake',
    ],
    firstBakeEnd: scrollToEnd,
    firstMixSheet: 'Dough',
  });
});
