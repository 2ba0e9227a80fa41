import {useController, useFormState} from 'react-hook-form';
import {Button} from '../../../../../components/Button';
import {Field} from '../../../../../components/form/Field';
import {SelectField} from '../../../../../components/form/SelectField';
import {useDialog} from '../../../../../components/overlays/dialogs';
import {listIds} from '../../../../../domain/collections';
import {selectRecipes} from '../../../../../features/production/selectors';
import {useAppSelector, useGetState} from '../../../../../hooks/redux';
import type {RecipeForm} from '../../../recipes/recipeForm';
import {RecipeFormSheet} from '../../../recipes/RecipeSheet';
import {listRecordChoices, NONE_CHOICE} from '../../components/recordChoices';
import type {ItemSectionProps} from './ItemSectionProps';

export interface RecipeFieldProps extends ItemSectionProps {
  newRecipeForm: RecipeForm;
}

export function RecipeField({control, newRecipeForm}: RecipeFieldProps) {
  const showDialog = useDialog();
  const getState = useGetState();
  const recipes = useAppSelector(selectRecipes);
  const {field} = useController({control, name: 'baking.recipeId'});
  const {isDirty} = useFormState({control: newRecipeForm.control});

  async function addRecipe(): Promise<void> {
    await showDialog(close => (
      <RecipeFormSheet
        form={newRecipeForm}
        onClose={() => {
          close();
          newRecipeForm.reset();
        }}
      />
    ));
    const previousIds = listIds(recipes);
    const addedRecipe = selectRecipes(getState()).find(
      ({id}) => !previousIds.includes(id),
    );
    if (addedRecipe) {
      field.onChange(addedRecipe.id);
    }
  }

  return recipes.length > 0 ? (
    <SelectField
      label="Dough recipe"
      hint="Add more in Admin, under Recipes."
      choices={[NONE_CHOICE, ...listRecordChoices(recipes)]}
      value={field.value}
      onChange={field.onChange}
    />
  ) : (
    <Field
      label="Dough recipe"
      hint="With one, Dough prep works out how much to mix.">
      <Button
        variant="tinted"
        icon="add"
        label={isDirty ? 'Finish the recipe' : 'Add recipe'}
        onPress={addRecipe}
      />
    </Field>
  );
}
