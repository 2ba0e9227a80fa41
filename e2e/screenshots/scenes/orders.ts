import {test} from '../support/fixtures';
import {addStarterMenu} from '../support/headless';
import {failRequests, goOffline, stallRequests} from '../support/networkSteps';
import {
  fillFields,
  runOnPhone,
  scrollToEnd,
  startAs,
  waitForText,
} from '../support/steps';

test('the board and order details', async ({captureScenes}) => {
  await captureScenes({
    board: [startAs('manager'), 'Orders'],
    inProgress: runOnPhone(/^In progress/),
    ready: runOnPhone(/^Ready/),
    completed: runOnPhone(/^Completed/),
    toMake: 'To make',
    scheduled: ['Close', /^Scheduled/],
    unpaidDetail: /Mrs. Alvarez/,
    voidConfirmation: 'Void',
    detail: ['Keep order', 'Back', runOnPhone(/^Paid/), /^Details of/],
    detailEnd: scrollToEnd,
    receipt: 'Reprint',
    refund: ['Close', 'Refund'],
    refundErrors: ['Choose items', /^Refund \$/],
  });
});

test('finding an order', async ({captureScenes}) => {
  await captureScenes({
    search: [startAs('manager'), 'Orders', 'Find an order'],
    searchDetail: / Gabe$/,
    searchEmpty: [
      runOnPhone('Back'),
      fillFields({'Number, name or phone': 'Zebulon'}),
      waitForText('No order matches'),
    ],
    searchError: [
      failRequests('/orders'),
      fillFields({'Number, name or phone': 'Alvarez'}),
      waitForText('Couldn’t load older orders'),
    ],
    searchLoading: [stallRequests('/orders'), 'Try again'],
    searchOffline: [goOffline(), waitForText('Older orders need the network')],
  });
});

test('correcting a sale as a cashier', async ({captureScenes, demoAccount}) => {
  const approve = [...'1111', 'Enter'];
  await captureScenes({
    tenderConfirmation: [
      startAs('cashier', demoAccount),
      'Orders',
      /^Scheduled/,
      /Mrs. Alvarez/,
      'Take payment',
      'Exact',
      'Change to card',
    ],
    refundApproval: [
      'Change',
      approve,
      waitForText('Cash entry cancelled'),
      'Refund',
      'Wrong item',
      /^Refund \$/,
    ],
    refunded: [approve, waitForText('Card refund')],
    refundedEnd: scrollToEnd,
  });
});

test('a store without orders', async ({captureScenes, newAccount}) => {
  await addStarterMenu(newAccount);
  await captureScenes({
    unpaidEmpty: [startAs('manager', newAccount), 'Register', 'Unpaid'],
    toMakeEmpty: ['Close', 'Orders', 'To make'],
    scheduledEmpty: ['Close', 'Scheduled'],
    searchNoOrders: ['Close', 'Find an order', waitForText(/^No orders yet$/)],
  });
});
