import {Field, useFieldStyles} from '../../../../components/form/Field';
import {Icon} from '../../../../components/Icon';
import {useDialog} from '../../../../components/overlays/dialogs';
import {Text} from '../../../../components/Text';
import {Touchable} from '../../../../components/Touchable';
import {summarizeNames} from '../../../../domain/names';
import type {GroupSectionProps} from './GroupSectionProps';
import {ItemPickerSheet} from './ItemPickerSheet';
import {useServedItems} from './useServedItems';

export function ServedItemsSection({control}: GroupSectionProps) {
  const fieldStyles = useFieldStyles();
  const showDialog = useDialog();
  const {items, fieldState} = useServedItems(control);
  const summary = summarizeNames(items) || 'No items yet';

  function openPicker(): void {
    showDialog(close => <ItemPickerSheet control={control} onClose={close} />);
  }

  return (
    <Field label="Offered on" error={fieldState.error?.message}>
      <Touchable
        label={`Offered on: ${summary}`}
        onPress={openPicker}
        style={fieldStyles.box}>
        <Text
          fill
          numberOfLines={2}
          color={items.length > 0 ? 'text' : 'textMuted'}>
          {summary}
        </Text>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
    </Field>
  );
}
