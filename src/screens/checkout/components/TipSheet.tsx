import {useState} from 'react';
import {Button} from '../../../components/Button';
import {formatMoney} from '../../../domain/money';
import {
  MAX_TIP_CENTS,
  PERCENT_TIPS,
  type Tip,
} from '../../../domain/orders/tips';
import {useCurrency} from '../../../hooks/useCurrency';
import {AmountSheet} from './AmountSheet';

interface TipSheetProps {
  baseCents: number;
  onClose(tip?: Tip): void;
}

export function TipSheet({baseCents, onClose}: TipSheetProps) {
  const currency = useCurrency();
  const [cents, setCents] = useState(0);
  return (
    <AmountSheet
      title="Add a tip"
      subtitle={`On ${formatMoney(baseCents, currency)} before tax`}
      amountLabel="Custom tip"
      cents={cents}
      maxCents={MAX_TIP_CENTS}
      warning={
        cents > baseCents
          ? 'That is a tip of over 100%. Check the amount.'
          : null
      }
      onChange={setCents}
      onClose={() => onClose()}
      footer={
        <Button
          size="large"
          variant={cents > 0 ? 'primary' : 'secondary'}
          label={
            cents > 0 ? `Add ${formatMoney(cents, currency)} tip` : 'No tip'
          }
          onPress={() => onClose({kind: 'amount', cents})}
        />
      }>
      {PERCENT_TIPS.map(tip => (
        <Button
          key={tip.percent}
          fill
          variant="tinted"
          label={`${tip.percent}%`}
          onPress={() => onClose(tip)}
        />
      ))}
    </AmountSheet>
  );
}
