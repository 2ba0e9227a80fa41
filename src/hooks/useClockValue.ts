import {useSyncExternalStore} from 'react';
import {SECOND_MS} from '../domain/time';
import {useRuntime} from './useRuntime';

const tickListeners = new Set<() => void>();
let tickInterval: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void): () => void {
  if (tickListeners.size === 0) {
    tickInterval = setInterval(
      () => tickListeners.forEach(notify => notify()),
      SECOND_MS,
    );
  }
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) {
      clearInterval(tickInterval);
    }
  };
}

/**
 * Evaluates `deriveValue` every second and re-renders only when its result changes.
 * The result must be rounded, to whole seconds at the finest.
 */
export function useClockValue<Value extends string | number | boolean | null>(
  deriveValue: (now: string) => Value,
): Value {
  const {clock} = useRuntime();
  return useSyncExternalStore(subscribeToTicks, () =>
    deriveValue(clock.getNow()),
  );
}
