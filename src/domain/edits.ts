/**
 * Three-way merges. `original` is the version that a form opened with, `edited` is what
 * it submitted, and `latest` includes what other devices saved in the meantime.
 */
import {isEqual, listIds} from './collections';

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
