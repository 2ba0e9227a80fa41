import {sumBy} from '../../domain/collections';
import {calculateDiscountedLineCents} from '../../domain/orders/totals';
import {selectCart} from '../../features/cart/selectors';
import {discountChanged} from '../../features/cart/slice';
import {useAppDispatch, useGetState} from '../../hooks/redux';
import {useDialog} from '../overlays/dialogs';
import {DiscountSheet} from './DiscountSheet';

/** Returns a function that opens the discount sheet for the whole cart, and resolves when it closes. */
export function useEditCartDiscount(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const getState = useGetState();
  const showDialog = useDialog();
  return async () => {
    const {lines, discount} = selectCart(getState());
    await showDialog(close => (
      <DiscountSheet
        targetName="Whole order"
        baseCents={sumBy(lines, calculateDiscountedLineCents)}
        discount={discount}
        onChange={nextDiscount => dispatch(discountChanged(nextDiscount))}
        onClose={close}
      />
    ));
  };
}
