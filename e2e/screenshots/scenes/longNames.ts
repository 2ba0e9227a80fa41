import {test} from '../support/fixtures';
import {lengthenNames} from '../support/headless';
import {
  fillFields,
  runOnPhone,
  scrollToEnd,
  signInTo,
  switchAdminPage,
  unlockAs,
  waitForText,
} from '../support/steps';

test('long names', async ({captureScenes, demoAccount}) => {
  await lengthenNames(demoAccount);
  await captureScenes({
    staffSwitch: [signInTo(demoAccount), waitForText('Who’s working?')],
    pin: /^Dana/,
    home: ['Close', unlockAs('manager')],
    register: 'Register',
    modifiers: [/^Everything/, /^Scallion/],
    cart: [
      /^Add ·/,
      runOnPhone('View order'),
      'Add customer',
      fillFields({Name: 'Wolfeschlegelsteinhausenbergerdorff Family Reunion'}),
      'Save',
    ],
    unpaid: ['Order options', 'Hold order', /^Unpaid/],
    checkout: [/Wolfe/, /^Charge/],
    receipt: ['$20', waitForText('Sale complete')],
    board: ['New order', 'Orders', waitForText(/^Wolfe/), scrollToEnd],
    orderSearch: [
      'Find an order',
      fillFields({'Number, name or phone': 'Wolfe'}),
    ],
    orderDetail: /Wolfe/,
    refund: ['Refund', 'Choose items'],
    bake: ['Whole order', 'Close', runOnPhone('Back'), 'Back', 'Bake'],
    bakeBatch: 'Start bake batch',
    dough: ['Close', 'Dough'],
    reports: ['Home', 'Reports', /^All \d+: Sales by item/],
    menu: ['Close', 'Home', 'Admin', 'Menu editor'],
    timeClock: switchAdminPage('Time clock'),
  });
});
