import {listChoices} from '../../../components/choices';
import {PAYMENT_METHOD_ICONS} from '../../../components/orders/paymentMethodIcons';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {PAYMENT_METHOD_LABELS} from '../../../domain/orders/labels';
import type {Payment} from '../../../domain/types';
import {selectIsOffline} from '../../../features/syncStatus/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useIsWide} from '../../../hooks/useIsWide';

interface MethodControlProps {
  method: Payment['method'];
  onChange(method: Payment['method']): void;
}

export function MethodControl({method, onChange}: MethodControlProps) {
  const isWide = useIsWide();
  const isOffline = useAppSelector(selectIsOffline);
  const choices = listChoices(PAYMENT_METHOD_LABELS).map(choice => ({
    ...choice,
    icon: isWide ? PAYMENT_METHOD_ICONS[choice.value] : undefined,
    disabledReason:
      isOffline && choice.value === 'online' ? 'No connection' : undefined,
  }));
  return (
    <SegmentedControl
      label="Payment method"
      choices={choices}
      value={method}
      onChange={onChange}
    />
  );
}
