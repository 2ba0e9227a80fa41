import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Field, useFieldStyles} from '../../../../components/form/Field';
import {Icon} from '../../../../components/Icon';
import {Text} from '../../../../components/Text';
import {Touchable} from '../../../../components/Touchable';
import {summarizeNames} from '../../../../domain/names';
import {selectMenuItems} from '../../../../features/menu/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import type {GroupSectionProps} from './GroupSectionProps';
import {ItemPickerSheet} from './ItemPickerSheet';

export function ServedItemsSection({control}: GroupSectionProps) {
  const fieldStyles = useFieldStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {field, fieldState} = useController({control, name: 'itemIds'});
  const selectedIds = new Set(field.value);
  const items = useAppSelector(selectMenuItems).filter(({id}) =>
    selectedIds.has(id),
  );
  const summary = summarizeNames(items) || 'No items yet';
  return (
    <Field label="Offered on" error={fieldState.error?.message}>
      <Touchable
        label={`Offered on: ${summary}`}
        onPress={() => setIsPickerOpen(true)}
        style={fieldStyles.box}>
        <Text
          fill
          numberOfLines={2}
          color={items.length > 0 ? 'text' : 'textMuted'}>
          {summary}
        </Text>
        <Icon name="chevron-down" color="textMuted" />
      </Touchable>
      {isPickerOpen && (
        <ItemPickerSheet
          itemIds={field.value}
          selectedCount={items.length}
          onChange={field.onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
