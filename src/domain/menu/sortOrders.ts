import {sortBy} from '../collections';

/** Redistributes the existing values, so that a swap changes two of them. */
function permuteSortOrders(sortOrders: number[]): number[] {
  const result = sortBy(sortOrders, sortOrder => sortOrder);
  for (let index = 1; index < result.length; index++) {
    result[index] = Math.max(result[index], result[index - 1] + 1);
  }
  return result;
}

/** Lowers each value below its successor, so that a move to the top changes one. */
function lowerSortOrders(sortOrders: number[]): number[] {
  const result = [...sortOrders];
  for (let index = result.length - 2; index >= 0; index--) {
    result[index] = Math.min(result[index], result[index + 1] - 1);
  }
  return result;
}

/** Returns only the records whose `sortOrder` has to change for `records` to sort as given. */
export function listReorderedRecords<Record extends {sortOrder: number}>(
  records: Record[],
): Record[] {
  const [permuted, lowered] = [permuteSortOrders, lowerSortOrders].map(
    assignSortOrders =>
      assignSortOrders(records.map(record => record.sortOrder)).flatMap(
        (sortOrder, index) =>
          sortOrder === records[index].sortOrder
            ? []
            : [{...records[index], sortOrder}],
      ),
  );
  return permuted.length <= lowered.length ? permuted : lowered;
}
