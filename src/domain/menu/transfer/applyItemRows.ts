import {isEqual, sortBy} from '../../collections';
import {createRecipe} from '../../production/recipe';
import type {Category, MenuItem, Recipe} from '../../types';
import {suggestIllustration} from '../illustrations';
import {createCategory, createMenuItem} from '../records';
import {RowError} from './cells';
import type {MenuDraft} from './MenuDraft';
import {formatRecipe} from './MenuFormatter';
import type {MenuRow} from './types';

export const DEFAULT_CATEGORY_NAME = 'Uncategorized';

/** Without `categoryName`, prefers the default category and otherwise searches all of them. */
export function listMatchingItems(
  draft: MenuDraft,
  name: string,
  categoryName: string,
): MenuItem[] {
  const categories = draft.categories.listByName(
    categoryName || DEFAULT_CATEGORY_NAME,
  );
  const items = draft.items.listByName(name);
  const categoryItems = items.filter(item =>
    categories.some(({id}) => id === item.categoryId),
  );
  return categoryName || categoryItems.length > 0 ? categoryItems : items;
}

function ensureCategory(draft: MenuDraft, name: string): Category {
  return (
    draft.categories.listByName(name)[0] ??
    draft.categories.putRecord(
      createCategory({name, sortOrder: draft.allocateSortOrder()}),
    )
  );
}

function ensureRecipe(
  draft: MenuDraft,
  {name, fields}: MenuRow<'recipe'>,
): Recipe {
  const [recipe] = draft.recipes.listByName(name);
  if (recipe && !isEqual(formatRecipe(recipe), formatRecipe(fields))) {
    throw new RowError(
      'You have a different recipe with this name, and it stays as it is.',
    );
  }
  return recipe ?? draft.recipes.putRecord(createRecipe(fields));
}

function buildNewItem(
  draft: MenuDraft,
  {name, categoryName, fields}: MenuRow<'item'>,
): MenuItem {
  return createMenuItem({
    name,
    priceCents: fields.priceCents,
    categoryId: ensureCategory(draft, categoryName || DEFAULT_CATEGORY_NAME).id,
    sortOrder: draft.allocateSortOrder(),
    illustration: suggestIllustration(name, categoryName),
  });
}

type RowsByItemId = Map<string, MenuRow<'item'>>;

/** Returns undefined if `row` is a new item. `appliedRows` holds the items that earlier rows matched. */
function findTargetItem(
  draft: MenuDraft,
  row: MenuRow<'item'>,
  appliedRows: RowsByItemId,
): MenuItem | undefined {
  const matches = listMatchingItems(draft, row.name, row.categoryName);
  if (!row.categoryName && matches.length > 1) {
    throw new RowError(
      'Several items have this name. Give the row a category.',
    );
  }
  const target = matches.find(({id}) => !appliedRows.has(id));
  if (!target && matches.length > 0) {
    throw new RowError(
      `It repeats row ${appliedRows.get(matches[0].id)?.rowNumber}.`,
    );
  }
  return target;
}

function applyItem(
  draft: MenuDraft,
  row: MenuRow<'item'>,
  appliedRows: RowsByItemId,
): MenuItem {
  const item =
    findTargetItem(draft, row, appliedRows) ?? buildNewItem(draft, row);
  const [recipe] = draft.recipes.listByName(row.recipeName ?? '');
  appliedRows.set(item.id, row);
  return draft.items.putRecord({
    ...item,
    ...row.fields,
    recipeId: recipe?.id ?? item.recipeId,
  });
}

/** Items need their recipes. A row without a category comes last, so a repeated import matches it alike. */
function getApplyRank(row: MenuRow): number {
  if (row.type === 'recipe') {
    return 0;
  }
  return row.type === 'item' && !row.categoryName ? 2 : 1;
}

/** Applies the recipe, category and item rows. */
export function applyItemRows(draft: MenuDraft, rows: MenuRow[]): void {
  const appliedRows: RowsByItemId = new Map();
  for (const row of sortBy(rows, getApplyRank)) {
    if (row.type === 'recipe') {
      draft.applyRow(row, () => ensureRecipe(draft, row));
    } else if (row.type === 'category') {
      draft.applyRow(row, () => ensureCategory(draft, row.name));
    } else if (row.type === 'item') {
      draft.applyRow(row, () => applyItem(draft, row, appliedRows));
    }
  }
}
