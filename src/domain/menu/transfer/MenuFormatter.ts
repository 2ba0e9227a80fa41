import {groupBy} from '../../collections';
import type {
  Formula,
  MenuItem,
  ModifierGroup,
  ModifierOption,
} from '../../types';
import {formatIngredient, formatList} from './cells';
import {
  type Cells,
  formatFields,
  GROUP_COLUMNS,
  HEADERS,
  ITEM_COLUMNS,
  OPTION_COLUMNS,
  RECIPE_HEADERS,
} from './columns';
import type {Menu} from './types';

function indexById<Entry extends {id: string}>(
  entries: Entry[],
): Map<string | null, Entry> {
  return new Map(entries.map(entry => [entry.id, entry]));
}

/** Formats the records of `menu` as cells, with names in place of ids. */
export class MenuFormatter {
  private readonly namedRecordsById: Map<string | null, {name: string}>;
  private readonly itemsById: Map<string | null, MenuItem>;
  private readonly linksByItemId: Map<string, {name: string}[]>;

  constructor(
    menu: Menu,
    private readonly formatAmount: (cents: number) => string,
  ) {
    this.namedRecordsById = indexById([...menu.categories, ...menu.recipes]);
    this.itemsById = indexById(menu.items);
    this.linksByItemId = groupBy(
      menu.groups.flatMap(({name, itemIds}) =>
        itemIds.map(itemId => ({name, itemId})),
      ),
      link => link.itemId,
    );
  }

  formatItem(item: MenuItem): Cells {
    const links = this.linksByItemId.get(item.id) ?? [];
    return {
      [HEADERS.category]: this.getName(item.categoryId),
      [HEADERS.price]: this.formatAmount(item.priceCents),
      ...formatFields(ITEM_COLUMNS, item),
      [HEADERS.groups]: formatList(links.map(({name}) => name)),
      [HEADERS.recipe]: this.getName(item.recipeId),
    };
  }

  formatGroup(group: ModifierGroup): Cells {
    return formatFields(GROUP_COLUMNS, group);
  }

  formatOption(option: ModifierOption): Cells {
    const stockItem = this.itemsById.get(option.stockItemId);
    return {
      [HEADERS.price]: this.formatAmount(option.priceDeltaCents),
      ...formatFields(OPTION_COLUMNS, option),
      [HEADERS.stockItem]: stockItem?.name ?? '',
      [HEADERS.stockCategory]: this.getName(stockItem?.categoryId ?? null),
    };
  }

  private getName(id: string | null): string {
    return this.namedRecordsById.get(id)?.name ?? '';
  }
}

export function formatRecipe(recipe: Formula): Cells {
  return {
    [RECIPE_HEADERS.ingredients]: formatList(
      recipe.ingredients.map(formatIngredient),
    ),
    [RECIPE_HEADERS.pieceWeightG]: String(recipe.pieceWeightG),
    [RECIPE_HEADERS.minRetardH]: String(recipe.minRetardH),
    [RECIPE_HEADERS.maxRetardH]: String(recipe.maxRetardH),
  };
}
