import type {Formula} from '../../types';

function defineRecipe(
  name: string,
  bakersPctByName: Record<string, string>,
  maxRetardH = 36,
): Formula {
  return {
    name,
    ingredients: Object.entries(bakersPctByName).map(
      ([ingredientName, bakersPct]) => ({name: ingredientName, bakersPct}),
    ),
    pieceWeightG: 110,
    minRetardH: 12,
    maxRetardH,
  };
}

export const STARTER_RECIPES = {
  classic: defineRecipe('Classic dough', {
    Water: '57',
    'Malt syrup': '3',
    Salt: '2',
    Yeast: '1',
  }),
  wholeWheat: defineRecipe('Whole wheat dough', {
    Water: '62',
    Honey: '4',
    Salt: '2',
    Yeast: '1',
  }),
  cinnamonRaisin: defineRecipe(
    'Cinnamon raisin dough',
    {
      Water: '57',
      Raisins: '22',
      'Brown sugar': '6',
      Salt: '1.8',
      Cinnamon: '1.2',
      Yeast: '1.2',
    },
    24,
  ),
  blueberry: defineRecipe(
    'Blueberry dough',
    {Water: '54', Blueberries: '20', Sugar: '5', Salt: '1.8', Yeast: '1.2'},
    24,
  ),
  egg: defineRecipe(
    'Egg dough',
    {Water: '44', Eggs: '18', Sugar: '4', Salt: '2', Yeast: '1'},
    24,
  ),
  pumpernickel: defineRecipe('Pumpernickel dough', {
    Water: '56',
    Molasses: '6',
    Cocoa: '2',
    Salt: '2',
    Caraway: '1',
    Yeast: '1',
  }),
};
