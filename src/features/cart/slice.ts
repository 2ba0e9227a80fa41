import {createSlice, original, type PayloadAction} from '@reduxjs/toolkit';
import {
  addLine,
  type Cart,
  createCart,
  type Customer,
  removeLine,
  replaceLine,
} from '../../domain/orders/cart';
import type {Discount, OrderLine, OrderType} from '../../domain/types';

interface CartState {
  current: Cart;
  /** The saved order that `current` edits, as of the last merge. Null for a new order. */
  base: Cart | null;
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState: (): CartState => ({current: createCart(), base: null}),
  reducers: {
    // `original` spares Immer a proxy for each line and modifier that a pure function reads.
    lineAdded(state, action: PayloadAction<OrderLine>) {
      state.current = addLine(original(state).current, action.payload);
    },
    lineChanged(state, action: PayloadAction<OrderLine>) {
      state.current = replaceLine(original(state).current, action.payload);
    },
    lineRemoved(state, action: PayloadAction<string>) {
      state.current = removeLine(original(state).current, action.payload);
    },
    orderTypeChanged(state, action: PayloadAction<OrderType>) {
      state.current.type = action.payload;
    },
    customerChanged(
      state,
      action: PayloadAction<Customer & Partial<Pick<Cart, 'allergies'>>>,
    ) {
      Object.assign(state.current, action.payload);
    },
    discountChanged(state, action: PayloadAction<Discount | null>) {
      state.current.discount = action.payload;
    },
    dueTimeChanged(state, action: PayloadAction<string | null>) {
      state.current.dueAt = action.payload;
    },
    cartReplaced(state, action: PayloadAction<Cart>) {
      state.current = action.payload;
      if (state.base?.orderId !== action.payload.orderId) {
        state.base = null;
      }
    },
    cartRebased(_state, action: PayloadAction<CartState>) {
      return action.payload;
    },
  },
});

export const {
  lineAdded,
  lineChanged,
  lineRemoved,
  orderTypeChanged,
  customerChanged,
  discountChanged,
  dueTimeChanged,
  cartReplaced,
  cartRebased,
} = cartSlice.actions;
