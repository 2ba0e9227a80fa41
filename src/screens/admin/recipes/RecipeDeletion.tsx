import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {useConfirm} from '../../../components/overlays/useConfirm';
import {summarizeNames} from '../../../domain/names';
import {formatDoughName} from '../../../domain/production/dough';
import type {Recipe} from '../../../domain/types';
import {selectRecipeUsage} from '../../../features/dough/selectors';
import {deleteRecipe} from '../../../features/dough/thunks';
import {useAppDispatch, useAppSelector} from '../../../hooks/redux';
import {useRunAction} from '../../../hooks/useAsyncAction';

interface RecipeDeletionProps {
  recipe: Recipe;
  onDeleted(): void;
}

/** The delete button or, for a recipe in use, the names of what uses it. */
export function RecipeDeletion({recipe, onDeleted}: RecipeDeletionProps) {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const runAction = useRunAction('Not deleted');
  const {items, batches} = useAppSelector(state =>
    selectRecipeUsage(state, recipe.id),
  );
  const usageLines = [
    items.length > 0 && `Menu items: ${summarizeNames(items)}`,
    batches.length > 0 &&
      `Dough in progress: ${batches.map(formatDoughName).join(', ')}`,
  ].filter(Boolean);

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${recipe.name}?`,
      message:
        'Bakers can no longer mix it. Finished batches keep their weights.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(deleteRecipe(recipe.id));
      onDeleted();
    }
  }

  return usageLines.length > 0 ? (
    <Notice
      tone="neutral"
      icon="lock-closed-outline"
      title="In use, so it can’t be deleted"
      message={usageLines.join('\n')}
    />
  ) : (
    <Button
      variant="danger"
      icon="trash-outline"
      label="Delete recipe"
      onPress={() => runAction(requestDeletion)}
    />
  );
}
