import {useState} from 'react';
import {sumBy} from '../../domain/collections';
import type {LeftoverDecision} from '../../domain/production/leftovers';
import {joinDetails} from '../../domain/text';
import {selectLeftovers} from '../../features/stock/leftoverSelectors';
import {resolveLeftovers} from '../../features/stock/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {Button} from '../Button';
import {listChoices} from '../choices';
import {Column, Divider} from '../layout';
import {ListRow} from '../ListRow';
import {EditSheet} from '../overlays/EditSheet';
import {SegmentedControl} from '../SegmentedControl';

const DECISION_CHOICES = listChoices<LeftoverDecision>({
  carryOver: 'Carry over',
  waste: 'Waste',
});

interface LeftoversSheetProps {
  title: string;
  /** The day whose closing stock is decided: yesterday, or today at closing time. */
  businessDate: string;
  onClose(): void;
}

export function LeftoversSheet({
  title,
  businessDate,
  onClose,
}: LeftoversSheetProps) {
  const dispatch = useAppDispatch();
  const leftovers = useAppSelector(state =>
    selectLeftovers(state, businessDate),
  );
  const [decisions, setDecisions] = useState<
    Partial<Record<string, LeftoverDecision>>
  >({});
  const {isRunning, runAction} = useAsyncAction('Leftovers not saved');

  const getDecision = (itemId: string) => decisions[itemId] ?? 'carryOver';
  const sumQty = (decision: LeftoverDecision) =>
    sumBy(leftovers, ({item, qty}) =>
      getDecision(item.id) === decision ? qty : 0,
    );
  const carriedQty = sumQty('carryOver');
  const wastedQty = sumQty('waste');
  const totalQty = carriedQty + wastedQty;

  async function saveDecisions(): Promise<void> {
    await dispatch(resolveLeftovers(businessDate, getDecision));
    onClose();
  }

  return (
    <EditSheet
      title={title}
      subtitle={joinDetails(
        `${carriedQty} to carry over`,
        `${wastedQty} to waste`,
      )}
      isDirty={wastedQty > 0}
      onClose={onClose}
      footer={
        <Button
          size="large"
          label="Save leftovers"
          busy={isRunning}
          onPress={() => runAction(saveDecisions)}
        />
      }>
      <Column>
        {leftovers.length === 0 && (
          <ListRow title="Nothing is left to decide" />
        )}
        {leftovers.length > 1 && (
          <>
            <DecisionRow
              name="All products"
              qty={totalQty}
              decision={
                DECISION_CHOICES.find(({value}) => sumQty(value) === totalQty)
                  ?.value ?? null
              }
              onChange={decision =>
                setDecisions(
                  Object.fromEntries(
                    leftovers.map(({item}) => [item.id, decision]),
                  ),
                )
              }
            />
            <Divider />
          </>
        )}
        {leftovers.map(({item, qty}) => (
          <DecisionRow
            key={item.id}
            name={item.name}
            qty={qty}
            decision={getDecision(item.id)}
            onChange={decision =>
              setDecisions({...decisions, [item.id]: decision})
            }
          />
        ))}
      </Column>
    </EditSheet>
  );
}

interface DecisionRowProps {
  name: string;
  qty: number;
  decision: LeftoverDecision | null;
  onChange(decision: LeftoverDecision): void;
}

function DecisionRow({name, qty, decision, onChange}: DecisionRowProps) {
  return (
    <ListRow
      title={name}
      detail={`${qty} left`}
      trailing={
        <SegmentedControl
          label={`${name} leftovers`}
          choices={DECISION_CHOICES}
          value={decision}
          onChange={onChange}
        />
      }
    />
  );
}
