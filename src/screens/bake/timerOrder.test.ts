import {screen} from '@testing-library/react-native';
import {expectText} from '../../../test/assertions';
import {launchBakePlan} from '../../../test/bakeActions';
import {buildOvenRecord, POPPY} from '../../../test/bakeBuilders';
import {advanceTime, pressButton} from '../../../test/userActions';

async function startBatch(itemName: string) {
  await pressButton(`Start ${itemName}`);
  await pressButton('Start now');
}

test('a boiling batch is listed above older batches in the oven', async () => {
  await launchBakePlan([buildOvenRecord(24, '08:50', {itemId: POPPY.id})]);

  await startBatch('Plain');

  expect(screen.getAllByRole('timer')[0]).toHaveAccessibleName('60 Plain 1:00');
});

test('a double tap moves only one batch to the oven', async () => {
  await launchBakePlan();
  await startBatch('Plain');
  await startBatch('Poppy');

  await pressButton('Move to oven: 60 Plain');
  await pressButton('Move to oven: 24 Poppy');
  expectText('Boiling');

  await advanceTime(600);
  await pressButton('Move to oven: 24 Poppy');
  expect(screen.queryByText('Boiling')).toBeNull();
});
