import {FormColumns} from '../../../components/form/FormColumns';
import {FormTextField} from '../../../components/form/formFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {Grid} from '../../../components/layout';
import type {Recipe} from '../../../domain/types';
import {addRecipe, editRecipe} from '../../../features/dough/thunks';
import {useAppDispatch} from '../../../hooks/redux';
import {FormSection} from '../menu/components/FormSection';
import {NameField} from '../NameField';
import {IngredientFields} from './IngredientFields';
import {RecipeDeletion} from './RecipeDeletion';
import {type RecipeForm, useRecipeForm} from './recipeForm';
import {RecipeSummary} from './RecipeSummary';

interface RecipeSheetProps {
  /** Undefined to add a new recipe. */
  recipe?: Recipe;
  onClose(): void;
}

export function RecipeSheet(props: RecipeSheetProps) {
  return <RecipeFormSheet {...props} form={useRecipeForm(props.recipe)} />;
}

/** For a caller whose `form` must outlive the sheet. */
export function RecipeFormSheet({
  recipe,
  form,
  onClose,
}: RecipeSheetProps & {form: RecipeForm}) {
  const dispatch = useAppDispatch();
  const {control} = form;
  const integerProps = {
    control,
    keyboardType: 'number-pad',
    selectTextOnFocus: true,
  } as const;

  return (
    <FormSheet
      title={recipe?.name ?? 'New recipe'}
      subtitle={recipe && 'Changes apply to new batches only'}
      width="wide"
      form={form}
      onSubmit={formula =>
        dispatch(recipe ? editRecipe(recipe, formula) : addRecipe(formula))
      }
      onClose={onClose}>
      <FormColumns>
        <>
          <NameField control={control} isNew={!recipe} />
          <IngredientFields control={control} />
        </>
        <>
          <FormTextField
            {...integerProps}
            name="pieceWeightG"
            label="Piece weight"
            suffix="g"
          />
          <RecipeSummary control={control} />
          <FormSection title="Time in the cooler">
            <Grid columnCount={2}>
              <FormTextField
                {...integerProps}
                name="minRetardH"
                dependentName="maxRetardH"
                label="At least"
                suffix="hours"
              />
              <FormTextField
                {...integerProps}
                name="maxRetardH"
                label="At most"
                suffix="hours"
              />
            </Grid>
          </FormSection>
          {recipe && <RecipeDeletion recipe={recipe} onDeleted={onClose} />}
        </>
      </FormColumns>
    </FormSheet>
  );
}
