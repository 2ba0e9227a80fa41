import {screen} from '@testing-library/react-native';
import {launchSignedInApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';
import type {Role} from '../../domain/types';

const ACTION_LABELS = ['Sold out', 'Cash drawer', 'Close day'];

test.each<[Role, string[]]>([
  ['manager', ['Sold out', 'Cash drawer', 'Close day']],
  ['cashier', ['Sold out', 'Cash drawer']],
  ['kitchen', ['Sold out']],
])('the %s role has the actions %j', async (role, expectedLabels) => {
  await launchSignedInApp({role});

  expect(
    ACTION_LABELS.filter(name => screen.queryByRole('button', {name})),
  ).toEqual(expectedLabels);
});

test('a baker opens the sold-out list on a phone', async () => {
  await launchSignedInApp({role: 'baker', layout: 'phone'});

  await pressButton('Sold out');

  expect(screen.getByText('Sold out today')).toBeOnTheScreen();
});
