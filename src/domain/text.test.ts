import {
  cleanText,
  formatCount,
  getFirstName,
  getInitials,
  joinDetails,
  matchesQuery,
  normalizeText,
  preventBreaksAfterNumbers,
} from './text';

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [2, '2 items'],
])('formats a count of %i as %j', (count, expected) => {
  expect(formatCount(count, 'item')).toBe(expected);
});

test('formats a count with an irregular plural', () => {
  expect(formatCount(2, 'person', 'people')).toBe('2 people');
});

test('joins only the details that are present', () => {
  expect(joinDetails('Takeout', null, '', false, 'Late')).toBe(
    'Takeout · Late',
  );
});

test('folds case, accents and spacing', () => {
  expect(normalizeText(' Café  CRÈME ')).toBe('cafe creme');
});

test.each([
  ['', true],
  ['LAIT cafe', true],
  ['cafe noir', false],
  ['.*', false],
])('matching %j against "Café au lait" gives %s', (query, expected) => {
  expect(matchesQuery('Café au lait', query)).toBe(expected);
});

test.each([
  ['dana  rosen', 'DR'],
  ['Émile', 'É'],
  ['Ana de la Cruz', 'AD'],
  ['𠮷田', '𠮷'],
])('the initials of %j are %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

test('the first name ends at the first space', () => {
  expect(getFirstName(' Mary-Jo van Dam')).toBe('Mary-Jo');
});

test('replaces control characters and keeps all others', () => {
  expect(cleanText('\u0000Café\t€ 𠮷\n')).toBe('Café € 𠮷');
});

test('joins each number to the word after it with a no-break space', () => {
  expect(preventBreaksAfterNumbers('10 Whole wheat, 2 Poppy')).toBe(
    '10\u00a0Whole wheat, 2\u00a0Poppy',
  );
});

test('cleanText drops half of an emoji, for which the server would reject the sale', () => {
  expect(cleanText('\udd6f Well done 🥯 \ud83e')).toBe('Well done 🥯');
});
