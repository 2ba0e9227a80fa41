import {v4 as uuidV4} from 'uuid';

export function createId(): string {
  return uuidV4();
}
