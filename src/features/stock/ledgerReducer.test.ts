import fc from 'fast-check';
import {
  buildContextAt,
  buildCountRecord,
  buildDoneBakeRecord,
  buildOvenRecord,
  buildSaleRecord,
  buildScheduledRecord,
  getTimestamp,
  PLAIN,
  YESTERDAY,
} from '../../../test/bakeBuilders';
import {refundLines} from '../../../test/orderBuilders';
import {moveOrder} from '../../domain/orders/order';
import {createWasteEntry} from '../../domain/production/stockEntries';
import type {Order, TypedRecord} from '../../domain/types';
import type {DatabaseUpdate} from '../../sync/visibleRecords';
import {databaseUpdated} from '../records/reducer';
import {stockLedgerReducer} from './ledgerReducer';
import {getOnHand} from './selectors';

/** Delivers `records` one by one, and returns Plain's on-hand at `time`. */
function getOnHandAfter(records: TypedRecord[], time = '23:00'): number {
  const ledger = records
    .map(
      record =>
        ({
          visibleRecords: [record],
          removedRecords: [],
        }) as Partial<DatabaseUpdate>,
    )
    .map(update => databaseUpdated(update as DatabaseUpdate))
    .reduce(stockLedgerReducer, stockLedgerReducer(undefined, {type: 'init'}));
  return getOnHand(
    ledger.sortedByItemId.get(PLAIN.id) ?? [],
    getTimestamp('00:00'),
    getTimestamp(time),
  );
}

function buildWasteRecord(qty: number, time: string): TypedRecord {
  return {
    type: 'stockCount',
    record: createWasteEntry(PLAIN.id, qty, 'stale', buildContextAt(time)),
  };
}

function buildRefundedRecord(order: Order, time: string): TypedRecord {
  return {
    type: 'order',
    record: moveOrder(order, 'refunded', buildContextAt(time)),
  };
}

test('each business date starts at 0', () => {
  expect(
    getOnHandAfter([buildCountRecord(12, '15:00', {date: YESTERDAY})]),
  ).toBe(0);
});

test('a sale past zero is not subtracted from a later bake', () => {
  expect(
    getOnHandAfter([
      buildCountRecord(2, '06:00'),
      buildSaleRecord(5, '07:00'),
      buildDoneBakeRecord(48, '08:00'),
    ]),
  ).toBe(48);
});

test('a batch in the oven adds nothing', () => {
  expect(getOnHandAfter([buildOvenRecord(48, '08:00')])).toBe(0);
});

test('a sale of 2 at 8:00 that arrives after a count of 20 at 8:05 leaves 20', () => {
  expect(
    getOnHandAfter([
      buildCountRecord(20, '08:05'),
      buildSaleRecord(2, '08:00'),
    ]),
  ).toBe(20);
});

test('a refund does not restock', () => {
  const sale = buildSaleRecord(2, '08:00');

  expect(
    getOnHandAfter([
      buildCountRecord(20, '07:00'),
      sale,
      buildRefundedRecord(sale.record, '08:30'),
    ]),
  ).toBe(18);
});

test('a scheduled order subtracts only when it reaches the kitchen', () => {
  const records = [
    buildCountRecord(20, '07:00'),
    buildScheduledRecord(12, getTimestamp('12:00')),
  ];

  expect(getOnHandAfter(records, '11:44')).toBe(20);
  expect(getOnHandAfter(records, '11:45')).toBe(8);
});

test('a scheduled order that is refunded before it reaches the kitchen uses no stock', () => {
  const order = buildScheduledRecord(12, getTimestamp('12:00'));

  expect(
    getOnHandAfter([
      buildCountRecord(20, '07:00'),
      order,
      buildRefundedRecord(order.record, '08:30'),
    ]),
  ).toBe(20);
});

test.each([
  ['12:00', 13],
  ['08:30', 8],
])(
  'with 5 of 12 due at %s refunded at 9:00, a count of 20 leaves %i',
  (dueTime, expectedOnHand) => {
    const {record} = buildScheduledRecord(12, getTimestamp(dueTime));
    const order = refundLines(record, [{lineId: record.lines[0].id, qty: 5}]);

    expect(
      getOnHandAfter([
        buildCountRecord(20, '07:00'),
        {type: 'order', record: order},
      ]),
    ).toBe(expectedOnHand);
  },
);

test('on-hand is never negative, and is the same for any order and repetition of arrival', () => {
  // Few distinct times, so that most cases contain ties.
  const time = fc.constantFrom('06:00', '07:00', '08:00', '09:00');
  const builder = fc.constantFrom<(qty: number, time: string) => TypedRecord>(
    buildCountRecord,
    buildDoneBakeRecord,
    buildSaleRecord,
    buildWasteRecord,
  );
  const record = fc
    .tuple(builder, fc.integer({min: 1, max: 60}), time)
    .map(([buildRecord, qty, at]) => buildRecord(qty, at));
  const arrivals = fc.array(record, {maxLength: 12}).chain(records =>
    fc.tuple(
      fc.constant(records),
      fc.shuffledSubarray([...records, ...records], {
        minLength: 2 * records.length,
      }),
    ),
  );

  fc.assert(
    fc.property(arrivals, time, ([records, shuffledRecords], until) => {
      const onHand = getOnHandAfter(records, until);
      expect(getOnHandAfter(shuffledRecords, until)).toBe(onHand);
      expect(onHand).toBeGreaterThanOrEqual(0);
    }),
    {seed: 20260116, numRuns: 200},
  );
});

test('a pruned order leaves nothing in the ledger', () => {
  const sale = buildSaleRecord(5, '07:00');
  const queue = {waitingRecordIds: [], rejectedEntries: []};

  const ledger = [
    databaseUpdated({
      visibleRecords: [sale],
      removedRecords: [],
      queue,
      printJobs: [],
    }),
    databaseUpdated({
      visibleRecords: [],
      removedRecords: [sale],
      queue,
      printJobs: [],
    }),
  ].reduce(stockLedgerReducer, stockLedgerReducer(undefined, {type: 'init'}));

  expect(ledger.byRecordId.size).toBe(0);
});
