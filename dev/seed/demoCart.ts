import {
  addChoice,
  countGroupChoices,
  getDefaultSelection,
  normalizeSelection,
} from '../../src/domain/menu/modifiers';
import {
  addLine,
  type Cart,
  createCart,
  createLine,
} from '../../src/domain/orders/cart';
import type {
  MenuItem,
  ModifierOption,
  OrderLine,
  OrderType,
} from '../../src/domain/types';
import {
  selectItemModifierGroups,
  selectSellableCategories,
} from '../../src/features/menu/selectors';
import {selectRecord} from '../../src/features/records/selectors';
import type {RootState} from '../../src/features/reduxStore';
import type {Random} from './Random';

const CUSTOMER_NAMES = [
  'Priya',
  'Marco',
  'Ellen',
  'Jules',
  'Tom',
  'Ana',
  'Wes',
  'Noor',
  'Ben',
  'Kim',
  'Omar',
  'Rosa',
];
const ORDER_TYPES: OrderType[] = [
  'takeout',
  'takeout',
  'dine_in',
  'phone_pickup',
];
const NOTES = ['Wrap separately', 'Extra napkins', 'No bag, please'];

/** Picks baked products in proportion to their pars, and anything else by menu order. */
function pickChoice<Choice extends MenuItem | ModifierOption>(
  state: RootState,
  choices: Choice[],
  random: Random,
): Choice {
  const getParLevel = (choice: MenuItem | ModifierOption) =>
    selectRecord(
      state,
      'menuItem',
      'stockItemId' in choice ? choice.stockItemId : choice.id,
    )?.parLevel ?? 0;
  return choices.some(getParLevel)
    ? random.pickWeightedItem(choices, getParLevel)
    : random.pickSkewedItem(choices);
}

function buildRandomLine(
  state: RootState,
  item: MenuItem,
  random: Random,
): OrderLine {
  const groups = selectItemModifierGroups(state, item.id);
  let selection = getDefaultSelection(groups);
  for (const group of groups) {
    const {options} = group;
    const isBagelChoice = options.some(option => option.stockItemId);
    if (random.pickBoolean(0.6) || isBagelChoice) {
      selection = addChoice(
        selection,
        group,
        pickChoice(state, options, random),
      );
    }
    while (countGroupChoices(selection, group) < group.minSelect) {
      selection = addChoice(
        selection,
        group,
        pickChoice(state, options, random),
      );
    }
  }
  return createLine(item, {
    qty: random.pickBoolean(0.15) ? 2 : 1,
    modifiers: normalizeSelection(selection, groups),
    note: random.pickBoolean(0.06) ? random.pickItem(NOTES) : null,
  });
}

/** Builds a plausible cart from the menu in `state`: something to eat, and often a drink. */
export function buildRandomCart(
  state: RootState,
  random: Random,
  firstCategoryName?: string,
): Cart {
  const categories = selectSellableCategories(state);
  const drinks = categories.filter(category => category.name === 'Drinks');
  const chosenCategories = [
    categories.find(({name}) => name === firstCategoryName) ??
      random.pickSkewedItem(categories.slice(0, 2)),
    ...(random.pickBoolean(0.3) ? [random.pickItem(categories)] : []),
    ...(random.pickBoolean(0.55) ? drinks : []),
  ];
  const type = random.pickSkewedItem(ORDER_TYPES);
  const isPickup = type === 'phone_pickup';
  const cart = {
    ...createCart(),
    type,
    customerName:
      isPickup || random.pickBoolean(0.8)
        ? random.pickItem(CUSTOMER_NAMES)
        : null,
    customerPhone: isPickup
      ? `(718) 555-01${random.pickInteger(10, 99)}`
      : null,
  };
  return chosenCategories
    .map(({items}) =>
      buildRandomLine(state, pickChoice(state, items, random), random),
    )
    .reduce(addLine, cart);
}
