import {
  createBakeBatch,
  finishBake,
  startBake,
} from '../../domain/production/bake';
import {isDoughFullyBaked} from '../../domain/production/bakeSource';
import {isDoughUnfinished, moveDough} from '../../domain/production/dough';
import type {BakeBatch, MenuItem, TypedRecord} from '../../domain/types';
import {selectBakeBatches} from '../production/selectors';
import {selectRecord, selectRequiredRecord} from '../records/selectors';
import {saveRecords} from '../records/thunks';
import type {AppThunk} from '../reduxStore';

export type InitialBakeStatus = 'planned' | 'started';

export function addBakeBatch(
  item: MenuItem,
  fields: Pick<BakeBatch, 'qty' | 'doughBatchId' | 'approvedById'>,
  status: InitialBakeStatus,
): AppThunk {
  return saveRecords(
    (_state, context) => {
      const bake = createBakeBatch(item, fields, context);
      return [
        {
          type: 'bakeBatch',
          record: status === 'started' ? startBake(bake, context) : bake,
        },
      ];
    },
    {approvedById: fields.approvedById},
  );
}

/** Adds the batch to stock, and marks its dough used if that has no unbaked pieces left. */
export function finishBakeBatch(bakeId: string, lostQty: number): AppThunk {
  return saveRecords((state, context) => {
    const current = selectRequiredRecord(state, 'bakeBatch', bakeId);
    const finished = finishBake(current, lostQty, context);
    if (finished === current) {
      return [];
    }
    const records: TypedRecord[] = [{type: 'bakeBatch', record: finished}];
    const dough = selectRecord(state, 'doughBatch', finished.doughBatchId);
    const bakes = selectBakeBatches(state).map(bake =>
      bake.id === bakeId ? finished : bake,
    );
    if (dough && isDoughUnfinished(dough) && isDoughFullyBaked(dough, bakes)) {
      records.push({
        type: 'doughBatch',
        record: moveDough(dough, 'used', context),
      });
    }
    return records;
  });
}
