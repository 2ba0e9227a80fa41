/** `message` is for developers. Screens choose their text by `kind`. */
class PlatformError<Kind extends string> extends Error {
  constructor(
    readonly kind: Kind,
    message: string,
  ) {
    super(message);
  }
}

/** A `notSent` job is safe to repeat. An `interrupted` job may have printed, in part or in full. */
export type PrinterErrorKind = 'notSent' | 'interrupted';

export class PrinterError extends PlatformError<PrinterErrorKind> {
  name = 'PrinterError';
}

export type FileErrorKind =
  'tooLarge' | 'notUtf8' | 'readFailed' | 'writeFailed';

export class FileError extends PlatformError<FileErrorKind> {
  name = 'FileError';
}

export function checkFileSize(sizeBytes: number, maxBytes: number): void {
  if (sizeBytes > maxBytes) {
    throw new FileError(
      'tooLarge',
      `The file size of ${sizeBytes} bytes exceeds maxBytes ${maxBytes}`,
    );
  }
}

export type PhotoErrorKind = 'permissionDenied' | 'noCamera' | 'readFailed';

export class PhotoError extends PlatformError<PhotoErrorKind> {
  name = 'PhotoError';
}
