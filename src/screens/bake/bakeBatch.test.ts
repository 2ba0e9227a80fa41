import {screen} from '@testing-library/react-native';
import {expectLabel, expectText} from '../../../test/assertions';
import {launchBakePlan} from '../../../test/bakeActions';
import {
  buildDoughRecord,
  buildOvenRecord,
  getTimestamp,
  POPPY,
  YESTERDAY,
} from '../../../test/bakeBuilders';
import {restartApp} from '../../../test/renderApp';
import {getStaffMember} from '../../../test/sessionActions';
import {
  advanceTime,
  enterPin,
  getButton,
  openSection,
  pressButton,
  pressDigits,
  selectChoice,
  setOnline,
  unlockAs,
} from '../../../test/userActions';
import {createId} from '../../domain/ids';

describe('a new batch', () => {
  test('suggests the oldest ready dough of the recipe, and no more than its pieces', async () => {
    const mixedAt = getTimestamp('06:00', YESTERDAY);
    await launchBakePlan([
      buildDoughRecord({batchNumber: 1}),
      buildDoughRecord({batchNumber: 2, mixedAt, state: 'retarding'}),
      buildDoughRecord({batchNumber: 3, mixedAt, recipeId: createId()}),
      buildDoughRecord({
        batchNumber: 4,
        mixedAt: getTimestamp('08:00', YESTERDAY),
        expectedPieces: 40,
      }),
    ]);

    await pressButton('Start Plain');

    expectLabel('Source dough: Classic dough #4');
    expectLabel('Quantity 40');
  });

  test.each([
    ['0', 'No dough batch', 'Enter at least 1 piece.'],
    ['501', 'No dough batch', 'Too many. A batch holds up to 500 pieces.'],
    [
      '149',
      'Classic dough #1',
      'Too many. Classic dough #1 has 148 pieces left.',
    ],
  ])('refuses quantity %s from %s', async (digits, doughName, message) => {
    await launchBakePlan([buildDoughRecord()]);
    await pressButton('Start Plain');

    await selectChoice('Source dough', doughName);
    await pressDigits(digits);

    expectText(message);
    expect(getButton('Start now')).toBeDisabled();
    expect(getButton('Plan for later')).toBeDisabled();
  });

  test('from dough that is not ready stores the approving manager', async () => {
    const {serverStore} = await launchBakePlan([
      buildDoughRecord({state: 'shaped'}),
    ]);
    await pressButton('Start Plain');
    await selectChoice('Source dough', 'Classic dough #1');

    await pressButton('Start now');
    expect(serverStore.listRecords('bakeBatch')).toEqual([]);
    await enterPin('1111');

    expect(serverStore.listRecords('bakeBatch')).toMatchObject([
      {
        state: 'boiling',
        approvedById: getStaffMember(serverStore, 'Dana Rosen').id,
      },
    ]);
  });

  test('cannot use dough that another device discards while the sheet is open', async () => {
    const dough = buildDoughRecord();
    const {serverStore} = await launchBakePlan([dough]);
    await pressButton('Start Plain');

    serverStore.addRecords([
      buildDoughRecord({...dough.record, state: 'discarded'}),
    ]);
    await advanceTime(0);

    expectText('That dough is gone. Choose another.');
    expect(getButton('Start now')).toBeDisabled();
  });

  test('planned for later lowers to-bake, and has no timer until it starts', async () => {
    await launchBakePlan();
    await pressButton('Start Plain');
    await pressDigits('24');

    await pressButton('Plan for later');
    expectLabel('Plain: Planned 24');
    expectLabel('Plain: To bake 36');
    expect(screen.queryByRole('timer')).toBeNull();

    await pressButton('Start 24 Plain');
    expectLabel('24 Plain 1:00');
  });
});

describe('timers', () => {
  test('several run at once and are right after an offline restart', async () => {
    const {platform} = await launchBakePlan([
      buildOvenRecord(24, '08:50', {itemId: POPPY.id}),
    ]);
    await setOnline(platform, false);
    await pressButton('Start Plain');
    await pressButton('Start now');

    jest.setSystemTime(Date.now() + 24_000);
    await restartApp(platform, 'phone');
    await unlockAs('baker');
    await openSection('Bake');

    expectLabel('60 Plain 0:36');
    expectLabel('24 Poppy 5:36');
  });

  test('a running timer gains one minute', async () => {
    await launchBakePlan([buildOvenRecord(24, '08:50')]);

    await pressButton('Add 1 minute to 24 Plain');

    expectLabel('24 Plain 7:00');
  });

  test('an ended timer says so and counts up', async () => {
    await launchBakePlan([buildOvenRecord(24, '08:44:02')]);
    expect(screen.queryByText('Oven time is up')).toBeNull();

    await advanceTime(5000);

    expectText('Oven time is up');
    expectLabel('24 Plain +0:03');
  });

  test('an ended timer gets its extra minute from now', async () => {
    await launchBakePlan([buildOvenRecord(24, '08:40')]);

    await pressButton('Add 1 minute to 24 Plain');

    expectLabel('24 Plain 1:00');
  });
});

test('cancelling a batch returns its pieces to the dough', async () => {
  const dough = buildDoughRecord();
  await launchBakePlan([
    dough,
    buildOvenRecord(48, '08:50', {doughBatchId: dough.record.id}),
  ]);
  expectText('100 pieces');

  await pressButton('Cancel 48 Plain');
  await pressButton('Cancel batch');

  expectText('148 pieces');
  expectLabel('Plain: To bake 60');
});

describe('finishing', () => {
  test('keeps the pieces lost in the oven out of stock', async () => {
    const {serverStore} = await launchBakePlan([buildOvenRecord(48, '08:50')]);

    await pressButton('Finish batch: 48 Plain');
    await pressDigits('3');
    await pressButton('Add 45 to stock');

    expectLabel('Plain: On hand 45');
    expect(serverStore.listRecords('bakeBatch')).toMatchObject([
      {state: 'done', qty: 48, lostQty: 3},
    ]);
  });

  test('refuses a loss above the quantity', async () => {
    await launchBakePlan([buildOvenRecord(48, '08:50')]);

    await pressButton('Finish batch: 48 Plain');
    await pressDigits('49');

    expectText('This batch has only 48 pieces.');
    expect(getButton('Log all as waste')).toBeDisabled();
  });

  test('marks the dough used only with its last batch', async () => {
    const dough = buildDoughRecord();
    const fields = {doughBatchId: dough.record.id};
    const {serverStore} = await launchBakePlan([
      dough,
      buildOvenRecord(100, '08:50', fields),
      buildOvenRecord(48, '08:55', fields),
    ]);

    await pressButton('Finish batch: 100 Plain');
    await pressButton('Add 100 to stock');
    expect(serverStore.listRecords('doughBatch')[0].state).toBe('ready');

    await pressButton('Finish batch: 48 Plain');
    await pressButton('Add 48 to stock');
    expect(serverStore.listRecords('doughBatch')[0].state).toBe('used');
  });
});
