import {v4 as uuidV4, v5 as uuidV5} from 'uuid';

export function createId(): string {
  return uuidV4();
}

/** Returns the same id on every device for the same `parentId` and `name`. */
export function deriveId(parentId: string, name: string): string {
  return uuidV5(name, parentId);
}
