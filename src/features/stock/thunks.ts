import {
  createLeftoverEntry,
  type LeftoverDecision,
} from '../../domain/production/leftovers';
import {
  createCountEntry,
  createWasteEntry,
  type WasteReason,
} from '../../domain/production/stockEntries';
import {saveRecords} from '../records/thunks';
import type {AppThunk} from '../reduxStore';
import {selectStore} from '../session/selectors';
import {selectLeftovers} from './leftoverSelectors';

export function recordCount(itemId: string, onHand: number): AppThunk {
  return saveRecords((_state, context) => [
    {type: 'stockCount', record: createCountEntry(itemId, onHand, context)},
  ]);
}

export function recordWaste(
  itemId: string,
  qty: number,
  reason: WasteReason,
): AppThunk {
  return saveRecords((_state, context) => [
    {
      type: 'stockCount',
      record: createWasteEntry(itemId, qty, reason, context),
    },
  ]);
}

/** Records a decision for each leftover of `businessDate` that has none yet. */
export function resolveLeftovers(
  businessDate: string,
  getDecision: (itemId: string) => LeftoverDecision,
): AppThunk {
  return saveRecords((state, context) =>
    selectLeftovers(state, businessDate).flatMap(leftover => {
      const record = createLeftoverEntry(
        leftover,
        getDecision(leftover.item.id),
        selectStore(state),
        context,
      );
      return record ? [{type: 'stockCount', record}] : [];
    }),
  );
}
