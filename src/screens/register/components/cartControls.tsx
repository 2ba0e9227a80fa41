/** The parts that the docked cart and the phone's cart sheet share. */
import {Button, IconButton} from '../../../components/Button';
import {listChoices} from '../../../components/choices';
import {Column, Row} from '../../../components/layout';
import {useDialog} from '../../../components/overlays/dialogs';
import {showToast} from '../../../components/overlays/toasts';
import {useConfirm} from '../../../components/overlays/useConfirm';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {
  findExceededLimit,
  isCustomerMissing,
} from '../../../domain/orders/cart';
import {ORDER_TYPE_LABELS} from '../../../domain/orders/labels';
import {joinDetails} from '../../../domain/text';
import type {OrderType} from '../../../domain/types';
import {selectCart, selectCartTotals} from '../../../features/cart/selectors';
import {orderTypeChanged} from '../../../features/cart/slice';
import {clearCart} from '../../../features/cart/thunks';
import {
  useAppDispatch,
  useAppSelector,
  useGetState,
} from '../../../hooks/redux';
import {useAppNavigation} from '../../../navigation/routes';
import {CustomerSheet} from './CustomerSheet';

const ORDER_TYPE_CHOICES = listChoices(ORDER_TYPE_LABELS);

function useEditCustomer(): () => Promise<unknown> {
  const showDialog = useDialog();
  return () => showDialog(close => <CustomerSheet onClose={close} />);
}

/** The order type, the customer and the button that clears the cart. */
export function CartOptions() {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const confirm = useConfirm();
  const editCustomer = useEditCustomer();
  const type = useAppSelector(state => selectCart(state).type);
  const hasLines = useAppSelector(state => selectCart(state).lines.length > 0);
  const customer = useAppSelector(state =>
    joinDetails(
      selectCart(state).customerName,
      selectCart(state).customerPhone,
    ),
  );

  function changeOrderType(nextType: OrderType): void {
    dispatch(orderTypeChanged(nextType));
    if (isCustomerMissing(selectCart(getState()))) {
      editCustomer();
    }
  }

  async function confirmClearCart(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Clear this order?',
      message: 'Its items and customer will be removed.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(clearCart());
    }
  }

  return (
    <Column gap="sm">
      <SegmentedControl
        label="Order type"
        choices={ORDER_TYPE_CHOICES}
        value={type}
        onChange={changeOrderType}
      />
      <Row gap="sm">
        <Button
          fill
          variant={customer ? 'tinted' : 'secondary'}
          icon="person-outline"
          label={customer || 'Add customer'}
          onPress={editCustomer}
        />
        <IconButton
          icon="trash-outline"
          label="Clear order"
          disabled={!hasLines && !customer}
          onPress={confirmClearCart}
        />
      </Row>
    </Column>
  );
}

/** Returns a function that opens Checkout, after asking for a phone pickup's missing name. */
export function useStartCheckout(): () => Promise<void> {
  const navigation = useAppNavigation();
  const getState = useGetState();
  const editCustomer = useEditCustomer();
  return async () => {
    const limitMessage = findExceededLimit(
      selectCart(getState()),
      selectCartTotals(getState()).totalCents,
    );
    if (limitMessage) {
      showToast({
        tone: 'danger',
        title: 'This order is too large',
        message: limitMessage,
      });
      return;
    }
    if (isCustomerMissing(selectCart(getState()))) {
      await editCustomer();
    }
    if (!isCustomerMissing(selectCart(getState()))) {
      navigation.navigate('Checkout');
    }
  };
}
