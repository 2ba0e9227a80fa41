import {NativeModules} from 'react-native';
import type {ImagePickerResponse} from 'react-native-image-picker';
import {pickPhoto} from './photos';

// The library reads its native module on import, so the mock is registered first.
jest.mock('react-native-image-picker', () => {
  require('react-native').NativeModules.ImagePicker = {
    launchCamera: jest.fn(),
    launchImageLibrary: jest.fn(),
  };
  return jest.requireActual('react-native-image-picker');
});

type Method = 'launchCamera' | 'launchImageLibrary';
const nativeModule: Record<Method, jest.Mock> = NativeModules.ImagePicker;

function mockResponse(method: Method, response: ImagePickerResponse) {
  nativeModule[method].mockImplementationOnce((_options, callback) =>
    callback(response),
  );
}

test.each([
  ['camera', 'launchCamera'],
  ['library', 'launchImageLibrary'],
] as const)(
  'asks the %s for one photo of at most 1024 px, with no option that needs library access',
  async (source, method) => {
    mockResponse(method, {didCancel: true});

    await pickPhoto(source);

    expect(nativeModule[method].mock.lastCall[0]).toMatchObject({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: 1024,
      maxHeight: 1024,
      includeBase64: true,
      includeExtra: false,
      saveToPhotos: false,
    });
  },
);

test.each([
  ['image/png', 'image/png'],
  ['image/jpeg', 'image/jpeg'],
  ['image/jpg', 'image/jpeg'],
])('returns an asset of type %s as %s', async (type, expected) => {
  mockResponse('launchImageLibrary', {assets: [{base64: 'AAAA', type}]});

  expect(await pickPhoto('library')).toEqual({
    base64: 'AAAA',
    mimeType: expected,
  });
});

test('returns null when the user cancels', async () => {
  mockResponse('launchCamera', {didCancel: true});

  expect(await pickPhoto('camera')).toBeNull();
});

test.each<[ImagePickerResponse, string]>([
  [{errorCode: 'permission'}, 'permissionDenied'],
  [{errorCode: 'camera_unavailable'}, 'noCamera'],
  [{errorCode: 'others', errorMessage: 'Activity error'}, 'readFailed'],
  [{errorCode: 'others'}, 'readFailed'],
  [{assets: []}, 'readFailed'],
  [{assets: [{type: 'image/jpeg'}]}, 'readFailed'],
])('rejects the response %j with %s', async (response, expected) => {
  mockResponse('launchCamera', response);

  await expect(pickPhoto('camera')).rejects.toMatchObject({
    name: 'PhotoError',
    kind: expected,
  });
});
