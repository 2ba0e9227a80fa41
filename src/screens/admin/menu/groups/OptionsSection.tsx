import {useFieldArray} from 'react-hook-form';
import {Button, IconButton} from '../../../../components/Button';
import {Column, Row, Spacer} from '../../../../components/layout';
import {Text} from '../../../../components/Text';
import {
  getOptionFormValues,
  MAX_OPTION_COUNT,
} from '../../../../domain/menu/groupForm';
import {createModifierOption} from '../../../../domain/menu/records';
import {useCurrency} from '../../../../hooks/useCurrency';
import {FormSection} from '../components/FormSection';
import {MoveButtons} from '../components/MoveButtons';
import type {GroupSectionProps} from './GroupSectionProps';
import {OptionFields} from './OptionFields';

export function OptionsSection({control}: GroupSectionProps) {
  const currency = useCurrency();
  const {fields, append, move, remove} = useFieldArray({
    control,
    name: 'options',
  });

  function addOption(): void {
    append(getOptionFormValues(createModifierOption({name: ''}), currency), {
      focusName: `options.${fields.length}.name`,
    });
  }

  const renderRemoveButton = (index: number) => (
    <IconButton
      variant="danger"
      icon="trash-outline"
      label={`Remove option ${index + 1}`}
      onPress={() => remove(index)}
    />
  );

  return (
    <FormSection startsColumn title="Options">
      <Column gap="lg">
        {fields.map((field, index) => (
          <OptionFields
            key={field.id}
            control={control}
            index={index}
            removeButton={fields.length > 1 && renderRemoveButton(index)}>
            {fields.length > 1 && (
              <Row gap="sm">
                <MoveButtons
                  name={`option ${index + 1}`}
                  index={index}
                  entryCount={fields.length}
                  onMove={toIndex => move(index, toIndex)}
                />
                <Spacer />
                {renderRemoveButton(index)}
              </Row>
            )}
          </OptionFields>
        ))}
        <Text variant="caption" color="textMuted">
          The amount is added to the item’s price. Start with a minus to take it
          off.
        </Text>
      </Column>
      {fields.length < MAX_OPTION_COUNT && (
        <Button
          variant="tinted"
          icon="add"
          label="Add option"
          onPress={addOption}
        />
      )}
    </FormSection>
  );
}
