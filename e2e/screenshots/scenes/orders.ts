import {test} from '../support/fixtures';
import {failRequests} from '../support/networkSteps';
import {fillFields, runOnPhone, startAs, waitForText} from '../support/steps';

test('the board and order details', async ({captureScenes}) => {
  await captureScenes({
    board: [startAs('manager'), 'Orders'],
    inProgress: runOnPhone(/^In progress/),
    completed: runOnPhone(/^Completed/),
    toMake: 'To make',
    scheduled: ['Close', /^Scheduled/],
    unpaidDetail: /Mrs. Alvarez/,
    voidConfirmation: 'Void',
    detail: ['Keep order', 'Back', runOnPhone(/^Paid/), /^Details of/],
    receipt: 'Reprint',
    refund: ['Close', 'Refund'],
    refundErrors: ['Choose items', /^Refund \$/],
  });
});

test('finding an order', async ({captureScenes}) => {
  await captureScenes({
    search: [startAs('manager'), 'Orders', 'Find an order'],
    searchEmpty: [
      fillFields({'Number, name or phone': 'Zebulon'}),
      waitForText('No order matches'),
    ],
    searchError: [
      failRequests('/orders'),
      fillFields({'Number, name or phone': 'Iris'}),
      waitForText('Couldn’t load older orders'),
    ],
  });
});
