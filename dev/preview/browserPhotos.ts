import {PhotoError} from '../../src/platform/errors';
import {
  MAX_PHOTO_DIMENSION_PX,
  type Photo,
  type PhotoSource,
} from '../../src/platform/types';
import {chooseFile} from './browserFiles';
import {getSimulatedState} from './simulatedState';

const MIME_TYPE = 'image/jpeg';

/** The file chooser stands in for both sources. `?camera=permissionDenied` or `noCamera` simulates a refusal. */
export async function pickBrowserPhoto(
  source: PhotoSource,
): Promise<Photo | null> {
  const errorKind = getSimulatedState('camera', [
    'permissionDenied',
    'noCamera',
  ]);
  if (source === 'camera' && errorKind) {
    throw new PhotoError(errorKind, 'Simulated camera error');
  }
  const file = await chooseFile('image/*');
  if (!file) {
    return null;
  }
  const image = await createImageBitmap(file).catch(error => {
    throw new PhotoError('readFailed', String(error));
  });
  return encodeResizedImage(image);
}

function encodeResizedImage(image: ImageBitmap): Photo {
  const scale = Math.min(
    1,
    MAX_PHOTO_DIMENSION_PX / Math.max(image.width, image.height),
  );
  const canvas = document.createElement('canvas');
  canvas.width = Math.max(1, Math.round(image.width * scale));
  canvas.height = Math.max(1, Math.round(image.height * scale));
  canvas.getContext('2d')!.drawImage(image, 0, 0, canvas.width, canvas.height);
  const [, base64] = canvas.toDataURL(MIME_TYPE).split(',');
  return {base64, mimeType: MIME_TYPE};
}
