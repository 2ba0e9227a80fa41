import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Column, ScrollColumn} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/ProgressBar';
import {QrCode} from '../../../components/QrCode';
import {Text} from '../../../components/Text';
import {formatMoney} from '../../../domain/money';
import {
  calculateRemainingMs,
  PAYMENT_TIMEOUT_MS,
} from '../../../domain/orders/onlinePayments';
import {calculateChargeCents} from '../../../domain/orders/payments';
import {formatCountdown} from '../../../domain/production/countdown';
import {SECOND_MS} from '../../../domain/time';
import type {Payment} from '../../../domain/types';
import {selectIsOffline} from '../../../features/syncStatus/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useClockValue} from '../../../hooks/useClockValue';
import {useCurrency} from '../../../hooks/useCurrency';
import {useRuntime} from '../../../hooks/useRuntime';
import {useIsShort} from '../useIsShort';

function PaymentQrCode({payload}: {payload: string}) {
  return (
    <QrCode
      label="Payment QR code"
      value={payload}
      size={useIsShort() ? 160 : 232}
      quietZone="xxl"
    />
  );
}

function Countdown({payment}: {payment: Payment}) {
  const remainingSeconds = useClockValue(now =>
    Math.ceil(calculateRemainingMs(payment, now) / SECOND_MS),
  );
  return (
    <Column gap="sm" style={styles.countdown}>
      <ProgressBar
        label="Time left"
        fraction={(remainingSeconds * SECOND_MS) / PAYMENT_TIMEOUT_MS}
      />
      <Text color="textMuted" align="center" tabular>
        Waiting for payment · {formatCountdown(remainingSeconds)} left
      </Text>
    </Column>
  );
}

interface PendingPaymentProps {
  payment: Payment;
  isCancelling: boolean;
  onCancel(): void;
}

export function PendingPayment({
  payment,
  isCancelling,
  onCancel,
}: PendingPaymentProps) {
  const {platform} = useRuntime();
  const currency = useCurrency();
  const isOffline = useAppSelector(selectIsOffline);
  useEffect(() => platform.keepScreenAwake(), [platform]);
  return (
    <Column fill gap="md">
      {isOffline && (
        <Notice
          tone="warning"
          title="This payment can’t be confirmed yet"
          message="It will show here once the connection is back."
        />
      )}
      <ScrollColumn gap="md" contentContainerStyle={styles.content}>
        <Text variant="title" align="center" tabular>
          Scan to pay {formatMoney(calculateChargeCents(payment), currency)}
        </Text>
        {payment.qrPayload ? (
          <PaymentQrCode payload={payment.qrPayload} />
        ) : null}
        <Countdown payment={payment} />
      </ScrollColumn>
      <Button
        size="large"
        variant="secondary"
        label="Cancel QR payment"
        busy={isCancelling}
        onPress={onCancel}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', justifyContent: 'center'},
  countdown: {width: '100%', maxWidth: 300},
});
