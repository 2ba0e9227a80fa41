import {test} from '../support/fixtures';
import {addEndedBakes} from '../support/headless';
import {goOffline} from '../support/networkSteps';
import {
  scrollToEnd,
  scrollToText,
  signInTo,
  startAs,
  unlockAs,
  waitForText,
} from '../support/steps';
import {addBakedItems, addLeftovers} from '../support/storeStates';

test('the bake plan', async ({captureScenes}) => {
  await captureScenes({
    plan: [startAs('baker'), 'Bake'],
    products: scrollToText('Everything'),
    planEnd: scrollToEnd,
    forecast: 'Next 7 days',
    batch: ['Close', 'Start bake batch'],
    productChoice: /^Product:/,
    doughChoice: ['Close', /^Source dough:/],
    batchError: [/^Pumpernickel dough/, ...'60'],
    earlyDoughApproval: ['Delete digit', 'Start now'],
    count: ['Close', 'Close', 'Discard', 'Count'],
    waste: ['Close', 'Log waste'],
    wasteErrors: 'Save waste',
    finish: ['Close', /^Finish batch:/],
    finishError: [...'99'],
    cancel: ['Close', 'Discard', /^Cancel/],
  });
});

test('a new day', async ({captureScenes, demoAccount}) => {
  await addLeftovers(demoAccount);
  await captureScenes({
    leftoversNotice: [
      startAs('baker', demoAccount),
      'Bake',
      scrollToText('36 left from yesterday'),
    ],
    leftovers: 'Review leftovers',
    planned: [
      'Save leftovers',
      'Start bake batch',
      'Plan for later',
      scrollToText('Planned for later'),
    ],
    boilingOffline: [goOffline(), /^Start \d/, waitForText('Boiling')],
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

test('120 products', async ({captureScenes, demoAccount}) => {
  await addBakedItems(demoAccount, 108);
  await captureScenes({
    fullPlan: [
      startAs('manager', demoAccount),
      'Bake',
      scrollToText('Everything'),
    ],
    fullProductChoice: ['Start bake batch', /^Product:/],
    fullLeftovers: [
      'Close',
      'Close',
      'Home',
      'Close day',
      'Next: Leftovers',
      'Choose what to waste',
    ],
  });
});
