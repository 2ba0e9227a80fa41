import type {ComponentProps} from 'react';
import {selectRecord} from '../../features/records/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useStaffName} from '../../hooks/useStaffName';
import {ListRow} from '../ListRow';
import {StaffAvatar} from '../staff/StaffAvatar';

type StaffRowProps = Omit<
  ComponentProps<typeof ListRow>,
  'title' | 'leading'
> & {staffId: string};

export function StaffRow({staffId, ...rowProps}: StaffRowProps) {
  const member = useAppSelector(state =>
    selectRecord(state, 'staffMember', staffId),
  );
  const name = useStaffName(staffId);
  return (
    <ListRow
      title={name}
      leading={member && <StaffAvatar member={member} />}
      {...rowProps}
    />
  );
}
