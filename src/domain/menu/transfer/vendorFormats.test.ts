import {readCsv, readItems} from '../../../../test/menuImport';
import {parseMenuTable} from './parseMenuFile';

test('reads Square’s variations, categories, tax flags and archived items', () => {
  const text = `Token,Item Name,Variation Name,Categories,Reporting Category,Price,Archived,Tax - City (4%),Tax - State (4%)
A,Latte,Regular,"Hot, Drinks",Drinks,4.00,N,N,Y
B,Latte,Large,"Hot, Drinks",Drinks,4.75,N,N,Y
C,Plain,Regular,"Bagels, Vegan",,2.50,Y,N,N`;

  expect(readItems(text).map(Object.values)).toEqual([
    ['Latte (Regular)', 'Drinks', 400, 'taxable', true],
    ['Latte (Large)', 'Drinks', 475, 'taxable', true],
    ['Plain', 'Bagels', 250, 'exempt', false],
  ]);
});

test.each([
  ['2.00,,', 200],
  ['2.00,3.00,', 200],
  ['2.00,3.00,3.00', 300],
  [',,3.00', 300],
])('reads Square’s base and location prices %s as %d', (prices, priceCents) => {
  expect(
    readItems(`Token,Item Name,Price,Price North,Price South\nA,Tea,${prices}`),
  ).toEqual([{name: 'Tea', categoryName: '', priceCents}]);
});

test('a Loyverse variant inherits its item’s name, category and tax', () => {
  const text = `Handle,Name,Category,Option 1 value,Option 2 value,Available for sale [Main],Price [Main],"Tax - ""VAT"" (8%)"
tea,Tea,Drinks,Small,Hot,Y,2.00,N
tea,,,Large,Iced,N,3.00,`;

  expect(readItems(text).map(Object.values)).toEqual([
    ['Tea (Small, Hot)', 'Drinks', 200, 'exempt', true],
    ['Tea (Large, Iced)', 'Drinks', 300, 'exempt', false],
  ]);
});

test('a variant’s name follows the options’ numbers, not the order of their columns', () => {
  expect(
    readItems(
      'Handle,Name,Option 2 value,Option 1 value,Price\ntea,Tea,Hot,Small,2.00',
    ),
  ).toMatchObject([{name: 'Tea (Small, Hot)'}]);
});

test('a total that was typed below an export is not an item', () => {
  expect(
    readItems('Token,Item Name,Price\nA,Tea,2.00\n,Total,2.00'),
  ).toMatchObject([{name: 'Tea'}]);
});

test('the user picks the price column if Loyverse’s stores have different prices', () => {
  const text = 'Handle,Name,Price [North],Price [South]\ntea,Tea,2.00,3.00';

  expect(parseMenuTable(text).detectedColumns.price).toBe(-1);
  expect(readItems(text, {price: 3})).toMatchObject([{priceCents: 300}]);
});

test('says that modifiers and sales by weight are not imported', () => {
  const text =
    'Token,Item Name,Price,Unit and Precision,Modifier Set - Milk\nA,Lox,30,Pound 1.000,Y';

  expect(readCsv(text).notes).toEqual([
    'The file names modifiers but not their choices. Add them under Modifiers afterwards.',
    '1 item sold by weight will be sold in whole units.',
  ]);
});
