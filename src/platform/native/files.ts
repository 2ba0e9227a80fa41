import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Dirs, FileSystem} from 'react-native-file-access';
import {checkFileSize, FileError} from '../errors';
import type {Files, OutputTextFile} from '../types';

async function readText(uri: string, maxBytes: number): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  // Some Android document providers report no size to the picker.
  checkFileSize(blob.size, maxBytes);
  const text: unknown = await new Response(blob).text();
  // iOS decodes invalid UTF-8 to nil.
  if (typeof text !== 'string') {
    throw new FileError('notUtf8', `${uri} is not valid UTF-8`);
  }
  return text;
}

/** The save dialog copies an existing file, so the text is first written to the cache. */
async function saveDocument({
  name,
  text,
  mimeType,
}: OutputTextFile): Promise<void> {
  const path = `${Dirs.CacheDir}/${name.replace(/[/?#]/g, '-')}`;
  await FileSystem.writeFile(path, text);
  const [{error}] = await saveDocuments({
    sourceUris: [encodeURI(`file://${path}`)],
    fileName: name,
    mimeType,
  });
  if (error) {
    throw new Error(error);
  }
}

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

export const files: Files = {
  async pickTextFile({maxBytes}) {
    try {
      // No type filter: Android providers give CSV files many different MIME types.
      const [{uri, name, size}] = await pick();
      checkFileSize(size ?? 0, maxBytes);
      return {name: name ?? 'Untitled', text: await readText(uri, maxBytes)};
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error instanceof FileError
        ? error
        : new FileError('readFailed', String(error));
    }
  },
  async saveTextFile(file) {
    try {
      await saveDocument(file);
      return true;
    } catch (error) {
      if (isCancellation(error)) {
        return false;
      }
      throw new FileError('writeFailed', String(error));
    }
  },
};
