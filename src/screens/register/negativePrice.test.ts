import {screen} from '@testing-library/react-native';
import {COFFEE} from '../../../test/builders';
import {launchSignedInApp} from '../../../test/renderApp';
import {getButton, pressButton} from '../../../test/userActions';
import {
  createModifierGroup,
  createModifierOption,
} from '../../domain/menu/records';
import {tagRecords} from '../../domain/tagRecords';

const records = tagRecords('modifierGroup', [
  createModifierGroup({
    name: 'Cup',
    itemIds: [COFFEE.id],
    options: [
      createModifierOption({
        name: 'Own cup',
        priceDeltaCents: -350,
        isDefault: true,
      }),
    ],
  }),
]);

test('a line below zero cannot enter the cart', async () => {
  await launchSignedInApp({section: 'Register', records});

  await pressButton('Coffee');

  expect(
    screen.getByText('These choices take the price below zero.'),
  ).toBeOnTheScreen();
  expect(getButton(/^Add ·/)).toBeDisabled();
});

test('the menu editor names the item that can go below zero', async () => {
  await launchSignedInApp({section: 'Admin', records});

  expect(
    screen.getByText(
      'The register won’t sell those combinations. Check Coffee.',
    ),
  ).toBeOnTheScreen();
});
