import {Card} from '../../../components/Card';
import {Column} from '../../../components/layout';
import {Sheet} from '../../../components/overlays/Sheet';
import {SectionLabel, Text} from '../../../components/Text';
import {ValueRow} from '../../../components/ValueRow';
import {formatMoney} from '../../../domain/money';
import {formatDateTime} from '../../../domain/time';
import type {Schemas} from '../../../domain/types';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {ChargeRows} from './ChargeRows';
import {formatWeek} from './formatWeek';

interface StatementSheetProps {
  statement: Schemas['RoyaltyStatement'];
  onClose(): void;
}

export function StatementSheet({statement, onClose}: StatementSheetProps) {
  const {timeZone} = useAppSelector(selectStore);
  const {charge, adjustments, currency, issuedAt, totalCents} = statement;
  return (
    <Sheet
      title={formatWeek(charge)}
      subtitle={`Issued ${formatDateTime(issuedAt, timeZone)}`}
      width="narrow"
      onClose={onClose}
      footer={
        <ValueRow
          emphasis="total"
          label={totalCents < 0 ? 'Credit' : 'Total due'}
          value={formatMoney(Math.abs(totalCents), currency)}
        />
      }>
      <Column gap="sm">
        <Card>
          <ChargeRows charge={charge} currency={currency} />
        </Card>
        <Text variant="caption" color="textMuted">
          Net sales exclude discounts, refunds, tax and tips.
        </Text>
      </Column>
      {adjustments.length > 0 && (
        <Column gap="sm">
          <SectionLabel>Adjustments</SectionLabel>
          {adjustments.map(adjustment => (
            <Card key={adjustment.weekStart} gap="sm">
              <Text variant="bodyStrong">{formatWeek(adjustment)}</Text>
              <ChargeRows
                isAdjustment
                charge={adjustment}
                currency={currency}
              />
            </Card>
          ))}
          <Text variant="caption" color="textMuted">
            Sales or refunds that synced after their week’s statement, at that
            week’s rates.
          </Text>
        </Column>
      )}
    </Sheet>
  );
}
