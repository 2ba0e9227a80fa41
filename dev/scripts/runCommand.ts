import {spawnSync, type SpawnSyncOptions} from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** A command failed, and has already printed the reason. */
export class CommandError extends Error {}

/** Runs `executable` to completion, by default in the project's root directory. */
export function runCommand(
  executable: string,
  args: string[],
  options: Pick<SpawnSyncOptions, 'cwd' | 'env'> = {},
): void {
  const {error, status, signal} = spawnSync(executable, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    ...options,
  });
  if (error) {
    throw 'code' in error && error.code === 'ENOENT'
      ? new Error(
          `${executable} is not on PATH. Install the prerequisites that README.md lists.`,
        )
      : error;
  }
  if (signal) {
    throw new Error(`${executable} was terminated by ${signal}`);
  }
  if (status !== 0) {
    throw new CommandError(`${executable} exited with status ${status}`);
  }
}
