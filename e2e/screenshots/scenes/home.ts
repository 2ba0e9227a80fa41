import {test} from '../support/fixtures';
import {scrollToEnd, startAs, unlockAs} from '../support/steps';

test('Home in each role', async ({captureScenes}) => {
  await captureScenes({
    manager: startAs('manager'),
    managerEnd: scrollToEnd,
    soldOut: 'Sold out',
    needsReview: ['Close', /needs? review$/],
    cashier: ['Back', 'Switch staff', unlockAs('cashier')],
    kitchen: ['Switch staff', unlockAs('kitchen')],
    baker: ['Switch staff', unlockAs('baker')],
  });
});
