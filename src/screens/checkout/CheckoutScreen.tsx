import {useCallback, useEffect, useState} from 'react';
import {selectCart} from '../../features/cart/selectors';
import {abandonOnlinePayments} from '../../features/checkout/onlinePaymentThunks';
import {
  type CheckoutTarget,
  selectBill,
} from '../../features/checkout/selectors';
import {useAppDispatch, useAppSelector, useGetState} from '../../hooks/redux';
import type {ScreenProps} from '../../navigation/routes';
import {ClosedOrderStep} from './components/ClosedOrderStep';
import {NoPaymentStep} from './components/NoPaymentStep';
import {OpenOrderStep} from './components/OpenOrderStep';

/** Takes payment for the cart or for a saved order. The order's state decides the step. */
export function CheckoutScreen({navigation, route}: ScreenProps<'Checkout'>) {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const [target] = useState<CheckoutTarget>(() =>
    route.params
      ? {...route.params, source: 'saved'}
      : {orderId: selectCart(getState()).orderId, source: 'cart'},
  );
  const bill = useAppSelector(state => selectBill(state, target));
  // Not goBack, which the navigator blocks while the app is locked.
  const closeScreen = useCallback(() => navigation.pop(), [navigation]);

  // The order can be edited once this screen closes, so its QR code must not stay payable.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (!event.defaultPrevented) {
          dispatch(abandonOnlinePayments(target.orderId));
        }
      }),
    [navigation, dispatch, target],
  );

  if (!bill) {
    return (
      <NoPaymentStep
        title="This order is not on this device"
        message="Find it in Orders, then take payment from there."
        onDone={closeScreen}
      />
    );
  }
  return bill.savedOrder && bill.savedOrder.state !== 'open' ? (
    <ClosedOrderStep
      target={target}
      order={bill.savedOrder}
      onDone={closeScreen}
    />
  ) : (
    <OpenOrderStep target={target} bill={bill} onBack={closeScreen} />
  );
}
