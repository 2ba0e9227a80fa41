import {Button} from '../../../components/Button';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {OrderRow} from '../../../components/orders/OrderRow';
import {useConfirm} from '../../../components/overlays/useConfirm';
import {formatMoney} from '../../../domain/money';
import {canHandOffInBulk} from '../../../domain/shifts/closingOrders';
import {formatCount} from '../../../domain/text';
import {
  handOffOrders,
  selectClosingOrders,
} from '../../../features/shifts/closingOrders';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useCurrency} from '../../../hooks/useCurrency';
import {useFormatTimestamp} from '../../../hooks/useFormatTimestamp';
import {useRuntime} from '../../../hooks/useRuntime';
import {useAppNavigation} from '../../../navigation/routes';
import type {StepProps} from '../useClosingSteps';
import {FinishedStep} from './FinishedStep';
import {StepHeader} from './StepHeader';

/** A store that does not use the board ends the day with every order unfinished. */
const MAX_ROW_COUNT = 30;

export function OrdersStep({businessDate}: StepProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const currency = useCurrency();
  const formatTimestamp = useFormatTimestamp();
  const now = useRuntime().clock.getNow();
  const {isRunning, runAction} = useAsyncAction('The orders were not moved');
  const orders = useAppSelector(state =>
    selectClosingOrders(state, businessDate),
  );
  const paidOrders = orders.filter(order => canHandOffInBulk(order, now));
  const handOffLabel = `Hand off ${formatCount(paidOrders.length, 'paid order')}`;

  async function requestHandOff(): Promise<void> {
    const isConfirmed = await confirm({
      title: `${handOffLabel}?`,
      message:
        'They move to Completed on the order board. Unpaid orders and later pickups stay.',
      confirmLabel: 'Hand off',
    });
    if (isConfirmed) {
      await dispatch(handOffOrders(paidOrders.map(order => order.id)));
    }
  }

  if (orders.length === 0) {
    return (
      <FinishedStep
        title="Every order is finished"
        message="Pickups for later days stay scheduled."
      />
    );
  }
  return (
    <>
      <StepHeader
        title={formatCount(orders.length, 'unfinished order')}
        message="Open one to take payment, void or refund it. Any that you leave are still there tomorrow.">
        {paidOrders.length > 0 && (
          <Button
            icon="checkmark-done"
            label={handOffLabel}
            busy={isRunning}
            onPress={() => runAction(requestHandOff)}
          />
        )}
      </StepHeader>
      <ListGroup>
        {orders.slice(0, MAX_ROW_COUNT).map(order => (
          <OrderRow
            key={order.id}
            order={order}
            detail={
              order.dueAt
                ? `Due ${formatTimestamp(order.dueAt)}`
                : formatTimestamp(order.createdAt)
            }
            value={formatMoney(order.totalCents, currency)}
            onPress={() =>
              navigation.navigate('OrderDetail', {orderId: order.id})
            }
          />
        ))}
        {orders.length > MAX_ROW_COUNT && (
          <ListRow title={`And ${orders.length - MAX_ROW_COUNT} more`} />
        )}
      </ListGroup>
    </>
  );
}
