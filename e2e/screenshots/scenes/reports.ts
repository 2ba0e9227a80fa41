import {test} from '../support/fixtures';
import {failRequests, goOffline, stallRequests} from '../support/networkSteps';
import {
  scrollToEnd,
  scrollToText,
  startAs,
  type Step,
  waitForText,
} from '../support/steps';

function pickDate(date: string): Step {
  return [({page}) => page.locator('input[type=date]').fill(date), 'Done'];
}

test('sales reports', async ({captureScenes}) => {
  await captureScenes({
    today: [startAs('manager'), 'Reports'],
    yesterday: 'Previous day',
    yesterdayChart: scrollToText('Sales by hour'),
    yesterdayItems: scrollToText('Sales by item'),
    yesterdayTax: scrollToText('Taxable sales'),
    yesterdayEnd: scrollToEnd,
    allItems: /^All \d+: Sales by item/,
    figures: ['Close', /^Figures:/],
    calendar: ['Close', /choose a date$/],
    emptyDay: [pickDate('2020-01-06'), waitForText('No sales that day')],
    week: ['Home', 'Reports', 'Week'],
    month: ['Month', 'Previous month'],
    monthChart: scrollToText('Sales by day'),
    loading: [stallRequests('/reports'), 'Previous month'],
    error: [failRequests('/reports'), 'Previous month'],
    notSynced: [
      goOffline(),
      'Home',
      'Reports',
      waitForText('Not everything has synced'),
    ],
  });
});

test('exports', async ({captureScenes}) => {
  await captureScenes({
    export: [startAs('manager'), 'Reports', 'Export'],
    exportReady: ['Create file', waitForText('Your file is ready')],
    exportTooLong: [/^First day:/, pickDate('2020-01-06')],
    exportProgress: [
      'Tax',
      'Last month',
      stallRequests('/exports/'),
      'Create file',
      waitForText('Preparing your file'),
    ],
    exportError: ['Close', failRequests('/exports'), 'Export', 'Create file'],
  });
});

test('the bake report', async ({captureScenes}) => {
  await captureScenes({
    bake: [startAs('manager'), 'Reports', 'Bake report'],
    bakeChart: [
      'Last 7 days',
      /^Product:/,
      'Everything',
      scrollToText('Forecast against sold'),
    ],
    bakeProducts: scrollToText('Products and suggested pars'),
    bakeAllPars: 'Use all suggested pars',
    bakeLoading: [
      'Cancel',
      'Back',
      stallRequests('/bake-report'),
      'Bake report',
    ],
    bakeError: ['Back', failRequests('/bake-report'), 'Bake report'],
    bakeOffline: [goOffline(), waitForText('You’re offline')],
  });
});
