import {selectRecord} from '../features/records/selectors';
import {useAppSelector} from './redux';

/** The member's record is missing if the server rejected it, or if a pull has not reached it. */
export function useStaffName(staffId: string | null): string {
  return useAppSelector(
    state =>
      selectRecord(state, 'staffMember', staffId)?.displayName ??
      'Unknown staff',
  );
}
