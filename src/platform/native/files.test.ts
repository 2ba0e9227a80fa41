import {NativeModules, Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import {files} from './files';

// The library reads its native module on import, so the mock is registered first.
jest.mock('@react-native-documents/picker', () => {
  require('react-native').NativeModules.RNDocumentPicker = {
    pick: jest.fn(),
    saveDocument: jest.fn(),
    writeDocuments: jest.fn(),
  };
  return jest.requireActual('@react-native-documents/picker');
});

jest.mock('react-native-file-access', () => ({
  Dirs: {CacheDir: '/app cache'},
  FileSystem: {writeFile: jest.fn()},
}));

const nativeModule: Record<
  'pick' | 'saveDocument' | 'writeDocuments',
  jest.Mock
> = NativeModules.RNDocumentPicker;
const CANCELLATION = {code: 'OPERATION_CANCELED'};
const MENU_FILE = {name: 'menu.csv', text: 'Café', mimeType: 'text/csv'};

afterEach(() => {
  jest.restoreAllMocks();
});

describe('pickTextFile', () => {
  /** Returns the mock that reads the file, which holds 5 bytes. */
  function mockPickedFile(reportedSize: number | null = 5) {
    nativeModule.pick.mockResolvedValueOnce([
      {uri: 'file:///menu.csv', name: 'menu.csv', size: reportedSize},
    ]);
    return jest
      .spyOn(globalThis, 'fetch')
      .mockResolvedValue(new Response('Café'));
  }

  test('returns the name and text of a file of exactly maxBytes', async () => {
    mockPickedFile();

    expect(await files.pickTextFile({maxBytes: 5})).toEqual({
      name: 'menu.csv',
      text: 'Café',
    });
  });

  test('returns null when the user cancels', async () => {
    nativeModule.pick.mockRejectedValueOnce(CANCELLATION);

    expect(await files.pickTextFile({maxBytes: 5})).toBeNull();
  });

  test('reads a file whose metadata the provider refuses', async () => {
    nativeModule.pick.mockResolvedValueOnce([
      {
        uri: 'content://drive/1',
        name: null,
        size: null,
        error: 'Could not read file metadata',
      },
    ]);
    jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('Café'));

    expect(await files.pickTextFile({maxBytes: 5})).toEqual({
      name: 'Untitled',
      text: 'Café',
    });
  });

  test('rejects a file above maxBytes without reading it', async () => {
    const readFile = mockPickedFile();

    await expect(files.pickTextFile({maxBytes: 4})).rejects.toMatchObject({
      name: 'FileError',
      kind: 'tooLarge',
    });
    expect(readFile).not.toHaveBeenCalled();
  });

  test('rejects a file above maxBytes whose provider reports no size', async () => {
    mockPickedFile(null);

    await expect(files.pickTextFile({maxBytes: 4})).rejects.toMatchObject({
      kind: 'tooLarge',
    });
  });

  test('rejects with notUtf8 when iOS decodes the file to nil', async () => {
    mockPickedFile();
    jest
      .spyOn(Response.prototype, 'text')
      .mockImplementation(jest.fn().mockResolvedValue(null));

    await expect(files.pickTextFile({maxBytes: 5})).rejects.toMatchObject({
      kind: 'notUtf8',
    });
  });

  test('rejects with readFailed when the file cannot be read', async () => {
    mockPickedFile().mockRejectedValue(new TypeError('Network request failed'));

    await expect(files.pickTextFile({maxBytes: 5})).rejects.toMatchObject({
      kind: 'readFailed',
    });
  });

  test.each([
    'ASYNC_OP_IN_PROGRESS',
    'UNABLE_TO_OPEN_FILE_TYPE',
    'NULL_PRESENTER',
  ])('rejects with readFailed on the picker error %s', async code => {
    nativeModule.pick.mockRejectedValueOnce({code});

    await expect(files.pickTextFile({maxBytes: 5})).rejects.toMatchObject({
      kind: 'readFailed',
    });
  });
});

describe('saveTextFile on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('passes the text, name and MIME type to the save dialog', async () => {
    nativeModule.writeDocuments.mockResolvedValueOnce([{error: null}]);

    expect(await files.saveTextFile(MENU_FILE)).toBe(true);
    expect(nativeModule.saveDocument).toHaveBeenLastCalledWith({
      sourceUris: ['file:///app%20cache/menu.csv'],
      fileName: 'menu.csv',
      mimeType: 'text/csv',
    });
    expect(FileSystem.writeFile).toHaveBeenLastCalledWith(
      '/app cache/menu.csv',
      'Café',
    );
  });

  test('returns false when the user cancels', async () => {
    nativeModule.saveDocument.mockRejectedValueOnce(CANCELLATION);

    expect(await files.saveTextFile(MENU_FILE)).toBe(false);
  });

  test('rejects with writeFailed when the response holds an error', async () => {
    nativeModule.writeDocuments.mockResolvedValueOnce([
      {error: 'No output stream found for destination file'},
    ]);

    await expect(files.saveTextFile(MENU_FILE)).rejects.toMatchObject({
      kind: 'writeFailed',
    });
  });
});

describe('saveTextFile on iOS', () => {
  test('passes the cached file to the save dialog', async () => {
    nativeModule.writeDocuments.mockResolvedValueOnce([{error: null}]);

    expect(await files.saveTextFile(MENU_FILE)).toBe(true);
    expect(nativeModule.writeDocuments).toHaveBeenLastCalledWith(
      expect.objectContaining({sourceUris: ['file:///app%20cache/menu.csv']}),
    );
  });

  test('returns false when the user cancels', async () => {
    nativeModule.writeDocuments.mockRejectedValueOnce(CANCELLATION);

    expect(await files.saveTextFile(MENU_FILE)).toBe(false);
  });

  test.each(['ASYNC_OP_IN_PROGRESS', 'NULL_PRESENTER'])(
    'rejects with writeFailed on the picker error %s',
    async code => {
      nativeModule.writeDocuments.mockRejectedValueOnce({code});

      await expect(files.saveTextFile(MENU_FILE)).rejects.toMatchObject({
        kind: 'writeFailed',
      });
    },
  );

  test('rejects with writeFailed when the cache cannot be written', async () => {
    jest
      .mocked(FileSystem.writeFile)
      .mockRejectedValueOnce(new Error('No space left'));

    await expect(files.saveTextFile(MENU_FILE)).rejects.toMatchObject({
      kind: 'writeFailed',
    });
  });
});
