import type {KeyValueStorage} from '../../src/platform/types';

const MAX_KEYS_PER_CALL = 998;

/** An in-memory stand-in for AsyncStorage, with its limit on keys per call. */
export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  /** While true, every write that adds data rejects, as on a full disk. */
  isFull = false;

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  setItem(key: string, value: string): Promise<void> {
    return this.setMany({[key]: value});
  }

  removeItem(key: string): Promise<void> {
    return this.removeMany([key]);
  }

  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()].sort();
  }

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    checkKeyCount(keys);
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    checkKeyCount(Object.keys(entries));
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    Object.entries(entries).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys: string[]): Promise<void> {
    checkKeyCount(keys);
    keys.forEach(key => this.values.delete(key));
  }
}

function checkKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new RangeError(
      `${keys.length} keys exceed the limit of ${MAX_KEYS_PER_CALL} per call`,
    );
  }
}
