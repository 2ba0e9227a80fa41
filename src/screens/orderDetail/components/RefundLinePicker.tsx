import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Stepper} from '../../../components/Stepper';
import {listModifierNames} from '../../../domain/menu/modifiers';
import {formatLineName} from '../../../domain/orders/labels';
import {getRefundableQty} from '../../../domain/orders/refundAmounts';
import {joinDetails} from '../../../domain/text';
import type {Order} from '../../../domain/types';
import {useIsMedium} from '../../../hooks/useIsWide';

interface RefundLinePickerProps {
  order: Order;
  /** Null lists the lines without steppers. */
  qtysByLineId: Record<string, number> | null;
  onChange(qtysByLineId: Record<string, number>): void;
}

export function RefundLinePicker({
  order,
  qtysByLineId,
  onChange,
}: RefundLinePickerProps) {
  // A phone has no room for a name between a picture and a stepper.
  const showsPictures = useIsMedium() || !qtysByLineId;
  return (
    <ListGroup>
      {order.lines.map(line => {
        const refundableQty = getRefundableQty(order, line);
        return (
          <ListRow
            key={line.id}
            leading={
              showsPictures && <ItemPicture itemId={line.itemId} size={36} />
            }
            title={formatLineName(line)}
            detail={joinDetails(
              refundableQty < line.qty &&
                `${line.qty - refundableQty} already refunded`,
              ...listModifierNames(line.modifiers),
            )}
            trailing={
              qtysByLineId && (
                <Stepper
                  label={line.nameSnapshot}
                  value={qtysByLineId[line.id] ?? 0}
                  min={0}
                  max={refundableQty}
                  onChange={qty => onChange({...qtysByLineId, [line.id]: qty})}
                />
              )
            }
          />
        );
      })}
    </ListGroup>
  );
}
