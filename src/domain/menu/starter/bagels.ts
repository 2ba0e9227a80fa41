import type {Allergen, IllustrationName} from '../../types';
import type {STARTER_RECIPES} from './recipes';

function defineBagel(
  name: string,
  illustration: IllustrationName,
  recipeKey: keyof typeof STARTER_RECIPES,
  parLevel: number,
  extraAllergens: Allergen[] = [],
) {
  const allergens: Allergen[] = ['wheat', ...extraAllergens];
  return {
    name,
    illustration,
    recipeKey,
    parLevel,
    allergens,
    priceCents: 250,
    bakedProduct: true,
    ovenMinutes: 16,
  };
}

export const STARTER_BAGELS = [
  defineBagel('Plain', 'bagel-plain', 'classic', 72),
  defineBagel('Everything', 'bagel-everything', 'classic', 96, ['sesame']),
  defineBagel('Sesame', 'bagel-sesame', 'classic', 48, ['sesame']),
  defineBagel('Poppy', 'bagel-poppy', 'classic', 36),
  defineBagel('Cinnamon raisin', 'bagel-cinnamon-raisin', 'cinnamonRaisin', 36),
  defineBagel('Onion', 'bagel-onion', 'classic', 24),
  defineBagel('Salt', 'bagel-salt', 'classic', 24),
  defineBagel('Whole wheat', 'bagel-whole-wheat', 'wholeWheat', 36),
  defineBagel('Asiago', 'bagel-cheese', 'classic', 24, ['milk']),
  defineBagel('Blueberry', 'bagel-blueberry', 'blueberry', 24),
  defineBagel('Egg', 'bagel-egg', 'egg', 18, ['egg']),
  defineBagel('Pumpernickel', 'bagel-pumpernickel', 'pumpernickel', 18),
];
