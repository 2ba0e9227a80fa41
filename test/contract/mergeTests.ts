import {createId} from '../../src/domain/ids';
import {addProvisionalNumber} from '../../src/domain/orders/numbers';
import {moveOrder} from '../../src/domain/orders/order';
import {createStaffMember} from '../../src/domain/staff';
import {tagRecords} from '../../src/domain/tagRecords';
import type {Category, Order} from '../../src/domain/types';
import {getTimeMinutesAgo} from '../builders';
import type {ContractClient, ContractTest} from './ContractClient';

function editCategory(
  client: ContractClient,
  fields: Partial<Category>,
  minutesAgo: number,
) {
  return client.pushChanges(
    client.buildChange(
      {type: 'category', record: {...client.category, ...fields}},
      {timestamp: getTimeMinutesAgo(minutesAgo)},
    ),
  );
}

function pushOrders(client: ContractClient, ...orders: Order[]) {
  return client.pushRecords(...tagRecords('order', orders));
}

export function defineMergeTests(test: ContractTest): void {
  test('keeps the later edit when the earlier one arrives last', async client => {
    await editCategory(client, {name: 'Later'}, 0);
    await editCategory(client, {name: 'Earlier'}, 5);

    expect(await client.pullRecords('category')).toMatchObject([
      {name: 'Later'},
    ]);
  });

  test('caps a future timestamp, so the next edit wins', async client => {
    await editCategory(client, {name: 'Future'}, -60);
    await editCategory(client, {name: 'Next'}, 0);

    expect(await client.pullRecords('category')).toMatchObject([
      {name: 'Next'},
    ]);
  });

  test('keeps a delete against a later edit', async client => {
    const deletedAt = getTimeMinutesAgo(5);
    await editCategory(client, {deletedAt}, 5);
    await editCategory(client, {name: 'Edited'}, 0);

    expect(await client.pullRecords('category')).toMatchObject([{deletedAt}]);
  });

  test('does not reactivate a staff member on a stale edit', async client => {
    const member = createStaffMember(
      {displayName: 'Sam', role: 'cashier', pin: '2222'},
      getTimeMinutesAgo(10),
    );

    const results = await client.pushRecords(
      {
        type: 'staffMember',
        record: {
          ...member,
          active: false,
          activeUpdatedAt: getTimeMinutesAgo(5),
        },
      },
      {type: 'staffMember', record: {...member, displayName: 'Samuel'}},
    );

    expect(results[1]).toMatchObject({
      confirmed: {record: {displayName: 'Samuel', active: false}},
    });
  });

  test('keeps the furthest state of an order and the earliest event of each state', async client => {
    const [paidAt, startedAt, readyAt, staleTapAt] = [9, 8, 7, 6].map(
      getTimeMinutesAgo,
    );
    const paid = client.buildSale(paidAt).record;
    const started = moveOrder(
      paid,
      'in_progress',
      client.buildContext(startedAt),
    );
    await pushOrders(
      client,
      moveOrder(started, 'ready', client.buildContext(readyAt)),
    );

    await pushOrders(
      client,
      moveOrder(paid, 'in_progress', client.buildContext(staleTapAt)),
    );

    expect(await client.pullRecords('order')).toMatchObject([
      {state: 'ready', events: [{at: paidAt}, {at: startedAt}, {at: readyAt}]},
    ]);
  });

  test('keeps both payments of an order that was paid twice', async client => {
    const order = client.buildSale().record;

    await pushOrders(client, order, {
      ...order,
      payments: [{...order.payments[0], id: createId()}],
    });

    const [merged] = await client.pullRecords('order');
    expect(merged.payments.map(payment => payment.amountCents)).toEqual([
      272, 272,
    ]);
  });

  test('keeps both numbers of an order against a version that has neither', async client => {
    const order = client.buildSale().record;
    await pushOrders(client, addProvisionalNumber(order, 'Front', []));

    await pushOrders(
      client,
      moveOrder(order, 'in_progress', client.buildContext()),
    );

    expect(await client.pullRecords('order')).toMatchObject([
      {
        state: 'in_progress',
        number: 1,
        provisionalNumber: 1,
        provisionalDeviceName: 'Front',
      },
    ]);
  });
}
