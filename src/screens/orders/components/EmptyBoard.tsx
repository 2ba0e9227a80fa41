import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Illustration} from '../../../components/illustrations/Illustration';
import {canOpenSection} from '../../../domain/permissions';
import {selectCurrentStaff} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useAppNavigation} from '../../../navigation/routes';

export function EmptyBoard() {
  const navigation = useAppNavigation();
  const {role} = useAppSelector(selectCurrentStaff);
  return (
    <EmptyState
      picture={<Illustration name="sandwich-egg" size={128} />}
      title="No orders yet today"
      message="Orders from every register appear here by themselves.">
      {canOpenSection(role, 'Register') && (
        <Button
          size="large"
          label="Take an order"
          onPress={() => navigation.replace('Register')}
        />
      )}
    </EmptyState>
  );
}
