import type {Order} from '../../domain/types';
import {Sheet} from '../overlays/Sheet';
import {ReceiptView} from './ReceiptView';

interface ReceiptSheetProps {
  order: Order;
  onClose(): void;
}

export function ReceiptSheet({order, onClose}: ReceiptSheetProps) {
  return (
    <Sheet title="Receipt" width="narrow" onClose={onClose}>
      <ReceiptView order={order} />
    </Sheet>
  );
}
