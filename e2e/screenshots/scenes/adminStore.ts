import {test} from '../support/fixtures';
import {stallRequests} from '../support/networkSteps';
import {startAs, switchAdminPage} from '../support/steps';

test('store settings and royalties', async ({captureScenes}) => {
  await captureScenes({
    pages: [startAs('manager'), 'Admin'],
    settings: 'Store settings',
    details: 'Edit store',
    timeZones: /^Time zone:/,
    orders: ['Close', 'Close', 'Edit orders'],
    hours: ['Close', 'Edit opening hours'],
    royalties: ['Close', switchAdminPage('Royalties')],
    statement: /\d.*–/,
    royaltiesLoading: [
      'Close',
      switchAdminPage('Store settings'),
      stallRequests('/royalties'),
      switchAdminPage('Royalties'),
    ],
  });
});
