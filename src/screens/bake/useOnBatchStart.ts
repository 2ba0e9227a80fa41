import {useEffect, useRef} from 'react';
import {selectRunningBakes} from '../../features/bake/selectors';
import {useAppSelector} from '../../hooks/redux';

export function useOnBatchStart(onBatchStart: () => void): void {
  const runningCount = useAppSelector(
    state => selectRunningBakes(state).length,
  );
  const previousCount = useRef(runningCount);
  useEffect(() => {
    if (runningCount > previousCount.current) {
      onBatchStart();
    }
    previousCount.current = runningCount;
  }, [runningCount, onBatchStart]);
}
