import type {MenuItem, ModifierGroup, ModifierOption} from '../types';

type StarterOption = Pick<ModifierOption, 'name'> & Partial<ModifierOption>;

interface StarterGroup extends Partial<Omit<ModifierGroup, 'options'>> {
  name: string;
  options: StarterOption[];
}

interface StarterItem extends Partial<MenuItem> {
  name: string;
  priceCents: number;
  groupKeys?: GroupKey[];
}

interface StarterCategory {
  name: string;
  items: StarterItem[];
}

type GroupKey = keyof typeof STARTER_GROUPS;

const BAGELS: Pick<MenuItem, 'name' | 'illustration'>[] = [
  {name: 'Plain', illustration: 'bagel-plain'},
  {name: 'Everything', illustration: 'bagel-everything'},
  {name: 'Sesame', illustration: 'bagel-sesame'},
  {name: 'Poppy', illustration: 'bagel-poppy'},
  {name: 'Cinnamon raisin', illustration: 'bagel-cinnamon-raisin'},
  {name: 'Onion', illustration: 'bagel-onion'},
  {name: 'Salt', illustration: 'bagel-salt'},
  {name: 'Whole wheat', illustration: 'bagel-whole-wheat'},
  {name: 'Asiago', illustration: 'bagel-cheese'},
  {name: 'Blueberry', illustration: 'bagel-blueberry'},
  {name: 'Egg', illustration: 'bagel-egg'},
  {name: 'Pumpernickel', illustration: 'bagel-pumpernickel'},
];

function defineBagelMix(name: string, bagelCount: number): StarterGroup {
  return {
    name,
    minSelect: bagelCount,
    maxSelect: bagelCount,
    allowRepeats: true,
    options: BAGELS.map(bagel => ({name: bagel.name})),
  };
}

export const STARTER_GROUPS = {
  preparation: {
    name: 'Preparation',
    minSelect: 1,
    options: [
      {name: 'Whole', isDefault: true},
      {name: 'Sliced'},
      {name: 'Toasted'},
      {name: 'Extra toasted'},
    ],
  },
  spread: {
    name: 'Spread',
    maxSelect: 2,
    options: [
      {name: 'Cream cheese', priceDeltaCents: 150},
      {name: 'Scallion', priceDeltaCents: 175},
      {name: 'Veggie', priceDeltaCents: 175},
      {name: 'Lox spread', priceDeltaCents: 275},
      {name: 'Butter', priceDeltaCents: 75},
      {name: 'Jam', priceDeltaCents: 75},
    ],
  },
  sandwichBagel: {
    name: 'Bagel',
    minSelect: 1,
    options: BAGELS.map((bagel, index) => ({
      name: `On ${bagel.name.toLowerCase()}`,
      isDefault: index === 0,
    })),
  },
  extras: {
    name: 'Extras',
    maxSelect: 4,
    options: [
      {name: 'Toasted'},
      {name: 'Scooped'},
      {name: 'Tomato', priceDeltaCents: 50},
      {name: 'Extra cheese', priceDeltaCents: 100},
      {name: 'Avocado', priceDeltaCents: 200},
      {name: 'Bacon', priceDeltaCents: 200},
    ],
  },
  halfDozen: defineBagelMix('Half dozen mix', 6),
  dozen: defineBagelMix('Dozen mix', 12),
  size: {
    name: 'Size',
    minSelect: 1,
    options: [
      {name: 'Regular', isDefault: true},
      {name: 'Large', priceDeltaCents: 75},
    ],
  },
  milk: {
    name: 'Milk',
    options: [
      {name: 'Whole milk'},
      {name: 'Skim milk'},
      {name: 'Half and half'},
      {name: 'Oat milk', priceDeltaCents: 50},
    ],
  },
} satisfies Record<string, StarterGroup>;

function applyToItems(
  sharedFields: Partial<StarterItem>,
  items: StarterItem[],
): StarterItem[] {
  return items.map(item => ({...sharedFields, ...item}));
}

export const STARTER_CATEGORIES: StarterCategory[] = [
  {
    name: 'Bagels',
    items: BAGELS.map(bagel => ({
      ...bagel,
      priceCents: 250,
      bakedProduct: true,
      groupKeys: ['preparation', 'spread'],
    })),
  },
  {
    name: 'Sandwiches',
    items: applyToItems({groupKeys: ['sandwichBagel', 'extras']}, [
      {name: 'Egg and cheese', priceCents: 750, illustration: 'sandwich-egg'},
      {name: 'Bacon and egg', priceCents: 925, illustration: 'sandwich-egg'},
      {name: 'Sausage and egg', priceCents: 925, illustration: 'sandwich-egg'},
      {name: 'Classic lox', priceCents: 1350, illustration: 'sandwich-lox'},
      {name: 'Whitefish salad', priceCents: 1175, illustration: 'sandwich-lox'},
      {name: 'Turkey club', priceCents: 1150, illustration: 'sandwich-deli'},
      {name: 'Pastrami', priceCents: 1275, illustration: 'sandwich-deli'},
      {name: 'Garden veggie', priceCents: 895, illustration: 'sandwich-deli'},
    ]),
  },
  {
    name: 'By the dozen',
    items: applyToItems({illustration: 'dozen'}, [
      {name: 'Half dozen', priceCents: 1350, groupKeys: ['halfDozen']},
      {name: 'Dozen', priceCents: 2400, groupKeys: ['dozen']},
      {name: 'Brunch box', priceCents: 3600, groupKeys: ['dozen']},
    ]),
  },
  {
    name: 'Spreads',
    items: applyToItems({illustration: 'spread'}, [
      {name: 'Cream cheese, 8 oz', priceCents: 500},
      {name: 'Scallion, 8 oz', priceCents: 600},
      {name: 'Veggie, 8 oz', priceCents: 600},
      {name: 'Honey walnut, 8 oz', priceCents: 650},
      {name: 'Lox spread, 8 oz', priceCents: 850},
      {name: 'Tofu spread, 8 oz', priceCents: 650},
    ]),
  },
  {
    name: 'Drinks',
    items: [
      ...applyToItems({groupKeys: ['size', 'milk']}, [
        {name: 'Drip coffee', priceCents: 300, illustration: 'coffee'},
        {name: 'Latte', priceCents: 475, illustration: 'coffee'},
        {name: 'Cold brew', priceCents: 400, illustration: 'iced-coffee'},
        {name: 'Iced latte', priceCents: 525, illustration: 'iced-coffee'},
        {name: 'Hot tea', priceCents: 275, illustration: 'tea'},
      ]),
      {name: 'Espresso', priceCents: 325, illustration: 'coffee'},
      {name: 'Orange juice', priceCents: 450, illustration: 'juice'},
      {name: 'Lemonade', priceCents: 375, illustration: 'juice'},
    ],
  },
  {
    name: 'Sweets',
    items: applyToItems({illustration: 'cookie'}, [
      {name: 'Chocolate chip cookie', priceCents: 325},
      {name: 'Oatmeal cookie', priceCents: 325},
      {name: 'Rugelach', priceCents: 200},
    ]),
  },
];
