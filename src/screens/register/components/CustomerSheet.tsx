import {z} from 'zod';
import {listChoices} from '../../../components/choices';
import {FormChipsField} from '../../../components/form/FormChipsField';
import {FormTextField} from '../../../components/form/formFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {buildPhoneMask} from '../../../components/form/masks';
import {useZodForm} from '../../../components/form/useZodForm';
import {ALLERGEN_LABELS, ALLERGENS} from '../../../domain/menu/allergens';
import {isPickupOrder} from '../../../domain/orders/cart';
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
    allergies: z.array(z.enum(ALLERGENS)),
  });
}

interface CustomerSheetProps {
  /** False when the sheet is opened for the allergies, which the keyboard would cover. */
  focusesName: boolean;
  onClose(): void;
}

export function CustomerSheet({focusesName, onClose}: CustomerSheetProps) {
  const dispatch = useAppDispatch();
  const cart = useAppSelector(selectCart);
  const {customerName, customerPhone, allergies} = cart;
  const form = useZodForm(buildCustomerSchema(isPickupOrder(cart)), {
    customerName: customerName ?? '',
    customerPhone: customerPhone ?? '',
    allergies,
  });

  return (
    <FormSheet
      title="Customer"
      subtitle="The kitchen sees the name and allergies"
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
        autoFocus={focusesName}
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
      <FormChipsField
        control={form.control}
        name="allergies"
        label="Allergies"
        choices={listChoices(ALLERGEN_LABELS)}
      />
    </FormSheet>
  );
}
