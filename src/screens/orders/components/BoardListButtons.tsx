import {Button} from '../../../components/Button';
import {joinDetails} from '../../../domain/text';
import {useScheduledOrders} from '../../../hooks/useBoard';

export type BoardList = 'toMake' | 'scheduled';

interface BoardListButtonsProps {
  fill?: boolean;
  onOpen(list: BoardList): void;
}

export function BoardListButtons({fill, onOpen}: BoardListButtonsProps) {
  const scheduledCount = useScheduledOrders().length;
  return (
    <>
      <Button
        variant="secondary"
        icon="list"
        label="To make"
        onPress={() => onOpen('toMake')}
      />
      <Button
        fill={fill}
        variant="secondary"
        icon="calendar-outline"
        label={joinDetails(
          'Scheduled',
          scheduledCount > 0 && String(scheduledCount),
        )}
        onPress={() => onOpen('scheduled')}
      />
    </>
  );
}
