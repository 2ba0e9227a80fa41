import {useState} from 'react';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import type {Charge} from '../../../domain/orders/payments';
import type {Payment} from '../../../domain/types';
import {startOnlinePayment} from '../../../features/checkout/onlinePaymentThunks';
import type {CheckoutTarget} from '../../../features/checkout/selectors';
import {selectIsOffline} from '../../../features/syncStatus/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {
  describeStartFailure,
  NOT_COMPLETED,
  OFFLINE,
  type OnlineFailure,
} from '../onlineFailures';
import type {TipState} from '../useTip';
import {ChargePanel} from './ChargePanel';
import {DoubleTapGuard} from './DoubleTapGuard';
import {PendingPayment} from './PendingPayment';

interface OnlineTenderProps {
  target: CheckoutTarget;
  charge: Charge;
  tipState: TipState;
  activePayment: Payment | undefined;
  isCancelling: boolean;
  onSwitchToCash(): void;
}

export function OnlineTender({
  target,
  charge,
  tipState,
  activePayment,
  isCancelling,
  onSwitchToCash,
}: OnlineTenderProps) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [isStarting, setIsStarting] = useState(false);
  const [startFailure, setStartFailure] = useState<OnlineFailure>();
  const [shownPayment, setShownPayment] = useState(activePayment);
  if (activePayment && activePayment.id !== shownPayment?.id) {
    setShownPayment(activePayment);
  }

  async function startPayment(): Promise<void> {
    setShownPayment(undefined);
    setStartFailure(undefined);
    setIsStarting(true);
    await dispatch(startOnlinePayment(target, charge)).catch(error =>
      setStartFailure(describeStartFailure(error)),
    );
    setIsStarting(false);
  }

  if (shownPayment && (activePayment || isCancelling)) {
    return (
      <DoubleTapGuard>
        <PendingPayment
          payment={shownPayment}
          isCancelling={isCancelling}
          onCancel={onSwitchToCash}
        />
      </DoubleTapGuard>
    );
  }
  // A capture unmounts this component, so a shown payment that is no longer active has failed.
  const attemptFailure = shownPayment ? NOT_COMPLETED : startFailure;
  const failure = attemptFailure ?? (isOffline ? OFFLINE : undefined);
  if (failure) {
    return (
      <EmptyState
        picture={<IconTile icon={failure.icon} tone="warning" size={72} />}
        title={failure.title}
        message={failure.message}>
        <Button size="large" label="Pay with cash" onPress={onSwitchToCash} />
        {failure.canRetry && !isOffline && (
          <Button
            variant="secondary"
            label="Try again"
            onPress={startPayment}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <ChargePanel
      icon="qr-code-outline"
      instruction="The customer scans a code and pays on their own phone."
      charge={charge}
      tipState={tipState}>
      <Button
        size="large"
        label="Show QR code"
        busy={isStarting}
        onPress={startPayment}
      />
    </ChargePanel>
  );
}
