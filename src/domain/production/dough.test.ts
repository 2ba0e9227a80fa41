import {buildContext, getTimeMinutesAgo} from '../../../test/builders';
import {buildDough, CLASSIC_RECIPE} from '../../../test/doughBuilders';
import {createDoughBatch, getRetardPhase, moveDough} from './dough';

test.each([
  [719, 'early'],
  [720, 'inWindow'],
  [2160, 'inWindow'],
  [2161, 'overdue'],
])(
  'after %i minutes of a 12 to 36 h retard the phase is %s',
  (minutes, expected) => {
    expect(
      getRetardPhase(buildDough('retarding', minutes), getTimeMinutesAgo(0)),
    ).toBe(expected);
  },
);

test('a batch never moves backward', () => {
  const dough = buildDough('retarding');

  expect(moveDough(dough, 'shaped', buildContext())).toBe(dough);
});

test('a batch number is reused only if its batch is finished and from an earlier day', () => {
  const knownBatches = [
    buildDough('retarding', 2000, {batchNumber: 1}),
    buildDough('used', 0, {batchNumber: 2}),
    buildDough('used', 2000, {batchNumber: 3}),
  ];

  const dough = createDoughBatch(
    {recipe: CLASSIC_RECIPE, flourG: 500, knownBatches},
    buildContext(),
  );

  expect(dough.batchNumber).toBe(3);
});
