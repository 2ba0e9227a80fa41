import {selectRunningBakes} from '../../features/bake/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useOnIncrease} from '../../hooks/useOnIncrease';

export function useOnBatchStart(onBatchStart: () => void): void {
  const runningCount = useAppSelector(
    state => selectRunningBakes(state).length,
  );
  useOnIncrease(runningCount, onBatchStart);
}
