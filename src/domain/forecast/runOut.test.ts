import {
  buildCountRecord,
  buildOvenRecord,
  buildSaleRecord,
  buildScheduledRecord,
  getTimestamp,
} from '../../../test/bakeBuilders';
import {
  buildPlainOutlook,
  type OutlookOptions,
} from '../../../test/forecastBuilders';
import {DEFAULT_OPENING_HOURS} from '../openingHours';
import type {TypedRecord} from '../types';
import {describeRunOut, predictRunOut} from './runOut';

function buildStock(onHand: number, soldQty = 60, time = '09:00') {
  return [
    buildCountRecord(onHand + soldQty, '05:00'),
    buildSaleRecord(soldQty, time),
  ];
}

function getAlert(records: TypedRecord[], options?: OutlookOptions) {
  const {outlook, today, store} = buildPlainOutlook(records, options);
  const runOut = predictRunOut(outlook, today);
  return runOut && [describeRunOut(runOut, store.timeZone), runOut.qty];
}

test('9 pieces at 20 an hour run out after 25 minutes', () => {
  expect(getAlert(buildStock(9))).toEqual([
    'Plain bagel runs out around 9:25 AM',
    108,
  ]);
});

test('stock for two hours raises no alert yet', () => {
  expect(getAlert(buildStock(40))).toBeNull();
});

test('twice the usual pace runs out sooner and needs more', () => {
  expect(getAlert(buildStock(9, 144))).toEqual([
    'Plain bagel runs out around 9:10 AM',
    228,
  ]);
});

test('hours without stock do not lower the pace', () => {
  expect(getAlert(buildStock(0, 20, '07:00'))).toEqual([
    'Plain bagel is out',
    114,
  ]);
});

test('a batch in the oven postpones the run-out', () => {
  expect(getAlert([...buildStock(3), buildOvenRecord(13, '08:55')])).toEqual([
    'Plain bagel runs out around 9:45 AM',
    102,
  ]);
});

test('a scheduled order runs the stock out when it reaches the kitchen', () => {
  const order = buildScheduledRecord(36, getTimestamp('09:45'));

  expect(getAlert([...buildStock(40), order])).toEqual([
    'Plain bagel runs out around 9:25 AM',
    114,
  ]);
});

test('a scheduled order that was filled does not raise the pace', () => {
  const order = buildScheduledRecord(96, getTimestamp('08:45'));

  expect(getAlert([...buildStock(105), order])).toEqual([
    'Plain bagel runs out around 9:25 AM',
    108,
  ]);
});

test('an hour before closing, it suggests only what sells after the oven time', () => {
  expect(getAlert(buildStock(1, 160), {time: '14:00'})).toEqual([
    'Plain bagel runs out around 2:00 PM',
    12,
  ]);
});

test.each(['14:30', '14:50', '16:00'])(
  'at %s no tray would sell before closing',
  time => {
    expect(getAlert(buildStock(1, 170), {time})).toBeNull();
  },
);

test('an empty shelf raises the alert only shortly before opening', () => {
  expect(getAlert([], {time: '04:30'})).toBeNull();
  expect(getAlert([buildCountRecord(1, '04:00')], {time: '05:15'})).toEqual([
    'Plain bagel runs out around 6:00 AM',
    174,
  ]);
});

test('a day that starts at 4:00 keeps the profile on the clock', () => {
  expect(getAlert(buildStock(9), {storeFields: {dayStartHour: 4}})).toEqual([
    'Plain bagel runs out around 9:25 AM',
    108,
  ]);
});

test('a closed day has no alert', () => {
  const openingHours = DEFAULT_OPENING_HOURS.map(hours => ({
    ...hours,
    isOpen: false,
  }));

  expect(getAlert([], {storeFields: {openingHours}})).toBeNull();
});

test('an item without a forecast has no alert', () => {
  expect(getAlert(buildStock(1), {hasForecast: false})).toBeNull();
});
