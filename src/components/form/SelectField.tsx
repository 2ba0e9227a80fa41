import type {ChoiceProps} from '../choices';
import {Icon} from '../Icon';
import {useDialog} from '../overlays/dialogs';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {ChoiceSheet} from './ChoiceSheet';
import {Field, type FieldProps, useFieldStyles} from './Field';

export type SelectFieldProps<Value> = FieldProps &
  ChoiceProps<Value> & {placeholder?: string};

export function SelectField<Value extends string | number>({
  hint,
  error,
  placeholder = 'Choose',
  ...choiceProps
}: SelectFieldProps<Value>) {
  const fieldStyles = useFieldStyles();
  const showDialog = useDialog();
  const {label, choices, value} = choiceProps;
  const selectedLabel = choices.find(choice => choice.value === value)?.label;

  function openChoices(): void {
    showDialog(close => <ChoiceSheet {...choiceProps} onClose={close} />);
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        label={`${label}: ${selectedLabel ?? placeholder}`}
        onPress={openChoices}
        style={[fieldStyles.box, !!error && fieldStyles.invalidBox]}>
        <Text fill color={selectedLabel ? 'text' : 'textMuted'}>
          {selectedLabel ?? placeholder}
        </Text>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
    </Field>
  );
}
