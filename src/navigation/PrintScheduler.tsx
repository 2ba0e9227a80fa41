import {useEffect} from 'react';
import {isJobDue} from '../domain/printing/jobs';
import {processJobs} from '../features/printing/queueThunks';
import {useAppDispatch} from '../hooks/redux';
import {usePrintJobs} from '../hooks/usePrintJobs';

/** Starts the jobs that become due without a change of records, as a scheduled order's ticket does. */
export function PrintScheduler(): null {
  const dispatch = useAppDispatch();
  const dueJobs = usePrintJobs(isJobDue);
  useEffect(() => {
    dispatch(processJobs());
  }, [dispatch, dueJobs]);
  return null;
}
