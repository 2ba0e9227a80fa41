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
export function listReorderedRecords<Entry extends {sortOrder: number}>(
  records: Entry[],
): Entry[] {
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

interface MenuRecord {
  id: string;
  sortOrder: number;
  deletedAt: string | null;
}

/** Drops deleted records and sorts the rest. The id breaks ties, so all devices agree. */
export function listInMenuOrder<Entry extends MenuRecord>(
  records: Entry[],
): Entry[] {
  return records
    .filter(record => record.deletedAt === null)
    .sort((a, b) => a.sortOrder - b.sortOrder || (a.id < b.id ? -1 : 1));
}

/** The sort order that puts a new record after all of `records`. */
export function getNextSortOrder(records: {sortOrder: number}[]): number {
  return records.reduce(
    (next, {sortOrder}) => Math.max(next, sortOrder + 1),
    0,
  );
}
