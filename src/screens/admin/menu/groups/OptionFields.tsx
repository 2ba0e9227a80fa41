import {type PropsWithChildren, type ReactNode, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {Platform, StyleSheet} from 'react-native';
import {IconButton} from '../../../../components/Button';
import {Card} from '../../../../components/Card';
import {listChoices} from '../../../../components/choices';
import {FormChipsField} from '../../../../components/form/FormChipsField';
import {
  FormSelectField,
  FormSwitchRow,
  FormTextField,
} from '../../../../components/form/formFields';
import {listItemChoices} from '../../../../components/form/itemChoices';
import {Column, Row} from '../../../../components/layout';
import {Text} from '../../../../components/Text';
import {CURRENCIES} from '../../../../domain/currencies';
import {ALLERGEN_LABELS} from '../../../../domain/menu/allergens';
import {formatMoneyInput} from '../../../../domain/money';
import {joinDetails} from '../../../../domain/text';
import {selectMenuItems} from '../../../../features/menu/selectors';
import {selectRecord} from '../../../../features/records/selectors';
import {useAppSelector} from '../../../../hooks/redux';
import {useCurrency} from '../../../../hooks/useCurrency';
import {NONE_CHOICE} from '../components/recordChoices';
import type {GroupSectionProps} from './GroupSectionProps';

// The iOS number pads have no minus key.
const SIGNED_KEYBOARD_TYPE =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface OptionProps extends GroupSectionProps {
  index: number;
}

/** An option's name and price. Its other fields, and `children`, show once it is expanded. A blank option shows `removeButton` instead. */
export function OptionFields({
  control,
  index,
  removeButton,
  children,
}: PropsWithChildren<OptionProps & {removeButton: ReactNode}>) {
  const currency = useCurrency();
  const [isExpanded, setIsExpanded] = useState(false);
  const isBlank = useWatch({control, name: `options.${index}.name`}) === '';
  const label = `Option ${index + 1}`;
  return (
    <Column gap="xs">
      <Row gap="xs" align="flex-start">
        <Column fill>
          <FormTextField
            hideLabel
            control={control}
            name={`options.${index}.name`}
            label={`${label} name`}
            placeholder="Option name"
            autoComplete="off"
          />
        </Column>
        <Column style={styles.price}>
          <FormTextField
            hideLabel
            control={control}
            name={`options.${index}.priceDeltaCents`}
            label={`${label} price change`}
            prefix={CURRENCIES[currency].symbol}
            placeholder={formatMoneyInput(0, currency)}
            keyboardType={SIGNED_KEYBOARD_TYPE}
          />
        </Column>
        {isBlank && removeButton && !isExpanded ? (
          removeButton
        ) : (
          <IconButton
            variant={isExpanded ? 'tinted' : 'plain'}
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            label={`${label} details`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Row>
      {isExpanded ? (
        <Card padding="md" gap="lg">
          <OptionDetailFields control={control} index={index} />
          {children}
        </Card>
      ) : (
        <OptionSummary control={control} index={index} />
      )}
    </Column>
  );
}

function OptionSummary({control, index}: OptionProps) {
  const [isDefault, isPreparation, stockItemId, allergens = []] = useWatch({
    control,
    name: [
      `options.${index}.isDefault`,
      `options.${index}.isPreparation`,
      `options.${index}.stockItemId`,
      `options.${index}.allergens`,
    ],
  });
  const stockItem = useAppSelector(state =>
    selectRecord(state, 'menuItem', stockItemId),
  );
  const summary = joinDetails(
    isDefault && 'Preselected',
    isPreparation && 'Prepared',
    stockItem && `Uses one ${stockItem.name}`,
    allergens.map(allergen => ALLERGEN_LABELS[allergen]).join(', '),
  );
  return summary ? (
    <Text variant="caption" color="textMuted">
      {summary}
    </Text>
  ) : null;
}

function OptionDetailFields({control, index}: OptionProps) {
  const bakedItems = useAppSelector(selectMenuItems).filter(
    item => item.bakedProduct,
  );
  return (
    <>
      <Column>
        <FormSwitchRow
          control={control}
          name={`options.${index}.isDefault`}
          label="Preselected"
          detail="Already chosen when the item is tapped."
        />
        <FormSwitchRow
          control={control}
          name={`options.${index}.isPreparation`}
          label="Counts as preparation"
          detail="Like toasting: the kitchen makes it, and it may be taxed."
        />
      </Column>
      <FormSelectField
        control={control}
        name={`options.${index}.stockItemId`}
        label="Uses stock of"
        hint="Each choice takes one piece of this baked item."
        choices={[NONE_CHOICE, ...listItemChoices(bakedItems)]}
      />
      <FormChipsField
        control={control}
        name={`options.${index}.allergens`}
        label="Allergens"
        choices={listChoices(ALLERGEN_LABELS)}
      />
    </>
  );
}

const styles = StyleSheet.create({price: {width: 104}});
