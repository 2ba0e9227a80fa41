import type {BoardState} from '../../src/domain/orders/board';
import type {Cart} from '../../src/domain/orders/cart';

export interface OrderPlan {
  minutesAgo: number;
  /** The order's column. Without one it stays off the board. */
  boardState?: BoardState;
  /** The default is one payment, usually by card. */
  payment?: 'none' | 'split' | 'twice';
  outcome?: 'voided' | 'refunded';
  dueAfterHours?: number;
  /** The category of the first line. */
  categoryName?: string;
  cart?: Partial<Cart>;
}

const COMPLETED_ORDER_COUNT = 80;

function buildPickup(customerName: string, phoneSuffix: number): Partial<Cart> {
  return {
    type: 'phone_pickup',
    customerName,
    customerPhone: `(718) 555-0${phoneSuffix}`,
  };
}

const CATERING = {boardState: 'paid', categoryName: 'By the dozen'} as const;

export const ORDER_PLANS: OrderPlan[] = [
  ...Array.from({length: COMPLETED_ORDER_COUNT}, (_, index): OrderPlan => ({
    minutesAgo: 174 - 2 * index,
    boardState: 'completed',
  })),
  {
    ...CATERING,
    minutesAgo: 151,
    dueAfterHours: 6,
    cart: buildPickup('Hill & Co. office', 142),
  },
  {
    ...CATERING,
    minutesAgo: 121,
    dueAfterHours: 25,
    payment: 'none',
    cart: buildPickup('Mrs. Alvarez', 187),
  },
  {minutesAgo: 95, payment: 'none', outcome: 'voided'},
  {
    ...CATERING,
    minutesAgo: 73,
    dueAfterHours: 26,
    cart: buildPickup('Running club', 119),
  },
  {minutesAgo: 55, boardState: 'completed', outcome: 'refunded'},
  {minutesAgo: 41, boardState: 'completed', payment: 'twice'},
  {minutesAgo: 15, boardState: 'completed', payment: 'split'},
  {minutesAgo: 11, boardState: 'in_progress', categoryName: 'By the dozen'},
  {minutesAgo: 8, payment: 'none', cart: {customerName: 'Iris'}},
  {minutesAgo: 6, boardState: 'ready'},
  {
    minutesAgo: 5,
    boardState: 'in_progress',
    payment: 'none',
    cart: buildPickup('Gabe', 163),
  },
  {minutesAgo: 2, boardState: 'paid'},
  {minutesAgo: 1, boardState: 'paid', cart: {allergies: ['tree_nut']}},
];
