import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Illustration} from '../../../components/illustrations/Illustration';
import {selectIsManagerUnlocked} from '../../../features/staff/selectors';
import {appLocked} from '../../../features/staff/slice';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAppNavigation} from '../../../navigation/routes';

export function EmptyRecipes() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const action = useAppSelector(selectIsManagerUnlocked)
    ? {
        label: 'Open Recipes',
        onPress: () => navigation.navigate('Admin', {page: 'recipes'}),
      }
    : {label: 'Switch to a manager', onPress: () => dispatch(appLocked())};
  return (
    <EmptyState
      picture={<Illustration name="bagel-plain" size={128} />}
      title="Add a recipe to start mixing"
      message="Every batch is scaled from a recipe. A manager adds them in Admin.">
      <Button size="large" {...action} />
    </EmptyState>
  );
}
