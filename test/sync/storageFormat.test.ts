import {readJson} from '../../src/services/storage';
import {COFFEE} from '../builders';
import {startHeadlessApp} from '../devices';
import {
  listOrders,
  restartOffline,
  sellOffline,
  startSyncedDevice,
} from './harness';

// Installed apps hold this format. A change to it needs a new version and a migration.
test('writes the keys and values of format version 2', async () => {
  const {app, serverStore} = await startSyncedDevice();
  const [orderId] = await sellOffline(app, 1);
  const readValue = (key: string) => readJson(app.platform.storage, key);
  const prefix = `store/${serverStore.id}`;

  expect(await readValue('formatVersion')).toBe(2);
  expect(await readValue('session')).toEqual({
    serverUrl: 'https://pos.example.test',
    email: 'dana@example.test',
    deviceId: expect.any(String),
    storeId: serverStore.id,
  });
  expect(await readValue(`${prefix}/position`)).toEqual({
    cursor: expect.any(String),
    hasCompletedFirstPull: true,
  });
  expect(await readValue(`${prefix}/record/menuItem/${COFFEE.id}`)).toEqual({
    type: 'menuItem',
    record: COFFEE,
    revision: expect.any(Number),
    updatedAt: '2026-01-16T14:00:00.000Z',
  });
  expect(await readValue(`${prefix}/change/1`)).toEqual({
    sequence: 1,
    rejectionReason: null,
    change: {
      id: expect.any(String),
      type: 'order',
      recordId: orderId,
      timestamp: expect.any(String),
      staffId: expect.any(String),
      approvedById: null,
      record: listOrders(app)[0],
    },
  });
});

test('asks for an update and changes nothing when the storage has a newer format', async () => {
  const {app, server} = await startSyncedDevice();
  await sellOffline(app, 1);
  app.platform.storage.values.set('formatVersion', '3');

  const restarted = await restartOffline(app, server);

  expect(restarted.getState().session.phase).toBe('updateRequired');
  expect(restarted.platform.storage.values).toEqual(
    app.platform.storage.values,
  );
});

test('does not open the store when its storage cannot be read', async () => {
  const {app} = await startSyncedDevice();
  app.stop();
  jest
    .spyOn(app.platform.storage, 'getMany')
    .mockRejectedValue(new Error('disk I/O error'));

  const restarted = await startHeadlessApp(app.platform);

  expect(restarted.getState().session.phase).toBe('storageUnreadable');
});
