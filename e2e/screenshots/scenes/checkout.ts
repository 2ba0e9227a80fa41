import {test} from '../support/fixtures';
import {failRequests, goOffline} from '../support/networkSteps';
import {runOnPhone, startAs, waitForText} from '../support/steps';

const RING_UP = [
  'Drinks',
  'Lemonade',
  'Spreads',
  'Lox spread, 8 oz',
  /^Charge/,
];
const OPEN_BILL = runOnPhone('Order, discount, split and tip');

test('each way to pay', async ({captureScenes, demoAccount}) => {
  await captureScenes({
    cash: [startAs('cashier', demoAccount), 'Register', RING_UP, ...'2000'],
    bill: OPEN_BILL,
    tip: 'Tip',
    card: ['Close', 'Card', /^20%/],
    online: 'Online / QR',
    qrCode: ['Show QR code', waitForText('Cancel QR payment')],
    onlineError: [
      'Cancel QR payment',
      waitForText('Exact'),
      'Online / QR',
      failRequests('/payments'),
      'Show QR code',
    ],
    complete: ['Pay with cash', '$20', waitForText('Sale complete')],
    split: ['New order', RING_UP, OPEN_BILL, 'Split'],
    splitOffline: ['2 ways', goOffline(), waitForText(/^Offline –/)],
    partPaid: ['$10', waitForText('Part paid')],
    completeOffline: ['Next payment', 'Exact', waitForText('Sale complete')],
  });
});
