import {screen} from '@testing-library/react-native';
import {
  attachRoyaltyRoutes,
  buildCharge,
  buildStatement,
} from '../../../../test/fakeServer/royaltyRoutes';
import {launchSignedInApp} from '../../../../test/renderApp';
import {getButton, pressButton, setOnline} from '../../../../test/userActions';
import {addDays} from '../../../domain/time';
import type {Schemas} from '../../../domain/types';

const currentWeek = buildCharge('2026-01-12', 1_000_000);

async function openRoyalties(royalties: Partial<Schemas['Royalties']>) {
  const {server} = await launchSignedInApp({section: 'Admin'});
  attachRoyaltyRoutes(server, royalties);
  await pressButton('Royalties');
}

test('says so when the chain has set no rates', async () => {
  await openRoyalties({});

  expect(screen.getByText('No rates set yet')).toBeOnTheScreen();
});

test('shows the first week so far', async () => {
  await openRoyalties({currentWeek});

  expect(screen.getByLabelText('Royalty (5%) $500.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('So far $700.00')).toBeOnTheScreen();
  expect(screen.getByText('No statements yet')).toBeOnTheScreen();
});

test.each([
  [10_000, '+$100.00', 'Total due $21.00'],
  [-30_000, '−$300.00', 'Credit $7.00'],
])(
  'details a statement with an adjustment of %d',
  async (netSalesCents, expectedChange, expectedTotal) => {
    await openRoyalties({
      currentWeek,
      statements: [
        buildStatement(
          buildCharge('2026-01-05', 20_000),
          buildCharge('2025-12-29', netSalesCents),
        ),
      ],
    });

    await pressButton('Jan 5 – Jan 11, 2026');

    expect(screen.getByText('Dec 29 – Jan 4, 2026')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(`Change in net sales ${expectedChange}`),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(expectedTotal)).toBeOnTheScreen();
  },
);

test('keeps past statements after the rates have ended', async () => {
  await openRoyalties({
    statements: [buildStatement(buildCharge('2026-01-05', 100))],
  });

  expect(screen.getByText('No rates for this week')).toBeOnTheScreen();
  expect(getButton('Jan 5 – Jan 11, 2026')).toBeOnTheScreen();
});

test('shows statements older than a quarter on request', async () => {
  await openRoyalties({
    statements: Array.from({length: 14}, (_, index) =>
      buildStatement(buildCharge(addDays('2026-01-05', -7 * index), 100)),
    ),
  });
  expect(screen.queryByText('Oct 6 – Oct 12, 2025')).toBeNull();

  await pressButton('Show older statements');

  expect(screen.getByText('Oct 6 – Oct 12, 2025')).toBeOnTheScreen();
});

test('loads by itself when the connection returns', async () => {
  const {server, platform} = await launchSignedInApp({section: 'Admin'});
  attachRoyaltyRoutes(server, {currentWeek});
  await setOnline(platform, false);
  await pressButton('Royalties');
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();

  await setOnline(platform, true);

  expect(screen.getByText('This week so far')).toBeOnTheScreen();
});

test('retries after a server error', async () => {
  const {server} = await launchSignedInApp({section: 'Admin'});
  server.routes['GET /royalties'] = () => [500];
  await pressButton('Royalties');
  attachRoyaltyRoutes(server, {currentWeek});

  await pressButton('Try again');

  expect(screen.getByText('This week so far')).toBeOnTheScreen();
});
