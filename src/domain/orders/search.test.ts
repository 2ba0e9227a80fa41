import {buildPaidOrder} from '../../../test/builders';
import {matchesOrderQuery} from './search';

const ORDER = {
  ...buildPaidOrder({
    customerName: 'José Núñez',
    customerPhone: '(718) 555-0123',
  }),
  number: 146,
  provisionalNumber: 3,
};

test.each([
  '',
  '146',
  '#146',
  'L3',
  'l3',
  'jose',
  'NUNEZ jo',
  '0123',
  '718-555-0123',
  '+1 718 555 0123',
])('"%s" matches', query => {
  expect(matchesOrderQuery(ORDER, query)).toBe(true);
});

test.each(['14', '3', 'L146', '555', '#0123', 'L0123', 'Maria', '.*'])(
  '"%s" does not match',
  query => {
    expect(matchesOrderQuery(ORDER, query)).toBe(false);
  },
);

test('a straight apostrophe matches the curly one that iOS types', () => {
  expect(matchesOrderQuery({...ORDER, customerName: 'O’Neil'}, "o'neil")).toBe(
    true,
  );
});
