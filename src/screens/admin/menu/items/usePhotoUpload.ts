import {useState} from 'react';
import {trackSystemPicker} from '../../../../components/overlays/systemPickers';
import {useRuntime} from '../../../../hooks/useRuntime';
import {PhotoError, type PhotoErrorKind} from '../../../../platform/errors';
import type {PhotoSource} from '../../../../platform/types';
import {describeError} from '../../../../services/errors';
import {postPhoto} from '../../../../services/photosApi';

const PHOTO_ERROR_MESSAGES: Record<PhotoErrorKind, string> = {
  permissionDenied:
    'Poppyseed isn’t allowed to use the camera or your photos. Allow it in the device’s settings.',
  noCamera: 'This device has no camera. Choose a photo instead.',
  readFailed: 'This photo can’t be opened. Choose another one.',
};

export interface PhotoUpload {
  /** The source of the photo that is being picked or uploaded. */
  activeSource: PhotoSource | null;
  errorMessage?: string;
  isPermissionDenied: boolean;
  uploadPhoto(source: PhotoSource): Promise<void>;
}

function describeUploadError(error: unknown): string {
  return error instanceof PhotoError
    ? PHOTO_ERROR_MESSAGES[error.kind]
    : describeError(error);
}

export function usePhotoUpload(
  onUploaded: (photoKey: string) => void,
): PhotoUpload {
  const {api, platform} = useRuntime();
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [uploadError, setUploadError] = useState<unknown>(null);

  async function uploadPhoto(source: PhotoSource): Promise<void> {
    setUploadError(null);
    setActiveSource(source);
    try {
      const photo = await trackSystemPicker(platform.pickPhoto(source));
      if (photo) {
        onUploaded((await postPhoto(api, photo)).key);
      }
    } catch (error) {
      setUploadError(error);
    } finally {
      setActiveSource(null);
    }
  }

  return {
    activeSource,
    errorMessage: uploadError ? describeUploadError(uploadError) : undefined,
    isPermissionDenied:
      uploadError instanceof PhotoError &&
      uploadError.kind === 'permissionDenied',
    uploadPhoto,
  };
}
