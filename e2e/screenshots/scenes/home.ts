import {test} from '../support/fixtures';
import {fillFields, scrollToEnd, startAs, unlockAs} from '../support/steps';

test('Home in each role', async ({captureScenes}) => {
  await captureScenes({
    manager: startAs('manager'),
    managerEnd: scrollToEnd,
    soldOut: 'Sold out',
    soldOutEmpty: fillFields({'Search items and options': 'pizza'}),
    cashier: ['Close', 'Switch staff', unlockAs('cashier')],
    kitchen: ['Switch staff', unlockAs('kitchen')],
    baker: ['Switch staff', unlockAs('baker')],
  });
});
