import {screen} from '@testing-library/react-native';
import {expectLabel, expectText} from '../../../test/assertions';
import {launchBakePlan} from '../../../test/bakeActions';
import {
  buildContextAt,
  buildCountRecord,
  buildDoughRecord,
  buildSaleRecord,
  PLAIN,
  POPPY,
} from '../../../test/bakeBuilders';
import {buildForecastRecord} from '../../../test/forecastBuilders';
import {advanceTime, pressButton, setOnline} from '../../../test/userActions';
import {createBakeBatch} from '../../domain/production/bake';

const ALERT_TITLE = 'Plain bagel runs out around 9:25 AM';

function buildMorning(onHand = 9) {
  return [
    buildForecastRecord(),
    buildCountRecord(60 + onHand, '05:00'),
    buildSaleRecord(60, '08:59'),
  ];
}

test('one tap on the alert starts the batch, also offline', async () => {
  const {platform} = await launchBakePlan([
    ...buildMorning(),
    buildDoughRecord(),
  ]);
  await setOnline(platform, false);
  expectText('Boil 108 now from Classic dough #1.');

  await pressButton('Boil 108');

  expectLabel('Plain: Planned 108');
  expect(screen.queryByText(ALERT_TITLE)).toBeNull();
});

test('the forecast leaves the to-bake figure as par less on-hand', async () => {
  await launchBakePlan(buildMorning());

  expectLabel('Plain: To bake 51');
});

test('a double tap does not start the next product', async () => {
  await launchBakePlan([
    ...buildMorning(),
    buildForecastRecord({item: POPPY}),
    buildDoughRecord(),
  ]);

  await pressButton(/^Boil \d+$/);
  await pressButton(/^Boil \d+$/);

  expectLabel('Poppy: Planned 114');
  expectLabel('Plain: Planned 0');
});

test('the batch is no larger than the ready dough', async () => {
  await launchBakePlan([
    ...buildMorning(),
    buildDoughRecord({expectedPieces: 48}),
  ]);

  expectText('Boil 48 now from Classic dough #1.');
});

test('without ready dough the alert says so', async () => {
  await launchBakePlan(buildMorning());

  expectText('108 more would sell today, but no dough is ready.');
});

test('the alert starts a planned batch instead of adding one', async () => {
  const record = createBakeBatch(PLAIN, {qty: 36}, buildContextAt('08:00'));
  await launchBakePlan([...buildMorning(), {type: 'bakeBatch', record}]);

  await pressButton('Boil 36');

  expectText('Boiling');
  expectLabel('Plain: Planned 36');
});

test('the alert does not offer a planned batch whose dough was discarded', async () => {
  const dough = buildDoughRecord({state: 'discarded'});
  const record = createBakeBatch(
    PLAIN,
    {qty: 36, doughBatchId: dough.record.id},
    buildContextAt('08:00'),
  );

  await launchBakePlan([...buildMorning(), dough, {type: 'bakeBatch', record}]);

  expectText('108 more would sell today, but no dough is ready.');
});

test('a sale on another device raises the alert at once', async () => {
  const {serverStore} = await launchBakePlan(buildMorning(40));
  expect(screen.queryByText(/runs out/)).toBeNull();

  serverStore.addRecords([buildSaleRecord(36, '09:00')]);
  await advanceTime(0);

  expectText('Plain bagel runs out around 9:05 AM');
});

test('Home shows the alert and opens Bake plan', async () => {
  await launchBakePlan([...buildMorning(), buildDoughRecord()], {
    section: 'Home',
  });
  expectText('9 left · Boil 108 now');

  await pressButton(ALERT_TITLE);

  expectText('Bake plan');
});

test('the next 7 days use par for a product without a forecast', async () => {
  await launchBakePlan(buildMorning());

  await pressButton('Next 7 days');

  expectLabel(
    'Plain: Fri 190, Sat 191, Sun 192, Mon 193, Tue 194, Wed 195, Thu 196',
  );
  expectLabel(
    'Poppy (par): Fri 24, Sat 24, Sun 24, Mon 24, Tue 24, Wed 24, Thu 24',
  );
});

test('under two weeks of history, the plan says that it uses par', async () => {
  await launchBakePlan([buildForecastRecord({historyDayCount: 9, days: []})]);

  expectText(
    'It takes two weeks of sales, and you have 9 of 14 days. Until then, plans use par.',
  );
});
