import {test} from '../support/fixtures';
import {failRequests, goOffline, stallRequests} from '../support/networkSteps';
import {
  fillFields,
  scrollToEnd,
  startAs,
  switchAdminPage,
  waitForText,
} from '../support/steps';

test('store settings and royalties', async ({captureScenes}) => {
  await captureScenes({
    pages: [startAs('manager'), 'Admin'],
    pagesEnd: scrollToEnd,
    settings: 'Store settings',
    settingsEnd: scrollToEnd,
    details: 'Edit store',
    timeZones: /^Time zone:/,
    currencies: ['Close', /^Currency:/],
    detailsErrors: [/^EUR/, fillFields({'Tax rate': '887'}), 'Save'],
    orders: ['Close', 'Discard', 'Edit orders'],
    hours: ['Close', 'Edit opening hours'],
    times: /^Monday opens/,
    closedDay: ['Close', 'Open on Sunday'],
    royalties: ['Close', 'Discard', switchAdminPage('Royalties')],
    statement: /\d.*–/,
    royaltiesLoading: [
      'Close',
      switchAdminPage('Store settings'),
      stallRequests('/royalties'),
      switchAdminPage('Royalties'),
    ],
    royaltiesError: [
      switchAdminPage('Store settings'),
      failRequests('/royalties'),
      switchAdminPage('Royalties'),
    ],
    royaltiesOffline: [goOffline(), waitForText('You’re offline')],
    storesOffline: switchAdminPage('Your stores'),
  });
});
