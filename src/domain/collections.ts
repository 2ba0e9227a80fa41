export function sumBy<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function sumNumbers(values: readonly number[]): number {
  return sumBy(values, value => value);
}

export function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  mapValue: (value: Value) => Result,
): Record<Key, Result> {
  return Object.fromEntries(
    Object.entries<Value>(record).map(([key, value]) => [key, mapValue(value)]),
  ) as Record<Key, Result>;
}

/** Groups `items` by key. Keys and items keep their order of first appearance. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

export function compareKeys(a: number | string, b: number | string): number {
  return Number(a > b) - Number(a < b);
}

/** Returns a copy of `items` in ascending key order. The sort is stable. */
export function sortBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => number | string,
): Item[] {
  return items
    .map(item => ({item, key: getKey(item)}))
    .sort((a, b) => compareKeys(a.key, b.key))
    .map(({item}) => item);
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  const chunks = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

export function calculateMedian(values: readonly number[]): number | null {
  if (values.length === 0) {
    return null;
  }
  const sorted = [...values].sort((a, b) => a - b);
  const middleIndex = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middleIndex)] + sorted[Math.ceil(middleIndex)]) / 2;
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Compares JSON values. Key order is ignored, because the server's differs from the app's. */
export function isEqual(a: unknown, b: unknown): boolean {
  return (
    a === b ||
    (isObject(a) &&
      isObject(b) &&
      Object.keys({...a, ...b}).every(key => isEqual(a[key], b[key])))
  );
}

export function listIds(entries: {id: string}[]): string[] {
  return entries.map(entry => entry.id);
}

/** Adds `targets` to `values`, or removes them if `isIncluded` is false. */
export function setIncluded<Value>(
  values: Value[],
  targets: Value[],
  isIncluded: boolean,
): Value[] {
  const targetSet = new Set(targets);
  return isIncluded
    ? [...new Set([...values, ...targets])]
    : values.filter(value => !targetSet.has(value));
}
