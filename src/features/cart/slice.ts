import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {
  addLine,
  type Cart,
  createCart,
  type Customer,
  removeLine,
  replaceLine,
} from '../../domain/orders/cart';
import type {Discount, OrderLine, OrderType} from '../../domain/types';

export const cartSlice = createSlice({
  name: 'cart',
  initialState: () => ({current: createCart()}),
  reducers: {
    lineAdded(state, action: PayloadAction<OrderLine>) {
      state.current = addLine(state.current, action.payload);
    },
    lineChanged(state, action: PayloadAction<OrderLine>) {
      state.current = replaceLine(state.current, action.payload);
    },
    lineRemoved(state, action: PayloadAction<string>) {
      state.current = removeLine(state.current, action.payload);
    },
    orderTypeChanged(state, action: PayloadAction<OrderType>) {
      state.current.type = action.payload;
    },
    customerChanged(state, action: PayloadAction<Customer>) {
      Object.assign(state.current, action.payload);
    },
    discountChanged(state, action: PayloadAction<Discount | null>) {
      state.current.discount = action.payload;
    },
    cartReplaced(state, action: PayloadAction<Cart>) {
      state.current = action.payload;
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
  cartReplaced,
} = cartSlice.actions;
