import {screen} from '@testing-library/react-native';
import {BAGEL, buildContext} from '../../../test/builders';
import {
  buildDough,
  buildDoughRecords,
  buildIngredients,
  CLASSIC_RECIPE,
} from '../../../test/doughBuilders';
import {launchSignedInApp} from '../../../test/renderApp';
import {getStaffMember, queryLockScreen} from '../../../test/sessionActions';
import {
  advanceTime,
  enterPin,
  fillField,
  getButton,
  pressButton,
  pressControl,
  setOnline,
} from '../../../test/userActions';
import {createBakeBatch} from '../../domain/production/bake';
import type {DoughBatch} from '../../domain/types';
import {lightColors} from '../../theme/tokens';

function openDough(...batches: DoughBatch[]) {
  return launchSignedInApp({
    role: 'baker',
    section: 'Dough',
    layout: 'phone',
    records: buildDoughRecords(...batches),
  });
}

test('without recipes a baker is directed to a manager', async () => {
  await launchSignedInApp({role: 'baker', section: 'Dough'});

  await pressButton('Switch to a manager');

  expect(queryLockScreen()).toBeOnTheScreen();
});

test('a batch goes from a piece count to the cooler offline, and syncs with its corrected count', async () => {
  const {platform, serverStore} = await openDough();
  await setOnline(platform, false);

  await pressButton('New batch');
  await pressControl('radio', 'By pieces');
  await fillField('Piece count', '200');
  await pressButton('Start batch');
  await pressButton('Start proof: Classic #1');
  await pressButton('Mark shaped: Classic #1');
  await pressButton('Decrease pieces shaped');
  await pressButton('Save as shaped');
  await pressButton('Move to cooler: Classic #1');

  expect(screen.getByText('Ready 9:00 PM')).toBeOnTheScreen();
  await setOnline(platform, true);
  expect(serverStore.listRecords('doughBatch')).toMatchObject([
    {state: 'retarding', flourKg: '13.497', expectedPieces: 199},
  ]);
});

test('a flour weight over the limit is explained and cannot start a batch', async () => {
  await openDough();
  await pressButton('New batch');

  await fillField('Flour weight', '101');

  expect(
    screen.getByText('Enter 0.5 to 100 kg of flour, to the nearest gram.'),
  ).toBeOnTheScreen();
  expect(getButton('Start batch')).toBeDisabled();
});

test('marking ready before the minimum stores the approving manager', async () => {
  const {serverStore} = await openDough(buildDough('retarding', 60));

  await pressButton('Mark ready: Classic #1');
  await enterPin('1111');

  expect(serverStore.listRecords('doughBatch')).toMatchObject([
    {
      state: 'ready',
      approvedById: getStaffMember(serverStore, 'Dana Rosen').id,
    },
  ]);
});

test.each(['baker', 'manager'] as const)(
  'a %s who cancels the early approval leaves the batch retarding',
  async role => {
    const {serverStore} = await launchSignedInApp({
      role,
      section: 'Dough',
      records: buildDoughRecords(buildDough('retarding', 60)),
    });

    await pressButton('Mark ready: Classic #1');
    await pressButton('Close');

    expect(serverStore.listRecords('doughBatch')[0].state).toBe('retarding');
  },
);

test('marking ready inside the window needs no approval', async () => {
  const {serverStore} = await openDough(buildDough('retarding', 12 * 60));

  await pressButton('Mark ready: Classic #1');

  expect(serverStore.listRecords('doughBatch')).toMatchObject([
    {state: 'ready', approvedById: null},
  ]);
});

test('a batch turns red when it passes its maximum', async () => {
  await openDough(buildDough('retarding', 36 * 60));
  expect(screen.getByText('In window')).toBeOnTheScreen();

  await advanceTime(1000);

  expect(screen.getByText('1 min over')).toBeOnTheScreen();
  expect(screen.getByLabelText('Classic #1')).toHaveStyle({
    borderColor: lightColors.dangerText,
  });
});

test('a tick updates the time without re-rendering the card', async () => {
  await openDough(buildDough('bulk_proof', 12));
  const cardProps = screen.getByLabelText('Classic #1').props;

  await advanceTime(60_000);

  expect(screen.getByText('Proofing for 13 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Classic #1').props === cardProps).toBe(true);
});

test('discarding requires a reason, which the finished list shows', async () => {
  await openDough(buildDough('mixed'));
  await pressButton('Details of Classic #1');
  await pressButton('Discard');
  await pressButton('Discard batch');
  expect(screen.getByText('Choose a reason, or type one.')).toBeOnTheScreen();

  await pressControl('radio', 'Dropped');
  await pressButton('Discard batch');
  await pressButton('Close');

  expect(screen.getByText('148 pieces · 9:00 AM · Dropped')).toBeOnTheScreen();
});

test('a batch mixed yesterday and used today is listed, and one used yesterday is not', async () => {
  await openDough(
    buildDough('ready', 20 * 60),
    buildDough('used', 20 * 60, {batchNumber: 2}),
  );

  await pressButton('Mark used: Classic #1');
  await pressButton('All used');

  expect(screen.getByText('148 pieces · 9:00 AM')).toBeOnTheScreen();
  expect(screen.queryByText('Classic #2')).not.toBeOnTheScreen();
});

test('remaining pieces exclude baked pieces but not cancelled ones', async () => {
  const dough = buildDough('ready');
  const bakes = (['planned', 'cancelled'] as const).map(state => ({
    type: 'bakeBatch' as const,
    record: {
      ...createBakeBatch(
        BAGEL,
        {qty: 48, doughBatchId: dough.id},
        buildContext(),
      ),
      state,
    },
  }));

  await launchSignedInApp({
    section: 'Dough',
    records: [...buildDoughRecords(dough), ...bakes],
  });

  expect(
    screen.getByText('100 of 148 pieces left · mixed 1 h ago'),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 batch · 100 pieces ready')).toBeOnTheScreen();
});

test('a chip shows only the batches in its state', async () => {
  await openDough(
    buildDough('mixed'),
    buildDough('shaped', 0, {batchNumber: 2}),
  );

  await pressControl('radio', 'Shaped');

  expect(screen.getByText(/^Classic #/)).toHaveTextContent('Classic #2');
});

test('the detail shows step times and the weights of the recipe as it was mixed', async () => {
  const recipeSnapshot = {
    ...CLASSIC_RECIPE,
    ingredients: buildIngredients({Water: '55'}),
  };
  await openDough(buildDough('shaped', 30, {recipeSnapshot}));

  await pressButton('Details of Classic #1');

  expect(screen.getByLabelText('Water 5.5 kg')).toBeOnTheScreen();
  expect(screen.getByText('Jan 16, 8:30 AM')).toBeOnTheScreen();
});
