import {HeadlessApp} from '../dev/headless/HeadlessApp';
import {MemoryPlatform} from '../dev/headless/MemoryPlatform';
import {buildDemoStaff, buildStoreSetup} from '../dev/seed/storeSetup';
import type {Store, TypedRecord} from '../src/domain/types';
import {SMALL_MENU} from './builders';
import {CREDENTIALS, FakeServer} from './fakeServer/FakeServer';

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

/** Starts a device without screens: signed in, synced and unlocked as the manager. */
export async function startHeadlessDevice(
  server: FakeServer,
): Promise<HeadlessApp> {
  const app = await HeadlessApp.start(createPlatform(server));
  await app.signIn(CREDENTIALS);
  return app;
}
