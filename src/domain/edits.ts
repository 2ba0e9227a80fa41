/**
 * Three-way merges. `original` is the version that a form opened with, `edited` is what
 * it submitted, and `latest` includes what other devices saved in the meantime.
 */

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

/** Returns `latest` with only those fields of `edited` that differ from `original`. */
export function mergeFields<Fields extends object>(
  latest: Fields,
  original: Fields,
  edited: Partial<Fields>,
): Fields {
  const changedEntries = Object.entries(edited).filter(
    ([key, value]) => !isEqual(value, original[key as keyof Fields]),
  );
  return {...latest, ...Object.fromEntries(changedEntries)};
}

/** Keeps the additions and removals of both sides. If `edited` changed, its order wins. */
export function mergeIds(
  latest: string[],
  original: string[],
  edited: string[],
): string[] {
  if (isEqual(original, edited)) {
    return latest;
  }
  const latestIds = new Set(latest);
  const originalIds = new Set(original);
  const editedIds = new Set(edited);
  return [...new Set([...edited, ...latest])].filter(
    id => !originalIds.has(id) || (latestIds.has(id) && editedIds.has(id)),
  );
}

export function listIds(entries: {id: string}[]): string[] {
  return entries.map(entry => entry.id);
}

/** Merges the lists' membership by `mergeIds`, and each shared entry by `mergeFields`. */
export function mergeEntries<Entry extends {id: string}>(
  latest: Entry[],
  original: Entry[],
  edited: Entry[],
): Entry[] {
  const ids = mergeIds(listIds(latest), listIds(original), listIds(edited));
  return ids.flatMap(id => {
    const [latestEntry, originalEntry, editedEntry] = [
      latest,
      original,
      edited,
    ].map(entries => entries.find(entry => entry.id === id));
    return latestEntry && originalEntry && editedEntry
      ? mergeFields(latestEntry, originalEntry, editedEntry)
      : (editedEntry ?? latestEntry ?? []);
  });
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
