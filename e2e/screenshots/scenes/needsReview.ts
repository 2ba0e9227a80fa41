import {test} from '../support/fixtures';
import {goOnline, replaceReviewFlags} from '../support/networkSteps';
import {applyOrderScenario} from '../support/orderSteps';
import {startAs, waitForText} from '../support/steps';

test('settling flagged orders', async ({captureScenes, demoAccount}) => {
  await captureScenes({
    orders: [
      applyOrderScenario(demoAccount, 'Iris', 'unitRefundedTwice'),
      startAs('manager', demoAccount),
      '2 orders need review',
    ],
    orderDetail: /^Order #\d+ Iris/,
    returnConfirmation: ['Back', /^Return \$/],
    collectConfirmation: ['Return it', 'Collect in cash'],
    writeOffConfirmation: ['Cancel', /^Write off \$/],
    empty: ['Write off', waitForText('Nothing needs review')],
  });
});

test('flags that need only a check', async ({captureScenes}) => {
  await captureScenes({
    otherFlags: [
      replaceReviewFlags([
        'discarded_lines',
        'doubtful_approval',
        'amount_mismatch',
      ]),
      startAs('manager'),
      goOnline,
      /needs? review$/,
      waitForText('Approval in doubt'),
    ],
  });
});
