import {createId} from '../../src/domain/ids';
import {createStaffMember} from '../../src/domain/staff';
import {getTimeMinutesAgo} from '../builders';
import type {ContractTest} from './ContractClient';

function buildAppliedResult(number: number) {
  return {outcome: 'applied', confirmed: {record: {number}}};
}

export function definePushTests(test: ContractTest): void {
  test('returns a sale unchanged, with its number', async client => {
    const change = client.buildChange(client.buildSale());

    expect(await client.pushChanges(change)).toEqual([
      {
        changeId: change.id,
        outcome: 'applied',
        confirmed: {
          type: 'order',
          revision: 6,
          updatedAt: change.timestamp,
          record: {...change.record, number: 1},
        },
      },
    ]);
  });

  test('applies a change once when it is pushed concurrently and again later', async client => {
    const change = client.buildChange(client.buildSale());

    const [first, second] = await Promise.all([
      client.pushChanges(change),
      client.pushChanges(change),
    ]);

    expect(second).toEqual(first);
    expect(await client.pushChanges(change)).toEqual(first);
    expect(await client.pullRecords('order')).toMatchObject([{number: 1}]);
  });

  test('numbers orders per business date', async client => {
    const results = await client.pushRecords(
      client.buildSale(),
      client.buildSale(getTimeMinutesAgo(48 * 60)),
      client.buildSale(),
    );

    expect(results).toMatchObject([1, 1, 2].map(buildAppliedResult));
  });

  test('applies the valid changes around an invalid one', async client => {
    const results = await client.pushChanges(
      client.buildChange(client.buildSale()),
      client.buildChange(client.buildSale(), {recordId: createId()}),
      client.buildChange(client.buildSale()),
    );

    expect(results).toMatchObject([
      buildAppliedResult(1),
      {
        outcome: 'rejected',
        status: 400,
        reason: 'The change does not match the record that it carries.',
      },
      buildAppliedResult(2),
    ]);
  });

  test('applies the rejected menu edit of a cashier only with an approval and a new id', async client => {
    const cashier = createStaffMember(
      {displayName: 'Sam', role: 'cashier', pin: '2222'},
      getTimeMinutesAgo(0),
    );
    await client.pushRecords({type: 'staffMember', record: cashier});
    const change = client.buildChange(
      {type: 'menuItem', record: client.item},
      {staffId: cashier.id},
    );
    const approvedChange = {...change, approvedById: client.setup.manager.id};
    const rejection = {
      outcome: 'rejected',
      status: 403,
      reason: 'Only a manager can make this change.',
    };

    expect(await client.pushChanges(change)).toMatchObject([rejection]);
    expect(await client.pushChanges(approvedChange)).toMatchObject([rejection]);
    expect(
      await client.pushChanges({...approvedChange, id: createId()}),
    ).toMatchObject([{outcome: 'applied'}]);
  });

  test('accepts the sale of a deleted item at its old price', async client => {
    const record = {
      ...client.item,
      priceCents: 300,
      deletedAt: getTimeMinutesAgo(0),
    };
    await client.pushRecords({type: 'menuItem', record});

    await client.pushRecords(client.buildSale());

    expect(await client.pullRecords('order')).toMatchObject([
      {subtotalCents: 250},
    ]);
  });

  test('accepts 200 changes and refuses 201', async client => {
    const sales = Array.from({length: 201}, () => client.buildSale());

    await expect(client.pushRecords(...sales)).rejects.toMatchObject({
      status: 400,
      code: 'invalid',
    });
    await client.pushRecords(...sales.slice(1));

    expect(await client.pullRecords('order')).toHaveLength(200);
  });
}
