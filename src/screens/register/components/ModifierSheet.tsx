import {useState} from 'react';
import {shallowEqual} from 'react-redux';
import {Button} from '../../../components/Button';
import {TextField} from '../../../components/form/TextField';
import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {EditSheet} from '../../../components/overlays/EditSheet';
import {Stepper} from '../../../components/Stepper';
import {Text} from '../../../components/Text';
import {formatAllergens} from '../../../domain/menu/allergens';
import {
  describeGroupRule,
  isGroupSatisfied,
  normalizeSelection,
} from '../../../domain/menu/modifiers';
import {formatMoney} from '../../../domain/money';
import {MAX_LINE_QTY, MAX_NOTE_LENGTH} from '../../../domain/orders/cart';
import {calculateLineTotalCents} from '../../../domain/orders/totals';
import {cleanText} from '../../../domain/text';
import type {ModifierGroup, OrderLine} from '../../../domain/types';
import {
  selectAllergyWarning,
  selectLineAllergens,
} from '../../../features/cart/warnings';
import {selectItemModifierGroups} from '../../../features/menu/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useCurrency} from '../../../hooks/useCurrency';
import {FillGroupButton} from './FillGroupButton';
import {ModifierGroupPicker} from './ModifierGroupPicker';

/** A longer list would be truncated in the header, so it goes in the footer. */
const MAX_HEADER_ALLERGEN_COUNT = 4;

interface ModifierSheetProps {
  initialLine: OrderLine;
  submitLabel: 'Add' | 'Update';
  /** Receives the finished line, or nothing if the sheet is cancelled. */
  onClose(line?: OrderLine): void;
}

function findProblem(line: OrderLine, groups: ModifierGroup[]): string | null {
  const unsatisfiedGroup = groups.find(
    group => !isGroupSatisfied(line.modifiers, group),
  );
  if (unsatisfiedGroup) {
    return `${unsatisfiedGroup.name}: ${describeGroupRule(unsatisfiedGroup).toLowerCase()}`;
  }
  return calculateLineTotalCents(line) < 0
    ? 'These choices take the price below zero.'
    : null;
}

export function ModifierSheet({
  initialLine,
  submitLabel,
  onClose,
}: ModifierSheetProps) {
  const currency = useCurrency();
  const groups = useAppSelector(
    state => selectItemModifierGroups(state, initialLine.itemId),
    shallowEqual,
  );
  const [selection, setSelection] = useState(initialLine.modifiers);
  const [qty, setQty] = useState(initialLine.qty);
  const [note, setNote] = useState(initialLine.note ?? '');

  const line = {
    ...initialLine,
    qty,
    modifiers: normalizeSelection(selection, groups),
    note: cleanText(note) || null,
  };
  const repeatingGroups = groups.filter(group => group.allowRepeats);
  // For a mixed dozen, the count and the fill button already say what is missing.
  const isIncompleteMix =
    groups.length === 1 &&
    groups[0].allowRepeats &&
    !isGroupSatisfied(selection, groups[0]);
  const problem = findProblem(line, groups);
  const allergens = useAppSelector(
    state => selectLineAllergens(state, line),
    shallowEqual,
  );
  const allergyWarning = useAppSelector(state =>
    selectAllergyWarning(state, line),
  );
  const allergenText = `Contains ${formatAllergens(allergens)}`;
  const isAllergenListLong = allergens.length > MAX_HEADER_ALLERGEN_COUNT;

  return (
    <EditSheet
      title={line.nameSnapshot}
      subtitle={
        allergens.length > 0 && !isAllergenListLong
          ? allergenText
          : formatMoney(line.unitPriceCents, currency)
      }
      leading={<ItemPicture itemId={line.itemId} size={56} />}
      width={groups.length > 0 ? 'wide' : 'regular'}
      isDirty={line.note !== initialLine.note}
      onClose={onClose}
      footer={
        <>
          {isAllergenListLong && (
            <Text variant="caption" color="textMuted">
              {allergenText}
            </Text>
          )}
          {allergyWarning ? (
            <Notice tone="danger" title={allergyWarning} />
          ) : null}
          {problem && !isIncompleteMix ? (
            <Text variant="caption" color="warningText" align="right">
              {problem}
            </Text>
          ) : null}
          {repeatingGroups.length > 0 && (
            <FillGroupButton
              groups={repeatingGroups}
              selection={selection}
              onChange={setSelection}
            />
          )}
          <Row>
            <Stepper
              label="quantity"
              value={qty}
              min={1}
              max={MAX_LINE_QTY}
              onChange={setQty}
            />
            <Button
              fill
              size="large"
              label={`${submitLabel} · ${formatMoney(calculateLineTotalCents(line), currency)}`}
              disabled={problem !== null}
              onPress={() => onClose(line)}
            />
          </Row>
        </>
      }>
      {groups.map(group => (
        <ModifierGroupPicker
          key={group.id}
          group={group}
          selection={selection}
          onChange={setSelection}
        />
      ))}
      <TextField
        hideLabel
        label="Note for the kitchen"
        placeholder="Add a note for the kitchen"
        icon="create-outline"
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </EditSheet>
  );
}
