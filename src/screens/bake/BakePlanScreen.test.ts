import {screen} from '@testing-library/react-native';
import {expectLabel, expectText} from '../../../test/assertions';
import {launchBakePlan} from '../../../test/bakeActions';
import {
  buildContextAt,
  buildCountRecord,
  buildDoneBakeRecord,
  buildScheduledRecord,
  getTimestamp,
  PLAIN,
  POPPY,
  TODAY,
  TOMORROW,
  YESTERDAY,
} from '../../../test/bakeBuilders';
import {SMALL_MENU} from '../../../test/builders';
import {
  advanceTime,
  getButton,
  pressButton,
  pressControl,
  pressDigits,
  selectChoice,
} from '../../../test/userActions';
import {moveOnBoard} from '../../domain/orders/board';

describe('without baked products', () => {
  test('a manager gets a link to the Menu editor', async () => {
    await launchBakePlan([], {menu: SMALL_MENU, role: 'manager'});

    expectText('Add baked products to plan the bake');
    expect(getButton('Open Menu editor')).toBeOnTheScreen();
  });

  test('a baker is told to ask a manager', async () => {
    await launchBakePlan([], {menu: SMALL_MENU});

    expectText('Ask a manager to add baked products to the menu.');
  });
});

describe('counts', () => {
  test('Count goes through every product', async () => {
    await launchBakePlan([buildCountRecord(5, '07:00', {item: POPPY})]);

    await pressButton('Count');
    await pressDigits('31');
    await pressButton('Save and next');
    await pressDigits('0');
    await pressButton('Save count');

    expectLabel('Plain: On hand 31');
    expectLabel('Poppy: On hand 0');
  });

  test('a skipped product gets no entry', async () => {
    const {serverStore} = await launchBakePlan();

    await pressButton('Count');
    await pressButton('Skip');
    await pressDigits('7');
    await pressButton('Save count');

    expect(serverStore.listRecords('stockCount')).toMatchObject([
      {itemId: POPPY.id, onHand: 7},
    ]);
  });

  test('closing asks before it drops a typed count', async () => {
    await launchBakePlan();

    await pressButton('Count Plain');
    await pressDigits('7');
    await pressButton('Close');

    expectText('Discard your changes?');
  });
});

describe('waste', () => {
  test('subtracts from on-hand and stores its reason', async () => {
    const {serverStore} = await launchBakePlan([
      buildDoneBakeRecord(48, '05:00'),
    ]);

    await pressButton('Log waste');
    await selectChoice('Product', 'Plain');
    await pressControl('radio', 'Dropped');
    await pressDigits('3');
    await pressButton('Save waste');

    expectLabel('Plain: On hand 45');
    expect(serverStore.listRecords('stockCount')).toMatchObject([
      {itemId: PLAIN.id, wasted: 3, wasteReason: 'dropped'},
    ]);
  });

  test('each missing value is named at its field', async () => {
    await launchBakePlan();

    await pressButton('Log waste');
    await pressButton('Save waste');

    expectText('Choose a product.');
    expectText('Enter at least 1 piece.');
    expectText('Choose a reason.');
  });
});

describe('with 48 baked at 5:00 and 12 left from yesterday', () => {
  const buildRecords = () => [
    buildCountRecord(12, '15:00', {date: YESTERDAY}),
    buildDoneBakeRecord(48, '05:00'),
  ];

  test('carrying over gives 60, through a count at the start of today', async () => {
    const {serverStore} = await launchBakePlan(buildRecords());
    expectText('12 left from yesterday');

    await pressButton('Review leftovers');
    await pressButton('Save leftovers');

    expectLabel('Plain: On hand 60');
    expect(screen.queryByText(/left from yesterday/)).toBeNull();
    expect(serverStore.listRecords('stockCount').at(-1)).toMatchObject({
      onHand: 12,
      date: TODAY,
      at: '2026-01-16T05:00:00.000Z',
    });
  });

  test('wasting leaves 48, and the waste is dated yesterday', async () => {
    const {serverStore} = await launchBakePlan(buildRecords());

    await pressButton('Review leftovers');
    await pressControl('radio', 'Waste');
    await pressButton('Save leftovers');

    expectLabel('Plain: On hand 48');
    expect(screen.queryByText(/left from yesterday/)).toBeNull();
    expect(serverStore.listRecords('stockCount').at(-1)).toMatchObject({
      wasted: 12,
      wasteReason: 'leftover',
      date: YESTERDAY,
    });
  });
});

describe('scheduled orders', () => {
  test('show for today and tomorrow without changing to-bake', async () => {
    await launchBakePlan([
      buildCountRecord(40, '07:00'),
      buildScheduledRecord(24, getTimestamp('13:00')),
      buildScheduledRecord(12, getTimestamp('07:00', TOMORROW)),
      buildScheduledRecord(6, getTimestamp('07:00', '2026-01-18')),
    ]);

    expectText('Ordered ahead: 24 today · 12 tomorrow');
    expectLabel('Plain: To bake 20');
  });

  test('take their stock at once if the kitchen starts them early', async () => {
    const {record} = buildScheduledRecord(24, getTimestamp('07:00', TOMORROW));

    await launchBakePlan([
      buildCountRecord(40, '07:00'),
      {
        type: 'order',
        record: moveOnBoard(record, 'in_progress', buildContextAt('08:30')),
      },
    ]);

    expectLabel('Plain: On hand 16');
  });

  test('move from the demand to on-hand when they reach the kitchen', async () => {
    await launchBakePlan([
      buildCountRecord(40, '07:00'),
      buildScheduledRecord(24, getTimestamp('09:15:05')),
    ]);
    expectLabel('Plain: On hand 40');

    await advanceTime(6000);

    expectLabel('Plain: On hand 16');
    expect(screen.queryByText(/^Ordered ahead/)).toBeNull();
  });
});
