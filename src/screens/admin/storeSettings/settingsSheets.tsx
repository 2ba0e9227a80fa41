import {FormProvider} from 'react-hook-form';
import {
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from '../../../components/form/formFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {Notice} from '../../../components/Notice';
import {OpeningHoursFields} from '../../../components/store/OpeningHoursFields';
import {StoreDetailsFields} from '../../../components/store/StoreDetailsFields';
import {listTimeChoices} from '../../../components/store/timeChoices';
import {
  openingHoursSchema,
  orderSettingsSchema,
  storeDetailsSchema,
} from '../../../domain/storeSettings';
import type {Store} from '../../../domain/types';

export interface SettingsSheetProps {
  store: Store;
  onSubmit(settings: Partial<Store>): Promise<void>;
  onClose(): void;
}

export function StoreDetailsSheet({store, ...sheetProps}: SettingsSheetProps) {
  const {name, currency, timeZone} = store;
  const form = useZodForm(storeDetailsSchema, {
    name,
    currency,
    timeZone,
    taxRatePct: String(Number(store.taxRatePct)),
  });
  return (
    <FormSheet title="Store" form={form} {...sheetProps}>
      <FormProvider {...form}>
        <StoreDetailsFields />
      </FormProvider>
      {form.watch('currency') !== currency && (
        <Notice
          tone="warning"
          title="Amounts are not converted"
          message="Prices and past orders keep their digits and show in the new currency."
        />
      )}
    </FormSheet>
  );
}

export function OpeningHoursSheet({store, ...sheetProps}: SettingsSheetProps) {
  const form = useZodForm(openingHoursSchema, {
    openingHours: store.openingHours,
  });
  return (
    <FormSheet title="Opening hours" form={form} {...sheetProps}>
      <FormProvider {...form}>
        <OpeningHoursFields />
      </FormProvider>
    </FormSheet>
  );
}

export function OrderSettingsSheet({store, ...sheetProps}: SettingsSheetProps) {
  const form = useZodForm(orderSettingsSchema, {
    lateThresholdMin: String(store.lateThresholdMin),
    dayStartHour: store.dayStartHour,
    scheduledLeadMin: String(store.scheduledLeadMin),
    autoCompleteOrders: store.autoCompleteOrders,
  });
  return (
    <FormSheet title="Orders" form={form} {...sheetProps}>
      <FormTextField
        control={form.control}
        name="lateThresholdMin"
        label="Late after"
        suffix="min"
        inputMode="numeric"
        hint="Older cards turn amber on the board."
      />
      <FormSelectField
        control={form.control}
        name="dayStartHour"
        label="New day starts at"
        hint="Order numbers restart at 1 at this time."
        choices={listTimeChoices(60).map((choice, hour) => ({
          ...choice,
          value: hour,
        }))}
      />
      <FormTextField
        control={form.control}
        name="scheduledLeadMin"
        label="Scheduled orders show"
        suffix="min ahead"
        inputMode="numeric"
        hint="A pickup or catering order reaches the board this long before it is due."
      />
      <FormSwitchRow
        control={form.control}
        name="autoCompleteOrders"
        label="Complete orders with nothing to prepare"
        detail="Once paid, an order such as a whole bagel or a juice skips the board."
      />
    </FormSheet>
  );
}
