import getPort from 'get-port';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createId} from '../../src/domain/ids';
import type {Schemas} from '../../src/domain/types';
import {DEV_PASSWORD} from '../seed/logins';
import {replaceDatabaseName} from './databaseUrl';
import {ROOT_DIRECTORY} from './runCommand';
import {
  buildServerEnvironment,
  DATABASE_URL,
  prepareDatabase,
  runPythonModule,
  waitUntilResponding,
} from './serverCommands';

export interface ScratchServer {
  url: string;
  databaseUrl: string;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

/** Starts the real server on a free port, with a new database beside the one at DATABASE_URL. */
export async function startScratchServer(): Promise<ScratchServer> {
  const port = await getPort({host: '127.0.0.1'});
  const databaseUrl = replaceDatabaseName(
    DATABASE_URL,
    `poppyseed_scratch_${process.pid}_${port}`,
  );
  prepareDatabase(databaseUrl);

  const serverProcess = spawn(
    'poetry',
    [
      '-C',
      'server',
      'run',
      'uvicorn',
      'config.asgi:application',
      `--port=${port}`,
      '--log-level=warning',
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: buildServerEnvironment(databaseUrl),
      stdio: 'inherit',
    },
  );
  const exit = once(serverProcess, 'exit');

  async function stop(): Promise<void> {
    serverProcess.kill();
    await exit;
    runPythonModule(databaseUrl, 'manage_database', 'drop');
  }

  const url = `http://127.0.0.1:${port}`;
  try {
    await waitUntilResponding(`${url}/health`);
  } catch (error) {
    await stop();
    throw error;
  }
  return {url, databaseUrl, stop};
}

/** Creates an account with a unique address and no store. */
export function createAccount(databaseUrl: string): Schemas['Credentials'] {
  const email = `${createId()}@poppyseed.test`;
  runPythonModule(databaseUrl, 'create_accounts', DEV_PASSWORD, email);
  return {email, password: DEV_PASSWORD};
}
