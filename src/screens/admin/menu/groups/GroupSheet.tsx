import {useEffect, useState} from 'react';
import {FormTextField} from '../../../../components/form/formFields';
import {FormSheet} from '../../../../components/form/FormSheet';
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
import {appendMenuRecord} from '../../../../features/menu/thunks';
import {updateRecord} from '../../../../features/records/thunks';
import {useAppDispatch, useAppSelector} from '../../../../hooks/redux';
import {useCurrency} from '../../../../hooks/useCurrency';
import {DeleteButton} from '../components/DeleteButton';
import {OptionsSection} from './OptionsSection';
import {RuleSection} from './RuleSection';
import {ServedItemsSection} from './ServedItemsSection';

interface GroupSheetProps {
  /** Undefined to add a new group. */
  group?: ModifierGroup;
  onClose(): void;
}

export function GroupSheet({group, onClose}: GroupSheetProps) {
  const dispatch = useAppDispatch();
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

  function saveGroup(edit: GroupEdit): Promise<void> {
    return dispatch(
      group
        ? updateRecord('modifierGroup', group.id, latest =>
            mergeGroupEdit(latest, group, edit),
          )
        : appendMenuRecord({
            type: 'modifierGroup',
            record: {...original, ...edit},
          }),
    );
  }

  return (
    <FormSheet
      title={group?.name ?? 'New modifier group'}
      form={form}
      onSubmit={saveGroup}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoComplete="off"
      />
      <ServedItemsSection control={form.control} />
      <RuleSection control={form.control} />
      <OptionsSection control={form.control} />
      {group && (
        <DeleteButton
          label="Delete group"
          type="modifierGroup"
          record={group}
          message="The register stops offering its options on every item. Past orders keep them."
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
