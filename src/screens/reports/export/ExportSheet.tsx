import {useState} from 'react';
import {listChoices} from '../../../components/choices';
import {Field} from '../../../components/form/Field';
import {Sheet} from '../../../components/overlays/Sheet';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {DateRange} from '../../../domain/reports/types';
import type {Schemas} from '../../../domain/types';
import {DateRangeFields} from './DateRangeFields';
import {isRangeTooLong} from './dateRanges';
import {ExportFooter} from './ExportFooter';
import {useExport} from './useExport';

type ExportKind = Schemas['ExportRequest']['kind'];

const KIND_CHOICES = listChoices<ExportKind>({
  orders: 'Orders',
  item_sales: 'Item sales',
  tax: 'Tax',
  hours: 'Hours',
});

const KIND_HINTS: Record<ExportKind, string> = {
  orders: 'Every sale and refund, with its amounts.',
  item_sales: 'Each item’s quantity and gross sales, by day.',
  tax: 'Taxable and exempt sales, tax and tips, by day.',
  hours: 'Every shift on the time clock, for payroll.',
};

interface ExportSheetProps extends DateRange {
  onClose(): void;
}

/** `startDate` and `endDate` are the initial range, which must not extend past today. */
export function ExportSheet({startDate, endDate, onClose}: ExportSheetProps) {
  const [kind, setKind] = useState<ExportKind>('orders');
  const [range, setRange] = useState({startDate, endDate});
  const controls = useExport({kind, ...range});
  return (
    <Sheet
      title="Export"
      subtitle="A CSV file for Excel or your accountant"
      width="narrow"
      onClose={onClose}
      footer={<ExportFooter {...controls} isValid={!isRangeTooLong(range)} />}>
      <Field label="What to export" hint={KIND_HINTS[kind]}>
        <SegmentedControl
          label="What to export"
          choices={KIND_CHOICES}
          value={kind}
          onChange={setKind}
        />
      </Field>
      <DateRangeFields range={range} onChange={setRange} />
    </Sheet>
  );
}
