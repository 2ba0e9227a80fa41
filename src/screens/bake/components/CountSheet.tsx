import {useState} from 'react';
import {Button} from '../../../components/Button';
import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {IntegerKeypad} from '../../../components/Keypad';
import {Row} from '../../../components/layout';
import {EditSheet} from '../../../components/overlays/EditSheet';
import {formatProductName} from '../../../domain/forecast/labels';
import type {BakePlanRow} from '../../../domain/production/bakePlan';
import {MAX_STOCK_QTY} from '../../../domain/production/stockEntries';
import type {MenuItem} from '../../../domain/types';
import {recordCount} from '../../../features/stock/thunks';
import {useAppDispatch} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {QuantityField} from './QuantityField';

interface CountSheetProps {
  /** The products to count, one after another. */
  items: MenuItem[];
  rows: BakePlanRow[];
  onClose(): void;
}

/** Saves each count at once, so that sales made during the rest of the count still subtract. */
export function CountSheet({items, rows, onClose}: CountSheetProps) {
  const dispatch = useAppDispatch();
  const {isRunning, runAction} = useAsyncAction('Count not saved');
  const [itemIndex, setItemIndex] = useState(0);
  const [qty, setQty] = useState<number | null>(null);
  const item = items[itemIndex];
  const hasSeveralItems = items.length > 1;
  const expectedQty = rows.find(row => row.item.id === item.id)?.onHand ?? 0;

  function showItem(index: number): void {
    if (index === items.length) {
      onClose();
    } else {
      setItemIndex(index);
      setQty(null);
    }
  }

  async function saveCount(): Promise<void> {
    if (qty !== null) {
      await dispatch(recordCount(item.id, qty));
      showItem(itemIndex + 1);
    }
  }

  return (
    <EditSheet
      title={`Count ${formatProductName(item)}`}
      subtitle={
        hasSeveralItems
          ? `Product ${itemIndex + 1} of ${items.length}`
          : undefined
      }
      leading={<ItemPicture itemId={item.id} size={48} />}
      width="narrow"
      isDirty={qty !== null}
      onClose={onClose}
      footer={
        <>
          {hasSeveralItems && (
            <Row gap="sm">
              <Button
                fill
                variant="plain"
                label="Previous"
                disabled={itemIndex === 0}
                onPress={() => showItem(itemIndex - 1)}
              />
              <Button
                fill
                variant="plain"
                label="Skip"
                onPress={() => showItem(itemIndex + 1)}
              />
            </Row>
          )}
          <Button
            size="large"
            label={
              itemIndex === items.length - 1 ? 'Save count' : 'Save and next'
            }
            disabled={qty === null}
            busy={isRunning}
            onPress={() => runAction(saveCount)}
          />
        </>
      }>
      <QuantityField
        label="On hand now"
        qty={qty}
        hint={`${expectedQty} expected from bakes and sales.`}
      />
      <IntegerKeypad value={qty ?? 0} max={MAX_STOCK_QTY} onChange={setQty} />
    </EditSheet>
  );
}
