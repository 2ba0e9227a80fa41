import {useEffect, useState} from 'react';
import {FormColumns} from '../../../../components/form/FormColumns';
import {useZodForm} from '../../../../components/form/useZodForm';
import {
  buildGroupSchema,
  getGroupFormValues,
  type GroupEdit,
  type GroupFormValues,
  mergeGroupEdit,
} from '../../../../domain/menu/groupForm';
import {
  createModifierGroup,
  createModifierOption,
} from '../../../../domain/menu/records';
import type {ModifierGroup} from '../../../../domain/types';
import {selectModifierGroups} from '../../../../features/menu/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {useCurrency} from '../../../../hooks/useCurrency';
import {NameField} from '../../NameField';
import {RecordSheet} from '../components/RecordSheet';
import {OptionsSection} from './OptionsSection';
import {RuleSection} from './RuleSection';
import {ServedItemsSection} from './ServedItemsSection';

interface GroupSheetProps {
  /** Undefined to add a new group. */
  group?: ModifierGroup;
  onClose(): void;
}

export function GroupSheet({group, onClose}: GroupSheetProps) {
  const currency = useCurrency();
  const groups = useAppSelector(selectModifierGroups);
  const [original] = useState(
    () =>
      group ??
      createModifierGroup({
        name: '',
        options: [createModifierOption({name: ''})],
      }),
  );
  const form = useZodForm<GroupFormValues, GroupEdit>(
    buildGroupSchema(original, groups, currency),
    getGroupFormValues(original, currency),
  );
  const {watch, trigger} = form;
  const {isSubmitted} = form.formState;

  // The rule spans many fields, so a change to any of them can resolve its error.
  useEffect(() => {
    if (isSubmitted) {
      return watch(() => trigger(['minSelect', 'maxSelect'])).unsubscribe;
    }
  }, [isSubmitted, watch, trigger]);

  return (
    <RecordSheet
      type="modifierGroup"
      record={group}
      noun="modifier group"
      width="wide"
      form={form}
      createRecord={edit => ({...original, ...edit})}
      mergeEdit={mergeGroupEdit}
      deleteMessage="The register stops offering its options on every item. Past orders keep them."
      onClose={onClose}>
      <FormColumns>
        <>
          <NameField control={form.control} isNew={!group} />
          <ServedItemsSection control={form.control} />
          <RuleSection control={form.control} />
        </>
        <OptionsSection control={form.control} />
      </FormColumns>
    </RecordSheet>
  );
}
