import {useState} from 'react';
import {Button} from '../../../components/Button';
import {joinDetails} from '../../../domain/text';
import {useScheduledOrders} from '../../../hooks/useBoard';
import {ScheduledSheet} from './ScheduledSheet';
import {ToMakeSheet} from './ToMakeSheet';

export function BoardListButtons({fill}: {fill?: boolean}) {
  const [openSheet, setOpenSheet] = useState<'toMake' | 'scheduled' | null>(
    null,
  );
  const scheduledOrders = useScheduledOrders();
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <Button
        variant="secondary"
        icon="list"
        label="To make"
        onPress={() => setOpenSheet('toMake')}
      />
      <Button
        fill={fill}
        variant="secondary"
        icon="calendar-outline"
        label={joinDetails(
          'Scheduled',
          scheduledOrders.length > 0 && String(scheduledOrders.length),
        )}
        onPress={() => setOpenSheet('scheduled')}
      />
      {openSheet === 'toMake' && <ToMakeSheet onClose={closeSheet} />}
      {openSheet === 'scheduled' && (
        <ScheduledSheet orders={scheduledOrders} onClose={closeSheet} />
      )}
    </>
  );
}
