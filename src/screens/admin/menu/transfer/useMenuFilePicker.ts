import {useState} from 'react';
import {trackSystemPicker} from '../../../../components/overlays/systemPickers';
import {CsvError, NOT_UTF8_MESSAGE} from '../../../../domain/csv';
import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_MENU_FILE_BYTES,
  type MenuTable,
  parseMenuTable,
} from '../../../../domain/menu/transfer/parseMenuFile';
import {useRuntime} from '../../../../hooks/useRuntime';
import {FileError, type FileErrorKind} from '../../../../platform/errors';

const FILE_ERROR_MESSAGES: Partial<Record<FileErrorKind, string>> = {
  tooLarge: FILE_TOO_LARGE_MESSAGE,
  notUtf8: NOT_UTF8_MESSAGE,
};

export interface PickedFile {
  name: string;
  table: MenuTable;
}

function describePickError(error: unknown): string {
  if (error instanceof CsvError) {
    return error.message;
  }
  return (
    (error instanceof FileError && FILE_ERROR_MESSAGES[error.kind]) ||
    'It can’t be opened. Save a copy on this device and choose that.'
  );
}

export function useMenuFilePicker(onPicked: (file: PickedFile) => void) {
  const {files} = useRuntime().platform;
  const [isReading, setIsReading] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pickFile(): Promise<void> {
    setErrorMessage(null);
    setIsReading(true);
    try {
      const file = await trackSystemPicker(
        files.pickTextFile({maxBytes: MAX_MENU_FILE_BYTES}),
      );
      if (file) {
        onPicked({name: file.name, table: parseMenuTable(file.text)});
      }
    } catch (error) {
      setErrorMessage(describePickError(error));
    } finally {
      setIsReading(false);
    }
  }

  return {isReading, errorMessage, pickFile};
}
