import {screen} from '@testing-library/react-native';
import {launchSignedInApp} from '../renderApp';
import {fillField, openSection, pressButton} from '../userActions';

test('acceptance 8: 10 kg of flour gives 6 kg water, 0.2 kg salt, 0.1 kg yeast and 148 pieces', async () => {
  const {serverStore} = await launchSignedInApp({section: 'Dough'});
  await pressButton('Open Recipes');
  await pressButton('Add recipe');
  await fillField('Name', 'Classic');
  await fillField('Water percentage', '60');
  await fillField('Salt percentage', '2');
  await fillField('Yeast percentage', '1');
  await fillField('Piece weight', '110');
  await pressButton('Save');

  await openSection('Dough');
  await pressButton('New batch');
  await fillField('Flour weight', '10');

  expect(screen.getByLabelText('Water 6 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Salt 0.2 kg')).toBeOnTheScreen();
  expect(screen.getByLabelText('Yeast 0.1 kg')).toBeOnTheScreen();
  expect(screen.getByText('148 pieces')).toBeOnTheScreen();
  await pressButton('Start batch');
  expect(serverStore.listRecords('doughBatch')).toMatchObject([
    {state: 'mixed', flourKg: '10.000', expectedPieces: 148},
  ]);
});
