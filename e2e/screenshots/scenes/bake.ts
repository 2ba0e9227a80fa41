import {test} from '../support/fixtures';
import {scrollToEnd, startAs} from '../support/steps';

test('the bake plan', async ({captureScenes}) => {
  await captureScenes({
    plan: [startAs('baker'), 'Bake'],
    planEnd: scrollToEnd,
    forecast: 'Next 7 days',
    batch: ['Close', 'Start bake batch'],
    productChoice: /^Product:/,
    count: ['Close', 'Close', 'Count'],
    waste: ['Close', 'Log waste'],
    wasteErrors: 'Save waste',
    finish: ['Close', /^Finish batch:/],
  });
});
