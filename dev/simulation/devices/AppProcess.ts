import {AsyncLocalStorage} from 'node:async_hooks';
import {setImmediate as flushMicrotasks} from 'node:timers/promises';

interface ProcessClock {
  getMonotonicMs(): number;
  getWallClockMs(): number;
}

interface Timer {
  callback(): void;
  dueAtMs: number;
  /** Null for a timer that fires once. */
  intervalMs: number | null;
}

const currentProcess = new AsyncLocalStorage<AppProcess>();

/** One launch of the app, with its own clock and timers. */
export class AppProcess {
  isAlive = true;
  private readonly timers = new Set<Timer>();

  constructor(private readonly clock: ProcessClock) {}

  static getCurrent(): AppProcess {
    const appProcess = currentProcess.getStore();
    if (!appProcess) {
      throw new Error('App code was called outside AppProcess.runTask');
    }
    return appProcess;
  }

  /** Redirects `Date.now` and the timer functions for code that runs in an AppProcess. */
  static installGlobals(): void {
    function redirectFunction<Args extends unknown[]>(
      owner: object,
      name: string,
      replacement: (appProcess: AppProcess, ...args: Args) => unknown,
    ): void {
      const original = Reflect.get(owner, name);
      Reflect.set(owner, name, (...args: Args) => {
        const appProcess = currentProcess.getStore();
        return appProcess
          ? replacement(appProcess, ...args)
          : original(...args);
      });
    }

    redirectFunction(Date, 'now', ({clock}) => clock.getWallClockMs());
    for (const kind of ['Timeout', 'Interval']) {
      redirectFunction(
        globalThis,
        `set${kind}`,
        ({clock, timers}, callback: () => void, delayMs: number = 0) => {
          const timer = {
            callback,
            dueAtMs: clock.getMonotonicMs() + delayMs,
            intervalMs: kind === 'Interval' ? delayMs : null,
          };
          timers.add(timer);
          return timer;
        },
      );
      redirectFunction(globalThis, `clear${kind}`, ({timers}, timer: Timer) =>
        timers.delete(timer),
      );
    }
  }

  /** Runs `task`, and everything asynchronous that it starts, in this process. */
  runTask<Result>(task: () => Result): Result {
    return currentProcess.run(this, task);
  }

  async runDueTimers(): Promise<void> {
    const nowMs = this.clock.getMonotonicMs();
    // A Set iterator also visits the timers that are added during the loop.
    for (const timer of this.timers) {
      if (this.isAlive && timer.dueAtMs <= nowMs) {
        this.timers.delete(timer);
        if (timer.intervalMs !== null) {
          timer.dueAtMs = nowMs + timer.intervalMs;
          this.timers.add(timer);
        }
        this.runTask(timer.callback);
      }
    }
    await flushMicrotasks();
  }
}
