import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Row} from '../../../components/layout';
import {formatMoney} from '../../../domain/money';
import {MAX_ORDER_TOTAL_CENTS} from '../../../domain/orders/cart';
import {
  type Split,
  splitByAmount,
  splitEvenly,
} from '../../../domain/orders/split';
import {useCurrency} from '../../../hooks/useCurrency';
import {AmountSheet} from './AmountSheet';

const PART_COUNTS = [2, 3, 4];

interface SplitSheetProps {
  dueCents: number;
  isSplit: boolean;
  onClose(split?: Split): void;
}

export function SplitSheet({dueCents, isSplit, onClose}: SplitSheetProps) {
  const currency = useCurrency();
  const [amountCents, setAmountCents] = useState(0);
  const due = formatMoney(dueCents, currency);
  const isTooLarge = amountCents >= dueCents;
  return (
    <AmountSheet
      title={`Split ${due}`}
      subtitle="Evenly, or by amount"
      amountLabel="Next payment"
      cents={amountCents}
      maxCents={MAX_ORDER_TOTAL_CENTS}
      warning={isTooLarge ? `Enter less than ${due}.` : null}
      onChange={setAmountCents}
      onClose={() => onClose()}
      footer={
        <Row gap="sm">
          {isSplit && (
            <Button
              fill
              size="large"
              variant="secondary"
              label="Stop splitting"
              onPress={() => onClose([])}
            />
          )}
          <Button
            fill
            size="large"
            label={`Split off ${formatMoney(amountCents, currency)}`}
            disabled={amountCents === 0 || isTooLarge}
            onPress={() => onClose(splitByAmount(dueCents, amountCents))}
          />
        </Row>
      }>
      {PART_COUNTS.map(partCount => (
        <Button
          key={partCount}
          fill
          variant="tinted"
          label={`${partCount} ways`}
          disabled={dueCents < partCount}
          onPress={() => onClose(splitEvenly(dueCents, partCount))}
        />
      ))}
    </AmountSheet>
  );
}
