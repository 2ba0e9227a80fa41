import type {KeyValueStorage} from '../platform/types';
import {readJson, writeJson} from '../services/storage';

const STORAGE_KEY = 'formatVersion';

/** The version of everything in device storage: records, queue, cart and preferences. */
const FORMAT_VERSION = 2;

export class NewerFormatError extends Error {
  name = 'NewerFormatError';
}

/** Stamps the storage with the format version, and refuses storage that a later release wrote. */
export async function checkStorageFormat(
  storage: KeyValueStorage,
): Promise<void> {
  const storedVersion = await readJson<number>(storage, STORAGE_KEY);
  if (storedVersion === null) {
    await writeJson(storage, STORAGE_KEY, FORMAT_VERSION);
  } else if (storedVersion < FORMAT_VERSION) {
    // A full disk must not keep the queued sales from opening. The next launch tries again.
    await writeJson(storage, STORAGE_KEY, FORMAT_VERSION).catch(() => {});
  } else if (storedVersion > FORMAT_VERSION) {
    throw new NewerFormatError(
      `Stored formatVersion ${storedVersion} is newer than the supported ${FORMAT_VERSION}`,
    );
  }
}
