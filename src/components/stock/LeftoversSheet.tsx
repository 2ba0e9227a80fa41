import {memo, type ReactNode, useCallback, useState} from 'react';
import {FlatList, StyleSheet} from 'react-native';
import {sumBy} from '../../domain/collections';
import type {
  Leftover,
  LeftoverDecision,
} from '../../domain/production/leftovers';
import {formatQty, joinDetails} from '../../domain/text';
import {selectLeftovers} from '../../features/stock/leftoverSelectors';
import {resolveLeftovers} from '../../features/stock/thunks';
import {useAppDispatch, useAppSelector} from '../../hooks/redux';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsMedium} from '../../hooks/useIsWide';
import {spacing} from '../../theme/tokens';
import {Button} from '../Button';
import {listChoices} from '../choices';
import {Illustration} from '../illustrations/Illustration';
import {ItemPicture} from '../illustrations/ItemPicture';
import {Column, Divider, Row} from '../layout';
import {ListRow} from '../ListRow';
import {EditSheet} from '../overlays/EditSheet';
import {SegmentedControl} from '../SegmentedControl';
import {Text} from '../Text';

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
  const setDecision = useCallback(
    (itemId: string, decision: LeftoverDecision) =>
      setDecisions(current => ({...current, [itemId]: decision})),
    [],
  );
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
      holdsList
      title={title}
      subtitle={joinDetails(
        `${formatQty(carriedQty)} to carry over`,
        `${formatQty(wastedQty)} to waste`,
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
      <Column fill>
        {leftovers.length > 1 && (
          <>
            <DecisionRow
              name="All products"
              picture={<Illustration name="dozen" size={40} />}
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
        <FlatList
          data={leftovers}
          keyExtractor={({item}) => item.id}
          initialNumToRender={12}
          windowSize={5}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={<ListRow title="Nothing is left to decide" />}
          renderItem={({item: leftover}) => (
            <LeftoverRow
              leftover={leftover}
              decision={getDecision(leftover.item.id)}
              onChange={setDecision}
            />
          )}
        />
      </Column>
    </EditSheet>
  );
}

interface LeftoverRowProps {
  leftover: Leftover;
  decision: LeftoverDecision;
  onChange(itemId: string, decision: LeftoverDecision): void;
}

const LeftoverRow = memo(
  ({leftover: {item, qty}, decision, onChange}: LeftoverRowProps) => (
    <DecisionRow
      name={item.name}
      picture={<ItemPicture itemId={item.id} size={40} />}
      qty={qty}
      decision={decision}
      onChange={nextDecision => onChange(item.id, nextDecision)}
    />
  ),
);

interface DecisionRowProps {
  name: string;
  /** Omitted on a phone, where the name needs the width. */
  picture: ReactNode;
  qty: number;
  decision: LeftoverDecision | null;
  onChange(decision: LeftoverDecision): void;
}

function DecisionRow({
  name,
  picture,
  qty,
  decision,
  onChange,
}: DecisionRowProps) {
  const isMedium = useIsMedium();
  return (
    <Row wrap gap="sm" justify="flex-end" style={styles.row}>
      {isMedium && picture}
      <Column gap="xxs" style={styles.name}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="caption" color="textMuted">
          {formatQty(qty)} left
        </Text>
      </Column>
      <SegmentedControl
        fitsContent
        label={`${name} leftovers`}
        choices={DECISION_CHOICES}
        value={decision}
        onChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: spacing.sm},
  // A long name takes the whole line, and the control wraps below it.
  name: {flexGrow: 1, flexShrink: 1},
});
