import {Button} from '../../components/Button';
import {selectIsManagerUnlocked} from '../../features/staff/selectors';
import {appLocked} from '../../features/staff/slice';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAppNavigation} from '../../navigation/routes';
import type {AdminPageName} from './adminPages';

/** Opens `page` for a manager. Anyone else is offered the staff switch. */
export function AdminPageButton({
  label,
  page,
}: {
  label: string;
  page: AdminPageName;
}) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return useAppSelector(selectIsManagerUnlocked) ? (
    <Button
      size="large"
      label={label}
      onPress={() => navigation.navigate('Admin', {page})}
    />
  ) : (
    <Button
      size="large"
      label="Switch to a manager"
      onPress={() => dispatch(appLocked())}
    />
  );
}
