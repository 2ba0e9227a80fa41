import {test} from '../support/fixtures';
import {dropResponses} from '../support/networkSteps';
import {
  answerQrCode,
  OPEN_BILL,
  payWithoutRefundableBalance,
  RING_UP,
} from '../support/paymentSteps';
import {startAs, unlockAs, waitForText} from '../support/steps';

const SUBMIT_REFUND = ['Refund', 'Wrong item', /^Refund \$/];
const OPEN_LAST_ORDER = ['Orders', 'Find an order', /^#\d+$/];

test('an online refund that fails', async ({captureScenes, demoAccount}) => {
  await captureScenes({
    failed: [
      startAs('manager', demoAccount),
      'Register',
      RING_UP,
      'Online / QR',
      payWithoutRefundableBalance,
      waitForText('Paid online'),
      OPEN_LAST_ORDER,
      SUBMIT_REFUND,
      waitForText('The payment service turned it down'),
    ],
  });
});

test('a split refund that is interrupted', async ({
  captureScenes,
  demoAccount,
}) => {
  await captureScenes({
    partPaidByCard: [
      startAs('manager', demoAccount),
      'Register',
      RING_UP,
      OPEN_BILL,
      'Split',
      '2 ways',
      'Card',
      'Confirm card payment',
      waitForText('Paid by card'),
    ],
    unfinished: [
      'Next payment',
      'Online / QR',
      answerQrCode('captured'),
      waitForText('Paid online'),
      OPEN_LAST_ORDER,
      dropResponses('/payments/.*/refunds'),
      SUBMIT_REFUND,
      waitForText('Refund not finished'),
      'Close',
    ],
  });
});

test('approval by fingerprint or face', async ({captureScenes}) => {
  await captureScenes({
    biometricApproval: [
      startAs('manager'),
      'Admin',
      'This device',
      'Fingerprint or face',
      ...'1111',
      'Enter',
      'Home',
      'Switch staff',
      unlockAs('cashier'),
      'Orders',
      /^Details of/,
      SUBMIT_REFUND,
    ],
    biometricRefusal: [/fingerprint or face$/, waitForText('Not confirmed')],
  });
});
