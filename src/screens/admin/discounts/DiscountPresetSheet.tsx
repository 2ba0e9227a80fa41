import {useController} from 'react-hook-form';
import {listChoices} from '../../../components/choices';
import {FormTextField} from '../../../components/form/formFields';
import {useZodForm} from '../../../components/form/useZodForm';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {CURRENCIES} from '../../../domain/currencies';
import {createId} from '../../../domain/ids';
import {
  buildPresetSchema,
  getPresetFormValues,
  mergePresetEdit,
} from '../../../domain/menu/presetForm';
import {DISCOUNT_KIND_LABELS} from '../../../domain/orders/discounts';
import type {DiscountPreset} from '../../../domain/types';
import {selectDiscountPresets} from '../../../features/menu/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useCurrency} from '../../../hooks/useCurrency';
import {RecordSheet} from '../menu/components/RecordSheet';
import {NameField} from '../NameField';

interface DiscountPresetSheetProps {
  /** Undefined to add a new preset. */
  preset?: DiscountPreset;
  onClose(): void;
}

export function DiscountPresetSheet({
  preset,
  onClose,
}: DiscountPresetSheetProps) {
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

  return (
    <RecordSheet
      type="discountPreset"
      record={preset}
      noun="discount"
      width="narrow"
      form={form}
      createRecord={edit => ({
        id: createId(),
        sortOrder: 0,
        deletedAt: null,
        ...edit,
      })}
      mergeEdit={mergePresetEdit}
      deleteMessage="The register stops offering it. Past orders keep it."
      onClose={onClose}>
      <NameField control={form.control} isNew={!preset} />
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
    </RecordSheet>
  );
}
