import {groupBy} from '../domain/collections';
import {type OpenEntries, splitOpenEntries} from '../domain/shifts/timeClock';
import {getMinuteEnd} from '../domain/time';
import {selectTimeEntries} from '../features/shifts/timeClockSelectors';
import {useAppSelector} from './redux';
import {useClockValue} from './useClockValue';

/** Returns each person's first running entry, and every entry with a missed clock-out. */
export function useOpenTimeEntries(): OpenEntries {
  const entries = useAppSelector(selectTimeEntries);
  // Rounded up, so no entry is listed as running that `clockOut` already treats as missed.
  const minuteEnd = useClockValue(getMinuteEnd);
  const {running, missed} = splitOpenEntries(entries, minuteEnd);
  const entriesByStaffId = groupBy(running, entry => entry.staffId);
  return {
    running: [...entriesByStaffId.values()].map(([first]) => first),
    missed,
  };
}
