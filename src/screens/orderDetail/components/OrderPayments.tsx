import {Badge, type BadgeProps} from '../../../components/Badge';
import {IconTile} from '../../../components/IconTile';
import {Column} from '../../../components/layout';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {PAYMENT_METHOD_ICONS} from '../../../components/orders/paymentMethodIcons';
import {Text} from '../../../components/Text';
import {formatMoney} from '../../../domain/money';
import {
  canCorrectTender,
  isCorrectionReversal,
} from '../../../domain/orders/corrections';
import {PAYMENT_METHOD_LABELS} from '../../../domain/orders/labels';
import {calculateChangeCents} from '../../../domain/orders/payments';
import {joinDetails} from '../../../domain/text';
import type {Order, Payment, Refund} from '../../../domain/types';
import {selectRecord} from '../../../features/records/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useCurrency} from '../../../hooks/useCurrency';
import {useFormatTimestamp} from '../../../hooks/useFormatTimestamp';
import {formatAmountWithTips} from '../describeRefunds';
import {CorrectTenderButton} from './CorrectTenderButton';

const STATUS_BADGES: Partial<Record<(Payment | Refund)['status'], BadgeProps>> =
  {
    pending: {tone: 'warning', label: 'Pending'},
    failed: {tone: 'danger', label: 'Failed'},
  };

export function OrderPayments({order}: {order: Order}) {
  if (order.payments.length === 0) {
    return null;
  }
  return (
    <ListGroup title="Payments">
      {order.payments.map(payment => (
        <Column key={payment.id}>
          <PaymentRow payment={payment} />
          {canCorrectTender(order, payment) && (
            <CorrectTenderButton orderId={order.id} payment={payment} />
          )}
        </Column>
      ))}
      {order.refunds.map(refund => (
        <RefundRow key={refund.id} refund={refund} />
      ))}
    </ListGroup>
  );
}

function PaymentRow({payment}: {payment: Payment}) {
  const currency = useCurrency();
  const changeCents = calculateChangeCents(payment);
  return (
    <MovementRow
      movement={payment}
      title={PAYMENT_METHOD_LABELS[payment.method]}
      detail={
        changeCents > 0
          ? `${formatMoney(changeCents, currency)} change`
          : undefined
      }
    />
  );
}

function describeRefundKind(refund: Refund): string {
  if (refund.kind === 'sale') {
    return 'refund';
  }
  return isCorrectionReversal(refund) ? 'entry cancelled' : 'returned';
}

function RefundRow({refund}: {refund: Refund}) {
  const approver = useAppSelector(state =>
    selectRecord(state, 'staffMember', refund.approvedById),
  );
  return (
    <MovementRow
      movement={refund}
      title={`${PAYMENT_METHOD_LABELS[refund.method]} ${describeRefundKind(refund)}`}
      detail={joinDetails(
        refund.reason,
        approver && `approved by ${approver.displayName}`,
      )}
    />
  );
}

interface MovementRowProps {
  movement: Payment | Refund;
  title: string;
  detail?: string;
}

function MovementRow({movement, title, detail}: MovementRowProps) {
  const currency = useCurrency();
  const formatTimestamp = useFormatTimestamp();
  const isRefund = 'paymentId' in movement;
  const badge = STATUS_BADGES[movement.status];
  return (
    <ListRow
      leading={
        <IconTile
          icon={PAYMENT_METHOD_ICONS[movement.method]}
          tone={isRefund ? 'danger' : 'primary'}
          size={40}
        />
      }
      title={title}
      detail={joinDetails(
        formatTimestamp(movement.createdAt),
        movement.tipCents > 0 &&
          `includes ${formatMoney(movement.tipCents, currency)} tip`,
        detail,
      )}
      trailing={
        <Column gap="xxs" align="flex-end">
          <Text
            variant="bodyStrong"
            color={badge ? 'textMuted' : 'text'}
            tabular>
            {isRefund && '−'}
            {formatAmountWithTips([movement], currency)}
          </Text>
          {badge && <Badge {...badge} />}
        </Column>
      }
    />
  );
}
