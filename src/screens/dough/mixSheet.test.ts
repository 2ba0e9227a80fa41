import {screen} from '@testing-library/react-native';
import {expectLabel, expectText} from '../../../test/assertions';
import {launchBakePlan} from '../../../test/bakeActions';
import {
  buildCountRecord,
  buildDoughRecord,
  buildScheduledRecord,
  getTimestamp,
  POPPY,
  TOMORROW,
} from '../../../test/bakeBuilders';
import {CLASSIC_RECIPE} from '../../../test/doughBuilders';
import {buildForecastRecord} from '../../../test/forecastBuilders';
import {getButton, pressButton} from '../../../test/userActions';

/** Today is covered. Tomorrow needs 191 Plain, 12 ordered ahead and Poppy's par of 24. */
function buildRecords() {
  return [
    buildForecastRecord(),
    buildCountRecord(200, '05:00'),
    buildCountRecord(24, '05:00', {item: POPPY}),
    buildScheduledRecord(12, getTimestamp('10:00', TOMORROW)),
    buildDoughRecord(),
  ];
}

test('Home shows what is left to mix', async () => {
  await launchBakePlan(buildRecords(), {section: 'Home', layout: 'tablet'});

  expectLabel('To mix for Saturday 79');
});

test('the header compares tomorrow’s need with the dough in hand', async () => {
  await launchBakePlan(buildRecords(), {section: 'Dough'});

  expectText('Saturday needs 227 pieces · 148 made');
});

test.each(['phone', 'tablet'] as const)(
  'on a %s, the batch opens filled in and covers the recipe',
  async layout => {
    await launchBakePlan(buildRecords(), {section: 'Dough', layout});
    await pressButton('Open mix sheet');
    expectText('Mix by 3:30 PM');

    await pressButton('Mix Classic dough');
    expect(screen.getByDisplayValue('5.4')).toBeOnTheScreen();
    await pressButton('Start batch');

    expectText('Covered');
  },
);

test('a new store’s mix sheet uses par and says so', async () => {
  await launchBakePlan([], {section: 'Dough'});

  expectText('No forecast yet');
  expectLabel('Classic dough: Par 84');
});

test('the suggested batch covers tomorrow even while today is short of dough', async () => {
  await launchBakePlan([], {section: 'Dough'});

  await pressButton('Mix Classic dough');
  await pressButton('Start batch');

  expectText('Saturday needs 84 pieces · 84 made');
});

test('a first batch uses the recipe that tomorrow needs, and appears in the list', async () => {
  await launchBakePlan(
    [{type: 'recipe', record: {...CLASSIC_RECIPE, name: 'Blueberry dough'}}],
    {section: 'Dough'},
  );

  await pressButton('New batch');
  await pressButton('Start batch');

  expect(getButton('Start proof: Classic dough #1')).toBeOnTheScreen();
});

test('names the products that have no recipe', async () => {
  await launchBakePlan(
    [{type: 'menuItem', record: {...POPPY, recipeId: null}}],
    {section: 'Dough'},
  );

  expectText('Not counted: Poppy');
});
