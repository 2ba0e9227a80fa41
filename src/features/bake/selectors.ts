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

/** Boiling batches first, because their timers are the shortest. Extending a timer keeps the order. */
export const selectRunningBakes = createSelector(
  [selectUnfinishedBakes],
  bakes =>
    sortBy(bakes, bake =>
      [Number(bake.state !== 'boiling'), bake.startedAt].join(),
    ).flatMap(bake => {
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
