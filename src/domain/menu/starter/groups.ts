import type {ModifierGroup, ModifierOption} from '../../types';
import {STARTER_BAGELS} from './bagels';

interface StarterOption extends Partial<ModifierOption> {
  name: string;
  stockItemName?: string;
}

export interface StarterGroup extends Partial<Omit<ModifierGroup, 'options'>> {
  name: string;
  options: StarterOption[];
}

function defineBagelMix(name: string, bagelCount: number): StarterGroup {
  return {
    name,
    minSelect: bagelCount,
    maxSelect: bagelCount,
    allowRepeats: true,
    options: STARTER_BAGELS.map(bagel => ({
      name: bagel.name,
      stockItemName: bagel.name,
    })),
  };
}

function markAsPreparation(options: StarterOption[]): StarterOption[] {
  return options.map(option => ({...option, isPreparation: true}));
}

export const STARTER_GROUPS = {
  preparation: {
    name: 'Preparation',
    minSelect: 1,
    options: [
      {name: 'Whole', isDefault: true},
      ...markAsPreparation([
        {name: 'Sliced'},
        {name: 'Toasted'},
        {name: 'Extra toasted'},
      ]),
    ],
  },
  spread: {
    name: 'Spread',
    maxSelect: 2,
    options: markAsPreparation([
      {name: 'Cream cheese', priceDeltaCents: 150, allergens: ['milk']},
      {name: 'Scallion', priceDeltaCents: 175, allergens: ['milk']},
      {name: 'Veggie', priceDeltaCents: 175, allergens: ['milk']},
      {name: 'Lox spread', priceDeltaCents: 275, allergens: ['milk', 'fish']},
      {name: 'Butter', priceDeltaCents: 75, allergens: ['milk']},
      {name: 'Jam', priceDeltaCents: 75},
    ]),
  },
  sandwichBagel: {
    name: 'Bagel',
    minSelect: 1,
    options: STARTER_BAGELS.map((bagel, index) => ({
      name: `On ${bagel.name.toLowerCase()}`,
      stockItemName: bagel.name,
      isDefault: index === 0,
    })),
  },
  extras: {
    name: 'Extras',
    maxSelect: 4,
    options: markAsPreparation([
      {name: 'Toasted'},
      {name: 'Scooped'},
      {name: 'Tomato', priceDeltaCents: 50},
      {name: 'Extra cheese', priceDeltaCents: 100, allergens: ['milk']},
      {name: 'Avocado', priceDeltaCents: 200},
      {name: 'Bacon', priceDeltaCents: 200},
    ]),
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
      {name: 'Whole milk', allergens: ['milk']},
      {name: 'Skim milk', allergens: ['milk']},
      {name: 'Half and half', allergens: ['milk']},
      {name: 'Oat milk', priceDeltaCents: 50},
    ],
  },
} satisfies Record<string, StarterGroup>;
