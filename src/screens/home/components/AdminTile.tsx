import {ValueRow} from '../../../components/ValueRow';
import {selectActiveItems} from '../../../features/menu/selectors';
import {selectActiveStaff} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {SectionTile} from './SectionTile';

export function AdminTile() {
  const itemCount = useAppSelector(selectActiveItems).length;
  const staffCount = useAppSelector(selectActiveStaff).length;
  return (
    <SectionTile
      section="Admin"
      icon="settings"
      summary="Menu, staff and settings">
      <ValueRow label="Menu items" value={String(itemCount)} />
      <ValueRow label="Staff" value={String(staffCount)} />
    </SectionTile>
  );
}
