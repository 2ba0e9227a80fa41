import {FormColumns} from '../../../components/form/FormColumns';
import {FormTextField} from '../../../components/form/formFields';
import {FormSheet} from '../../../components/form/FormSheet';
import {useZodForm} from '../../../components/form/useZodForm';
import {Grid} from '../../../components/layout';
import {
  buildRecipeSchema,
  type RecipeInput,
} from '../../../domain/production/recipeSchema';
import type {Recipe} from '../../../domain/types';
import {addRecipe, editRecipe} from '../../../features/dough/thunks';
import {selectRecipes} from '../../../features/production/selectors';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {FormSection} from '../menu/components/FormSection';
import {NameField} from '../NameField';
import {IngredientFields} from './IngredientFields';
import {RecipeDeletion} from './RecipeDeletion';
import {RecipeSummary} from './RecipeSummary';

const NEW_RECIPE_INPUT: RecipeInput = {
  name: '',
  ingredients: ['Water', 'Salt', 'Yeast'].map(name => ({name, bakersPct: ''})),
  pieceWeightG: '110',
  minRetardH: '12',
  maxRetardH: '36',
};

function convertToInput(recipe: Recipe): RecipeInput {
  return {
    name: recipe.name,
    ingredients: recipe.ingredients,
    pieceWeightG: String(recipe.pieceWeightG),
    minRetardH: String(recipe.minRetardH),
    maxRetardH: String(recipe.maxRetardH),
  };
}

interface RecipeSheetProps {
  /** Undefined to add a new recipe. */
  recipe?: Recipe;
  onClose(): void;
}

export function RecipeSheet({recipe, onClose}: RecipeSheetProps) {
  const dispatch = useAppDispatch();
  const otherRecipes = useAppSelector(selectRecipes).filter(
    ({id}) => id !== recipe?.id,
  );
  const form = useZodForm(
    buildRecipeSchema(otherRecipes),
    recipe ? convertToInput(recipe) : NEW_RECIPE_INPUT,
  );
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
