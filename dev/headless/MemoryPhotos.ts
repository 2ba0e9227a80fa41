import {PhotoError, type PhotoErrorKind} from '../../src/platform/errors';
import type {Photo, PhotoSource} from '../../src/platform/types';

/** The camera and the photo library, in memory. */
export class MemoryPhotos {
  /** The photo that the user takes or picks. Null cancels the picker. */
  photoToPick: Photo | null = null;
  /** While set, `pickPhoto` rejects with this kind. */
  errorKind: PhotoErrorKind | null = null;
  readonly openedSources: PhotoSource[] = [];

  readonly pickPhoto = async (source: PhotoSource): Promise<Photo | null> => {
    this.openedSources.push(source);
    if (this.errorKind) {
      throw new PhotoError(this.errorKind, `Simulated ${source} error`);
    }
    return this.photoToPick;
  };
}
