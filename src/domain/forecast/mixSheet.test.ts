import {
  buildCountRecord,
  buildDoneBakeRecord,
  buildDoughRecord,
  buildSaleRecord,
  getTimestamp,
  PLAIN,
  TOMORROW,
  YESTERDAY,
} from '../../../test/bakeBuilders';
import {CLASSIC_RECIPE} from '../../../test/doughBuilders';
import {
  buildForecastRecord,
  buildPlainOutlook,
} from '../../../test/forecastBuilders';
import type {DoughBatch, TypedRecord} from '../types';
import {buildMixSheet, type MixSheetSources} from './mixSheet';
import {getOpeningTimes} from './openingTimes';

/** On pace, with 100 on hand and 120 still to sell. */
const MORNING_RECORDS: TypedRecord[] = [
  buildCountRecord(160, '05:00'),
  buildSaleRecord(60, '09:00'),
];

function buildSheet(
  overrides: Partial<MixSheetSources> = {},
  {store, today, outlook} = buildPlainOutlook(MORNING_RECORDS),
) {
  return buildMixSheet({
    date: TOMORROW,
    openingTimes: getOpeningTimes(store, TOMORROW),
    today,
    outlooks: [outlook],
    recipes: [{...CLASSIC_RECIPE, id: PLAIN.recipeId!}],
    bakeSources: [],
    forecastsByItemId: new Map([[PLAIN.id, buildForecastRecord().record]]),
    scheduledQtyByItemId: new Map(),
    ...overrides,
  });
}

function buildDoughInHand(
  remainingPieces: number,
  fields?: Partial<DoughBatch>,
) {
  return {
    bakeSources: [{dough: buildDoughRecord(fields).record, remainingPieces}],
  };
}

test('adds scheduled orders to the forecast, and rounds the flour up to 100 g', () => {
  const {rows} = buildSheet({scheduledQtyByItemId: new Map([[PLAIN.id, 24]])});

  expect(rows).toMatchObject([{walkInQty: 191, toMixQty: 215, flourG: 14_600}]);
});

test('subtracts only the dough that today will not use', () => {
  expect(buildSheet(buildDoughInHand(148)).rows).toMatchObject([
    {spareQty: 128, toMixQty: 63},
  ]);
});

test.each<[string, Partial<DoughBatch>, number]>([
  ['on the bench', {state: 'mixed'}, 148],
  [
    'ready after closing',
    {state: 'retarding', retardStartAt: getTimestamp('04:00')},
    148,
  ],
  [
    'ready before closing',
    {state: 'retarding', retardStartAt: getTimestamp('00:30')},
    128,
  ],
])(
  'today uses dough only if it is ready in time: %s',
  (_, fields, spareQty) => {
    expect(buildSheet(buildDoughInHand(148, fields)).rows).toMatchObject([
      {spareQty},
    ]);
  },
);

test('after closing, all dough in hand counts', () => {
  const evening = buildPlainOutlook(MORNING_RECORDS, {time: '16:00'});

  expect(buildSheet(buildDoughInHand(148), evening).toMixQty).toBe(43);
});

test('dough that is overdue by tomorrow’s bake does not count', () => {
  const retardStartAt = getTimestamp('14:00', YESTERDAY);

  expect(buildSheet(buildDoughInHand(148, {retardStartAt})).toMixQty).toBe(191);
});

test.each([
  [211, 0],
  [210, 500],
])('%i pieces in hand leave %i g of flour to mix', (pieceCount, flourG) => {
  expect(buildSheet(buildDoughInHand(pieceCount)).rows).toMatchObject([
    {flourG},
  ]);
});

test('mix-by leaves time for the bench, the retard and the first bake', () => {
  expect(buildSheet().rows[0].mixBy).toBe('2026-01-16T20:30:00.000Z');
});

test('without a forecast, par stands for both days', () => {
  const morning = buildPlainOutlook(
    [buildDoneBakeRecord(48, '05:30'), buildSaleRecord(30, '08:00')],
    {hasForecast: false},
  );

  const {rows} = buildSheet(
    {...buildDoughInHand(40), forecastsByItemId: new Map()},
    morning,
  );

  expect(rows).toMatchObject([
    {hasForecast: false, walkInQty: 60, spareQty: 28},
  ]);
});

test('a closed day needs only its scheduled orders', () => {
  const opensAt = getTimestamp('06:00', TOMORROW);

  const {neededQty} = buildSheet({
    openingTimes: {isOpen: false, opensAt, closesAt: opensAt},
    scheduledQtyByItemId: new Map([[PLAIN.id, 24]]),
  });

  expect(neededQty).toBe(24);
});
