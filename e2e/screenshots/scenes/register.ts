import {test} from '../support/fixtures';
import {fillFields, runOnPhone, startAs} from '../support/steps';

test('ringing up an order', async ({captureScenes}) => {
  await captureScenes({
    menu: [startAs('cashier'), 'Register'],
    modifiers: ['Everything', 'Toasted', 'Scallion', 'Increase quantity'],
    dozen: [/^Add ·/, 'By the dozen', 'Dozen', 'Plain', 'Plain', 'Sesame'],
    withItems: [/^Fill the other/, /^Add ·/, 'Drinks', 'Lemonade', 'Bagels'],
    cart: [runOnPhone('View order'), '2 × Everything'],
    customer: ['Add customer', fillFields({Name: 'Priya'})],
    options: ['Save', 'Order options'],
    pickupTime: 'Schedule pickup',
    discounts: ['Close', 'Order options', 'Discount'],
    customDiscount: ['Custom discount', ...'15'],
    managerApproval: 'Apply discount',
  });
});

test('finding items and unpaid orders', async ({captureScenes}) => {
  await captureScenes({
    unpaid: [startAs('cashier'), 'Register', /^Unpaid/],
    search: ['Close', 'Search', fillFields({'Search the menu': 'lox'})],
    searchEmpty: fillFields({'Search the menu': 'pizza'}),
  });
});
