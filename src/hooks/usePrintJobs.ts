import {shallowEqual} from 'react-redux';
import {type JobDetails, needsAttention} from '../domain/printing/jobs';
import {selectActiveJobs} from '../features/printing/selectors';
import {useAppSelector} from './redux';
import {useClockValue} from './useClockValue';

function areJobListsEqual(first: JobDetails[], second: JobDetails[]): boolean {
  return (
    first.length === second.length &&
    first.every((details, index) => shallowEqual(details, second[index]))
  );
}

/** Returns the active jobs that satisfy `predicate`, which is evaluated every second. */
export function usePrintJobs(
  predicate: (details: JobDetails, now: string) => boolean,
): JobDetails[] {
  const jobs = useAppSelector(selectActiveJobs, areJobListsEqual);
  const matchingIds = useClockValue(now =>
    jobs
      .filter(details => predicate(details, now))
      .map(({job}) => job.id)
      .join(),
  );
  return jobs.filter(({job}) => matchingIds.includes(job.id));
}

export function useOrderPrintProblems(orderId: string): JobDetails[] {
  return usePrintJobs(
    (details, now) =>
      details.order.id === orderId && needsAttention(details, now),
  );
}
