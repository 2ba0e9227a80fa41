import {createId} from '../../../src/domain/ids';
import {buildTrackingUrl} from '../../../src/domain/orders/tracking';
import {addDays} from '../../../src/domain/time';
import type {Order} from '../../../src/domain/types';
import {selectOrders} from '../../../src/features/orders/selectors';
import {fetchOrderPage} from '../../../src/services/ordersApi';
import {test} from '../support/fixtures';
import {addStarterMenu, runHeadless} from '../support/headless';
import {allowFailures, goOffline} from '../support/networkSteps';
import {addPaidOrders} from '../support/orderSteps';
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

test('an empty and a full pickup screen', async ({
  captureScenes,
  newAccount,
}) => {
  await addStarterMenu(newAccount);
  await captureScenes({
    pickupEmpty: [
      startAs('manager', newAccount),
      'Admin',
      'Pickup screen',
      'Start on this device',
    ],
    pickupFull: [addPaidOrders(newAccount, 16), waitForText(/^\d of 2$/)],
  });
});

test('the tracking page', async ({captureScenes, serverUrl}) => {
  const orders = await runHeadless(SHARED_ACCOUNT, app =>
    selectOrders(app.getState()),
  );
  const lastWeek = await runHeadless(SHARED_ACCOUNT, app =>
    fetchOrderPage(app.runtime.api, {
      afterDate: addDays(orders[0].businessDate, -7),
      afterNumber: 1,
    }),
  );
  function openTrackingPage(isMatch: (order: Order) => boolean): Step {
    const {id} = orders.findLast(isMatch)!;
    return ({page}) => page.goto(buildTrackingUrl(serverUrl, id));
  }
  await captureScenes({
    trackingWaiting: ({page}) =>
      page.goto(buildTrackingUrl(serverUrl, createId())),
    trackingHeld: openTrackingPage(
      ({state, kitchenAt}) => state === 'open' && !kitchenAt,
    ),
    trackingScheduled: openTrackingPage(({dueAt}) => dueAt !== null),
    trackingPaid: openTrackingPage(({state}) => state === 'paid'),
    trackingPreparing: openTrackingPage(({state}) => state === 'in_progress'),
    trackingReady: openTrackingPage(({state}) => state === 'ready'),
    trackingCompleted: openTrackingPage(({state}) => state === 'completed'),
    trackingVoided: openTrackingPage(({state}) => state === 'voided'),
    trackingRefunded: openTrackingPage(({state}) => state === 'refunded'),
    trackingExpired: [
      allowFailures('/'),
      ({page}) =>
        page.goto(buildTrackingUrl(serverUrl, lastWeek.records[0].record.id)),
    ],
  });
});
