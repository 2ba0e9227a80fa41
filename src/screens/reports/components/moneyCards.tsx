import {memo} from 'react';
import {Divider} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {ValueRow} from '../../../components/ValueRow';
import {sumBy} from '../../../domain/collections';
import {PAYMENT_METHOD_LABELS} from '../../../domain/orders/labels';
import {calculateChargeCents} from '../../../domain/orders/payments';
import {calculateNonSalesCents} from '../../../domain/reports/dayReport';
import type {PeriodReport} from '../../../domain/reports/types';
import {useFormatMoney} from '../useFormatMoney';
import {ReportCard} from './ReportCard';

interface MoneyRowProps {
  label: string;
  cents: number;
  isSum?: boolean;
}

function MoneyRow({label, cents, isSum}: MoneyRowProps) {
  const formatCents = useFormatMoney();
  return (
    <ValueRow
      label={label}
      value={formatCents(cents)}
      emphasis={isSum ? 'strong' : 'muted'}
    />
  );
}

export const SalesCard = memo(({report}: {report: PeriodReport}) => {
  const {totals} = report;
  return (
    <ReportCard title="Sales and tax">
      <MoneyRow label="Gross sales" cents={totals.grossCents} />
      <MoneyRow label="Discounts" cents={-totals.discountCents} />
      <MoneyRow label="Refunds" cents={-totals.refundCents} />
      <MoneyRow isSum label="Net sales" cents={totals.netCents} />
      <Divider />
      <MoneyRow label="Taxable sales" cents={report.taxableCents} />
      <MoneyRow label="Exempt sales" cents={report.exemptCents} />
      <Divider />
      <MoneyRow
        label="Tax charged"
        cents={totals.taxCents + totals.refundTaxCents}
      />
      <MoneyRow label="Tax refunded" cents={-totals.refundTaxCents} />
      <MoneyRow isSum label="Tax" cents={totals.taxCents} />
    </ReportCard>
  );
});

export const TendersCard = memo(({report}: {report: PeriodReport}) => {
  const {tenders, totals} = report;
  const nonSalesCents = calculateNonSalesCents(report);
  return (
    <ReportCard title="Payments" subtitle="With tips, after refunds">
      {tenders.map(tender => (
        <MoneyRow
          key={tender.method}
          label={PAYMENT_METHOD_LABELS[tender.method]}
          cents={calculateChargeCents(tender)}
        />
      ))}
      <MoneyRow
        isSum
        label="Total collected"
        cents={sumBy(tenders, calculateChargeCents)}
      />
      <Divider />
      <MoneyRow
        label="Net sales and tax"
        cents={totals.netCents + totals.taxCents}
      />
      <MoneyRow label="Tips" cents={report.tipCents} />
      {nonSalesCents !== 0 && (
        <>
          <MoneyRow label="Other" cents={nonSalesCents} />
          <Text variant="caption" color="textMuted">
            Other is money that moved without a sale: part payments,
            overpayments and refunds given twice.
          </Text>
        </>
      )}
    </ReportCard>
  );
});

export const CashCard = memo(({cash}: Pick<PeriodReport, 'cash'>) => {
  return (
    <ReportCard title="Cash" subtitle="All drawers together">
      <MoneyRow label="Opening float" cents={cash.floatCents} />
      <MoneyRow label="Cash sales" cents={cash.salesCents} />
      <MoneyRow label="Cash tips" cents={cash.tipCents} />
      <MoneyRow label="Refunds and corrections" cents={-cash.refundCents} />
      <MoneyRow label="Paid in" cents={cash.paidInCents} />
      <MoneyRow label="Paid out" cents={-cash.paidOutCents} />
      <MoneyRow isSum label="Cash expected" cents={cash.expectedCents} />
    </ReportCard>
  );
});
