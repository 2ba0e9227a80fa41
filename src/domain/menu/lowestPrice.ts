import {sortBy, sumBy, sumNumbers} from '../collections';
import type {MenuItem, ModifierGroup} from '../types';

/** Returns the price change of the cheapest selection that satisfies `group`. */
function calculateLowestDeltaCents({
  options,
  minSelect,
  maxSelect,
  allowRepeats,
}: ModifierGroup): number {
  const deltas = sortBy(
    options.map(option => option.priceDeltaCents),
    cents => cents,
  );
  const choices = allowRepeats
    ? deltas.slice(0, 1).flatMap(cents => Array<number>(maxSelect).fill(cents))
    : deltas.slice(0, maxSelect);
  return sumNumbers(
    choices.filter((cents, index) => cents < 0 || index < minSelect),
  );
}

/** Returns the items for which some valid selection has a negative price. */
export function listItemsBelowZero(
  items: MenuItem[],
  groups: ModifierGroup[],
): MenuItem[] {
  const groupDeltas = groups.map(group => ({
    itemIds: new Set(group.itemIds),
    cents: calculateLowestDeltaCents(group),
  }));
  return items.filter(
    ({id, priceCents}) =>
      priceCents +
        sumBy(groupDeltas, ({itemIds, cents}) =>
          itemIds.has(id) ? cents : 0,
        ) <
      0,
  );
}
