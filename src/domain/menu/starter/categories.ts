import type {MenuItem} from '../../types';
import {STARTER_BAGELS} from './bagels';
import type {STARTER_GROUPS} from './groups';
import type {STARTER_RECIPES} from './recipes';

interface StarterItem extends Partial<MenuItem> {
  name: string;
  priceCents: number;
  groupKeys?: (keyof typeof STARTER_GROUPS)[];
  recipeKey?: keyof typeof STARTER_RECIPES;
}

const HANDED_OVER_AS_IS = {
  taxClass: 'taxable_if_prepared',
  madeToOrder: false,
} as const;

function applyToItems(
  sharedFields: Partial<StarterItem>,
  items: StarterItem[],
): StarterItem[] {
  return items.map(item => ({...sharedFields, ...item}));
}

export const STARTER_CATEGORIES: {name: string; items: StarterItem[]}[] = [
  {
    name: 'Bagels',
    items: applyToItems(
      {...HANDED_OVER_AS_IS, groupKeys: ['preparation', 'spread']},
      STARTER_BAGELS,
    ),
  },
  {
    name: 'Sandwiches',
    items: applyToItems({groupKeys: ['sandwichBagel', 'extras']}, [
      ...applyToItems(
        {illustration: 'sandwich-egg', allergens: ['egg', 'milk']},
        [
          {name: 'Egg and cheese', priceCents: 750},
          {name: 'Bacon and egg', priceCents: 925},
          {name: 'Sausage and egg', priceCents: 925},
        ],
      ),
      ...applyToItems({illustration: 'sandwich-lox'}, [
        {name: 'Classic lox', priceCents: 1350, allergens: ['fish', 'milk']},
        {name: 'Whitefish salad', priceCents: 1175, allergens: ['fish', 'egg']},
      ]),
      ...applyToItems({illustration: 'sandwich-deli'}, [
        {name: 'Turkey club', priceCents: 1150, allergens: ['egg']},
        {name: 'Pastrami', priceCents: 1275},
        {name: 'Garden veggie', priceCents: 895, allergens: ['milk']},
      ]),
    ]),
  },
  {
    name: 'By the dozen',
    items: applyToItems(
      {illustration: 'dozen', taxClass: 'taxable_if_prepared'},
      [
        {name: 'Half dozen', priceCents: 1350, groupKeys: ['halfDozen']},
        {name: 'Dozen', priceCents: 2400, groupKeys: ['dozen']},
        {
          name: 'Brunch box',
          priceCents: 3600,
          groupKeys: ['dozen'],
          allergens: ['milk'],
        },
      ],
    ),
  },
  {
    name: 'Spreads',
    items: applyToItems(
      {...HANDED_OVER_AS_IS, illustration: 'spread', allergens: ['milk']},
      [
        {name: 'Cream cheese, 8 oz', priceCents: 500},
        {name: 'Scallion, 8 oz', priceCents: 600},
        {name: 'Veggie, 8 oz', priceCents: 600},
        {
          name: 'Honey walnut, 8 oz',
          priceCents: 650,
          allergens: ['milk', 'tree_nut'],
        },
        {
          name: 'Lox spread, 8 oz',
          priceCents: 850,
          allergens: ['milk', 'fish'],
        },
        {name: 'Tofu spread, 8 oz', priceCents: 650, allergens: ['soy']},
      ],
    ),
  },
  {
    name: 'Drinks',
    items: [
      ...applyToItems({groupKeys: ['size', 'milk']}, [
        {name: 'Drip coffee', priceCents: 300, illustration: 'coffee'},
        {
          name: 'Latte',
          priceCents: 475,
          illustration: 'coffee',
          allergens: ['milk'],
        },
        {name: 'Cold brew', priceCents: 400, illustration: 'iced-coffee'},
        {
          name: 'Iced latte',
          priceCents: 525,
          illustration: 'iced-coffee',
          allergens: ['milk'],
        },
        {name: 'Hot tea', priceCents: 275, illustration: 'tea'},
      ]),
      {name: 'Espresso', priceCents: 325, illustration: 'coffee'},
      ...applyToItems({illustration: 'juice', madeToOrder: false}, [
        {name: 'Orange juice', priceCents: 450},
        {name: 'Lemonade', priceCents: 375},
      ]),
    ],
  },
  {
    name: 'Sweets',
    items: applyToItems(
      {
        ...HANDED_OVER_AS_IS,
        illustration: 'cookie',
        allergens: ['wheat', 'milk', 'egg'],
      },
      [
        {name: 'Chocolate chip cookie', priceCents: 325},
        {name: 'Oatmeal cookie', priceCents: 325},
        {
          name: 'Rugelach',
          priceCents: 200,
          allergens: ['wheat', 'milk', 'egg', 'tree_nut'],
        },
      ],
    ),
  },
];
