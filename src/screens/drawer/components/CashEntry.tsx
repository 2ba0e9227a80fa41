import {Field} from '../../../components/form/Field';
import {IntegerKeypad} from '../../../components/Keypad';
import {Column} from '../../../components/layout';
import {MAX_CASH_CENTS} from '../../../domain/shifts/drawerRecords';
import {AmountPanel} from '../../checkout/components/AmountPanel';

interface CashEntryProps {
  label: string;
  cents: number;
  error?: string;
  onChange(cents: number): void;
}

export function CashEntry({label, cents, error, onChange}: CashEntryProps) {
  return (
    <Column gap="md">
      <Field error={error}>
        <AmountPanel label={label} cents={cents} tone="input" />
      </Field>
      <IntegerKeypad value={cents} max={MAX_CASH_CENTS} onChange={onChange} />
    </Column>
  );
}
