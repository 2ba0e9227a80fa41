import {useCallback, useEffect, useRef} from 'react';
import {MINUTE_MS, SECOND_MS} from '../domain/time';
import {selectIsLocked} from '../features/staff/selectors';
import {appLocked} from '../features/staff/slice';
import {useAppDispatch, useAppSelector} from '../hooks/redux';

const IDLE_TIMEOUT_MS = 2 * MINUTE_MS;

/** While `isEnabled`, locks the app 2 minutes after the last call of the returned function. */
export function useIdleLock(isEnabled: boolean): () => void {
  const dispatch = useAppDispatch();
  const isLocked = useAppSelector(selectIsLocked);
  const lastActivityMs = useRef(0);

  useEffect(() => {
    if (!isEnabled || isLocked) {
      return;
    }
    lastActivityMs.current = Date.now();
    // Compares wall time, because a timeout would not count time spent in the background.
    const interval = setInterval(() => {
      if (Date.now() - lastActivityMs.current >= IDLE_TIMEOUT_MS) {
        dispatch(appLocked());
      }
    }, SECOND_MS);
    return () => clearInterval(interval);
  }, [dispatch, isEnabled, isLocked]);

  return useCallback(() => {
    lastActivityMs.current = Date.now();
  }, []);
}
