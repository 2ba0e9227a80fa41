import {selectCart} from '../../src/features/cart/selectors';
import {
  createPlatform,
  createServerWithStore,
  startHeadlessApp,
} from '../devices';
import {countChanges, listOrderNumbers, restartOffline} from './harness';
// A device's storage as release 0.1.0 wrote it. A new format adds a migration; this file stays.
import storageFormat1 from './storageFormat1.json';

async function startOfflineFromFormat1() {
  const platform = createPlatform(createServerWithStore());
  platform.setOnline(false);
  platform.secret = JSON.stringify({token: 'access', refreshToken: 'refresh'});
  await platform.storage.setMany(storageFormat1);
  return startHeadlessApp(platform);
}

test('format 1 opens with its synced and its queued sale', async () => {
  const app = await startOfflineFromFormat1();

  expect(listOrderNumbers(app)).toEqual(['#1', 'L1']);
  expect(countChanges(app)).toEqual({waiting: 1, rejected: 0});
});

test('format 1 opens with its cart', async () => {
  const app = await startOfflineFromFormat1();

  expect(selectCart(app.getState()).lines).toMatchObject([
    {nameSnapshot: 'Bagel', qty: 2, unitPriceCents: 250},
  ]);
});

test('format 1 opens with its print job, also a second time', async () => {
  const app = await startOfflineFromFormat1();

  const restarted = await restartOffline(app, createServerWithStore());

  for (const {printing} of [app.getState(), restarted.getState()]) {
    expect(printing.jobs).toMatchObject([
      {kind: 'kitchenTicket', status: 'waiting'},
    ]);
  }
});

test('format 1 becomes format 2', async () => {
  const app = await startOfflineFromFormat1();

  expect(await app.platform.storage.getItem('formatVersion')).toBe('2');
});
