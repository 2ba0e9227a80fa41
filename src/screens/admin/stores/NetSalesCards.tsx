import {Card} from '../../../components/Card';
import {Column} from '../../../components/layout';
import {ProgressBar} from '../../../components/ProgressBar';
import {SectionLabel, Text} from '../../../components/Text';
import {ValueRow} from '../../../components/ValueRow';
import {groupBy, sortBy, sumBy} from '../../../domain/collections';
import {formatMoney} from '../../../domain/money';
import {formatCount, joinDetails} from '../../../domain/text';
import type {Currency, Schemas} from '../../../domain/types';

type StoreSales = Schemas['StoreSales'];

/** Ranks the stores by net sales, in one card per currency. */
export function NetSalesCards({storeSales}: {storeSales: StoreSales[]}) {
  const groups = [...groupBy(storeSales, ({store}) => store.currency)];
  return groups.map(([currency, group]) => (
    <NetSalesCard
      key={currency}
      title={
        groups.length > 1 ? `Net sales in ${currency}` : 'Net sales, all stores'
      }
      currency={currency}
      storeSales={group}
    />
  ));
}

interface NetSalesCardProps {
  title: string;
  currency: Currency;
  storeSales: StoreSales[];
}

function NetSalesCard({title, currency, storeSales}: NetSalesCardProps) {
  const netCents = sumBy(storeSales, ({totals}) => totals.netCents);
  const orderCount = sumBy(storeSales, ({totals}) => totals.orderCount);
  return (
    <Card>
      <Column gap="xxs">
        <SectionLabel>{title}</SectionLabel>
        <Text variant="statValue" tabular>
          {formatMoney(netCents, currency)}
        </Text>
        <Text variant="caption" color="textMuted">
          {joinDetails(
            formatCount(storeSales.length, 'store'),
            formatCount(orderCount, 'order'),
          )}
        </Text>
      </Column>
      {sortBy(storeSales, ({totals}) => -totals.netCents).map(
        ({store, totals}) => (
          <Column key={store.id} gap="xs">
            <ValueRow
              label={store.name}
              value={formatMoney(totals.netCents, currency)}
            />
            <ProgressBar
              label={`${store.name}’s share of net sales`}
              fraction={totals.netCents / Math.max(1, netCents)}
            />
          </Column>
        ),
      )}
    </Card>
  );
}
