import {Badge} from '../../../components/Badge';
import {ORDER_STATE_TONES} from '../../../components/orders/orderStateTones';
import {ORDER_STATE_LABELS} from '../../../domain/orders/labels';
import type {OrderState} from '../../../domain/types';

export function OrderStateBadge({state}: {state: OrderState}) {
  return (
    <Badge tone={ORDER_STATE_TONES[state]} label={ORDER_STATE_LABELS[state]} />
  );
}
