/** Runs the Python server's commands with the development settings. */
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import {validateDatabaseUrl} from './databaseUrl';
import {ROOT_DIRECTORY, runCommand} from './runCommand';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const STARTUP_TIMEOUT_MS = 120_000;

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://localhost/poppyseed';

export function buildServerEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DATABASE_URL: databaseUrl,
    DJANGO_SETTINGS_MODULE: 'dev_settings',
    PYTHONPATH: [
      SERVER_DIRECTORY,
      path.join(ROOT_DIRECTORY, 'dev/server'),
    ].join(path.delimiter),
    PYTHONUNBUFFERED: '1',
  };
}

export function runPythonModule(
  databaseUrl: string,
  moduleName: string,
  ...args: string[]
): void {
  runCommand('poetry', ['run', 'python', '-m', moduleName, ...args], {
    cwd: SERVER_DIRECTORY,
    env: buildServerEnvironment(databaseUrl),
  });
}

export function createDatabaseIfMissing(databaseUrl: string): void {
  validateDatabaseUrl(databaseUrl);
  runPythonModule(databaseUrl, 'manage_database', 'create');
}

export function migrateDatabase(databaseUrl: string): void {
  runPythonModule(databaseUrl, 'django', 'migrate', '--verbosity=0');
}

/** Creates the database if it is missing, and migrates it. */
export function prepareDatabase(databaseUrl: string): void {
  createDatabaseIfMissing(databaseUrl);
  migrateDatabase(databaseUrl);
}

export async function waitUntilResponding(
  url: string,
  signal?: AbortSignal,
): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (
    !(await fetch(url).then(
      response => response.ok,
      () => false,
    ))
  ) {
    signal?.throwIfAborted();
    if (Date.now() > deadlineMs) {
      throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms`);
    }
    await sleep(100);
  }
}
