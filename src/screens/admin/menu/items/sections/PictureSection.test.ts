import {fireEvent, screen, within} from '@testing-library/react-native';
import {Image, Linking} from 'react-native';
import Svg from 'react-native-svg';
import {attachPhotoRoutes} from '../../../../../../test/fakeServer/photoRoutes';
import {getSavedRecord} from '../../../../../../test/menuActions';
import {launchSignedInApp} from '../../../../../../test/renderApp';
import {
  getButton,
  pressButton,
  setOnline,
} from '../../../../../../test/userActions';

async function openCoffeeEditor() {
  const app = await launchSignedInApp({section: 'Admin'});
  app.platform.photos.photoToPick = {
    base64: 'cGhvdG8=',
    mimeType: 'image/jpeg',
  };
  await pressButton('Coffee');
  return {
    ...app,
    contentsByKey: attachPhotoRoutes(app.server),
    getSavedKey: () =>
      getSavedRecord(app.serverStore, 'menuItem', 'Coffee').photoKey,
  };
}

function getPictureField() {
  return within(getButton('Picture: Your photo'));
}

test.each([
  ['Take photo', 'camera'],
  ['Choose photo', 'library'],
])('%s uploads a photo from the %s and attaches it', async (label, source) => {
  const {platform, contentsByKey, getSavedKey} = await openCoffeeEditor();

  await pressButton(label);
  await pressButton('Save');

  expect(platform.photos.openedSources).toEqual([source]);
  expect([...contentsByKey]).toEqual([[getSavedKey(), 'cGhvdG8=']]);
});

test('removes a photo', async () => {
  const {getSavedKey} = await openCoffeeEditor();
  await pressButton('Take photo');
  await pressButton('Save');
  await pressButton('Coffee');

  await pressButton('Remove photo');
  await pressButton('Save');

  expect(getSavedKey()).toBeNull();
});

test('shows the illustration until the photo has loaded', async () => {
  await openCoffeeEditor();
  await pressButton('Take photo');
  expect(getPictureField().UNSAFE_queryAllByType(Svg)).toHaveLength(1);

  fireEvent(getPictureField().UNSAFE_getByType(Image), 'load');

  expect(getPictureField().UNSAFE_queryAllByType(Svg)).toHaveLength(0);
});

test('shows the illustration if the photo fails to load, and retries after reconnecting', async () => {
  const {platform} = await openCoffeeEditor();
  await pressButton('Take photo');
  await setOnline(platform, false);

  fireEvent(getPictureField().UNSAFE_getByType(Image), 'error');
  expect(getPictureField().UNSAFE_queryAllByType(Svg)).toHaveLength(1);
  expect(getPictureField().UNSAFE_queryAllByType(Image)).toHaveLength(0);
  await setOnline(platform, true);

  expect(getPictureField().UNSAFE_queryAllByType(Image)).toHaveLength(1);
});

test('cannot be saved during an upload', async () => {
  const {server} = await openCoffeeEditor();
  server.routes['POST /photos'] = () => new Promise(() => {});

  await pressButton('Take photo');

  expect(getButton('Save')).toBeDisabled();
});

test('offers no upload while offline', async () => {
  const {platform} = await openCoffeeEditor();

  await setOnline(platform, false);

  expect(getButton('Take photo')).toBeDisabled();
  expect(
    screen.getByText('You can add a photo once you’re back online.'),
  ).toBeOnTheScreen();
});

test('leads to the settings if permission is denied', async () => {
  const {platform} = await openCoffeeEditor();
  platform.photos.errorKind = 'permissionDenied';

  await pressButton('Take photo');
  await pressButton('Open settings');

  expect(screen.getByText(/isn’t allowed to use the camera/)).toBeOnTheScreen();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test('shows why the server refused a photo', async () => {
  const {server} = await openCoffeeEditor();
  server.routes['POST /photos'] = () => [
    400,
    {code: 'invalid', message: 'This photo is too large.'},
  ];

  await pressButton('Choose photo');

  expect(screen.getByText('This photo is too large.')).toBeOnTheScreen();
  expect(getButton('Picture: Plain bagel')).toBeOnTheScreen();
});
