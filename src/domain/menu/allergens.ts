import type {Allergen, OrderLine} from '../types';

export const ALLERGEN_LABELS: Record<Allergen, string> = {
  wheat: 'Wheat',
  sesame: 'Sesame',
  milk: 'Milk',
  egg: 'Egg',
  fish: 'Fish',
  shellfish: 'Shellfish',
  soy: 'Soy',
  peanut: 'Peanut',
  tree_nut: 'Tree nut',
};

export const ALLERGENS = Object.keys(ALLERGEN_LABELS) as Allergen[];

type AllergenSources = ReadonlyMap<string, {allergens: Allergen[]}>;

/** Returns "wheat, tree nut". */
export function formatAllergens(allergens: Allergen[]): string {
  return allergens
    .map(allergen => ALLERGEN_LABELS[allergen].toLowerCase())
    .join(', ');
}

/** Lists the allergens of the line's item, its options and their stock items, each once. */
export function listLineAllergens(
  line: OrderLine,
  itemsById: AllergenSources,
  optionsById: AllergenSources,
): Allergen[] {
  const sources = [
    itemsById.get(line.itemId),
    ...line.modifiers.flatMap(({optionId, stockItemId}) => [
      optionsById.get(optionId),
      stockItemId ? itemsById.get(stockItemId) : undefined,
    ]),
  ];
  return ALLERGENS.filter(allergen =>
    sources.some(source => source?.allergens.includes(allergen)),
  );
}
