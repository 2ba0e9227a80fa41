import {screen} from '@testing-library/react-native';
import {createPlatform} from '../../../test/devices';
import {FakeServer} from '../../../test/fakeServer/FakeServer';
import {launchApp} from '../../../test/renderApp';
import {submitSignIn} from '../../../test/sessionActions';
import {
  fillField,
  getButton,
  openSection,
  pressButton,
  pressControl,
} from '../../../test/userActions';

beforeEach(async () => {
  await launchApp(createPlatform(new FakeServer()));
  await submitSignIn();
  await fillField('Store name', 'Court Street');
  await fillField('Tax rate', '8.875');
  await fillField('Your name', 'Dana Rosen');
  await fillField('PIN', '1111');
  await fillField('Repeat PIN', '1111');
  await pressButton('Create store');
  await pressButton('Build your menu');
  await pressButton('Load the starter menu');
  await openSection('Home');
});

test('Home still offers to add staff once the menu is built', () => {
  expect(getButton('Add your staff')).toBeOnTheScreen();
});

test('the first sale ends the first steps', async () => {
  await pressButton('Take your first order');
  await pressControl('radio', 'Drinks');
  await pressButton('Lemonade');
  await pressButton(/^Charge/);
  await pressButton(/^Exact/);

  await openSection('Home');

  expect(screen.queryByText('First steps')).toBeNull();
});
