import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import {ProgressBar} from '../../../components/ProgressBar';
import {ValueRow} from '../../../components/ValueRow';
import {selectIsOffline} from '../../../features/syncStatus/selectors';
import {useAppSelector} from '../../../hooks/redux';
import type {ExportControls} from './useExport';

function getFailureMessage(job: ExportControls['job']): string | null {
  if (job?.status === 'failed') {
    return job.errorMessage;
  }
  return job?.data?.status === 'failed'
    ? 'The server couldn’t write the file.'
    : null;
}

export function ExportFooter({
  job,
  isBusy,
  startExport,
  openDownload,
  isValid,
}: ExportControls & {isValid: boolean}) {
  const isOffline = useAppSelector(selectIsOffline);
  const failureMessage = getFailureMessage(job);

  if (isOffline) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title="You’re offline"
        message={`You can ${job ? 'download the file' : 'export'} as soon as the connection is back.`}
      />
    );
  }
  if (!job || failureMessage) {
    return (
      <>
        {failureMessage ? (
          <Notice
            tone="danger"
            title="Export failed"
            message={failureMessage}
          />
        ) : null}
        <Button
          size="large"
          label={failureMessage ? 'Try again' : 'Create file'}
          busy={isBusy}
          disabled={!isValid}
          onPress={startExport}
        />
      </>
    );
  }
  if (job.data?.status === 'ready') {
    return (
      <>
        <Notice tone="success" title="Your file is ready" />
        <Button
          size="large"
          icon="download-outline"
          label="Download"
          busy={isBusy}
          onPress={openDownload}
        />
      </>
    );
  }
  const progressPct = job.data?.progressPct ?? 0;
  return (
    <Card padding="md" gap="sm">
      <ValueRow
        label={
          job.data?.status === 'queued'
            ? 'Waiting to start…'
            : 'Preparing your file…'
        }
        value={`${progressPct}%`}
      />
      <ProgressBar label="Export progress" fraction={progressPct / 100} />
    </Card>
  );
}
