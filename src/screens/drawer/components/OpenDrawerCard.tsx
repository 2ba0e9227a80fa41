import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {IconTile} from '../../../components/IconTile';
import {Column, Row} from '../../../components/layout';
import {Header} from '../../../components/Screen';
import {ValueRow} from '../../../components/ValueRow';
import {formatMoney} from '../../../domain/money';
import {joinDetails} from '../../../domain/text';
import type {CashMovement} from '../../../domain/types';
import type {Drawer} from '../../../features/shifts/drawerSelectors';
import {useCurrency} from '../../../hooks/useCurrency';
import {useFormatTimestamp} from '../../../hooks/useFormatTimestamp';
import {useStaffName} from '../../../hooks/useStaffName';
import {MovementSheet} from './MovementSheet';

interface OpenDrawerCardProps {
  drawer: Drawer;
  onCount(): void;
}

/** Shows neither cash sales nor expected cash, because the count is blind. */
export function OpenDrawerCard({
  drawer: {session, summary},
  onCount,
}: OpenDrawerCardProps) {
  const currency = useCurrency();
  const formatTimestamp = useFormatTimestamp();
  const openerName = useStaffName(session.openedById);
  const [movementKind, setMovementKind] = useState<CashMovement['kind'] | null>(
    null,
  );
  return (
    <Card gap="lg">
      <Header
        leading={<IconTile icon="cash-outline" tone="success" />}
        title="Drawer is open"
        subtitle={joinDetails(
          `Since ${formatTimestamp(session.openedAt)}`,
          openerName,
        )}
      />
      <ValueRow
        label="Opening float"
        value={formatMoney(session.floatCents, currency)}
      />
      <ValueRow
        label="Total paid in"
        value={formatMoney(summary.paidInCents, currency)}
      />
      <ValueRow
        label="Total paid out"
        value={formatMoney(summary.paidOutCents, currency)}
      />
      <ValueRow
        label="Cash expected"
        value="After the count"
        emphasis="muted"
      />
      <Column gap="sm">
        <Row gap="sm">
          <Button
            fill
            variant="secondary"
            icon="add"
            label="Paid in"
            onPress={() => setMovementKind('paid_in')}
          />
          <Button
            fill
            variant="secondary"
            icon="remove"
            label="Paid out"
            onPress={() => setMovementKind('paid_out')}
          />
        </Row>
        <Button size="large" label="Count and close" onPress={onCount} />
      </Column>
      {movementKind && (
        <MovementSheet
          kind={movementKind}
          onClose={() => setMovementKind(null)}
        />
      )}
    </Card>
  );
}
