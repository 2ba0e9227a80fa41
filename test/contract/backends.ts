import {MemoryPlatform} from '../../dev/headless/MemoryPlatform';
import {startScratchServer} from '../../dev/scripts/scratchServer';
import {runPythonModule} from '../../dev/scripts/serverCommands';
import {createId} from '../../src/domain/ids';
import type {Schemas} from '../../src/domain/types';
import {createPlatform} from '../devices';
import {CREDENTIALS, FakeServer} from '../fakeServer/FakeServer';

// Created in one call, because each call starts Django.
const ACCOUNT_COUNT = 100;

export interface Account {
  credentials: Schemas['Credentials'];
  createPlatform(): MemoryPlatform;
}

export interface Backend {
  /** Returns an unused account with no store. */
  takeAccount(): Account;
  stop?(): Promise<void>;
}

export async function startFakeBackend(): Promise<Backend> {
  return {
    takeAccount() {
      const server = new FakeServer();
      return {
        credentials: CREDENTIALS,
        createPlatform: () => createPlatform(server),
      };
    },
  };
}

export async function startRealBackend(): Promise<Backend> {
  const {url, databaseUrl, stop} = await startScratchServer();
  const {password} = CREDENTIALS;
  const emails = Array.from(
    {length: ACCOUNT_COUNT},
    () => `${createId()}@poppyseed.test`,
  );
  try {
    runPythonModule(databaseUrl, 'create_accounts', password, ...emails);
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    takeAccount() {
      const email = emails.pop();
      if (!email) {
        throw new Error(
          `The tests need more than ACCOUNT_COUNT (${ACCOUNT_COUNT}) accounts`,
        );
      }
      return {
        credentials: {email, password},
        createPlatform: () => new MemoryPlatform(url),
      };
    },
    stop,
  };
}
