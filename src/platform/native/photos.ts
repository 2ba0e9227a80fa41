import {
  type ErrorCode,
  launchCamera,
  launchImageLibrary,
  type OptionsCommon,
} from 'react-native-image-picker';
import {PhotoError, type PhotoErrorKind} from '../errors';
import {MAX_PHOTO_DIMENSION_PX, type Photo, type PhotoSource} from '../types';

const PICKER_OPTIONS: OptionsCommon = {
  mediaType: 'photo',
  maxWidth: MAX_PHOTO_DIMENSION_PX,
  maxHeight: MAX_PHOTO_DIMENSION_PX,
  quality: 0.8,
  includeBase64: true,
  presentationStyle: 'fullScreen',
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
};

const ERROR_KINDS: Record<ErrorCode, PhotoErrorKind> = {
  permission: 'permissionDenied',
  camera_unavailable: 'noCamera',
  others: 'readFailed',
};

export async function pickPhoto(source: PhotoSource): Promise<Photo | null> {
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const {didCancel, errorCode, errorMessage, assets} =
    await launchPicker(PICKER_OPTIONS);
  if (didCancel) {
    return null;
  }
  if (errorCode) {
    throw new PhotoError(ERROR_KINDS[errorCode], errorMessage ?? errorCode);
  }
  const {base64, type} = assets?.[0] ?? {};
  if (!base64 || !type) {
    throw new PhotoError(
      'readFailed',
      `Source ${source} returned no image data`,
    );
  }
  // iOS reports JPEG as image/jpg, which is not a registered MIME type.
  return {base64, mimeType: type === 'image/jpg' ? 'image/jpeg' : type};
}
