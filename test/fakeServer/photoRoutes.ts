import {createId} from '../../src/domain/ids';
import type {Schemas} from '../../src/domain/types';
import type {FakeServer} from './FakeServer';

/** Returns the Base64 content of the uploaded photos, by key. */
export function attachPhotoRoutes(server: FakeServer): Map<string, string> {
  const contentsByKey = new Map<string, string>();
  server.routes['POST /photos'] = ({body}) => {
    const upload: Schemas['PhotoUpload'] = body;
    const photo: Schemas['UploadedPhoto'] = {key: createId()};
    contentsByKey.set(photo.key, upload.content);
    return [201, photo];
  };
  return contentsByKey;
}
