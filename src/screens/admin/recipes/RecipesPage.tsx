import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {Illustration} from '../../../components/illustrations/Illustration';
import {ItemPicture} from '../../../components/illustrations/ItemPicture';
import {ListGroup, ListRow} from '../../../components/ListRow';
import {useDialog} from '../../../components/overlays/dialogs';
import {Screen} from '../../../components/Screen';
import {
  calculateHydrationPct,
  formatRetardHours,
} from '../../../domain/production/recipe';
import {formatCount, joinDetails} from '../../../domain/text';
import type {Recipe} from '../../../domain/types';
import {selectRecipeUsage} from '../../../features/dough/selectors';
import {selectRecipes} from '../../../features/production/selectors';
import {useAppSelector} from '../../../hooks/redux';
import type {AdminPageProps} from '../AdminPageProps';
import {RecipeSheet} from './RecipeSheet';

export function RecipesPage({onBack}: AdminPageProps) {
  const showDialog = useDialog();
  const recipes = useAppSelector(selectRecipes);

  function openEditor(recipe?: Recipe): void {
    showDialog(close => <RecipeSheet recipe={recipe} onClose={close} />);
  }

  const addButton = (
    <Button size="large" icon="add" label="Add recipe" onPress={openEditor} />
  );

  if (recipes.length === 0) {
    return (
      <Screen title="Recipes" onBack={onBack}>
        <EmptyState
          picture={<Illustration name="bagel-plain" size={128} />}
          title="No recipes yet"
          message="Enter a recipe once, and bakers get its weights for a batch of any size. The starter menu comes with its own recipes.">
          {addButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      scroll
      title="Recipes"
      subtitle={formatCount(recipes.length, 'recipe')}
      onBack={onBack}
      mainAction={addButton}>
      <ListGroup>
        {recipes.map(recipe => (
          <ListRow
            key={recipe.id}
            leading={<RecipePicture recipeId={recipe.id} />}
            title={recipe.name}
            detail={joinDetails(
              `${calculateHydrationPct(recipe.ingredients)}% hydration`,
              `${recipe.pieceWeightG} g`,
              formatRetardHours(recipe),
            )}
            onPress={() => openEditor(recipe)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}

function RecipePicture({recipeId}: {recipeId: string}) {
  const item = useAppSelector(state =>
    selectRecipeUsage(state, recipeId).items.at(0),
  );
  return item ? (
    <ItemPicture itemId={item.id} size={40} />
  ) : (
    <IconTile icon="layers" size={40} />
  );
}
