import {buildStoreSetup} from '../../dev/seed/storeSetup';
import {buildSale} from '../../test/orderBuilders';
import {
  buildCashMovement,
  buildDrawerSession,
  buildTimeEntry,
  getJanuaryTimestamp,
} from '../../test/shiftBuilders';
import type {ConfirmedRecord, Payment, TypedRecord} from '../domain/types';
import {listExpiredRecords} from './workingSet';

const deviceId = 'device-1';

function confirmRecord(
  record: TypedRecord,
  updatedAt = getJanuaryTimestamp('16T09:00'),
): ConfirmedRecord {
  return {...record, revision: 1, updatedAt};
}

function confirmSale(payment: Partial<Payment>): ConfirmedRecord {
  return confirmRecord({
    type: 'order',
    record: {...buildSale(payment), state: 'completed'},
  });
}

function buildDrawerRecords(closedAt?: string): ConfirmedRecord[] {
  const session = buildDrawerSession(
    closedAt ? {deviceId, state: 'closed', closedAt} : {deviceId},
  );
  return [
    confirmRecord({type: 'drawerSession', record: session}, closedAt),
    confirmRecord({
      type: 'cashMovement',
      record: buildCashMovement({deviceId}),
    }),
    confirmSale({deviceId}),
  ];
}

function listExpiredTypes(
  records: ConfirmedRecord[],
  windowStart = '22T00:00',
) {
  return listExpiredRecords(records, getJanuaryTimestamp(windowStart)).map(
    ({type}) => type,
  );
}

test('keeps the old cash records of an open drawer', () => {
  expect(listExpiredTypes(buildDrawerRecords())).toEqual([]);
});

test('keeps the old cash records of a drawer closed within the window', () => {
  expect(
    listExpiredTypes(buildDrawerRecords(getJanuaryTimestamp('22T15:00'))),
  ).toEqual([]);
});

test('expires a drawer closed before the window, with its cash records', () => {
  expect(
    listExpiredTypes(buildDrawerRecords(getJanuaryTimestamp('21T15:00'))),
  ).toEqual(['drawerSession', 'cashMovement', 'order']);
});

test('an open drawer keeps neither card sales nor the sales of other devices', () => {
  const records = [
    ...buildDrawerRecords(),
    confirmSale({deviceId, method: 'card'}),
    confirmSale({deviceId: 'device-2'}),
  ];

  expect(listExpiredTypes(records)).toEqual(['order', 'order']);
});

test.each([
  ['16T09:00', '23T00:00', []],
  ['16T09:00', '24T00:00', ['timeEntry']],
  [null, '31T00:00', []],
])(
  'with clock-out %s and window start %s, expires %j',
  (clockOut, windowStart, expected) => {
    const entry = confirmRecord({
      type: 'timeEntry',
      record: buildTimeEntry('16T06:00', clockOut),
    });

    expect(listExpiredTypes([entry], windowStart)).toEqual(expected);
  },
);

test.each([
  ['2026-01-22', []],
  ['2026-01-21', ['order', 'cashMovement']],
])(
  'with business date %s and an update time before the window, expires %j',
  (businessDate, expected) => {
    const records = [
      confirmRecord({type: 'store', record: buildStoreSetup().store}),
      confirmSale({businessDate}),
      confirmRecord({
        type: 'cashMovement',
        record: buildCashMovement({businessDate}),
      }),
    ];

    expect(listExpiredTypes(records)).toEqual(expected);
  },
);

test('keeps a completed order whose kitchenAt is within the window', () => {
  const order = confirmRecord({
    type: 'order',
    record: {
      ...buildSale({}),
      state: 'completed',
      kitchenAt: getJanuaryTimestamp('22T08:00'),
    },
  });

  expect(listExpiredTypes([order])).toEqual([]);
});
