import {Button} from '../../../components/Button';
import {canResumeOrder} from '../../../domain/orders/resumedCart';
import {canOpenSection} from '../../../domain/permissions';
import type {Order} from '../../../domain/types';
import {selectCart} from '../../../features/cart/selectors';
import {selectCurrentStaff} from '../../../features/staff/selectors';
import {useAppSelector, useGetState} from '../../../hooks/redux';
import {
  buildOpenSectionAction,
  useAppNavigation,
} from '../../../navigation/routes';
import {useOpenUnpaidOrder} from '../../register/cartActions';

/** Opens an unpaid order in the Register. Renders nothing if the order or the user's role forbids that. */
export function EditOrderButton({order}: {order: Order}) {
  const navigation = useAppNavigation();
  const getState = useGetState();
  const openUnpaidOrder = useOpenUnpaidOrder();
  const {role} = useAppSelector(selectCurrentStaff);

  async function editOrder(): Promise<void> {
    await openUnpaidOrder(order);
    if (selectCart(getState()).orderId === order.id) {
      navigation.dispatch(
        buildOpenSectionAction('Register', navigation.getState().routes),
      );
    }
  }

  return canResumeOrder(order) && canOpenSection(role, 'Register') ? (
    <Button
      variant="tinted"
      icon="create-outline"
      label="Edit order"
      onPress={editOrder}
    />
  ) : null;
}
