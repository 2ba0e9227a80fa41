import {splitIntoChunks} from '../domain/collections';
import type {KeyValueStorage} from '../platform/types';

// SQLite on older Android versions allows 999 variables per statement.
const MAX_KEYS_PER_CALL = 900;

export type StorageEntry = [key: string, value: unknown];

export async function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
): Promise<Value | null> {
  return JSON.parse((await storage.getItem(key)) ?? 'null');
}

export function writeJson(
  storage: KeyValueStorage,
  key: string,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}

export async function readManyJson<Value>(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Value[]> {
  const chunks = await Promise.all(
    splitIntoChunks(keys, MAX_KEYS_PER_CALL).map(chunk =>
      storage.getMany(chunk),
    ),
  );
  return chunks
    .flatMap(chunk => Object.values(chunk))
    .filter(json => json !== null)
    .map(json => JSON.parse(json));
}

/** Writes `entries` in order. Up to 900 entries are written atomically. */
export async function writeManyJson(
  storage: KeyValueStorage,
  entries: StorageEntry[],
): Promise<void> {
  for (const chunk of splitIntoChunks(entries, MAX_KEYS_PER_CALL)) {
    await storage.setMany(
      Object.fromEntries(
        chunk.map(([key, value]) => [key, JSON.stringify(value)]),
      ),
    );
  }
}

export async function removeKeys(
  storage: KeyValueStorage,
  keys: string[],
): Promise<void> {
  for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
    await storage.removeMany(chunk);
  }
}
