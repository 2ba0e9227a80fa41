import {ListGroup, ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {formatSignedMoney} from '../../../domain/money';
import {MOVEMENT_LABELS} from '../../../domain/shifts/drawerRecords';
import {joinDetails} from '../../../domain/text';
import type {CashMovement} from '../../../domain/types';
import {useCurrency} from '../../../hooks/useCurrency';
import {useFormatTimestamp} from '../../../hooks/useFormatTimestamp';
import {useStaffName} from '../../../hooks/useStaffName';

interface MovementListProps {
  title?: string;
  movements: CashMovement[];
}

export function MovementList({
  title = 'Drawer activity',
  movements,
}: MovementListProps) {
  return (
    movements.length > 0 && (
      <ListGroup title={title}>
        {movements.map(movement => (
          <MovementRow key={movement.id} movement={movement} />
        ))}
      </ListGroup>
    )
  );
}

function MovementRow({movement}: {movement: CashMovement}) {
  const {kind, amountCents, reason, staffId, createdAt} = movement;
  const currency = useCurrency();
  const formatTimestamp = useFormatTimestamp();
  const staffName = useStaffName(staffId);
  return (
    <ListRow
      title={reason}
      detail={joinDetails(formatTimestamp(createdAt), staffName)}
      trailing={
        kind === 'no_sale' ? (
          <Text color="textMuted">{MOVEMENT_LABELS[kind]}</Text>
        ) : (
          <Text variant="bodyStrong" tabular>
            {formatSignedMoney(
              kind === 'paid_in' ? amountCents : -amountCents,
              currency,
            )}
          </Text>
        )
      }
    />
  );
}
