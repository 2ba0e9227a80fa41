import {PAYMENT_TIMEOUT_MS} from '../../../src/domain/orders/onlinePayments';
import type {Device} from '../support/Device';
import {test} from '../support/fixtures';
import {
  failRequests,
  goOffline,
  goOnline,
  refuseRequests,
} from '../support/networkSteps';
import {applyOrderScenario} from '../support/orderSteps';
import {answerQrCode, OPEN_BILL, RING_UP} from '../support/paymentSteps';
import {
  fillFields,
  restartApp,
  scrollToEnd,
  startAs,
  waitForText,
} from '../support/steps';

function expireQrCode({page}: Device) {
  return page.clock.setSystemTime(Date.now() + PAYMENT_TIMEOUT_MS);
}

test('each way to pay', async ({captureScenes, demoAccount}) => {
  await captureScenes({
    cash: [startAs('cashier', demoAccount), 'Register', RING_UP, ...'2000'],
    bill: OPEN_BILL,
    tip: 'Tip',
    tipWarning: [...'2000'],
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
    cashWithTip: 'Pay with cash',
    complete: ['$20', waitForText('Sale complete')],
    split: ['New order', RING_UP, OPEN_BILL, 'Split'],
    splitOffline: ['2 ways', goOffline(), waitForText(/^Offline –/)],
    splitError: [OPEN_BILL, 'Split', ...'2000'],
    partPaid: ['Close', '$10', waitForText('Part paid')],
    completeOffline: ['Next payment', '$10', waitForText('Sale complete')],
  });
});

test('a QR payment that fails', async ({captureScenes, demoAccount}) => {
  await captureScenes({
    qrDeclined: [
      startAs('cashier', demoAccount),
      'Register',
      RING_UP,
      'Online / QR',
      answerQrCode('failed'),
      waitForText('Payment not completed'),
    ],
    onlineNotSetUp: [
      refuseRequests('/payments$', 409, {
        code: 'payments_not_set_up',
        message: 'Online payments are not set up for this store.',
      }),
      'Try again',
      waitForText('Online / QR is not set up'),
    ],
    onlineOffline: [
      'Pay with cash',
      waitForText('Exact'),
      'Online / QR',
      goOffline(),
      waitForText('Online / QR needs a connection'),
    ],
    qrOffline: [
      goOnline,
      'Show QR code',
      waitForText('Cancel QR payment'),
      goOffline(),
      waitForText('This payment can’t be confirmed yet'),
    ],
    qrCancelConfirmation: ['Cancel QR payment', waitForText('Switch anyway')],
    qrExpired: [
      'Keep waiting',
      expireQrCode,
      waitForText('Payment not completed'),
    ],
  });
});

test('an outage after a QR payment', async ({captureScenes, demoAccount}) => {
  await captureScenes({
    kitchenNotReached: [
      startAs('cashier', demoAccount),
      'Register',
      'Drinks',
      'Espresso',
      /^Charge/,
      'Online / QR',
      answerQrCode('captured'),
      'Espresso',
      goOffline(),
      waitForText(/^Offline –/),
      /^Charge/,
      '$10',
      waitForText('I told the kitchen'),
    ],
    refundOffline: [
      'I told the kitchen',
      'New order',
      'Orders',
      'Find an order',
      /^#\d+$/,
      'Refund',
      scrollToEnd,
    ],
  });
});

test('orders that take no payment', async ({captureScenes, demoAccount}) => {
  await captureScenes({
    nothingDue: [
      startAs('manager', demoAccount),
      'Register',
      RING_UP,
      OPEN_BILL,
      'Discount',
      'Custom discount',
      ...'100',
      'Apply discount',
    ],
    balance: [
      'Back',
      applyOrderScenario(demoAccount, 'Iris', 'partlyPaid'),
      /^Unpaid/,
      waitForText('Partly paid'),
      / Iris$/,
    ],
    paidElsewhere: [
      applyOrderScenario(demoAccount, 'Iris', 'cash'),
      waitForText('is already paid'),
    ],
  });
});

test('an order that another device voids', async ({
  captureScenes,
  demoAccount,
}) => {
  await captureScenes({
    voidedElsewhere: [
      startAs('cashier', demoAccount),
      'Register',
      /^Unpaid/,
      / Iris$/,
      /^Charge/,
      applyOrderScenario(demoAccount, 'Iris', 'voided'),
      waitForText('It was voided on another device'),
    ],
  });
});

test('a receipt that does not print', async ({captureScenes, demoAccount}) => {
  await captureScenes({
    printError: [
      restartApp('printer=notSent'),
      startAs('manager', demoAccount),
      'Admin',
      'Printers',
      'Add printer',
      fillFields({Name: 'Counter', Address: 'printer.test'}),
      'Save',
      'Register',
      RING_UP,
      '$20',
      'Print receipt',
      waitForText('did not print'),
    ],
    lastSale: ['Dismiss', 'New order'],
  });
});
