import {test} from '../support/fixtures';
import {addEndedBakes} from '../support/headless';
import {
  scrollToEnd,
  signInTo,
  startAs,
  unlockAs,
  waitForText,
} from '../support/steps';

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

test('an ended timer', async ({captureScenes, demoAccount}) => {
  await addEndedBakes(demoAccount);
  await captureScenes({
    alarmLocked: [signInTo(demoAccount), waitForText('Oven timer ended')],
    alarmHome: unlockAs('manager'),
    alarm: 'Bake',
  });
});
