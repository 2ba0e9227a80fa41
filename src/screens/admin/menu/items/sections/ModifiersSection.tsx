import {memo} from 'react';
import {FormChipsField} from '../../../../../components/form/FormChipsField';
import {Text} from '../../../../../components/Text';
import {selectModifierGroups} from '../../../../../features/menu/selectors';
import {useAppSelector} from '../../../../../hooks/redux';
import {FormSection} from '../../components/FormSection';
import {listRecordChoices} from '../../components/recordChoices';
import type {ItemSectionProps} from './ItemSectionProps';

export const ModifiersSection = memo(({control}: ItemSectionProps) => {
  const groups = useAppSelector(selectModifierGroups);
  return (
    <FormSection title="Modifiers">
      {groups.length > 0 ? (
        <FormChipsField
          control={control}
          name="groupIds"
          hint="The register asks for these when the item is tapped."
          choices={listRecordChoices(groups)}
        />
      ) : (
        <Text color="textMuted">
          To offer choices such as size or spread, save this item and add a
          group in the Modifiers tab.
        </Text>
      )}
    </FormSection>
  );
});
