import {waitUntilIdle} from './idle';

test.each([
  [40, 40],
  [5000, 250],
])(
  'with an idle callback after %i ms, resolves after %i ms',
  async (idleDelayMs, expectedMs) => {
    Object.assign(globalThis, {
      requestIdleCallback: (callback: () => void) =>
        setTimeout(callback, idleDelayMs),
    });
    const startMs = Date.now();

    const elapsedMs = waitUntilIdle().then(() => Date.now() - startMs);
    await jest.runAllTimersAsync();

    expect(await elapsedMs).toBe(expectedMs);
  },
);
