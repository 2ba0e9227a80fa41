import {type RefObject, useEffect, useState} from 'react';
import {SECOND_MS} from '../../domain/time';

const TOUCH_DEBOUNCE_MS = 2 * SECOND_MS;
const MAX_DELAY_MS = 10 * SECOND_MS;

/** Follows `value` once 2 seconds have passed since `lastTouchMs`, and within 10 seconds at most. */
export function useValueAfterTouches(
  value: boolean,
  lastTouchMs?: RefObject<number>,
): boolean {
  const [appliedValue, setAppliedValue] = useState(value);
  useEffect(() => {
    const deadlineMs = Date.now() + MAX_DELAY_MS;
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function applyWhenIdle(): void {
      const idleAtMs = (lastTouchMs?.current ?? 0) + TOUCH_DEBOUNCE_MS;
      const delayMs = Math.min(idleAtMs, deadlineMs) - Date.now();
      if (delayMs > 0) {
        timeout = setTimeout(applyWhenIdle, delayMs);
      } else {
        setAppliedValue(value);
      }
    }
    applyWhenIdle();
    return () => clearTimeout(timeout);
  }, [value, lastTouchMs]);
  return appliedValue;
}
