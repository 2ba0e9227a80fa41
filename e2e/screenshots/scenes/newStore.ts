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
    menu: ['Home', 'Admin', 'Menu editor'],
    recipes: switchAdminPage('Recipes'),
    discounts: switchAdminPage('Discounts'),
    staff: switchAdminPage('Staff'),
    timeClock: switchAdminPage('Time clock'),
    royalties: switchAdminPage('Royalties'),
  });
});
