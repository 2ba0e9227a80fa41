/** What a cashier should know about the cart before charging. No warning blocks a sale. */
import {isEqual} from '../../domain/collections';
import {formatAllergens, listLineAllergens} from '../../domain/menu/allergens';
import {getKitchenTime} from '../../domain/orders/kitchen';
import {countStockUse} from '../../domain/production/stock';
import {addMilliseconds, getBusinessDate, MINUTE_MS} from '../../domain/time';
import type {ActionContext, Allergen, OrderLine} from '../../domain/types';
import {createSelector} from '../createSelector';
import {selectModifierGroups} from '../menu/selectors';
import {selectRecord, selectTable} from '../records/selectors';
import type {RootState} from '../reduxStore';
import {selectDayStart, selectStore} from '../session/selectors';
import {selectIsSoldOut, type Sellable} from '../soldOut/selectors';
import {getOnHand, selectItemMovements} from '../stock/selectors';
import {selectCart, selectSavedCartOrder} from './selectors';

type StoreTime = Pick<ActionContext, 'now' | 'businessDate'>;

const selectOptionsById = createSelector(
  [selectModifierGroups],
  groups =>
    new Map(
      groups.flatMap(group => group.options).map(option => [option.id, option]),
    ),
);

export function selectLineAllergens(
  state: RootState,
  line: OrderLine,
): Allergen[] {
  return listLineAllergens(
    line,
    selectTable(state, 'menuItem'),
    selectOptionsById(state),
  );
}

/** Returns "Allergy: contains sesame" if `line` has an allergen of the cart's customer, or null. */
export function selectAllergyWarning(
  state: RootState,
  line: OrderLine,
): string | null {
  const {allergies} = selectCart(state);
  const conflicts = selectLineAllergens(state, line).filter(allergen =>
    allergies.includes(allergen),
  );
  return conflicts.length > 0
    ? `Allergy: contains ${formatAllergens(conflicts)}`
    : null;
}

/** Whether the cart changes the lines of an order that the kitchen has begun. Its card does not move back. */
export function selectChangesStartedOrder(state: RootState): boolean {
  const order = selectSavedCartOrder(state);
  return (
    (order?.kitchenState === 'in_progress' ||
      order?.kitchenState === 'ready') &&
    !isEqual(selectCart(state).lines, state.cart.base?.lines)
  );
}

/** A flag of `businessDate` does not apply to a cart that is due on a later day. */
export function selectIsSoldOutForCart(
  state: RootState,
  sellable: Sellable,
  businessDate: string,
): boolean {
  const {dueAt} = selectCart(state);
  return (
    selectIsSoldOut(state, sellable, businessDate) &&
    (dueAt === null ||
      getBusinessDate(dueAt, selectStore(state)) <= businessDate)
  );
}

/** A scheduled order uses stock only once it reaches the kitchen. */
function selectUsesStockLater(state: RootState, now: string): boolean {
  const {dueAt} = selectCart(state);
  const leadMs = selectStore(state).scheduledLeadMin * MINUTE_MS;
  return dueAt !== null && dueAt > addMilliseconds(now, leadMs);
}

function selectShortageWarnings(
  state: RootState,
  {now, businessDate}: StoreTime,
): string[] {
  const savedOrder = selectSavedCartOrder(state);
  const kitchenTime = savedOrder && getKitchenTime(savedOrder);
  // On-hand already excludes the saved lines of an order that is in the kitchen.
  const deductedQtys = countStockUse(
    kitchenTime && kitchenTime <= now ? savedOrder.lines : [],
  );
  return [...countStockUse(selectCart(state).lines)].flatMap(
    ([itemId, qty]) => {
      const item = selectRecord(state, 'menuItem', itemId);
      if (!item?.bakedProduct) {
        return [];
      }
      const neededQty = qty - (deductedQtys.get(itemId) ?? 0);
      const onHand = getOnHand(
        selectItemMovements(state, itemId),
        selectDayStart(state, businessDate),
        now,
      );
      return neededQty > onHand
        ? `${item.name}: ${onHand || 'none'} left, ${neededQty} needed`
        : [];
    },
  );
}

function selectSoldOutWarnings(
  state: RootState,
  businessDate: string,
): string[] {
  const warnings = selectCart(state)
    .lines.flatMap(line => [
      {id: line.itemId, name: line.nameSnapshot},
      ...line.modifiers.map(modifier => ({...modifier, id: modifier.optionId})),
    ])
    .filter(sellable => selectIsSoldOut(state, sellable, businessDate))
    .map(({name}) => `${name}: sold out`);
  return [...new Set(warnings)];
}

/** Returns one message for each item or option of which the cart needs more than there is. */
export function selectStockWarnings(
  state: RootState,
  time: StoreTime,
): string[] {
  return selectUsesStockLater(state, time.now)
    ? []
    : [
        ...selectSoldOutWarnings(state, time.businessDate),
        ...selectShortageWarnings(state, time),
      ];
}
