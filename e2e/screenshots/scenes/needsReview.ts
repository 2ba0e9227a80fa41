import {test} from '../support/fixtures';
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
