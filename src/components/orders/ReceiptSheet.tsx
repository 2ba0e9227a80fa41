import type {Order} from '../../domain/types';
import {selectReceiptPrinter} from '../../features/printing/selectors';
import {useAppSelector} from '../../hooks/redux';
import {useOrderPrintProblems} from '../../hooks/usePrintJobs';
import {Row} from '../layout';
import {Sheet} from '../overlays/Sheet';
import {PrintProblemNotices} from '../printing/PrintProblemNotices';
import {PrintReceiptButton} from '../printing/PrintReceiptButton';
import {ReceiptView} from './ReceiptView';

interface ReceiptSheetProps {
  order: Order;
  onClose(): void;
}

export function ReceiptSheet({order, onClose}: ReceiptSheetProps) {
  const printer = useAppSelector(selectReceiptPrinter);
  const problems = useOrderPrintProblems(order.id);
  return (
    <Sheet
      title="Receipt"
      width="narrow"
      onClose={onClose}
      footer={
        printer && (
          <Row>
            <PrintReceiptButton orderId={order.id} printerId={printer.id} />
          </Row>
        )
      }>
      <PrintProblemNotices problems={problems} />
      <ReceiptView order={order} />
    </Sheet>
  );
}
