import type {PropsWithChildren} from 'react';
import {IntegerKeypad} from '../../../components/Keypad';
import {Column, Row} from '../../../components/layout';
import {Sheet, type SheetProps} from '../../../components/overlays/Sheet';
import {Text} from '../../../components/Text';
import {AmountPanel} from './AmountPanel';

interface AmountSheetProps extends SheetProps {
  amountLabel: string;
  cents: number;
  maxCents: number;
  warning: string | null;
  onChange(cents: number): void;
}

/** A sheet with one-tap presets, `children`, above an amount on the keypad. */
export function AmountSheet({
  amountLabel,
  cents,
  maxCents,
  warning,
  onChange,
  children,
  ...sheetProps
}: PropsWithChildren<AmountSheetProps>) {
  return (
    <Sheet width="narrow" {...sheetProps}>
      <Column gap="md">
        <Row gap="sm">{children}</Row>
        <AmountPanel label={amountLabel} cents={cents} tone="input" />
        {warning ? (
          <Text role="alert" variant="caption" color="dangerText">
            {warning}
          </Text>
        ) : null}
        <IntegerKeypad value={cents} max={maxCents} onChange={onChange} />
      </Column>
    </Sheet>
  );
}
