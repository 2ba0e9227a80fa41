import type {OrderState, OrderType, Payment} from '../types';

export const ORDER_TYPE_LABELS: Record<OrderType, string> = {
  dine_in: 'Dine-in',
  takeout: 'Takeout',
  phone_pickup: 'Phone pickup',
};

export const ORDER_STATE_LABELS: Record<OrderState, string> = {
  open: 'Unpaid',
  voided: 'Voided',
  paid: 'Paid',
  in_progress: 'In progress',
  ready: 'Ready',
  completed: 'Completed',
  refunded: 'Refunded',
};

export const PAYMENT_METHOD_LABELS: Record<Payment['method'], string> = {
  cash: 'Cash',
  card: 'Card',
  online: 'Online / QR',
};
