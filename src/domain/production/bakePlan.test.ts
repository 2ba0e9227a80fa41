import {
  buildOvenRecord,
  PLAIN,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../../test/bakeBuilders';
import {buildBakePlanRow, sortByUrgency} from './bakePlan';

test.each([
  [TODAY, 50],
  [TOMORROW, 120],
])('the weekday par of %s is %i', (date, expectedPar) => {
  const item = {...PLAIN, weekdayPars: [10, 20, 30, 40, 50, 120, 0]};

  expect(buildBakePlanRow(item, 0, [], date).par).toBe(expectedPar);
});

test('to-bake is 0 above par', () => {
  expect(buildBakePlanRow(PLAIN, 70, [], TODAY).toBakeQty).toBe(0);
});

test('a product without a par is never low', () => {
  expect(buildBakePlanRow({...PLAIN, parLevel: 0}, 0, [], TODAY).isLow).toBe(
    false,
  );
});

test.each([
  ['planned', TODAY, 24],
  ['baking', TODAY, 24],
  ['cancelled', TODAY, 0],
  ['done', TODAY, 0],
  ['planned', YESTERDAY, 0],
  ['baking', YESTERDAY, 24],
] as const)(
  'a %s batch of 24 dated %s counts as %i planned',
  (state, businessDate, expectedQty) => {
    const {record} = buildOvenRecord(24, '00:00', {state, businessDate});

    expect(buildBakePlanRow(PLAIN, 0, [record], TODAY).plannedQty).toBe(
      expectedQty,
    );
  },
);

test('a low product precedes one with more to bake, and a covered one is last', () => {
  const rows = [
    buildBakePlanRow({...PLAIN, name: 'Covered'}, 60, [], TODAY),
    buildBakePlanRow({...PLAIN, name: 'Half'}, 30, [], TODAY),
    buildBakePlanRow({...PLAIN, name: 'Low', parLevel: 12}, 1, [], TODAY),
  ];

  expect(sortByUrgency(rows).map(row => row.item.name)).toEqual([
    'Low',
    'Half',
    'Covered',
  ]);
});
