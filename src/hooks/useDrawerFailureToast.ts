import {useEffect, useRef} from 'react';
import {showToast} from '../components/overlays/toasts';
import {useAppSelector} from './redux';

export function useDrawerFailureToast(): void {
  const failureCount = useAppSelector(
    state => state.printing.drawerFailureCount,
  );
  const previousCount = useRef(failureCount);
  useEffect(() => {
    if (failureCount > previousCount.current) {
      showToast({
        tone: 'warning',
        title: 'The drawer did not open',
        message: 'Use its key, then check the printer.',
      });
    }
    previousCount.current = failureCount;
  }, [failureCount]);
}
