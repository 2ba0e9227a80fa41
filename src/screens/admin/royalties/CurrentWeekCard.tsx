import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Column, Divider, Row} from '../../../components/layout';
import {SectionLabel, Text} from '../../../components/Text';
import {ValueRow} from '../../../components/ValueRow';
import {formatMoney} from '../../../domain/money';
import type {Schemas} from '../../../domain/types';
import {useCurrency} from '../../../hooks/useCurrency';
import {ChargeRows} from './ChargeRows';
import {formatWeek} from './formatWeek';

export function CurrentWeekCard({charge}: {charge: Schemas['RoyaltyCharge']}) {
  const currency = useCurrency();
  return (
    <Column gap="sm">
      <SectionLabel>This week so far</SectionLabel>
      <Card>
        <Row wrap gap="sm" justify="space-between">
          <Text variant="bodyStrong">{formatWeek(charge)}</Text>
          <Badge label="Final on Monday" tone="primary" />
        </Row>
        <ChargeRows charge={charge} currency={currency} />
        <Divider />
        <ValueRow
          emphasis="total"
          label="So far"
          value={formatMoney(charge.totalCents, currency)}
        />
      </Card>
    </Column>
  );
}
