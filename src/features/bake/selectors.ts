import {sortBy} from '../../domain/collections';
import {formatBakeName, getBakeTimer} from '../../domain/production/bake';
import {listBakeSources} from '../../domain/production/bakeSource';
import type {BakeBatch} from '../../domain/types';
import {createSelector} from '../createSelector';
import {
  selectBakeBatches,
  selectUnfinishedBakes,
  selectUnfinishedDough,
} from '../production/selectors';
import {selectRecord, selectTable} from '../records/selectors';
import type {RootState} from '../reduxStore';

/** Oldest first. */
export const selectBakeSources = createSelector(
  [selectUnfinishedDough, selectBakeBatches],
  listBakeSources,
);

/** In order of their start, so that a card keeps its position from boil to finish. */
export const selectRunningBakes = createSelector(
  [selectUnfinishedBakes],
  bakes =>
    sortBy(bakes, bake => bake.startedAt ?? '').flatMap(bake => {
      const timer = getBakeTimer(bake);
      return timer ? [{bake, timer}] : [];
    }),
);

export const selectPlannedBakes = createSelector(
  [selectUnfinishedBakes],
  bakes => bakes.filter(bake => bake.state === 'planned'),
);

/** The planned batches whose dough has not been discarded. */
export const selectStartableBakes = createSelector(
  [selectPlannedBakes, (state: RootState) => selectTable(state, 'doughBatch')],
  (bakes, doughById) =>
    bakes.filter(
      ({doughBatchId}) =>
        !doughBatchId || doughById.get(doughBatchId)?.state !== 'discarded',
    ),
);

export function selectBakeName(
  state: RootState,
  {qty, itemId}: BakeBatch,
): string {
  return formatBakeName(qty, selectRecord(state, 'menuItem', itemId)?.name);
}
