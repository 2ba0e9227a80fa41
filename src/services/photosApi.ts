import type {Schemas} from '../domain/types';
import type {Photo} from '../platform/types';
import type {ApiClient} from './ApiClient';

const UPLOAD_TIMEOUT_MS = 60_000;

export function postPhoto(
  api: ApiClient,
  photo: Photo,
): Promise<Schemas['UploadedPhoto']> {
  return api.sendRequest({
    method: 'POST',
    url: '/photos',
    data: {content: photo.base64} satisfies Schemas['PhotoUpload'],
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

export function getPhotoUrl(api: ApiClient, photoKey: string): string {
  return `${api.serverUrl}/photos/${photoKey}.jpg`;
}
