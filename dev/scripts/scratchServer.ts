import getPort from 'get-port';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createId} from '../../src/domain/ids';
import type {Schemas} from '../../src/domain/types';
import {DEV_PASSWORD} from '../seed/logins';
import {replaceDatabaseName} from './databaseUrl';
import {buildGatewayCommand, buildGatewayEnvironment} from './fakeGateway';
import {ROOT_DIRECTORY} from './runCommand';
import {
  buildServerEnvironment,
  DATABASE_URL,
  prepareDatabase,
  runPythonModule,
  waitUntilResponding,
} from './serverCommands';

const HOST = '127.0.0.1';

export interface ScratchServer {
  url: string;
  databaseUrl: string;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

/** Runs `command` in the server's virtual environment. Returns a function that stops it. */
function startService(
  command: string[],
  env: NodeJS.ProcessEnv,
): () => Promise<void> {
  const child = spawn('poetry', ['-C', 'server', 'run', ...command], {
    cwd: ROOT_DIRECTORY,
    env,
    stdio: 'inherit',
  });
  const exit = once(child, 'exit');
  return async () => {
    child.kill();
    await exit;
  };
}

/** Starts the real server and the fake gateway on free ports, with a new database beside the one at DATABASE_URL. */
export async function startScratchServer(): Promise<ScratchServer> {
  const port = await getPort({host: HOST});
  const databaseUrl = replaceDatabaseName(
    DATABASE_URL,
    `poppyseed_scratch_${process.pid}_${port}`,
  );
  prepareDatabase(databaseUrl);

  const url = `http://${HOST}:${port}`;
  const gatewayUrl = `http://${HOST}:${await getPort({host: HOST})}`;
  const env = {
    ...buildServerEnvironment(databaseUrl),
    ...buildGatewayEnvironment(gatewayUrl),
  };
  const stopApi = startService(
    [
      'uvicorn',
      'config.asgi:application',
      `--port=${port}`,
      '--log-level=warning',
      // createAccount blocks the event loop, so Node would reuse a connection closed meanwhile.
      '--timeout-keep-alive=600',
    ],
    env,
  );
  const stopGateway = startService(buildGatewayCommand(url), env);

  async function stop(): Promise<void> {
    await Promise.all([stopApi(), stopGateway()]);
    runPythonModule(databaseUrl, 'manage_database', 'drop');
  }

  try {
    await waitUntilResponding(`${url}/health`);
    await waitUntilResponding(gatewayUrl);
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
