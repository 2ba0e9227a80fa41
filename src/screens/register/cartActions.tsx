import {useDialog} from '../../components/overlays/dialogs';
import {showToast} from '../../components/overlays/toasts';
import {
  type Confirmation,
  useConfirm,
} from '../../components/overlays/useConfirm';
import {findExceededLimit, isCustomerMissing} from '../../domain/orders/cart';
import {canResumeOrder} from '../../domain/orders/resumedCart';
import type {Order} from '../../domain/types';
import {
  selectCart,
  selectCartTotals,
  selectHasUnsavedChanges,
  selectSavedCartOrder,
} from '../../features/cart/selectors';
import {
  clearCart,
  resumeOrder,
  saveCartUnpaid,
} from '../../features/cart/thunks';
import {selectRequiredRecord} from '../../features/records/selectors';
import type {RootState} from '../../features/reduxStore';
import {useAppDispatch, useGetState} from '../../hooks/redux';
import {useRunAction} from '../../hooks/useAsyncAction';
import {useAppNavigation} from '../../navigation/routes';
import {CustomerSheet} from './components/CustomerSheet';

const CLEAR_NEW_ORDER: Confirmation = {
  title: 'Clear this order?',
  message: 'Its items and customer will be removed.',
  confirmLabel: 'Clear',
  isDestructive: true,
};

const DISCARD_ORDER_EDITS: Confirmation = {
  title: 'Discard your changes?',
  message: 'The order stays under Unpaid as it was last saved.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

export function useEditCustomer({
  focusesName = true,
} = {}): () => Promise<unknown> {
  const showDialog = useDialog();
  return () =>
    showDialog(close => (
      <CustomerSheet focusesName={focusesName} onClose={close} />
    ));
}

/** Returns whether the cart is within the server's limits, and shows a toast if it is not. */
function checkCartLimits(state: RootState): boolean {
  const message = findExceededLimit(selectCart(state), selectCartTotals(state));
  if (message) {
    showToast({tone: 'danger', title: 'This order is too large', message});
  }
  return message === null;
}

/** Returns a function that asks for a pickup's missing name, and resolves with whether the cart can be saved. */
function useValidateCart(): () => Promise<boolean> {
  const getState = useGetState();
  const editCustomer = useEditCustomer();
  return async () => {
    if (!checkCartLimits(getState())) {
      return false;
    }
    if (isCustomerMissing(selectCart(getState()))) {
      await editCustomer();
    }
    return !isCustomerMissing(selectCart(getState()));
  };
}

export function useStartCheckout(): () => Promise<void> {
  const navigation = useAppNavigation();
  const validateCart = useValidateCart();
  return async () => {
    if (await validateCart()) {
      navigation.navigate('Checkout');
    }
  };
}

function describeSavedOrder({dueAt, kitchenAt}: Order): string {
  if (dueAt) {
    return 'Pickup scheduled';
  }
  return kitchenAt ? 'Sent to the kitchen' : 'Order on hold';
}

export function useSaveUnpaid(): (options: {
  sendsToKitchen: boolean;
}) => Promise<void> {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const validateCart = useValidateCart();
  const runAction = useRunAction('Order not saved');
  return options =>
    runAction(async () => {
      if (await validateCart()) {
        const {orderId} = selectCart(getState());
        await dispatch(saveCartUnpaid(options));
        showToast({
          tone: 'success',
          title: describeSavedOrder(
            selectRequiredRecord(getState(), 'order', orderId),
          ),
          message: 'Find it under Unpaid.',
        });
      }
    });
}

/** Returns a function that clears the cart, after asking if that drops anything. It resolves with whether it did. */
export function useDiscardCart(): () => Promise<boolean> {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const confirm = useConfirm();
  return async () => {
    const isConfirmed =
      !selectHasUnsavedChanges(getState()) ||
      (await confirm(
        selectSavedCartOrder(getState())
          ? DISCARD_ORDER_EDITS
          : CLEAR_NEW_ORDER,
      ));
    if (isConfirmed) {
      dispatch(clearCart());
    }
    return isConfirmed;
  };
}

/** Returns a function that resumes an unpaid order, or opens Checkout if its payment has begun. */
export function useOpenUnpaidOrder(): (order: Order) => Promise<void> {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const navigation = useAppNavigation();
  const discardCart = useDiscardCart();
  const runAction = useRunAction('Order not opened');

  async function replaceCart(orderId: string): Promise<void> {
    // A cart without lines cannot be saved as an order.
    const hasLines = selectCart(getState()).lines.length > 0;
    if (hasLines ? checkCartLimits(getState()) : await discardCart()) {
      await dispatch(resumeOrder(orderId));
      if (hasLines) {
        showToast({
          tone: 'success',
          title: 'Your other order is saved',
          message: 'Find it under Unpaid.',
        });
      }
    }
  }

  return async order => {
    if (order.id === selectCart(getState()).orderId) {
      return;
    }
    if (!canResumeOrder(order)) {
      navigation.navigate('Checkout', {orderId: order.id});
    } else {
      await runAction(() => replaceCart(order.id));
    }
  };
}
