import {type FieldValues, useController} from 'react-hook-form';
import {Chip} from '../../../../components/Chips';
import type {Choice} from '../../../../components/choices';
import {Field, type FieldProps} from '../../../../components/form/Field';
import type {FieldBinding} from '../../../../components/form/formFields';
import {Row} from '../../../../components/layout';
import {setIncluded} from '../../../../domain/edits';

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
