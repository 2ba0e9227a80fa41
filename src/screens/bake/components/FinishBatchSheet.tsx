import {useEffect, useState} from 'react';
import {Button} from '../../../components/Button';
import {IntegerKeypad} from '../../../components/Keypad';
import {EditSheet} from '../../../components/overlays/EditSheet';
import {MAX_STOCK_QTY} from '../../../domain/production/stockEntries';
import {formatCount} from '../../../domain/text';
import type {BakeBatch} from '../../../domain/types';
import {selectBakeName} from '../../../features/bake/selectors';
import {finishBakeBatch} from '../../../features/bake/thunks';
import {selectRecord} from '../../../features/records/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {QuantityField} from './QuantityField';

interface FinishBatchSheetProps {
  bake: BakeBatch;
  onClose(): void;
}

export function FinishBatchSheet({bake, onClose}: FinishBatchSheetProps) {
  const dispatch = useAppDispatch();
  const name = useAppSelector(state => selectBakeName(state, bake));
  const {isRunning, runAction} = useAsyncAction('Batch not saved');
  const [lostQty, setLostQty] = useState(0);
  const isValid = lostQty <= bake.qty;
  const isInOven = useAppSelector(
    state => selectRecord(state, 'bakeBatch', bake.id)?.state === 'baking',
  );

  // The batch leaves the oven when it is saved here, or finished or cancelled on another device.
  useEffect(() => {
    if (!isInOven) {
      onClose();
    }
  }, [isInOven, onClose]);

  return (
    <EditSheet
      title={`Finish ${name}`}
      width="narrow"
      isDirty={lostQty > 0}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label={
            lostQty < bake.qty
              ? `Add ${bake.qty - lostQty} to stock`
              : 'Log all as waste'
          }
          disabled={!isValid}
          busy={isRunning}
          onPress={() =>
            runAction(() => dispatch(finishBakeBatch(bake.id, lostQty)))
          }
        />
      }>
      <QuantityField
        label="Lost in the oven"
        qty={lostQty}
        hint="Burnt or broken pieces count as waste."
        error={
          isValid
            ? undefined
            : `This batch has only ${formatCount(bake.qty, 'piece')}.`
        }
      />
      <IntegerKeypad
        value={lostQty}
        max={MAX_STOCK_QTY}
        onChange={setLostQty}
      />
    </EditSheet>
  );
}
