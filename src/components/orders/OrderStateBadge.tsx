import {ORDER_STATE_LABELS} from '../../domain/orders/labels';
import type {OrderState} from '../../domain/types';
import {Badge} from '../Badge';
import {ORDER_STATE_TONES} from './orderStateTones';

export function OrderStateBadge({state}: {state: OrderState}) {
  return (
    <Badge tone={ORDER_STATE_TONES[state]} label={ORDER_STATE_LABELS[state]} />
  );
}
