import {test} from '../support/fixtures';
import {failRequests, stallRequests} from '../support/networkSteps';
import {scrollToEnd, startAs, waitForText} from '../support/steps';

test('sales reports', async ({captureScenes}) => {
  await captureScenes({
    today: [startAs('manager'), 'Reports'],
    yesterday: 'Previous day',
    yesterdayEnd: scrollToEnd,
    allItems: /^All \d+: Sales by item/,
    figures: ['Close', /^Figures:/],
    calendar: ['Close', /choose a date$/],
    week: ['Close', 'Home', 'Reports', 'Week'],
    month: ['Month', 'Previous month'],
    loading: [stallRequests('/reports'), 'Previous month'],
    error: [failRequests('/reports'), 'Previous month'],
  });
});

test('exports and the bake report', async ({captureScenes}) => {
  await captureScenes({
    export: [startAs('manager'), 'Reports', 'Export'],
    exportReady: ['Create file', waitForText('Your file is ready')],
    exportError: ['Close', failRequests('/exports'), 'Export', 'Create file'],
    bake: ['Close', 'Bake report'],
    bakeEnd: scrollToEnd,
  });
});
