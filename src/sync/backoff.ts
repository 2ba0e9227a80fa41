const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/**
 * Returns the delay after `failureCount` consecutive failures. It doubles up to
 * a cap, with jitter so that devices do not all retry at once after an outage.
 */
export function calculateBackoffMs(
  failureCount: number,
  random = Math.random(),
): number {
  const delayMs = Math.min(
    MAX_DELAY_MS,
    BASE_DELAY_MS * 2 ** (failureCount - 1),
  );
  return Math.round(delayMs * (0.5 + random / 2));
}
