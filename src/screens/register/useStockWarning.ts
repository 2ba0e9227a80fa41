import {joinDetails} from '../../domain/text';
import {selectStockWarnings} from '../../features/cart/warnings';
import {useAppSelector} from '../../hooks/redux';
import {useBusinessDate} from '../../hooks/useBusinessDate';
import {useRuntime} from '../../hooks/useRuntime';

const MAX_LISTED_WARNING_COUNT = 3;

/** Returns the cart's stock warnings as one message, which is empty if there are none. */
export function useStockWarning(): string {
  const {clock} = useRuntime();
  const businessDate = useBusinessDate();
  return useAppSelector(state => {
    const warnings = selectStockWarnings(state, {
      now: clock.getNow(),
      businessDate,
    });
    const omittedCount = warnings.length - MAX_LISTED_WARNING_COUNT;
    return joinDetails(
      warnings.slice(0, MAX_LISTED_WARNING_COUNT).join('\n'),
      omittedCount > 0 && `and ${omittedCount} more`,
    );
  });
}
