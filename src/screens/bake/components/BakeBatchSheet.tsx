import {useState} from 'react';
import {Button} from '../../../components/Button';
import {IntegerKeypad} from '../../../components/Keypad';
import {Row} from '../../../components/layout';
import {EditSheet} from '../../../components/overlays/EditSheet';
import {showToast} from '../../../components/overlays/toasts';
import {useManagerApproval} from '../../../components/staff/useManagerApproval';
import {
  DEFAULT_OVEN_MINUTES,
  formatBakeName,
} from '../../../domain/production/bake';
import type {BakePlanRow} from '../../../domain/production/bakePlan';
import {
  describeBakeQtyLimit,
  getBakeQtyError,
  isSourceReady,
  sortSourcesForItem,
  suggestBakeQty,
  suggestBakeSource,
} from '../../../domain/production/bakeSource';
import {formatDoughName} from '../../../domain/production/dough';
import {MAX_STOCK_QTY} from '../../../domain/production/stockEntries';
import {joinDetails} from '../../../domain/text';
import type {MenuItem} from '../../../domain/types';
import {selectBakeSources} from '../../../features/bake/selectors';
import {
  addBakeBatch,
  type InitialBakeStatus,
} from '../../../features/bake/thunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useAsyncAction} from '../../../hooks/useAsyncAction';
import {ProductQuantityFields} from './ProductQuantityFields';
import {NO_DOUGH, SourceDoughField} from './SourceDoughField';

interface BakeBatchSheetProps {
  initialItem: MenuItem;
  rows: BakePlanRow[];
  onClose(): void;
}

export function BakeBatchSheet({
  initialItem,
  rows,
  onClose,
}: BakeBatchSheetProps) {
  const dispatch = useAppDispatch();
  const requestApproval = useManagerApproval();
  const {isRunning, runAction} = useAsyncAction('Batch not saved');
  const sources = useAppSelector(selectBakeSources);
  const suggestDoughId = (forItem: MenuItem) =>
    suggestBakeSource(sources, forItem)?.dough.id ?? NO_DOUGH;
  const [item, setItem] = useState(initialItem);
  const [doughId, setDoughId] = useState(() => suggestDoughId(initialItem));
  const [typedQty, setTypedQty] = useState<number | null>(null);

  const source = sources.find(({dough}) => dough.id === doughId);
  const isSourceMissing = doughId !== NO_DOUGH && !source;
  const needsApproval = source !== undefined && !isSourceReady(source);
  const toBakeQty = rows.find(row => row.item.id === item.id)?.toBakeQty ?? 0;
  const qty = typedQty ?? suggestBakeQty(toBakeQty, source);
  const qtyError = getBakeQtyError(qty, source);
  const isDisabled = isRunning || isSourceMissing || qtyError !== undefined;

  async function saveBatch(status: InitialBakeStatus): Promise<void> {
    const approvedById = needsApproval
      ? await requestApproval(
          `Bake from ${formatDoughName(source.dough)} before it is ready`,
        )
      : null;
    if (approvedById !== undefined) {
      await dispatch(
        addBakeBatch(
          item,
          {qty, doughBatchId: source?.dough.id ?? null, approvedById},
          status,
        ),
      );
      showToast({
        tone: 'success',
        title: `${formatBakeName(qty, item.name)} ${status}`,
      });
      onClose();
    }
  }

  return (
    <EditSheet
      title="Bake batch"
      subtitle={joinDetails(
        item.boilSeconds > 0 && `Boil ${item.boilSeconds} sec`,
        `Oven ${item.ovenMinutes ?? DEFAULT_OVEN_MINUTES} min`,
      )}
      width="narrow"
      isDirty={typedQty !== null}
      onClose={onClose}
      footer={
        <Row>
          <Button
            fill
            size="large"
            variant="secondary"
            label="Plan for later"
            disabled={isDisabled}
            onPress={() => runAction(() => saveBatch('planned'))}
          />
          <Button
            fill
            size="large"
            label="Start now"
            disabled={isDisabled}
            onPress={() => runAction(() => saveBatch('started'))}
          />
        </Row>
      }>
      <ProductQuantityFields
        item={item}
        qty={qty}
        qtyHint={describeBakeQtyLimit(source)}
        qtyError={qtyError}
        onChangeItem={nextItem => {
          setItem(nextItem);
          setDoughId(suggestDoughId(nextItem));
        }}
      />
      <SourceDoughField
        sources={sortSourcesForItem(sources, item)}
        value={doughId}
        hint={
          needsApproval
            ? 'Not ready yet. Baking it needs a manager’s approval.'
            : undefined
        }
        error={
          isSourceMissing ? 'That dough is gone. Choose another.' : undefined
        }
        onChange={setDoughId}
      />
      <IntegerKeypad
        value={typedQty ?? 0}
        max={MAX_STOCK_QTY}
        onChange={setTypedQty}
      />
    </EditSheet>
  );
}
