import {createId} from '../../../src/domain/ids';
import {buildTrackingUrl} from '../../../src/domain/orders/tracking';
import type {OrderState} from '../../../src/domain/types';
import {selectOrders} from '../../../src/features/orders/selectors';
import {test} from '../support/fixtures';
import {runHeadless} from '../support/headless';
import {goOffline} from '../support/networkSteps';
import {SHARED_ACCOUNT} from '../support/seedSharedStore';
import {startAs, type Step, waitForText} from '../support/steps';

test('the pickup screen', async ({captureScenes}) => {
  await captureScenes({
    pickupSetup: [startAs('manager'), 'Admin', 'Pickup screen'],
    pickup: 'Start on this device',
    pickupExit: 'Leave the pickup screen',
    pickupOffline: ['Close', goOffline(), waitForText('Updates paused')],
  });
});

test('the tracking page', async ({captureScenes, serverUrl}) => {
  const orders = await runHeadless(SHARED_ACCOUNT, app =>
    selectOrders(app.getState()),
  );
  function openTrackingPage(state: OrderState): Step {
    const {id} = orders.findLast(order => order.state === state)!;
    return ({page}) => page.goto(buildTrackingUrl(serverUrl, id));
  }
  await captureScenes({
    trackingWaiting: ({page}) =>
      page.goto(buildTrackingUrl(serverUrl, createId())),
    trackingPaid: openTrackingPage('paid'),
    trackingReady: openTrackingPage('ready'),
    trackingRefunded: openTrackingPage('refunded'),
  });
});
