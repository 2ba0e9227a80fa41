import {getBusinessDate} from '../domain/time';
import {selectStore} from '../features/session/selectors';
import {useAppSelector} from './redux';
import {useClockValue} from './useClockValue';

export function useBusinessDate(): string {
  const store = useAppSelector(selectStore);
  return useClockValue(now => getBusinessDate(now, store));
}
