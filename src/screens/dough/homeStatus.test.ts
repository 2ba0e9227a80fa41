import {screen} from '@testing-library/react-native';
import {buildDough, buildDoughRecords} from '../../../test/doughBuilders';
import {launchSignedInApp} from '../../../test/renderApp';
import {advanceTime} from '../../../test/userActions';

test('Home flags a batch as soon as it is overdue, and keeps counting', async () => {
  await launchSignedInApp({
    role: 'baker',
    records: buildDoughRecords(buildDough('retarding', 36 * 60)),
  });
  expect(screen.queryByText('1 overdue')).not.toBeOnTheScreen();

  await advanceTime(120_000);

  expect(screen.getByText('1 overdue')).toBeOnTheScreen();
  expect(screen.getByText('2 min past its window')).toBeOnTheScreen();
});

test('a cashier sees no overdue dough', async () => {
  await launchSignedInApp({
    role: 'cashier',
    records: buildDoughRecords(buildDough('retarding', 38 * 60)),
  });

  expect(screen.getByText('All caught up')).toBeOnTheScreen();
});
