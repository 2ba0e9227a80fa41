import {Chip} from './Chips';
import type {ChoiceProps} from './choices';
import {Row} from './layout';

/** A single choice in chips that wrap. */
export function ChipGroup<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>) {
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={label}>
      {choices.map(choice => (
        <Chip
          key={choice.value}
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </Row>
  );
}
