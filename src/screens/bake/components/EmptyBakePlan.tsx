import {EmptyState} from '../../../components/EmptyState';
import {Illustration} from '../../../components/illustrations/Illustration';
import {selectIsManagerUnlocked} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {AdminPageButton} from '../../admin/AdminPageButton';

export function EmptyBakePlan() {
  const isManager = useAppSelector(selectIsManagerUnlocked);
  return (
    <EmptyState
      picture={<Illustration name="dozen" size={128} />}
      title="Add baked products to plan the bake"
      message={
        isManager
          ? 'Mark a menu item as baked and give it a par. It then shows here with how many to bake.'
          : 'Ask a manager to add baked products to the menu.'
      }>
      <AdminPageButton label="Open Menu editor" page="menu" />
    </EmptyState>
  );
}
