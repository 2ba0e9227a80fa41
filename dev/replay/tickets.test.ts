import {parseTickets} from './tickets';

function parseRows(...rows: string[]) {
  return parseTickets(['date;ticket;item', ...rows].join('\n'), '2026-03-04');
}

test('groups the rows of the date by ticket', () => {
  expect(
    parseRows(
      '2026-03-04;7;Tea',
      '2026-03-05;7;Bialy',
      '2026-03-04;8;Bagel',
      '2026-03-04;7;Tea',
    ),
  ).toEqual([['Tea', 'Tea'], ['Bagel']]);
});

test.each([
  '2026/3/4',
  '20260304',
  '2026-03-04 00:00:00',
  '2026-03-04T09:15:00Z',
  '4 March 2026',
  '04-Mar-26',
  'Wednesday, March 4th, 2026',
])('reads the date %s', text => {
  expect(parseRows(`${text};1;Tea`)).toEqual([['Tea']]);
});

test.each([
  ['04.03.2026', '25.03.2026'],
  ['3/4/26', '3/25/26'],
])('reads %s by the order of day and month in %s', (text, otherText) => {
  expect(parseRows(`${text};1;Tea`, `${otherText};2;Bagel`)).toEqual([['Tea']]);
});

test.each([
  [
    ['04/03/2026;1;Tea'],
    'Row 2: the order of day and month in "04/03/2026" is ambiguous.',
  ],
  [
    ['25/03/2026;1;Tea', '03/25/2026;2;Tea'],
    'Row 2: the order of day and month in "25/03/2026" is ambiguous.',
  ],
  [['2026-02-30;1;Tea'], 'Row 2: "2026-02-30" is not a date.'],
  [['2026-03-04;;Tea'], 'Row 2: the "ticket" cell is empty.'],
  [['2026-03-05;1;Tea'], 'The file has no tickets dated 2026-03-04.'],
])('refuses the rows %j', (rows, message) => {
  expect(() => parseRows(...rows)).toThrow(message);
});

test('names a missing column', () => {
  expect(() => parseTickets('date,item\n2026-03-05,Tea', '2026-03-04')).toThrow(
    'The file has no "ticket" column.',
  );
});
