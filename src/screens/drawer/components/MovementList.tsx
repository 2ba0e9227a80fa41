import {ListGroup, ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {formatSignedMoney} from '../../../domain/money';
import {joinDetails} from '../../../domain/text';
import type {CashMovement} from '../../../domain/types';
import {useCurrency} from '../../../hooks/useCurrency';
import {useFormatTimestamp} from '../../../hooks/useFormatTimestamp';
import {useStaffName} from '../../../hooks/useStaffName';

export function MovementList({movements}: {movements: CashMovement[]}) {
  return (
    movements.length > 0 && (
      <ListGroup title="Paid in and out">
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
        <Text variant="bodyStrong" tabular>
          {formatSignedMoney(
            kind === 'paid_in' ? amountCents : -amountCents,
            currency,
          )}
        </Text>
      }
    />
  );
}
