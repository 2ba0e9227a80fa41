const SIGNAL_NAMES = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** While `task` runs, a termination signal aborts `signal` and does not end the process, so `task` can clean up. */
export async function runInterruptibly<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const abortController = new AbortController();
  const abortTask = (signalName: string) =>
    abortController.abort(new Error(`Interrupted by ${signalName}`));
  SIGNAL_NAMES.forEach(name => process.on(name, abortTask));
  try {
    return await task(abortController.signal);
  } finally {
    SIGNAL_NAMES.forEach(name => process.off(name, abortTask));
  }
}
