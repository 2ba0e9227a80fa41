import {z} from 'zod';
import {FormTextField} from '../../../components/form/formFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {buildPhoneMask} from '../../../components/form/masks';
import {useZodForm} from '../../../components/form/useZodForm';
import {buildOptionalTextSchema} from '../../../domain/validation';
import {selectCart} from '../../../features/cart/selectors';
import {customerChanged} from '../../../features/cart/slice';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';

const MIN_PHONE_DIGIT_COUNT = 7;

function buildCustomerSchema(isNameRequired: boolean) {
  return z.object({
    customerName: buildOptionalTextSchema(60).refine(
      name => name !== null || !isNameRequired,
      'Enter a name for the pickup.',
    ),
    customerPhone: buildOptionalTextSchema(24).refine(
      phone =>
        phone === null ||
        phone.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT,
      'Enter the whole number, or leave it empty.',
    ),
  });
}

export function CustomerSheet({onClose}: {onClose(): void}) {
  const dispatch = useAppDispatch();
  const {type, customerName, customerPhone} = useAppSelector(selectCart);
  const form = useZodForm(buildCustomerSchema(type === 'phone_pickup'), {
    customerName: customerName ?? '',
    customerPhone: customerPhone ?? '',
  });
  return (
    <FormSheet
      title="Customer"
      subtitle="The name shows on the order’s card."
      width="narrow"
      form={form}
      onSubmit={customer => {
        dispatch(customerChanged(customer));
      }}
      onClose={onClose}>
      <FormTextField
        control={form.control}
        name="customerName"
        label="Name"
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('customerPhone')}
      />
      <FormTextField
        control={form.control}
        name="customerPhone"
        label="Phone (optional)"
        inputMode="tel"
        autoComplete="off"
        mask={buildPhoneMask}
      />
    </FormSheet>
  );
}
