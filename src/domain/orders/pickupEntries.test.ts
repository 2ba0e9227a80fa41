import {buildPaidOrder} from '../../../test/builders';
import {listPickupEntries} from './pickupEntries';

test.each([
  ['Priya Raman', 'Priya'],
  ['Priya,Raman', 'Priya'],
  ['(212) 555-0142', ''],
  ['priya@example.test', ''],
  [null, ''],
])('the name %s is shown as "%s"', (customerName, detail) => {
  const order = {...buildPaidOrder({customerName}), number: 7};

  expect(listPickupEntries([order])).toEqual([
    {id: order.id, number: '#7', detail},
  ]);
});

test('an order from an outage keeps the number on its receipt', () => {
  const order = {
    ...buildPaidOrder({customerName: 'Priya'}),
    number: 7,
    provisionalNumber: 3,
  };

  expect(listPickupEntries([order])[0].detail).toBe('was L3 · Priya');
});
