import type {Payment} from '../../domain/types';
import type {IconName} from '../Icon';

export const PAYMENT_METHOD_ICONS: Record<Payment['method'], IconName> = {
  cash: 'cash-outline',
  card: 'card-outline',
  online: 'qr-code-outline',
};
