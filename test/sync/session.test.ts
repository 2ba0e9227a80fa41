import {buildStoreSetup} from '../../dev/seed/storeSetup';
import {signOut} from '../../src/features/session/thunks';
import {buildPaidOrder} from '../builders';
import {startHeadlessApp} from '../devices';
import {buildRefusal, CREDENTIALS} from '../fakeServer/FakeServer';
import {
  countChanges,
  flushTasks,
  listOrders,
  restartOffline,
  sellOffline,
  setOnlineAndSync,
  startSyncedDevice,
} from './harness';

test('refreshes an expired token with 40 changes queued and rejects none', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  await sellOffline(app, 40);
  const expiredSecret = app.platform.secret;
  server.expireAccessTokens();

  await setOnlineAndSync(app, true);

  expect(serverStore.listRecords('order')).toHaveLength(40);
  expect(countChanges(app)).toEqual({waiting: 0, rejected: 0});
  expect(app.platform.secret).not.toBe(expiredSecret);
});

test('stays signed in when the token refresh gets status 500', async () => {
  const {app, server} = await startSyncedDevice();
  server.expireAccessTokens();
  server.routes['POST /auth/refresh'] = () => [500];

  await app.runSyncCycle();
  await flushTasks();

  expect(app.getState()).toMatchObject({
    session: {phase: 'ready'},
    syncStatus: {failure: {cause: 'server'}},
  });
});

test('does not reject sales when the token refresh gets status 400', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  await sellOffline(app, 2);
  server.expireAccessTokens();
  server.routes['POST /auth/refresh'] = () =>
    buildRefusal(400, 'It is malformed.');
  await setOnlineAndSync(app, true);
  await flushTasks();
  expect(app.getState().session.phase).toBe('signedOut');

  await app.signIn(CREDENTIALS);

  expect(serverStore.listRecords('order')).toHaveLength(2);
});

test('keeps the queue of a revoked device for its next sign-in', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  await sellOffline(app, 2);
  server.revokeDevices();
  await setOnlineAndSync(app, true);
  await flushTasks();
  expect(app.getState().session).toMatchObject({
    phase: 'signedOut',
    endReason: 'This device has been signed out. Sign in again.',
  });

  await app.signIn(CREDENTIALS);

  expect(serverStore.listRecords('order')).toHaveLength(2);
});

test('keeps the queue through a sign-out, for its own store only', async () => {
  const {app, server, serverStore} = await startSyncedDevice();
  await sellOffline(app, 2);
  await app.dispatch(signOut());
  expect(app.platform.secret).toBeNull();
  app.platform.setOnline(true);

  const otherStore = server.createStore(buildStoreSetup());
  await app.signIn(CREDENTIALS);
  expect(listOrders(app)).toEqual([]);
  expect(otherStore.listRecords('order')).toEqual([]);

  await app.dispatch(signOut());
  server.store = serverStore;
  await app.signIn(CREDENTIALS);
  expect(serverStore.listRecords('order')).toHaveLength(2);
});

test('leaves no record in memory from a write that is pending at sign-out', async () => {
  const {app, serverStore} = await startSyncedDevice();
  jest
    .spyOn(app.platform.storage, 'setMany')
    .mockImplementationOnce(
      () => new Promise(resolve => setTimeout(resolve, 1000)),
    );
  serverStore.addRecords([{type: 'order', record: buildPaidOrder()}]);
  await flushTasks();

  app.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(2000);

  expect(app.getState().session.phase).toBe('signedOut');
  expect(listOrders(app)).toEqual([]);
});

test.each([
  ['fails', () => Promise.reject(new Error('Keystore is locked'))],
  ['returns invalid JSON', () => Promise.resolve('{"tok')],
])(
  'asks for a sign-in and keeps the queue when the keychain read %s',
  async (_name, readSecret) => {
    const {app, serverStore} = await startSyncedDevice();
    await sellOffline(app, 1);
    app.stop();
    app.platform.secureStorage.readSecret = readSecret;

    const restarted = await startHeadlessApp(app.platform);
    expect(restarted.getState().session.phase).toBe('signedOut');

    restarted.platform.setOnline(true);
    await restarted.signIn(CREDENTIALS);
    expect(serverStore.listRecords('order')).toHaveLength(1);
  },
);

test('resumes the session at the start after a failed keychain read', async () => {
  const {app, server} = await startSyncedDevice();
  app.stop();
  jest
    .spyOn(app.platform.secureStorage, 'readSecret')
    .mockRejectedValueOnce(new Error('Keystore is locked'));

  const restarted = await restartOffline(
    await startHeadlessApp(app.platform),
    server,
  );

  expect(restarted.getState().session.phase).toBe('ready');
});

test('ignores tokens that the keychain kept from a deleted installation', async () => {
  const {app, server} = await startSyncedDevice();
  app.platform.storage.values.clear();

  const restarted = await restartOffline(app, server);

  expect(restarted.getState().session.phase).toBe('signedOut');
});
