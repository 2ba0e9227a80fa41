import {useState} from 'react';
import {formatMoney, MAX_PRICE_CENTS} from '../../domain/money';
import {
  createCustomDiscount,
  DISCOUNT_KIND_LABELS,
  formatDiscountValue,
} from '../../domain/orders/discounts';
import {calculateDiscountCents} from '../../domain/orders/totals';
import {
  convertToMilliPct,
  HUNDRED_PERCENT_MILLI_PCT,
} from '../../domain/percent';
import type {Discount} from '../../domain/types';
import {useCurrency} from '../../hooks/useCurrency';
import {Button} from '../Button';
import {listChoices} from '../choices';
import {DecimalKeypad, IntegerKeypad} from '../Keypad';
import {Column} from '../layout';
import {Sheet} from '../overlays/Sheet';
import {SegmentedControl} from '../SegmentedControl';
import {useManagerApproval} from '../staff/useManagerApproval';
import {Text} from '../Text';

const KIND_CHOICES = listChoices(DISCOUNT_KIND_LABELS);
/** Allows three whole digits, so that a typed 150 gets an error instead of becoming 15. */
const PERCENT_PATTERN = /^\d{1,3}(\.\d{0,3})?$/;

interface CustomDiscountSheetProps {
  targetName: string;
  baseCents: number;
  onClose(discount?: Discount): void;
}

export function CustomDiscountSheet({
  targetName,
  baseCents,
  onClose,
}: CustomDiscountSheetProps) {
  const currency = useCurrency();
  const requestApproval = useManagerApproval();
  const [kind, setKind] = useState<Discount['kind']>('percent');
  const [percentText, setPercentText] = useState('0');
  const [amountCents, setAmountCents] = useState(0);

  const isPercent = kind === 'percent';
  const draft = {
    kind,
    value: isPercent ? convertToMilliPct(percentText) : amountCents,
  };
  const limit = {
    kind,
    value: isPercent ? HUNDRED_PERCENT_MILLI_PCT : baseCents,
  };
  const exceedsLimit = draft.value > limit.value;
  const valueLabel = formatDiscountValue(draft, currency);

  async function applyDiscount(): Promise<void> {
    const approvedById = await requestApproval(
      `Take ${valueLabel} off: ${targetName}`,
    );
    if (approvedById) {
      onClose(createCustomDiscount(draft, approvedById));
    }
  }

  return (
    <Sheet
      title="Custom discount"
      subtitle={targetName}
      width="narrow"
      onClose={() => onClose()}
      footer={
        <Button
          size="large"
          label="Apply discount"
          disabled={draft.value === 0 || exceedsLimit}
          onPress={applyDiscount}
        />
      }>
      <SegmentedControl
        label="Discount type"
        choices={KIND_CHOICES}
        value={kind}
        onChange={setKind}
      />
      <Column align="center" aria-live="polite">
        <Text variant="statValue" tabular>
          {isPercent ? `${percentText}%` : valueLabel}
        </Text>
        <Text
          variant="caption"
          color={exceedsLimit ? 'dangerText' : 'textMuted'}>
          {exceedsLimit
            ? `The most you can take off is ${formatDiscountValue(limit, currency)}.`
            : `Takes ${formatMoney(calculateDiscountCents(draft, baseCents), currency)} off ${formatMoney(baseCents, currency)}`}
        </Text>
      </Column>
      {isPercent ? (
        <DecimalKeypad
          text={percentText}
          pattern={PERCENT_PATTERN}
          onChange={setPercentText}
        />
      ) : (
        <IntegerKeypad
          value={amountCents}
          max={MAX_PRICE_CENTS}
          onChange={setAmountCents}
        />
      )}
    </Sheet>
  );
}
