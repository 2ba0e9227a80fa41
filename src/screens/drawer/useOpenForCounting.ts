import {useEffect} from 'react';
import {showErrorToast} from '../../components/overlays/toasts';
import {recordCashMovement} from '../../features/shifts/drawerThunks';
import {selectPrinters} from '../../features/printing/selectors';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';

/** Records a no-sale movement, which kicks this device's drawer once it is on disk. */
export function useOpenForCounting(reason: string, isEnabled = true): void {
  const dispatch = useAppDispatch();
  const hasDrawer = useAppSelector(state =>
    selectPrinters(state).some(printer => printer.hasDrawer),
  );
  useEffect(() => {
    if (isEnabled && hasDrawer) {
      dispatch(
        recordCashMovement({
          kind: 'no_sale',
          amountCents: 0,
          reason,
          approvedById: null,
        }),
      ).catch(error => showErrorToast('The drawer did not open', error));
    }
  }, [dispatch, hasDrawer, isEnabled, reason]);
}
