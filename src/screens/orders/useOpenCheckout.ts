import {useCallback} from 'react';
import {showToast} from '../../components/overlays/toasts';
import {formatOrderNumber} from '../../domain/orders/numbers';
import {canOpenSection} from '../../domain/permissions';
import type {Order} from '../../domain/types';
import {selectCurrentStaff} from '../../features/staff/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useAppNavigation} from '../../navigation/routes';

/** Returns a function that opens Checkout for an unpaid order, if the user's role may. */
export function useOpenCheckout(): (
  order: Order,
  options: {isHandOff: boolean},
) => void {
  const navigation = useAppNavigation();
  const {role} = useAppSelector(selectCurrentStaff);
  return useCallback(
    (order, {isHandOff}) => {
      if (canOpenSection(role, 'Register')) {
        navigation.navigate('Checkout', {orderId: order.id, isHandOff});
      } else {
        showToast({
          tone: 'warning',
          title: `Order ${formatOrderNumber(order)} is not paid yet`,
          message: 'A cashier must take the payment.',
        });
      }
    },
    [navigation, role],
  );
}
