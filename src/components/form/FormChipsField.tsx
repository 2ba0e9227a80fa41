import {type FieldValues, useController} from 'react-hook-form';
import {setIncluded} from '../../domain/collections';
import {Chip} from '../Chips';
import type {Choice} from '../choices';
import {Row} from '../layout';
import {Field, type FieldProps} from './Field';
import type {FieldBinding} from './formFields';

/** A multiple choice, bound to a field that holds the selected values. */
export function FormChipsField<Values extends FieldValues, Output>({
  control,
  name,
  choices,
  ...fieldProps
}: FieldBinding<Values, Output> & FieldProps & {choices: Choice<string>[]}) {
  const {field} = useController({control, name});
  const selectedValues: string[] = field.value;
  return (
    <Field {...fieldProps}>
      <Row wrap gap="sm">
        {choices.map(({value, label}) => {
          const isSelected = selectedValues.includes(value);
          return (
            <Chip
              key={value}
              role="checkbox"
              label={label}
              selected={isSelected}
              onPress={() =>
                field.onChange(
                  setIncluded(selectedValues, [value], !isSelected),
                )
              }
            />
          );
        })}
      </Row>
    </Field>
  );
}
