import {HeadlessApp} from '../dev/headless/HeadlessApp';
import {MemoryPlatform} from '../dev/headless/MemoryPlatform';
import {buildDemoStaff, buildStoreSetup} from '../dev/seed/storeSetup';
import type {Store, TypedRecord} from '../src/domain/types';
import {SMALL_MENU} from './builders';
import {CREDENTIALS, FakeServer} from './fakeServer/FakeServer';

const startedApps: HeadlessApp[] = [];

// A sync cycle that outlives a file's last test schedules its next poll on a real timer,
// which keeps Jest from exiting.
afterEach(() => startedApps.splice(0).forEach(app => app.stop()));

export interface ServerOptions {
  store?: Partial<Store>;
  menu?: TypedRecord[];
  records?: TypedRecord[];
}

/** A server with a store in New York at 8.875% tax, staff in each role and a small menu. */
export function createServerWithStore({
  store,
  menu = SMALL_MENU,
  records = [],
}: ServerOptions = {}): FakeServer {
  const server = new FakeServer();
  server
    .createStore(buildStoreSetup(store))
    .addRecords([
      ...buildDemoStaff(new Date().toISOString()),
      ...menu,
      ...records,
    ]);
  return server;
}

export function createPlatform(server: FakeServer): MemoryPlatform {
  return new MemoryPlatform('https://pos.example.test', server);
}

/** Starts the app on whatever `platform` has stored, and stops it after the test. */
export async function startHeadlessApp(
  platform: MemoryPlatform,
): Promise<HeadlessApp> {
  const app = await HeadlessApp.start(platform);
  startedApps.push(app);
  return app;
}

/** Starts a device without screens: signed in, synced and unlocked as the manager. */
export async function startHeadlessDevice(
  server: FakeServer,
): Promise<HeadlessApp> {
  const app = await startHeadlessApp(createPlatform(server));
  await app.signIn(CREDENTIALS);
  return app;
}
