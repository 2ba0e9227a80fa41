import {useState} from 'react';
import {Button} from '../../../components/Button';
import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {useDialog} from '../../../components/overlays/dialogs';
import {LeftoversSheet} from '../../../components/stock/LeftoversSheet';
import {Text} from '../../../components/Text';
import {sumBy} from '../../../domain/collections';
import type {MenuItem} from '../../../domain/types';
import {selectLeftovers} from '../../../features/stock/leftoverSelectors';
import {useAppSelector} from '../../../hooks/redux';
import {useBakePlan} from '../../../hooks/useBakePlan';
import {useBusinessDate} from '../../../hooks/useBusinessDate';
import {CountSheet} from '../../bake/components/CountSheet';
import type {StepProps} from '../useClosingSteps';
import {FinishedStep} from './FinishedStep';
import {StepHeader} from './StepHeader';

/** The sheet lists every product. */
const MAX_ROW_COUNT = 20;

export function LeftoversStep({businessDate}: StepProps) {
  const leftovers = useAppSelector(state =>
    selectLeftovers(state, businessDate),
  );
  const showDialog = useDialog();
  const planRows = useBakePlan();
  // A count is dated today, so it cannot correct a day that has ended.
  const isCountable = businessDate === useBusinessDate();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  function openCountSheet(item: MenuItem): void {
    showDialog(close => (
      <CountSheet items={[item]} rows={planRows} onClose={close} />
    ));
  }

  if (leftovers.length === 0) {
    return (
      <FinishedStep
        title="Nothing is left on the shelf"
        message="All of the bake was sold or logged as waste."
      />
    );
  }
  return (
    <>
      <StepHeader
        title={`${sumBy(leftovers, leftover => leftover.qty)} left on the shelf`}
        message="Tap a product to correct its count, then log what you throw out. The baker is offered the rest in the morning.">
        <Button
          variant="tinted"
          icon="trash-outline"
          label="Choose what to waste"
          onPress={() => setIsSheetOpen(true)}
        />
      </StepHeader>
      <ListGroup title="Kept for tomorrow">
        {leftovers.slice(0, MAX_ROW_COUNT).map(({item, qty}) => (
          <ListRow
            key={item.id}
            leading={<ItemPicture itemId={item.id} size={40} />}
            title={item.name}
            trailing={
              <Text variant="bodyStrong" tabular>
                {qty}
              </Text>
            }
            onPress={isCountable ? () => openCountSheet(item) : undefined}
          />
        ))}
        {leftovers.length > MAX_ROW_COUNT && (
          <ListRow
            title={`And ${leftovers.length - MAX_ROW_COUNT} more`}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      {isSheetOpen && (
        <LeftoversSheet
          title="Today’s leftovers"
          businessDate={businessDate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
