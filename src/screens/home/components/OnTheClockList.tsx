import {StaffRow} from '../../../components/shifts/StaffRow';
import {Text} from '../../../components/Text';
import {ROLE_LABELS} from '../../../domain/staff';
import {joinDetails} from '../../../domain/text';
import {selectTable} from '../../../features/records/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useFormatTimestamp} from '../../../hooks/useFormatTimestamp';
import {useOpenTimeEntries} from '../../../hooks/useOpenTimeEntries';

export function OnTheClockList() {
  const formatTimestamp = useFormatTimestamp();
  const staffById = useAppSelector(state => selectTable(state, 'staffMember'));
  const {running} = useOpenTimeEntries();
  if (running.length === 0) {
    return (
      <Text color="textMuted">No one. Clock in where you enter your PIN.</Text>
    );
  }
  return running.map(({staffId, clockInAt}) => {
    const role = staffById.get(staffId)?.role;
    return (
      <StaffRow
        key={staffId}
        staffId={staffId}
        detail={joinDetails(
          role && ROLE_LABELS[role],
          `since ${formatTimestamp(clockInAt)}`,
        )}
      />
    );
  });
}
