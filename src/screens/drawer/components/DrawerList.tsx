import {Badge} from '../../../components/Badge';
import {IconTile} from '../../../components/IconTile';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {describeVariance} from '../../../domain/shifts/cashCount';
import {getFirstName, joinDetails} from '../../../domain/text';
import type {Drawer} from '../../../features/shifts/drawerSelectors';
import {useCurrency} from '../../../hooks/useCurrency';
import {useFormatTimestamp} from '../../../hooks/useFormatTimestamp';
import {useStaffName} from '../../../hooks/useStaffName';
import {getVarianceTone} from './DrawerResult';

interface DrawerListProps {
  title: string;
  drawers: Drawer[];
  emptyMessage?: string;
  onSelect(sessionId: string): void;
}

export function DrawerList({
  title,
  drawers,
  emptyMessage,
  onSelect,
}: DrawerListProps) {
  return (
    <ListGroup title={title}>
      {drawers.length === 0 && (
        <ListRow
          leading={
            <IconTile icon="calculator-outline" tone="neutral" size={40} />
          }
          title="None yet"
          detail={emptyMessage}
        />
      )}
      {drawers.map(drawer => (
        <DrawerRow
          key={drawer.session.id}
          drawer={drawer}
          onPress={() => onSelect(drawer.session.id)}
        />
      ))}
    </ListGroup>
  );
}

function DrawerRow({drawer, onPress}: {drawer: Drawer; onPress(): void}) {
  const {session, deviceName, varianceCents} = drawer;
  const currency = useCurrency();
  const formatTimestamp = useFormatTimestamp();
  const staffName = useStaffName(session.closedById ?? session.openedById);
  return (
    <ListRow
      title={deviceName}
      detail={joinDetails(
        session.closedAt
          ? `Closed ${formatTimestamp(session.closedAt)}`
          : `Opened ${formatTimestamp(session.openedAt)}`,
        getFirstName(staffName),
      )}
      trailing={
        varianceCents === null ? (
          <Badge tone="primary" label="To count" />
        ) : (
          <Badge
            tone={getVarianceTone(varianceCents)}
            label={describeVariance(varianceCents, currency)}
          />
        )
      }
      onPress={onPress}
    />
  );
}
