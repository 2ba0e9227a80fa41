import {useState} from 'react';
import {Button} from '../../../components/Button';
import {ChipGroup, ChipRow} from '../../../components/Chips';
import {listChoices} from '../../../components/choices';
import {Field} from '../../../components/form/Field';
import {IntegerKeypad} from '../../../components/Keypad';
import {EditSheet} from '../../../components/overlays/EditSheet';
import {showToast} from '../../../components/overlays/toasts';
import type {BakePlanRow} from '../../../domain/production/bakePlan';
import {
  MAX_STOCK_QTY,
  WASTE_REASON_LABELS,
  type WasteReason,
} from '../../../domain/production/stockEntries';
import type {MenuItem} from '../../../domain/types';
import {recordWaste} from '../../../features/stock/thunks';
import {useAppDispatch} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {useIsMedium} from '../../../hooks/useIsWide';
import {spacing} from '../../../theme/tokens';
import {ProductQuantityFields} from './ProductQuantityFields';

interface WasteSheetProps {
  rows: BakePlanRow[];
  onClose(): void;
}

export function WasteSheet({rows, onClose}: WasteSheetProps) {
  const dispatch = useAppDispatch();
  const isMedium = useIsMedium();
  const {isRunning, runAction} = useAsyncAction('Waste not saved');
  const [item, setItem] = useState<MenuItem | null>(null);
  const [qty, setQty] = useState(0);
  const [reason, setReason] = useState<WasteReason | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const row = rows.find(candidate => candidate.item.id === item?.id);
  const reasonProps = {
    label: 'Reason',
    choices: listChoices(WASTE_REASON_LABELS),
    value: reason,
    onChange: setReason,
  };

  async function saveWaste(): Promise<void> {
    setIsSubmitted(true);
    if (item && reason && qty > 0) {
      await dispatch(recordWaste(item.id, qty, reason));
      showToast({
        tone: 'success',
        title: `${qty} ${item.name} logged as waste`,
      });
      onClose();
    }
  }

  return (
    <EditSheet
      title="Log waste"
      width="narrow"
      isDirty={qty > 0}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label="Save waste"
          busy={isRunning}
          onPress={() => runAction(saveWaste)}
        />
      }>
      <ProductQuantityFields
        item={item}
        qty={qty || null}
        itemError={isSubmitted && !item ? 'Choose a product.' : undefined}
        qtyHint={
          row &&
          `${row.onHand} on hand, ${Math.max(0, row.onHand - qty)} after this.`
        }
        qtyError={
          isSubmitted && qty === 0 ? 'Enter at least 1 piece.' : undefined
        }
        onChangeItem={setItem}
      />
      <Field
        label="Reason"
        error={isSubmitted && !reason ? 'Choose a reason.' : undefined}>
        {isMedium ? (
          <ChipGroup {...reasonProps} />
        ) : (
          <ChipRow {...reasonProps} bleed={spacing.lg} />
        )}
      </Field>
      <IntegerKeypad value={qty} max={MAX_STOCK_QTY} onChange={setQty} />
    </EditSheet>
  );
}
