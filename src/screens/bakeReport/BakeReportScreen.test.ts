import {screen} from '@testing-library/react-native';
import {expectLabel, expectText} from '../../../test/assertions';
import {launchBakePlan} from '../../../test/bakeActions';
import {POPPY} from '../../../test/bakeBuilders';
import {attachForecastRoutes} from '../../../test/fakeServer/forecastRoutes';
import {
  buildDailyResult,
  buildForecastRecord,
} from '../../../test/forecastBuilders';
import {
  openSection,
  pressButton,
  pressControl,
  selectChoice,
  setOnline,
} from '../../../test/userActions';

const RESULTS = [
  buildDailyResult({date: '2026-01-02'}),
  buildDailyResult({isSoldOut: true}),
];

async function launchReports(
  results = RESULTS,
  forecasts = [buildForecastRecord()],
) {
  const app = await launchBakePlan(forecasts, {
    role: 'manager',
    section: 'Reports',
    layout: 'tablet',
  });
  attachForecastRoutes(app.server, {results});
  return app;
}

async function openBakeReport(...args: Parameters<typeof launchReports>) {
  await launchReports(...args);
  await pressButton('Bake report');
}

test('shows each product’s sales, forecast, waste and sell-outs', async () => {
  await openBakeReport();

  expectLabel('Plain: Sold 200');
  expectLabel('Plain: Forecast 180');
  expectLabel('Plain: Waste 24');
  expectLabel('Plain: Sell-outs 1');
});

test('the last 7 days leave out older results', async () => {
  await openBakeReport();

  await pressControl('radio', 'Last 7 days');

  expectLabel('Plain: Sold 100');
});

test('a product’s chart marks its sold-out days', async () => {
  await openBakeReport();

  await selectChoice('Product', 'Plain');

  expectLabel('Jan 15: sold 100 · forecast 90 · sold out');
});

test('one tap makes the suggestions the weekday pars', async () => {
  await openBakeReport();

  await pressButton('Use suggested pars for Plain');

  expectText('Pars in use');
  await openSection('Bake');
  expectLabel('Plain: Par 190');
});

test('one confirmation takes the suggestions of every product', async () => {
  await openBakeReport(RESULTS, [
    buildForecastRecord(),
    buildForecastRecord({item: POPPY}),
  ]);

  await pressButton('Use all suggested pars');
  await pressButton('Change pars');

  await openSection('Bake');
  expectLabel('Plain: Par 190');
  expectLabel('Poppy: Par 190');
});

test('under two weeks of history, it suggests no pars', async () => {
  await openBakeReport(
    [buildDailyResult({expectedQty: null})],
    [buildForecastRecord({historyDayCount: 1, days: []})],
  );

  expectText('No forecast yet');
  expect(screen.queryByText('Use pars')).toBeNull();
});

test('a store without sales gets an empty state', async () => {
  await openBakeReport([]);

  expectText('Nothing to report yet');
});

test('opened offline, it loads once the connection returns', async () => {
  const {platform} = await launchReports();
  await setOnline(platform, false);
  await pressButton('Bake report');
  expectText('You’re offline');

  await setOnline(platform, true);

  expectLabel('Plain: Sold 200');
});
