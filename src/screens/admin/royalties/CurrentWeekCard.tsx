import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Column, Divider, Row} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {ValueRow} from '../../../components/ValueRow';
import {formatMoney} from '../../../domain/money';
import type {Schemas} from '../../../domain/types';
import {useCurrency} from '../../../hooks/useCurrency';
import {ChargeRows} from './ChargeRows';
import {formatWeek} from './formatWeek';

export function CurrentWeekCard({charge}: {charge: Schemas['RoyaltyCharge']}) {
  const currency = useCurrency();
  return (
    <Card>
      <Row align="flex-start">
        <Column fill gap="xxs">
          <Text role="heading" variant="heading">
            This week so far
          </Text>
          <Text variant="caption" color="textMuted">
            {formatWeek(charge)}
          </Text>
        </Column>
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
  );
}
