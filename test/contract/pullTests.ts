import {moveOrder} from '../../src/domain/orders/order';
import {getTimeMinutesAgo} from '../builders';
import type {ContractClient, ContractTest} from './ContractClient';

/** Pushes two orders of three days ago: one completed and one still paid. */
function pushOldOrders(client: ContractClient) {
  const timestamp = getTimeMinutesAgo(3 * 24 * 60);
  const record = moveOrder(
    client.buildSale(timestamp).record,
    'completed',
    client.buildContext(timestamp),
  );
  return client.pushChanges(
    client.buildChange({type: 'order', record}, {timestamp}),
    client.buildChange(client.buildSale(timestamp), {timestamp}),
  );
}

export function definePullTests(test: ContractTest): void {
  test('returns the store and the menu as they were sent', async client => {
    expect(await client.pullRecords('store')).toEqual([
      {...client.setup.store, createdAt: expect.any(String)},
    ]);
    expect(await client.pullRecords('menuItem')).toEqual([client.item]);
  });

  test('returns an empty page when nothing changed', async client => {
    const {cursor, endCheckpoint} = await client.pullPage();

    expect(await client.pullPage(cursor)).toEqual({
      records: [],
      startCheckpoint: endCheckpoint,
      endCheckpoint,
      cursor,
      hasMore: false,
      remainingCount: 0,
    });
  });

  test('returns all 15 records of one push in pages of 10', async client => {
    const {cursor} = await client.pullPage();
    await client.pushRecords(
      ...Array.from({length: 15}, () => client.buildSale()),
    );

    const first = await client.pullPage(cursor, 10);
    const second = await client.pullPage(first.cursor, 10);

    expect(first).toMatchObject({hasMore: true, remainingCount: 5});
    expect(second).toMatchObject({hasMore: false, remainingCount: 0});
    const ids = [...first.records, ...second.records].map(
      ({record}) => record.id,
    );
    expect(new Set(ids).size).toBe(15);
  });

  test('leaves old finished orders out of a first pull', async client => {
    await pushOldOrders(client);

    expect(await client.pullRecords('order')).toMatchObject([{state: 'paid'}]);
  });

  test('returns old orders that arrive after the cursor', async client => {
    const {cursor} = await client.pullPage();

    await pushOldOrders(client);

    expect(await client.pullRecords('order', cursor)).toHaveLength(2);
  });

  test('refuses a cursor that it did not issue', async client => {
    await expect(client.pullPage('yesterday')).rejects.toMatchObject({
      status: 400,
      code: 'invalid_cursor',
    });
  });
}
