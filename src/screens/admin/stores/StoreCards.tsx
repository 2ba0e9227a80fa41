import {StyleSheet, useWindowDimensions} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Divider, Grid, Row, Spacer} from '../../../components/layout';
import {Text} from '../../../components/Text';
import {ValueRow} from '../../../components/ValueRow';
import {formatMoney} from '../../../domain/money';
import type {Schemas} from '../../../domain/types';
import {selectStore} from '../../../features/session/selectors';
import {useAppSelector} from '../../../hooks/redux';

const WINDOW_WIDTH_PER_COLUMN = 400;

export function StoreCards({
  storeSales,
}: {
  storeSales: Schemas['StoreSales'][];
}) {
  const fittingCount = Math.floor(
    useWindowDimensions().width / WINDOW_WIDTH_PER_COLUMN,
  );
  return (
    <Grid columnCount={Math.max(1, Math.min(fittingCount, storeSales.length))}>
      {storeSales.map(sales => (
        <StoreCard key={sales.store.id} {...sales} />
      ))}
    </Grid>
  );
}

function StoreCard({store, totals, averageTicketCents}: Schemas['StoreSales']) {
  const isThisStore = useAppSelector(
    state => selectStore(state).id === store.id,
  );
  const formatAmount = (cents: number) => formatMoney(cents, store.currency);
  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="sm">
        <IconTile icon="storefront" size={36} />
        <Text fill role="heading" variant="heading">
          {store.name}
        </Text>
        {isThisStore && <Badge tone="primary" label="Here" />}
      </Row>
      {/* Aligns the figures of adjacent cards when a name wraps. */}
      <Spacer />
      <ValueRow label="Gross sales" value={formatAmount(totals.grossCents)} />
      <ValueRow label="Discounts" value={formatAmount(-totals.discountCents)} />
      <ValueRow label="Refunds" value={formatAmount(-totals.refundCents)} />
      <ValueRow label="Net sales" value={formatAmount(totals.netCents)} />
      <Divider />
      <ValueRow label="Orders" value={String(totals.orderCount)} />
      <ValueRow
        label="Average ticket"
        value={formatAmount(averageTicketCents)}
      />
      <ValueRow label="Tax" value={formatAmount(totals.taxCents)} />
    </Card>
  );
}

const styles = StyleSheet.create({card: {flexGrow: 1}});
