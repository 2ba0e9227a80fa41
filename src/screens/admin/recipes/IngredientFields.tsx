import {useController, useFieldArray, useFormState} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Button, IconButton} from '../../../components/Button';
import {Field} from '../../../components/form/Field';
import {SwitchRow} from '../../../components/form/SwitchRow';
import {TextField} from '../../../components/form/TextField';
import {Column, Row} from '../../../components/layout';
import {Notice} from '../../../components/Notice';
import {Text} from '../../../components/Text';
import {
  isBaseFlour,
  isFlour,
  isWater,
  listFlours,
} from '../../../domain/production/recipe';
import {
  MAX_INGREDIENT_COUNT,
  parseBakersPct,
} from '../../../domain/production/recipeSchema';
import type {Ingredient} from '../../../domain/types';
import {type RecipeControlProps, useParsedIngredients} from './recipeForm';

const MIN_BLEND_PCT = 5;

export function IngredientFields({control}: RecipeControlProps) {
  const {fields, append, remove} = useFieldArray({
    control,
    name: 'ingredients',
  });
  return (
    <Field label="Ingredients, as % of the flour">
      <FlourNotice control={control} />
      {fields.map(({id}, index) => (
        <IngredientRow
          key={id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_INGREDIENT_COUNT ? (
        <Button
          variant="tinted"
          icon="add"
          label="Add ingredient"
          onPress={() => append({name: '', bakersPct: ''})}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          A recipe holds up to {MAX_INGREDIENT_COUNT} ingredients.
        </Text>
      )}
    </Field>
  );
}

function FlourNotice({control}: RecipeControlProps) {
  const ingredients = useParsedIngredients(control);
  const shares = listFlours(ingredients).map(
    ({name, bakersPct}) => `${name} ${bakersPct}%`,
  );
  return (
    <Notice
      tone="neutral"
      title="Flour is included as 100%"
      message={
        ingredients.some(isFlour)
          ? shares.join(' + ')
          : 'For a blend, add each flour with its share, such as Rye flour 20%.'
      }
    />
  );
}

/** Keeps the switch off the rows that need none, such as water, salt and yeast. */
function mayBeFlour(ingredient: Ingredient): boolean {
  return (
    ingredient.isFlour !== undefined ||
    (isFlour(ingredient)
      ? !isBaseFlour(ingredient)
      : Number(ingredient.bakersPct) >= MIN_BLEND_PCT && !isWater(ingredient))
  );
}

interface IngredientRowProps extends RecipeControlProps {
  index: number;
  onRemove(): void;
}

function IngredientRow({control, index, onRemove}: IngredientRowProps) {
  // An edit to one row can resolve another row's error, such as a flour total or a duplicate name.
  const {isSubmitted} = useFormState({control});
  const rules = {deps: isSubmitted ? ('ingredients' as const) : undefined};
  const name = useController({
    control,
    rules,
    name: `ingredients.${index}.name`,
  });
  const percentage = useController({
    control,
    rules,
    name: `ingredients.${index}.bakersPct`,
  });
  const flag = useController({
    control,
    rules,
    name: `ingredients.${index}.isFlour`,
  });
  const ingredient = {
    name: name.field.value,
    bakersPct: parseBakersPct(percentage.field.value) ?? '0',
    isFlour: flag.field.value,
  };
  const indexLabel = `Ingredient ${index + 1}`;
  const rowLabel = name.field.value.trim() || indexLabel;
  return (
    <Field
      error={(name.fieldState.error ?? percentage.fieldState.error)?.message}>
      <Row gap="sm">
        <Column fill>
          <TextField
            hideLabel
            label={indexLabel}
            placeholder="Ingredient"
            autoComplete="off"
            isInvalid={name.fieldState.invalid}
            ref={name.field.ref}
            value={name.field.value}
            onChangeText={name.field.onChange}
          />
        </Column>
        <Column style={styles.percentage}>
          <TextField
            hideLabel
            label={`${rowLabel} percentage`}
            suffix="%"
            keyboardType="decimal-pad"
            isInvalid={percentage.fieldState.invalid}
            ref={percentage.field.ref}
            value={percentage.field.value}
            onChangeText={percentage.field.onChange}
          />
        </Column>
        <IconButton
          icon="trash-outline"
          label={`Remove ${rowLabel}`}
          onPress={onRemove}
        />
      </Row>
      {mayBeFlour(ingredient) && (
        <SwitchRow
          label="Part of the flour"
          detail={`${rowLabel} ${isFlour(ingredient) ? 'is a share of' : 'is added to'} the 100%`}
          value={isFlour(ingredient)}
          onChange={flag.field.onChange}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({percentage: {width: 100}});
