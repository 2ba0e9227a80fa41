import {useEffect, useState} from 'react';
import {FormProvider, useWatch} from 'react-hook-form';
import {z} from 'zod';
import {FormPasswordField} from '../../../components/form/credentialFields';
import {FormSwitchRow} from '../../../components/form/formFields';
import {RequestSheet} from '../../../components/form/RequestSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {Notice} from '../../../components/Notice';
import {showToast} from '../../../components/overlays/toasts';
import {StoreDetailsFields} from '../../../components/store/StoreDetailsFields';
import {passwordSchema} from '../../../domain/credentials';
import {createId} from '../../../domain/ids';
import {
  DEFAULT_STORE_SETTINGS,
  storeDetailsSchema,
} from '../../../domain/storeSettings';
import {selectStore} from '../../../features/session/selectors';
import {selectIsLocked} from '../../../features/staff/selectors';
import {useAppSelector} from '../../../hooks/redux';
import {useRuntime} from '../../../hooks/useRuntime';
import {postGrantRequest} from '../../../services/authApi';
import {postAdditionalStore} from '../../../services/storesApi';

const additionalStoreSchema = z.object({
  ...storeDetailsSchema.shape,
  copiesMenu: z.boolean(),
  password: passwordSchema,
});

interface AddStoreSheetProps {
  /** After a store is added, receives a grant, so that the password is not asked for twice. */
  onClose(grant?: string): void;
}

export function AddStoreSheet({onClose}: AddStoreSheetProps) {
  const {api} = useRuntime();
  const source = useAppSelector(selectStore);
  const email = useAppSelector(state => state.session.current?.email);
  const isLocked = useAppSelector(selectIsLocked);
  // Fixed across attempts, so that a retry after a lost response adds no second store.
  const [id] = useState(createId);
  const form = useZodForm(additionalStoreSchema, {
    name: '',
    taxRatePct: String(Number(source.taxRatePct)),
    currency: source.currency,
    timeZone: source.timeZone,
    copiesMenu: true,
    password: '',
  });
  const {control, resetField} = form;
  const draft = useWatch({control});
  // The other fields survive a lock, but the next manager must not find the password.
  useEffect(() => resetField('password'), [resetField, isLocked]);

  async function addStore({
    password,
    copiesMenu,
    ...details
  }: z.output<typeof additionalStoreSchema>): Promise<void> {
    const {grant} = await postGrantRequest(api, {password});
    const store = {
      ...DEFAULT_STORE_SETTINGS,
      ...details,
      id,
      openingHours: source.openingHours,
    };
    await postAdditionalStore(api, {grant, store, copiesMenu});
    showToast({
      tone: 'success',
      title: `${store.name} is ready`,
      message: 'Choose it when you sign its devices in.',
    });
    onClose(grant);
  }

  return (
    <RequestSheet
      title="Add a store"
      subtitle="It starts with this store’s opening hours, and your name and PIN"
      width="regular"
      form={form}
      submitLabel="Create store"
      failureTitle="The store was not created"
      onSubmit={addStore}
      onClose={onClose}>
      <FormProvider {...form}>
        <StoreDetailsFields />
      </FormProvider>
      <FormSwitchRow
        control={control}
        name="copiesMenu"
        label="Copy the menu and recipes"
        detail={`From ${source.name}, with modifiers and discounts`}
      />
      {draft.copiesMenu && draft.currency !== source.currency && (
        <Notice
          tone="warning"
          title="Prices are not converted"
          message="Check them in the new store’s Menu editor before you sell."
        />
      )}
      <FormPasswordField
        control={control}
        name="password"
        hint={`For ${email}`}
      />
    </RequestSheet>
  );
}
