import type {OrderState} from '../../domain/types';
import type {Tone} from '../../theme/tokens';

export const ORDER_STATE_TONES: Record<OrderState, Tone> = {
  open: 'warning',
  voided: 'neutral',
  paid: 'primary',
  in_progress: 'primary',
  ready: 'success',
  completed: 'neutral',
  refunded: 'danger',
};
