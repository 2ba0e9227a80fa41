import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Illustration} from '../../../components/illustrations/Illustration';
import {selectIsManagerUnlocked} from '../../../features/staff/selectors';
import {appLocked} from '../../../features/staff/slice';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAppNavigation} from '../../../navigation/routes';

export function EmptyMenu() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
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
      {isManager ? (
        <Button
          size="large"
          label="Open Menu editor"
          onPress={() => navigation.navigate('Admin', {page: 'menu'})}
        />
      ) : (
        <Button
          size="large"
          label="Switch to a manager"
          onPress={() => dispatch(appLocked())}
        />
      )}
    </EmptyState>
  );
}
