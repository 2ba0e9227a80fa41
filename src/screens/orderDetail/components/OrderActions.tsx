import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Grid, Row} from '../../../components/layout';
import {ReceiptSheet} from '../../../components/orders/ReceiptSheet';
import {getBoardMove} from '../../../domain/orders/board';
import {isRefundable} from '../../../domain/orders/refundAmounts';
import type {Order} from '../../../domain/types';
import {useAdvanceOrder} from '../../orders/useAdvanceOrder';
import {useOpenCheckout} from '../../orders/useOpenCheckout';
import {RefundSheet} from './RefundSheet';
import {VoidButton} from './VoidButton';

interface OrderActionsProps {
  order: Order;
  columnCount: 1 | 2;
}

export function OrderActions({order, columnCount}: OrderActionsProps) {
  const advanceOrder = useAdvanceOrder();
  const openCheckout = useOpenCheckout();
  const [openSheet, setOpenSheet] = useState<'receipt' | 'refund' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const move = getBoardMove(order);
  const isOpen = order.state === 'open';
  // A failed refund is settled first: another one would be reduced by its other rows.
  const canRefund =
    isRefundable(order) && !order.reviewFlags.includes('refund_failed');
  return (
    <>
      <Grid columnCount={columnCount} gap={columnCount > 1 ? 'lg' : 'sm'}>
        <Row gap="sm">
          <Button
            fill
            variant="secondary"
            icon="receipt-outline"
            label="Reprint"
            onPress={() => setOpenSheet('receipt')}
          />
          {isOpen && <VoidButton order={order} />}
          {canRefund && (
            <Button
              fill
              variant="danger"
              icon="return-down-back"
              label="Refund"
              onPress={() => setOpenSheet('refund')}
            />
          )}
        </Row>
        {(isOpen || move) && (
          <Row gap="sm">
            {move && (
              <Button
                fill
                variant={isOpen ? 'tinted' : 'primary'}
                label={move.label}
                onPress={() => advanceOrder(order)}
              />
            )}
            {isOpen && (
              <Button
                fill
                label="Take payment"
                onPress={() => openCheckout(order, {isHandOff: false})}
              />
            )}
          </Row>
        )}
      </Grid>
      {openSheet === 'receipt' && (
        <ReceiptSheet order={order} onClose={closeSheet} />
      )}
      {openSheet === 'refund' && canRefund && (
        // A refund that arrives meanwhile resets the form, so the same choice is not refunded twice.
        <RefundSheet
          key={order.refunds.length}
          order={order}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
