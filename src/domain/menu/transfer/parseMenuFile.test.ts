import {readCsv, readItems} from '../../../../test/menuImport';
import {listColumnsToPick, parseMenuTable} from './parseMenuFile';

test.each([
  [
    'nothing unusual',
    'Name,Category,Price,Tax class\nCafé,Drinks,1250.50,Exempt',
  ],
  [
    'semicolons and decimal commas',
    'Name;Category;Price;Tax class\nCafé;Drinks;1.250,50;Exempt',
  ],
  [
    'a byte order mark',
    '\uFEFFName,Category,Price,Tax class\r\nCafé,Drinks,"$1,250.50",Exempt',
  ],
  [
    'other letter case',
    'NAME,category,PRICE,taxClass\nCafé,Drinks,1250.5,EXEMPT',
  ],
  [
    'a title and empty rows',
    'Price list,,,\n\nName,Category,Price,Taxable\n,,,\nCafé,Drinks,1250.5000,no\n\n',
  ],
])('reads a menu with %s', (_name, text) => {
  expect(readItems(text)).toEqual([
    {
      name: 'Café',
      categoryName: 'Drinks',
      priceCents: 125050,
      taxClass: 'exempt',
    },
  ]);
});

test.each([
  [',2.50,', 'It has no name.'],
  ['Total,9,', 'It looks like a total.'],
  ['Tea,,', 'It has no price.'],
  ['Tea,Variable,', 'Its price is variable. Give it a fixed price.'],
  ['Tea,-1,', 'A price can’t be negative.'],
  ['Tea,1.250,', 'The price “1.250” can be read in more than one way.'],
  ['Tea,"1,250",', 'The price “1,250” can be read in more than one way.'],
  ['Tea,2 50,', 'The price “2 50” isn’t an amount in USD.'],
  ['Tea,€2.50,', 'The price “€2.50” isn’t an amount in USD.'],
  ['Tea,100000,', 'The price is over the limit of $99,999.99.'],
  ['Tea,2,50,12', 'It has more cells than the header.'],
  [
    'Tea,2,241',
    'Oven minutes can’t be “241”. Use a whole number from 1 to 240.',
  ],
  [`${'a'.repeat(121)},2,`, 'The name is longer than 120 characters.'],
])('skips the row %s', (row, expectedReason) => {
  expect(readCsv(`Name,Price,Oven minutes\nLox,9\n${row}`)).toMatchObject({
    rows: [{name: 'Lox'}],
    skipped: [{rowNumber: 3, reason: expect.stringContaining(expectedReason)}],
  });
});

test.each([
  ['Windows-1252 text', 'Name,Price\nCaf\uFFFD,2', 'isn’t UTF-8 text'],
  ['UTF-16 text', 'N\0a\0m\0e\0', 'save it as “CSV UTF-8”'],
  ['a workbook', 'PK\x03\x04\0', 'an Excel or other workbook'],
  ['an empty file', '', 'is empty or has only one column'],
  [
    '5,001 rows',
    `Name,Price\n${'Tea,2\n'.repeat(5001)}`,
    'more than 5,000 rows',
  ],
  ['1,001 columns', `Name,Price${',x'.repeat(999)}`, 'more than 1,000 columns'],
])('refuses %s', (_name, text, expectedMessage) => {
  expect(() => parseMenuTable(text)).toThrow(expectedMessage);
});

test('accepts 5,000 rows', () => {
  expect(readItems(`Name,Price\n${'Tea,2\n'.repeat(5000)}`)).toHaveLength(5000);
});

test.each([
  ['Artikel;Preis;Gruppe', ['name', 'price', 'category']],
  ['Name;Cost;Category', ['price']],
  ['Name;Price;Price', ['price', 'category']],
  ['Name;Price;Notes', []],
])('with the header %s, the user picks %j', (header, expectedColumns) => {
  const table = parseMenuTable(`${header}\nTee;2,50;3`);

  expect(listColumnsToPick(table.detectedColumns)).toEqual(expectedColumns);
});

test.each([
  ['an unknown header', 'Karte, Januar\nArtikel;Preis;Gruppe\n'],
  ['no header', ''],
])('reads the picked columns of a file with %s', (_name, header) => {
  expect(
    readItems(`${header}Tee;2,50;Getränke\nBrot;4,00;`, {
      name: 0,
      price: 1,
      category: 2,
    }),
  ).toEqual([
    {name: 'Tee', priceCents: 250, categoryName: 'Getränke'},
    {name: 'Brot', priceCents: 400, categoryName: ''},
  ]);
});

test.each(['1200', '1200.0', '1,200', '1 200'])('reads the par %s', par => {
  expect(readItems(`Name;Price;Par\nPlain;2;${par}`)).toMatchObject([
    {parLevel: 1200},
  ]);
});

test('names the columns that it leaves out', () => {
  expect(readCsv('Name,Price,SKU\nTea,2,7').notes).toEqual([
    'Columns left out: SKU.',
  ]);
});
