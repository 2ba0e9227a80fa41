// React Native provides this global, but its types omit it.
declare function requestIdleCallback(
  callback: () => void,
  options: {timeout: number},
): void;

const IDLE_TIMEOUT_MS = 250;

export function waitUntilIdle(): Promise<void> {
  return new Promise(resolve =>
    requestIdleCallback(() => resolve(), {timeout: IDLE_TIMEOUT_MS}),
  );
}
