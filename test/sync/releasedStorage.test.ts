import {selectCart} from '../../src/features/cart/selectors';
import {
  createPlatform,
  createServerWithStore,
  startHeadlessApp,
} from '../devices';
import {listPrintouts} from '../printing';
import {
  countChanges,
  flushTasks,
  listOrderNumbers,
  restartOffline,
} from './harness';
// Devices' storage as releases 0.1.0 and 0.2.0 wrote it. A new format adds a migration; these files stay.
import storageFormat1 from './storageFormat1.json';
import storageFormat2 from './storageFormat2.json';

async function startOffline(storedValues: Record<string, string>) {
  const platform = createPlatform(createServerWithStore());
  platform.setOnline(false);
  platform.secret = JSON.stringify({token: 'access', refreshToken: 'refresh'});
  await platform.storage.setMany(storedValues);
  return startHeadlessApp(platform);
}

describe.each([
  [1, storageFormat1],
  [2, storageFormat2],
])('format %i', (_version, storedValues) => {
  test('opens with its synced and its queued sale', async () => {
    const app = await startOffline(storedValues);

    expect(listOrderNumbers(app)).toEqual(['#1', 'L1']);
    expect(countChanges(app)).toEqual({waiting: 1, rejected: 0});
  });

  test('opens with its cart', async () => {
    const app = await startOffline(storedValues);

    expect(selectCart(app.getState()).lines).toMatchObject([
      {nameSnapshot: 'Bagel', qty: 2, unitPriceCents: 250},
    ]);
  });
});

test('format 1 opens with its print job, also a second time', async () => {
  const app = await startOffline(storageFormat1);

  const restarted = await restartOffline(app, createServerWithStore());

  for (const {printing} of [app.getState(), restarted.getState()]) {
    expect(printing.jobs).toMatchObject([
      {kind: 'kitchenTicket', status: 'waiting'},
    ]);
  }
});

test('format 1 becomes format 2', async () => {
  const app = await startOffline(storageFormat1);

  expect(await app.platform.storage.getItem('formatVersion')).toBe('2');
});

test('format 2 prints its waiting ticket on its stored printer', async () => {
  const app = await startOffline(storageFormat2);

  await flushTasks();

  expect(listPrintouts(app.platform)).toEqual([
    expect.stringMatching(/^L1.*1 × Coffee$/),
  ]);
});
