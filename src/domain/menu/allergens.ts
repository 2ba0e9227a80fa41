import type {Allergen} from '../types';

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
