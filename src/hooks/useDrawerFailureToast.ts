import {showToast} from '../components/overlays/toasts';
import {useAppSelector} from './redux';
import {useOnIncrease} from './useOnIncrease';

export function useDrawerFailureToast(): void {
  const failureCount = useAppSelector(
    state => state.printing.drawerFailureCount,
  );
  useOnIncrease(failureCount, () =>
    showToast({
      tone: 'warning',
      title: 'The drawer did not open',
      message: 'Use its key, then check the printer.',
    }),
  );
}
