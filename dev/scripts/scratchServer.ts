import getPort from 'get-port';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createId} from '../../src/domain/ids';
import type {Schemas} from '../../src/domain/types';
import {DEV_PASSWORD} from '../seed/logins';
import {replaceDatabaseName} from './databaseUrl';
import {buildGatewayCommand, buildGatewayEnvironment} from './fakeGateway';
import {ROOT_DIRECTORY} from './runCommand';
import {runInterruptibly} from './runInterruptibly';
import {
  buildServerEnvironment,
  createDatabaseIfMissing,
  DATABASE_URL,
  migrateDatabase,
  runPythonModule,
  waitUntilResponding,
} from './serverCommands';

const HOST = '127.0.0.1';
const STOP_TIMEOUT_MS = 10_000;

export interface ScratchServer {
  url: string;
  gatewayUrl: string;
  databaseUrl: string;
  /** Starts a new API process on the same port and database. */
  restartApi(): Promise<void>;
  /** Starts another API process on its own port and the same database, and returns its URL. */
  startReplica(): Promise<string>;
  /** Stops the server and drops its database. */
  stop(): Promise<void>;
}

type StopService = () => Promise<void>;

function buildApiCommand(port: number): string[] {
  return [
    'uvicorn',
    'config.asgi:application',
    `--port=${port}`,
    '--log-level=warning',
    '--ws-per-message-deflate=false',
    // createAccount blocks the event loop, so Node would reuse a connection closed meanwhile.
    '--timeout-keep-alive=600',
  ];
}

/** Runs `command` in the server's virtual environment. Returns a function that stops it. */
function startService(command: string[], env: NodeJS.ProcessEnv): StopService {
  const child = spawn('poetry', ['-C', 'server', 'run', ...command], {
    cwd: ROOT_DIRECTORY,
    env,
    stdio: 'inherit',
  });
  const exit = once(child, 'exit');
  return async () => {
    child.kill();
    const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
    await exit;
    clearTimeout(killTimer);
  };
}

/**
 * Starts the real server and the fake gateway on free ports, with a new database beside the one
 * at DATABASE_URL. If that fails or is interrupted, the database is dropped.
 */
export async function startScratchServer(
  envOverrides: NodeJS.ProcessEnv = {},
): Promise<ScratchServer> {
  const port = await getPort({host: HOST});
  const url = `http://${HOST}:${port}`;
  const gatewayUrl = `http://${HOST}:${await getPort({host: HOST})}`;
  const databaseUrl = replaceDatabaseName(
    DATABASE_URL,
    `poppyseed_scratch_${process.pid}_${port}`,
  );
  const env = {
    ...buildServerEnvironment(databaseUrl),
    ...buildGatewayEnvironment(gatewayUrl),
    RUN_TASKS_IN_PROCESS: '1',
    ...envOverrides,
  };
  let stopApi: StopService | undefined;
  let stopGateway: StopService | undefined;
  const replicaStops: StopService[] = [];

  async function restartApi(): Promise<void> {
    await stopApi?.();
    stopApi = startService(buildApiCommand(port), env);
    await waitUntilResponding(`${url}/health`);
  }

  async function startReplica(): Promise<string> {
    const replicaPort = await getPort({host: HOST});
    const replicaUrl = `http://${HOST}:${replicaPort}`;
    replicaStops.push(startService(buildApiCommand(replicaPort), env));
    await waitUntilResponding(`${replicaUrl}/health`);
    return replicaUrl;
  }

  async function stop(): Promise<void> {
    const stops = [stopApi, stopGateway, ...replicaStops];
    await Promise.all(stops.map(stopService => stopService?.()));
    runPythonModule(databaseUrl, 'manage_database', 'drop');
  }

  await runInterruptibly(async signal => {
    createDatabaseIfMissing(databaseUrl);
    try {
      migrateDatabase(databaseUrl);
      stopGateway = startService(buildGatewayCommand(url), env);
      stopApi = startService(buildApiCommand(port), env);
      await waitUntilResponding(`${url}/health`, signal);
      await waitUntilResponding(gatewayUrl, signal);
      signal.throwIfAborted();
    } catch (error) {
      await stop();
      throw error;
    }
  });
  return {url, gatewayUrl, databaseUrl, restartApi, startReplica, stop};
}

/** Creates an account with a unique address and no store. */
export function createAccount(databaseUrl: string): Schemas['Credentials'] {
  const email = `${createId()}@poppyseed.test`;
  runPythonModule(databaseUrl, 'create_accounts', DEV_PASSWORD, email);
  return {email, password: DEV_PASSWORD};
}
