import type {Schemas} from '../../../src/domain/types';
import {test} from '../support/fixtures';
import {failRequests, goOffline, stallRequests} from '../support/networkSteps';
import {
  fillFields,
  scrollToEnd,
  startAs,
  type Step,
  switchAdminPage,
  waitForText,
} from '../support/steps';

/** Reopens Royalties with the server's response passed through `transform`. */
function openRoyaltiesWith(
  transform: (royalties: Schemas['Royalties']) => Schemas['Royalties'],
): Step {
  return [
    switchAdminPage('Store settings'),
    ({page}) =>
      page.route('**/royalties', async route => {
        const response = await route.fetch();
        await route.fulfill({response, json: transform(await response.json())});
      }),
    switchAdminPage('Royalties'),
  ];
}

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
    adjustedStatement: [
      'Close',
      openRoyaltiesWith(({statements: [latest, previous]}) => ({
        currentWeek: null,
        statements: [
          {
            ...latest,
            adjustments: [previous.charge],
            totalCents: latest.totalCents + previous.totalCents,
          },
        ],
      })),
      /\d.*–/,
    ],
    royaltiesPaused: 'Close',
    royaltiesEmpty: openRoyaltiesWith(() => ({
      currentWeek: null,
      statements: [],
    })),
    royaltiesLoading: [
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
