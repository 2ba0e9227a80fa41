import {Card} from '../../../components/Card';
import {Column, Divider, ScrollColumn} from '../../../components/layout';
import {OrderLineRow} from '../../../components/orders/OrderLineRow';
import {TotalsSummary} from '../../../components/orders/TotalsSummary';
import {SectionLabel, Text} from '../../../components/Text';
import {formatMoney} from '../../../domain/money';
import type {Bill} from '../../../features/checkout/selectors';
import {useCurrency} from '../../../hooks/useCurrency';
import type {Adjustment} from '../useAdjustments';
import {AdjustmentButtons} from './AdjustmentButtons';

export interface BillProps {
  bill: Bill;
  adjustments: Adjustment[];
}

/** The order and its adjustments, for a window that has room for them. */
export function BillCard({bill, adjustments}: BillProps) {
  const currency = useCurrency();
  return (
    <Card fill padding="xl" gap="lg">
      <Column>
        <SectionLabel>
          {bill.paidCents > 0 ? 'Remaining' : 'Total due'}
        </SectionLabel>
        <Text variant="display" tabular numberOfLines={1} adjustsFontSizeToFit>
          {formatMoney(bill.dueCents, currency)}
        </Text>
      </Column>
      <Divider />
      <ScrollColumn>
        {bill.content.lines.map(line => (
          <OrderLineRow key={line.id} line={line} />
        ))}
      </ScrollColumn>
      <AdjustmentButtons adjustments={adjustments} />
      <Divider />
      <TotalsSummary totals={bill.content} />
    </Card>
  );
}
