import {findColumnIndex, parseCsvTable} from './csv';

const COLUMN_NAMES = ['name', 'price'];

test.each([
  ['commas', 'Name,Price\n"Lox, sliced",9\n'],
  ['semicolons', 'Name;Price\nLox, sliced;9'],
  ['tabs', 'Name\tPrice\nLox, sliced\t9'],
  [
    'a byte order mark and mixed line ends',
    '\uFEFF"Name";Price\r\nLox, sliced;9\n',
  ],
  ['a title row', 'Menu, by name, price\n\nName;Price\nLox, sliced;9'],
  ['empty rows', '\nName;Price\n;\n \nLox, sliced;9\n\n'],
  ['padded cells', ' Name ; Price\n Lox, sliced ; 9 '],
  ['a repeated header', 'Name;Price\nLox, sliced;9\nNAME;PRICE'],
])('reads a file with %s', (_name, text) => {
  expect(parseCsvTable(text, COLUMN_NAMES)).toMatchObject({
    header: ['Name', 'Price'],
    rows: [{cells: ['Lox, sliced', '9']}],
  });
});

test('numbers rows as a spreadsheet does and pads short ones', () => {
  expect(parseCsvTable('Menu\nname,price\n\nLox', COLUMN_NAMES).rows).toEqual([
    {rowNumber: 4, cells: ['Lox', '']},
  ]);
});

test('names the row of an unmatched quotation mark', () => {
  expect(() =>
    parseCsvTable('name,price\nTea,2\n"Lox,9\nEgg,3', COLUMN_NAMES),
  ).toThrow('Row 3 has an unmatched quotation mark.');
});

test.each(['', 'Lox,9'])('refuses the text "%s", which has no header', text => {
  expect(() => parseCsvTable(text, COLUMN_NAMES)).toThrow(
    'The file has none of the columns name, price.',
  );
});

test('finds a column in any case and word separator', () => {
  expect(findColumnIndex(['SKU', 'ITEM_NAME'], 'Item name')).toBe(1);
});
