import type {JobDetails} from '../../domain/printing/jobs';
import {dismissJobs, retryJob} from '../../features/printing/queueThunks';
import {useAppDispatch} from '../../hooks/redux';
import {Button} from '../Button';
import {Column, Row} from '../layout';
import {Notice} from '../Notice';
import {describeProblem, describeRemedy} from './describeProblem';

function PrintProblemNotice({problem}: {problem: JobDetails}) {
  const dispatch = useAppDispatch();
  const {job, printer} = problem;
  return (
    <Column gap="sm">
      <Notice
        tone={job.kind === 'receipt' ? 'warning' : 'danger'}
        title={describeProblem(problem)}
        message={describeRemedy(problem)}
      />
      <Row gap="sm">
        <Button
          fill
          variant="secondary"
          label={job.kind === 'receipt' ? 'Dismiss' : 'I told the kitchen'}
          onPress={() => dispatch(dismissJobs([job.id]))}
        />
        {printer && (
          <Button
            fill
            variant="tinted"
            icon="print-outline"
            label="Print again"
            onPress={() => dispatch(retryJob(job.id))}
          />
        )}
      </Row>
    </Column>
  );
}

export function PrintProblemNotices({problems}: {problems: JobDetails[]}) {
  return problems.map(problem => (
    <PrintProblemNotice key={problem.job.id} problem={problem} />
  ));
}
