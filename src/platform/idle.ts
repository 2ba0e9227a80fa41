// React Native provides this global, but its types omit it.
declare function requestIdleCallback(callback: () => void): void;

const IDLE_TIMEOUT_MS = 250;

export function waitUntilIdle(): Promise<void> {
  return new Promise(resolve => {
    // React Native treats the callback's `timeout` option as a priority, not as a deadline.
    const timer = setTimeout(resolve, IDLE_TIMEOUT_MS);
    requestIdleCallback(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
