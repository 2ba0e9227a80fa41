import {calculateBackoffMs} from './backoff';

test.each([
  [1, 500, 1000],
  [3, 2000, 4000],
  [6, 15_000, 30_000],
  [5000, 15_000, 30_000],
])(
  'after %i failures waits between %i and %i ms',
  (failureCount, minMs, maxMs) => {
    expect(calculateBackoffMs(failureCount, 0)).toBe(minMs);
    expect(calculateBackoffMs(failureCount, 1)).toBe(maxMs);
  },
);
