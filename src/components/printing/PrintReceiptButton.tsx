import {printReceipt, retryJob} from '../../features/printing/queueThunks';
import {useAppDispatch} from '../../hooks/redux';
import {usePrintJobs} from '../../hooks/usePrintJobs';
import {Button} from '../Button';

interface PrintReceiptButtonProps {
  orderId: string;
  printerId: string;
}

/** Takes the remaining width in its row. */
export function PrintReceiptButton({
  orderId,
  printerId,
}: PrintReceiptButtonProps) {
  const dispatch = useAppDispatch();
  const receiptJob = usePrintJobs(
    ({job}) => job.kind === 'receipt' && job.orderId === orderId,
  ).at(0)?.job;
  return (
    <Button
      fill
      size="large"
      variant="tinted"
      icon="print-outline"
      label="Print"
      accessibilityLabel="Print receipt"
      busy={receiptJob && receiptJob.status !== 'failed'}
      onPress={() =>
        dispatch(
          receiptJob
            ? retryJob(receiptJob.id)
            : printReceipt(orderId, printerId),
        )
      }
    />
  );
}
