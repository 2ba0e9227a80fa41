import {EmptyState} from '../../../components/EmptyState';
import {Illustration} from '../../../components/illustrations/Illustration';
import {selectIsManagerUnlocked} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {AdminPageButton} from '../../admin/AdminPageButton';

export function EmptyMenu() {
  const isManager = useAppSelector(selectIsManagerUnlocked);
  return (
    <EmptyState
      picture={<Illustration name="dozen" size={128} />}
      title="Add menu items to start selling"
      message={
        isManager
          ? 'The chain’s starter menu takes one tap.'
          : 'A manager adds them in the Menu editor.'
      }>
      <AdminPageButton label="Open Menu editor" page="menu" />
    </EmptyState>
  );
}
