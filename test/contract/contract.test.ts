import {type Backend, startFakeBackend, startRealBackend} from './backends';
import {ContractClient, type ContractTest} from './ContractClient';
import {defineLiveUpdateTests} from './liveUpdateTests';
import {defineMergeTests} from './mergeTests';
import {definePullTests} from './pullTests';
import {definePushTests} from './pushTests';
import {defineSessionTests} from './sessionTests';

const STARTUP_TIMEOUT_MS = 180_000;

describe.each([
  ['fake server', startFakeBackend],
  ['real server', startRealBackend],
])('%s', (_name, startBackend) => {
  let backend: Backend;

  beforeAll(async () => {
    backend = await startBackend();
  }, STARTUP_TIMEOUT_MS);

  afterAll(() => backend?.stop?.());

  const testWithAccount: ContractTest = (title, run) =>
    test(title, () => {
      const account = backend.takeAccount();
      return run(new ContractClient(account), account);
    });

  const testWithStore: ContractTest = (title, run) =>
    testWithAccount(title, async (client, account) => {
      await client.signInToNewStore();
      await run(client, account);
    });

  describe('session', () => defineSessionTests(testWithAccount));
  describe('push', () => definePushTests(testWithStore));
  describe('merge', () => defineMergeTests(testWithStore));
  describe('pull', () => definePullTests(testWithStore));
  describe('live updates', () => defineLiveUpdateTests(testWithStore));
});
