import {
  buildScheduledRecord,
  getTimestamp,
  PLAIN,
  TOMORROW,
} from '../../../test/bakeBuilders';
import {refundLines} from '../../../test/orderBuilders';
import {countScheduledDemand} from './scheduledDemand';

test('refunded pieces of a scheduled order are not demand', () => {
  const {record} = buildScheduledRecord(36, getTimestamp('10:00', TOMORROW));
  const order = refundLines(record, [{lineId: record.lines[0].id, qty: 12}]);

  const qtyByItemId = countScheduledDemand(
    [order],
    TOMORROW,
    {timeZone: 'America/New_York', dayStartHour: 0},
    getTimestamp('09:00'),
  );

  expect(qtyByItemId.get(PLAIN.id)).toBe(24);
});
