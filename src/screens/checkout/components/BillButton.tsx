import {IconButton} from '../../../components/Button';
import {Divider} from '../../../components/layout';
import {OrderLineRow} from '../../../components/orders/OrderLineRow';
import {TotalsSummary} from '../../../components/orders/TotalsSummary';
import {useDialog} from '../../../components/overlays/dialogs';
import {Sheet} from '../../../components/overlays/Sheet';
import type {Adjustment} from '../useAdjustments';
import {AdjustmentButtons} from './AdjustmentButtons';
import type {BillProps} from './BillCard';

/** Opens the order and its adjustments in a sheet, in the phone layout. */
export function BillButton({bill, adjustments}: BillProps) {
  const showDialog = useDialog();

  async function showBill(): Promise<void> {
    const selectedAdjustment = await showDialog<Adjustment>(close => (
      <Sheet
        title="This order"
        onClose={() => close()}
        footer={
          <AdjustmentButtons
            adjustments={adjustments.map(adjustment => ({
              ...adjustment,
              onPress: () => close(adjustment),
            }))}
          />
        }>
        {bill.content.lines.map(line => (
          <OrderLineRow key={line.id} line={line} />
        ))}
        <Divider />
        <TotalsSummary totals={bill.content} />
      </Sheet>
    ));
    selectedAdjustment?.onPress();
  }

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label="Order, discount, split and tip"
      onPress={showBill}
    />
  );
}
