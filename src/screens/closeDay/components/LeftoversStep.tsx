import {useState} from 'react';
import {Button} from '../../../components/Button';
import {Illustration} from '../../../components/illustrations/Illustration';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {Header} from '../../../components/Screen';
import {LeftoversSheet} from '../../../components/stock/LeftoversSheet';
import {Text} from '../../../components/Text';
import {sumBy} from '../../../domain/collections';
import {selectLeftovers} from '../../../features/stock/leftoverSelectors';
import {useAppSelector} from '../../../hooks/redux';
import type {StepProps} from '../useClosingSteps';
import {FinishedStep} from './FinishedStep';

export function LeftoversStep({businessDate}: StepProps) {
  const leftovers = useAppSelector(state =>
    selectLeftovers(state, businessDate),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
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
      <Header
        title={`${sumBy(leftovers, leftover => leftover.qty)} left on the shelf`}
        subtitle="Log what you throw out. What you keep is offered to the baker in the morning."
      />
      <Button
        variant="tinted"
        icon="trash-outline"
        label="Choose what to waste"
        onPress={() => setIsSheetOpen(true)}
      />
      <ListGroup title="Kept for tomorrow">
        {leftovers.map(({item, qty}) => (
          <ListRow
            key={item.id}
            leading={<Illustration name={item.illustration} size={40} />}
            title={item.name}
            trailing={
              <Text variant="bodyStrong" tabular>
                {qty}
              </Text>
            }
          />
        ))}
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
