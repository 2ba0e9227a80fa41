import type {Order, Role} from '../src/domain/types';
import {attachOrderRoutes} from './fakeServer/orderRoutes';
import {buildOrderRecords} from './orderBuilders';
import {type AppOptions, launchSignedInApp} from './renderApp';
import {getStaffMember} from './sessionActions';
import {pressButton, pressControl} from './userActions';

/** Launches the app with `order` on the server as #1. */
export async function launchWithOrder(order: Order, options: AppOptions = {}) {
  const app = await launchSignedInApp({
    ...options,
    records: buildOrderRecords(order),
  });
  return {
    ...app,
    managerId: getStaffMember(app.serverStore, 'Dana Rosen').id,
    getServerOrder: () => app.serverStore.listRecords('order')[0],
  };
}

export async function launchOrderDetail(order: Order, role: Role = 'manager') {
  const app = await launchWithOrder(order, {
    role,
    section: 'Orders',
    layout: 'phone',
  });
  attachOrderRoutes(app.server);
  await pressButton('Find an order');
  await pressButton(/^#1/);
  return app;
}

export async function openRefundWithReason() {
  await pressButton('Refund');
  await pressControl('radio', 'Wrong item');
}
