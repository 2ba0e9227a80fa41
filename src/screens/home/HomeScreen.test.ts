import {screen} from '@testing-library/react-native';
import {expectLabel, expectText} from '../../../test/assertions';
import {
  BAKERY_MENU,
  buildCountRecord,
  buildOvenRecord,
  POPPY,
} from '../../../test/bakeBuilders';
import {launchSignedInApp} from '../../../test/renderApp';
import {getButton, pressButton} from '../../../test/userActions';
import type {Role} from '../../domain/types';

function launchHome(role: Role) {
  return launchSignedInApp({
    role,
    menu: BAKERY_MENU,
    records: [
      buildCountRecord(9, '08:00'),
      buildOvenRecord(24, '08:50', {itemId: POPPY.id}),
    ],
  });
}

test('shows the stock on hand and the running timer', async () => {
  await launchHome('manager');

  expectLabel('Bagels on hand 9, 24 more on the way');
  expectLabel('24 Poppy, in the oven 6:00');
});

test('a product that a running batch will refill needs no attention', async () => {
  await launchHome('baker');

  expect(screen.queryByText('Poppy bagel is out')).toBeNull();
});

test('a low product leads a baker to the bake plan', async () => {
  await launchHome('baker');
  expectText('9 left · 51 to bake');

  await pressButton('Plain bagel is low');

  expectText('Bake plan');
});

test('a low product leads a cashier to the register', async () => {
  await launchHome('cashier');

  await pressButton('Plain bagel is low');

  expect(getButton('Plain')).toBeOnTheScreen();
});

test('kitchen staff get no stock rows', async () => {
  await launchHome('kitchen');

  expectText('All caught up');
});

test.each(['cashier', 'kitchen', 'baker'] as const)(
  'shows no money to role %s',
  async role => {
    await launchHome(role);

    expect(screen.queryByText(/\$/)).toBeNull();
  },
);
