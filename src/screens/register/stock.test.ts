import {fireEvent, screen} from '@testing-library/react-native';
import {buildContext, COFFEE, getTimeMinutesAgo} from '../../../test/builders';
import {
  buildFinishedBake,
  chooseOrderOption,
  launchRegister,
  PLAIN,
  SESAME,
} from '../../../test/registerFixtures';
import {
  advanceTime,
  fillField,
  getButton,
  pressButton,
  pressControl,
} from '../../../test/userActions';
import {createBakeBatch, moveToOven} from '../../domain/production/bake';
import {MINUTE_MS} from '../../domain/time';
import type {TypedRecord} from '../../domain/types';
import {lightColors} from '../../theme/tokens';

function buildSoldOutFlag(id: string, soldOutDate = '2026-01-16'): TypedRecord {
  return {type: 'soldOutFlag', record: {id, soldOutDate}};
}

test('tiles show what is left, in amber when it is low', async () => {
  await launchRegister({
    records: [buildFinishedBake(PLAIN, 30), buildFinishedBake(SESAME, 9)],
  });

  expect(screen.getByText('30 left')).not.toHaveStyle({
    color: lightColors.warningText,
  });
  expect(screen.getByText('9 left')).toHaveStyle({
    color: lightColors.warningText,
  });
  expect(getButton('Coffee')).toHaveTextContent('Coffee$3.00');
});

test('a tile is hot for 20 minutes after a bake', async () => {
  await launchRegister({records: [buildFinishedBake(PLAIN, 48, 19)]});
  expect(getButton('Plain')).toHaveTextContent(/Hot · 48/);

  await advanceTime(MINUTE_MS);

  expect(getButton('Plain')).toHaveTextContent(/48 left/);
});

test('a tile with no stock counts down to the batch in the oven', async () => {
  const context = buildContext({now: getTimeMinutesAgo(14)});
  const record = moveToOven(
    createBakeBatch(PLAIN, {qty: 24, ovenMinutes: 15}, context),
    context,
  );
  await launchRegister({records: [{type: 'bakeBatch', record}]});
  expect(screen.getByText('More in 1 min')).toBeOnTheScreen();

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('More soon')).toBeOnTheScreen();
});

test('an option shows its stock only when that is low', async () => {
  await launchRegister({
    records: [buildFinishedBake(PLAIN, 30), buildFinishedBake(SESAME, 2)],
  });

  await pressButton('Lox sandwich');

  expect(screen.getByRole('radio', {name: 'On sesame'})).toHaveTextContent(
    /2 left/,
  );
  expect(screen.getByRole('radio', {name: 'On plain'})).not.toHaveTextContent(
    /left/,
  );
});

test('selling past zero counts the cart’s sandwiches, warns and goes through', async () => {
  const {serverStore} = await launchRegister({
    layout: 'phone',
    records: [buildFinishedBake(PLAIN, 1)],
  });
  await pressButton('Plain');
  expect(screen.queryByRole('alert')).toBeNull();

  await pressButton('Lox sandwich');
  await pressButton('Add · $12.00');
  expect(screen.getByRole('alert')).toHaveTextContent(
    /Plain: 1 left, 2 needed/,
  );
  await pressButton('Charge $15.79');
  await pressButton(/^Exact/);

  expect(serverStore.listRecords('order')).toMatchObject([{state: 'paid'}]);
});

test('an order that is in the kitchen does not count against stock twice', async () => {
  await launchRegister({records: [buildFinishedBake(PLAIN, 1)]});
  await pressButton('Plain');
  await chooseOrderOption('Send to kitchen');

  await pressButton('Unpaid · 1');
  await pressButton('#1 · Takeout');

  expect(getButton('Plain')).toHaveTextContent(/None left/);
  expect(screen.queryByText('Check the stock')).toBeNull();
});

test('a long press marks an item sold out for today', async () => {
  const {serverStore} = await launchRegister();

  fireEvent(getButton('Coffee'), 'longPress');
  await pressButton('Mark sold out');

  expect(getButton('Coffee')).toHaveTextContent(/Sold out/);
  expect(serverStore.listRecords('soldOutFlag')).toEqual([
    {id: COFFEE.id, soldOutDate: '2026-01-16'},
  ]);
});

test('a tap on a sold-out item offers to put it on sale, and adds nothing', async () => {
  await launchRegister({records: [buildSoldOutFlag(COFFEE.id)]});

  await pressButton('Coffee');
  await pressButton('Put on sale');

  expect(screen.queryByText('Sold out')).toBeNull();
  expect(screen.getByText('Nothing yet')).toBeOnTheScreen();
});

test('yesterday’s sold-out flag has no effect', async () => {
  await launchRegister({records: [buildSoldOutFlag(COFFEE.id, '2026-01-15')]});

  await pressButton('Coffee');

  expect(getButton('1 × Coffee')).toBeOnTheScreen();
});

test('the list marks an option sold out', async () => {
  await launchRegister({layout: 'phone'});
  await pressButton('Mark items sold out');
  await fillField('Search items and options', 'caper');

  await pressControl('switch', 'Capers');
  await pressButton('Close');
  await pressButton('Lox sandwich');

  expect(screen.getByRole('checkbox', {name: 'Capers'})).toHaveTextContent(
    /Sold out/,
  );
});

test('a default option is not preselected when its stock item is sold out', async () => {
  await launchRegister({records: [buildSoldOutFlag(PLAIN.id)]});

  await pressButton('Lox sandwich');

  expect(screen.getByRole('radio', {name: 'On plain'})).not.toBeChecked();
  expect(getButton('Add · $12.00')).toBeDisabled();
});

test('the cart warns when another device marks one of its items sold out', async () => {
  const {serverStore} = await launchRegister();
  await pressButton('Coffee');

  serverStore.addRecords([buildSoldOutFlag(COFFEE.id)]);
  await advanceTime(0);

  expect(screen.getByText('Coffee: sold out')).toBeOnTheScreen();
});
