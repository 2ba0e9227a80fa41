import {useEffect} from 'react';
import {needsAttention} from '../../domain/printing/jobs';
import {dismissJobs, retryJob} from '../../features/printing/queueThunks';
import {useAppDispatch} from '../../hooks/redux';
import {usePrintJobs} from '../../hooks/usePrintJobs';
import {Button} from '../Button';
import {Row} from '../layout';
import {Sheet} from '../overlays/Sheet';
import {PrintProblemNotices} from './PrintProblemNotices';

/** Lists the jobs that need attention, and closes when none is left. */
export function PrintProblemsSheet({onClose}: {onClose(): void}) {
  const dispatch = useAppDispatch();
  const problems = usePrintJobs(needsAttention);
  const jobIds = problems.map(({job}) => job.id);
  const isEmpty = problems.length === 0;
  useEffect(() => {
    if (isEmpty) {
      onClose();
    }
  }, [isEmpty, onClose]);

  return (
    <Sheet
      title="Not printed"
      onClose={onClose}
      footer={
        problems.length > 1 && (
          <Row>
            <Button
              fill
              size="large"
              variant="secondary"
              label="Dismiss all"
              onPress={() => dispatch(dismissJobs(jobIds))}
            />
            {problems.some(({printer}) => printer) && (
              <Button
                fill
                size="large"
                label="Print all"
                onPress={() => jobIds.forEach(id => dispatch(retryJob(id)))}
              />
            )}
          </Row>
        )
      }>
      <PrintProblemNotices problems={problems} />
    </Sheet>
  );
}
