/** Runs the Python server's commands with the development settings. */
import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const STARTUP_TIMEOUT_MS = 120_000;

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgresql://localhost/poppyseed';

/** A command failed, and has already printed the reason. */
export class CommandError extends Error {}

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
  const {error, status} = spawnSync(
    'poetry',
    ['run', 'python', '-m', moduleName, ...args],
    {
      cwd: SERVER_DIRECTORY,
      env: buildServerEnvironment(databaseUrl),
      stdio: 'inherit',
    },
  );
  if (error) {
    throw error;
  }
  if (status !== 0) {
    throw new CommandError(`${moduleName} exited with status ${status}`);
  }
}

/** Creates the database if it is missing, and migrates it. */
export function prepareDatabase(databaseUrl: string): void {
  runPythonModule(databaseUrl, 'manage_database', 'create');
  runPythonModule(databaseUrl, 'django', 'migrate', '--verbosity=0');
}

export async function waitUntilResponding(url: string): Promise<void> {
  const deadlineMs = Date.now() + STARTUP_TIMEOUT_MS;
  while (
    !(await fetch(url).then(
      response => response.ok,
      () => false,
    ))
  ) {
    if (Date.now() > deadlineMs) {
      throw new Error(`${url} did not respond within ${STARTUP_TIMEOUT_MS} ms`);
    }
    await sleep(100);
  }
}
