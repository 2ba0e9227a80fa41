import {getRetardPhase} from '../domain/production/dough';
import type {DoughBatch} from '../domain/types';
import {selectRetardingDough} from '../features/dough/selectors';
import {useAppSelector} from './redux';
import {useClockValue} from './useClockValue';

/** Returns the batches that are past their retard window, most overdue first. */
export function useOverdueDough(): DoughBatch[] {
  const batches = useAppSelector(selectRetardingDough);
  const overdueCount = useClockValue(
    now =>
      batches.filter(dough => getRetardPhase(dough, now) === 'overdue').length,
  );
  return batches.slice(0, overdueCount);
}
