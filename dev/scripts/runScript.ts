import {CommandError} from './runCommand';

/** Runs a script's `main`. A failure prints one line and sets exit status 1. */
export async function runScript(
  main: () => Promise<void> | void,
): Promise<void> {
  try {
    await main();
  } catch (error) {
    if (!(error instanceof CommandError)) {
      console.error(error instanceof Error ? error.message : error);
    }
    process.exitCode = 1;
  }
}
