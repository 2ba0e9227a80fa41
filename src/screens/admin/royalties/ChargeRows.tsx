import {Column} from '../../../components/layout';
import {ValueRow} from '../../../components/ValueRow';
import {formatMoney, formatSignedMoney} from '../../../domain/money';
import type {Currency, Schemas} from '../../../domain/types';

interface ChargeRowsProps {
  charge: Schemas['RoyaltyCharge'];
  currency: Currency;
  isAdjustment?: boolean;
}

export function ChargeRows({charge, currency, isAdjustment}: ChargeRowsProps) {
  const formatAmount = isAdjustment ? formatSignedMoney : formatMoney;
  return (
    <Column gap="sm">
      <ValueRow
        emphasis="muted"
        label={isAdjustment ? 'Change in net sales' : 'Net sales'}
        value={formatAmount(charge.netSalesCents, currency)}
      />
      <ValueRow
        label={`Royalty (${Number(charge.royaltyPct)}%)`}
        value={formatAmount(charge.royaltyCents, currency)}
      />
      <ValueRow
        label={`Marketing (${Number(charge.marketingPct)}%)`}
        value={formatAmount(charge.marketingCents, currency)}
      />
    </Column>
  );
}
