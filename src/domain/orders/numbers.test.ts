import {buildPaidOrder} from '../../../test/builders';
import type {Order} from '../types';
import {
  addProvisionalNumber,
  describeProvisionalNumber,
  formatOrderNumber,
  formatOrderTitle,
} from './numbers';

function buildOrder(fields: Partial<Order>): Order {
  return {...buildPaidOrder(), provisionalDeviceName: 'Counter', ...fields};
}

test('provisional numbers count per device and business date', () => {
  const knownOrders = [
    buildOrder({provisionalNumber: 2}),
    buildOrder({provisionalNumber: 7, provisionalDeviceName: 'Window'}),
    buildOrder({provisionalNumber: 9, businessDate: '2026-01-15'}),
  ];

  expect(
    addProvisionalNumber(buildPaidOrder(), 'Counter', knownOrders)
      .provisionalNumber,
  ).toBe(3);
});

test.each([
  [null, null, '#…', null],
  [null, 3, 'L3', 'Counter'],
  [146, 3, '#146', 'was L3'],
  [146, null, '#146', null],
])(
  'number %s with provisional number %s reads "%s", described as %s',
  (number, provisionalNumber, expectedNumber, expectedDescription) => {
    const order = buildOrder({number, provisionalNumber});

    expect(formatOrderNumber(order)).toBe(expectedNumber);
    expect(describeProvisionalNumber(order)).toBe(expectedDescription);
  },
);

test('the title has the customer’s name only if there is one', () => {
  expect(
    formatOrderTitle(buildOrder({number: 146, customerName: 'Priya'})),
  ).toBe('#146 Priya');
  expect(formatOrderTitle(buildOrder({number: 146}))).toBe('#146');
});
