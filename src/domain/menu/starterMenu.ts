import {findByName} from '../names';
import {createRecipe} from '../production/recipe';
import {tagRecords} from '../tagRecords';
import type {
  Category,
  MenuItem,
  ModifierGroup,
  Recipe,
  TypedRecord,
} from '../types';
import {
  createCategory,
  createMenuItem,
  createModifierGroup,
  createModifierOption,
} from './records';
import {getNextSortOrder} from './sortOrders';
import {STARTER_CATEGORIES} from './starter/categories';
import {STARTER_GROUPS, type StarterGroup} from './starter/groups';
import {STARTER_RECIPES} from './starter/recipes';

interface ItemEntry {
  item: MenuItem;
  groupKeys: string[];
}

interface ExistingMenu {
  categories?: Category[];
  recipes?: Recipe[];
  groups?: ModifierGroup[];
}

function buildGroups(
  entries: ItemEntry[],
  firstSortOrder: number,
): ModifierGroup[] {
  return Object.entries<StarterGroup>(STARTER_GROUPS).map(
    ([key, group], index) =>
      createModifierGroup({
        ...group,
        sortOrder: firstSortOrder + index,
        itemIds: entries
          .filter(({groupKeys}) => groupKeys.includes(key))
          .map(({item}) => item.id),
        options: group.options.map(({stockItemName, ...fields}) =>
          createModifierOption({
            ...fields,
            stockItemId:
              entries.find(({item}) => item.name === stockItemName)?.item.id ??
              null,
          }),
        ),
      }),
  );
}

/** Keeps the rule and prices of the store's `group`, and links it to the starter items. */
function extendGroup(
  group: ModifierGroup,
  starterGroup: ModifierGroup,
): ModifierGroup {
  return {
    ...group,
    itemIds: [...group.itemIds, ...starterGroup.itemIds],
    options: group.options.map(option => ({
      ...option,
      stockItemId:
        findByName(starterGroup.options, option.name)?.stockItemId ??
        option.stockItemId,
    })),
  };
}

/**
 * Builds the chain's menu and recipes, reusing each existing category, recipe and group
 * that has the same name. Each record precedes those that refer to it.
 */
export function buildStarterMenu({
  categories: existingCategories = [],
  recipes: existingRecipes = [],
  groups: existingGroups = [],
}: ExistingMenu = {}): TypedRecord[] {
  const recipesByKey = Object.fromEntries(
    Object.entries(STARTER_RECIPES).map(([key, formula]) => [
      key,
      findByName(existingRecipes, formula.name) ?? createRecipe(formula),
    ]),
  );
  const categories = STARTER_CATEGORIES.map(
    ({name}, index) =>
      findByName(existingCategories, name) ??
      createCategory({
        name,
        sortOrder: getNextSortOrder(existingCategories) + index,
      }),
  );
  const entries = STARTER_CATEGORIES.flatMap(({items}, categoryIndex) =>
    items.map(({groupKeys = [], recipeKey, ...fields}, sortOrder) => ({
      groupKeys,
      item: createMenuItem({
        ...fields,
        sortOrder,
        categoryId: categories[categoryIndex].id,
        recipeId: recipeKey ? recipesByKey[recipeKey].id : null,
      }),
    })),
  );
  const groups = buildGroups(entries, getNextSortOrder(existingGroups)).map(
    group => {
      const existingGroup = findByName(existingGroups, group.name);
      return existingGroup ? extendGroup(existingGroup, group) : group;
    },
  );
  return [
    ...tagRecords(
      'recipe',
      Object.values(recipesByKey).filter(
        recipe => !existingRecipes.includes(recipe),
      ),
    ),
    ...tagRecords(
      'category',
      categories.filter(category => !existingCategories.includes(category)),
    ),
    ...tagRecords(
      'menuItem',
      entries.map(({item}) => item),
    ),
    ...tagRecords('modifierGroup', groups),
  ];
}
