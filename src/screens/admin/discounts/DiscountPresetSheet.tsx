import {useController} from 'react-hook-form';
import {listChoices} from '../../../components/choices';
import {FormTextField} from '../../../components/form/formFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {CURRENCIES} from '../../../domain/currencies';
import {createId} from '../../../domain/ids';
import {
  buildPresetSchema,
  getPresetFormValues,
  mergePresetEdit,
  type PresetEdit,
} from '../../../domain/menu/presetForm';
import {DISCOUNT_KIND_LABELS} from '../../../domain/orders/discounts';
import type {DiscountPreset} from '../../../domain/types';
import {selectDiscountPresets} from '../../../features/menu/selectors';
import {appendMenuRecord} from '../../../features/menu/thunks';
import {updateRecord} from '../../../features/records/thunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useCurrency} from '../../../hooks/useCurrency';
import {DeleteButton} from '../menu/components/DeleteButton';

interface DiscountPresetSheetProps {
  /** Undefined to add a new preset. */
  preset?: DiscountPreset;
  onClose(): void;
}

export function DiscountPresetSheet({
  preset,
  onClose,
}: DiscountPresetSheetProps) {
  const dispatch = useAppDispatch();
  const currency = useCurrency();
  const presets = useAppSelector(selectDiscountPresets);
  const form = useZodForm(
    buildPresetSchema(preset, presets, currency),
    getPresetFormValues(preset, currency),
  );
  const {field: kindField} = useController({
    control: form.control,
    name: 'kind',
  });
  const isPercent = kindField.value === 'percent';

  function savePreset(edit: PresetEdit): Promise<void> {
    return dispatch(
      preset
        ? updateRecord('discountPreset', preset.id, latest =>
            mergePresetEdit(latest, preset, edit),
          )
        : appendMenuRecord({
            type: 'discountPreset',
            record: {id: createId(), sortOrder: 0, deletedAt: null, ...edit},
          }),
    );
  }

  return (
    <FormSheet
      title={preset?.name ?? 'New discount'}
      width="narrow"
      form={form}
      onSubmit={savePreset}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoComplete="off"
        autoFocus={!preset}
      />
      <SegmentedControl
        label="Kind of discount"
        choices={listChoices(DISCOUNT_KIND_LABELS)}
        value={kindField.value}
        onChange={kind => {
          kindField.onChange(kind);
          form.clearErrors('value');
        }}
      />
      <FormTextField
        control={form.control}
        name="value"
        label={`${DISCOUNT_KIND_LABELS[kindField.value]} off`}
        prefix={isPercent ? undefined : CURRENCIES[currency].symbol}
        suffix={isPercent ? '%' : undefined}
        inputMode="decimal"
      />
      {preset && (
        <DeleteButton
          label="Delete discount"
          type="discountPreset"
          record={preset}
          message="The register stops offering it. Past orders keep it."
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
