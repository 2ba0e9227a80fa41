import {test} from '../support/fixtures';
import {
  fillFields,
  longPressControl,
  runOnPhone,
  scrollToEnd,
  startAs,
} from '../support/steps';

const OPEN_CART = runOnPhone('View order');

test('ringing up an order', async ({captureScenes}) => {
  await captureScenes({
    menu: [startAs('cashier'), 'Register'],
    modifiers: ['Everything', 'Toasted', 'Scallion', 'Increase quantity'],
    dozen: [/^Add ·/, 'By the dozen', 'Dozen', 'Plain', 'Plain', 'Sesame'],
    withItems: [/^Fill the other/, /^Add ·/, 'Drinks', 'Lemonade', 'Bagels'],
    cart: [OPEN_CART, '2 × Everything'],
    customer: ['Add customer', fillFields({Name: 'Priya'})],
    options: ['Save', 'Order options'],
    discounts: 'Discount',
    customDiscountError: ['Custom discount', ...'150'],
    customDiscount: 'Delete digit',
    managerApproval: 'Apply discount',
    discountedCart: [...'1111', 'Enter'],
    discountApplied: ['Order options', 'Discount'],
    clearConfirmation: ['Close', 'Order options', 'Clear order'],
  });
});

test('a scheduled phone order with an allergy', async ({captureScenes}) => {
  await captureScenes({
    sandwich: [startAs('cashier'), 'Register', 'Sandwiches', 'Classic lox'],
    discardNote: [fillFields({'Note for the kitchen': 'No capers'}), 'Close'],
    customerErrors: [
      'Keep editing',
      /^Add ·/,
      OPEN_CART,
      'Phone pickup',
      fillFields({'Phone (optional)': '718'}),
      'Save',
    ],
    pickupTime: [
      fillFields({Name: 'Priya', 'Phone (optional)': '7185550142'}),
      'Milk',
      'Save',
      'Order options',
      'Schedule pickup',
    ],
    pickupDays: 'Later…',
    pickupTimes: ['Close', 'Tomorrow', /^Time:/],
    scheduledCart: ['8:00 AM', 'Set pickup time'],
    allergyWarning: [runOnPhone('Close'), 'Egg and cheese'],
    fullCart: [
      /^Add ·/,
      'Bagels',
      ['Onion', 'Plain', 'Salt', 'Poppy'].map(name => [name, /^Add ·/]),
      OPEN_CART,
      scrollToEnd,
    ],
  });
});

test('selling out', async ({captureScenes, demoAccount}) => {
  await captureScenes({
    soldOutConfirmation: [
      startAs('cashier', demoAccount),
      'Register',
      longPressControl('Plain'),
    ],
    soldOut: 'Mark sold out',
    onSaleConfirmation: 'Plain',
    soldOutOption: ['Close', 'Sandwiches', 'Egg and cheese'],
    cartWarnings: [
      'Close',
      /^Unpaid/,
      / Gabe$/,
      'Bagels',
      'Onion',
      /^Add ·/,
      OPEN_CART,
    ],
  });
});

test('finding items and unpaid orders', async ({captureScenes}) => {
  await captureScenes({
    unpaid: [startAs('cashier'), 'Register', /^Unpaid/],
    resumedCart: [/ Iris$/, OPEN_CART],
    discardConfirmation: [
      'Phone pickup',
      'Order options',
      'Close without saving',
    ],
    search: ['Discard', 'Search', fillFields({'Search the menu': 'lox'})],
    searchEmpty: fillFields({'Search the menu': 'pizza'}),
  });
});
