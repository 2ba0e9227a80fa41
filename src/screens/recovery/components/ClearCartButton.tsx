import {Button} from '../../../components/Button';
import {
  type Confirmation,
  useConfirm,
} from '../../../components/overlays/useConfirm';
import {createCart} from '../../../domain/orders/cart';
import {cartReplaced} from '../../../features/cart/slice';
import {useAppDispatch} from '../../../hooks/redux';

const CLEAR_CART: Confirmation = {
  title: 'Clear the order in progress?',
  message:
    'It may be causing the problem. You’ll need to ring up its items again. Paid and saved orders stay as they are.',
  confirmLabel: 'Clear',
  isDestructive: true,
};

/** The cart outlives a restart, so one that crashes a screen needs this way out. It never reads the cart. */
export function ClearCartButton({onCleared}: {onCleared(): void}) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function clearCart(): Promise<void> {
    if (await confirm(CLEAR_CART)) {
      dispatch(cartReplaced(createCart()));
      onCleared();
    }
  }

  return (
    <Button
      size="large"
      variant="danger"
      label="Clear the order in progress"
      onPress={clearCart}
    />
  );
}
