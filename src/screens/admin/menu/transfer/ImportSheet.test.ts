import {screen} from '@testing-library/react-native';
import {COFFEE} from '../../../../../test/builders';
import {getSavedRecord} from '../../../../../test/menuActions';
import {launchSignedInApp} from '../../../../../test/renderApp';
import {
  advanceTime,
  getButton,
  pressButton,
  pressControl,
  selectChoice,
  setOnline,
  unlockAs,
} from '../../../../../test/userActions';
import {MINUTE_MS} from '../../../../domain/time';

async function startImport() {
  await pressButton('Import or export');
  await pressButton('Import a menu');
  await pressButton('Choose a file');
}

async function pickMenuFile(text: string) {
  const app = await launchSignedInApp({section: 'Admin'});
  app.platform.files.fileToPick = {name: 'menu.csv', text};
  await startImport();
  return app;
}

test('previews added, changed and skipped rows, and saves them only on request', async () => {
  const {serverStore} = await pickMenuFile(
    'Name,Category,Price\nLox,Deli,9\nCoffee,Counter,3.25\nGift,Deli,',
  );

  expect(screen.getByText('Deli · $9.00 · Taxable')).toBeOnTheScreen();
  await pressControl('radio', 'Changed: 1');
  expect(screen.getByText('Price: $3.00 → $3.25')).toBeOnTheScreen();
  await pressControl('radio', 'Skipped: 1');
  expect(screen.getByText('It has no price.')).toBeOnTheScreen();
  expect(getSavedRecord(serverStore, 'menuItem', 'Lox')).toBeUndefined();
  await pressButton('Import 2 rows');

  expect(getSavedRecord(serverStore, 'menuItem', 'Lox').priceCents).toBe(900);
  expect(getSavedRecord(serverStore, 'menuItem', 'Coffee')).toEqual({
    ...COFFEE,
    priceCents: 325,
  });
});

test('asks for the columns of a file with unknown headers', async () => {
  await pickMenuFile('Artikel;Preis;Gruppe\nTee;2,50;Getränke');
  await pressButton('Continue');
  expect(
    screen.getByText('Choose the column with the names.'),
  ).toBeOnTheScreen();

  await pressButton('Name: Choose');
  await pressControl('radio', 'Artikel');
  await pressButton('Price: Choose');
  await pressControl('radio', 'Preis');
  await pressButton('Category: None');
  await pressControl('radio', 'Gruppe');
  await pressButton('Continue');

  expect(screen.getByText('Getränke · $2.50 · Taxable')).toBeOnTheScreen();
});

test('chosen columns survive the idle lock', async () => {
  await pickMenuFile('Artikel;Preis\nTee;2,50');
  await selectChoice('Name', 'Artikel');

  await advanceTime(3 * MINUTE_MS);
  await unlockAs('manager');

  expect(getButton('Name: Artikel')).toBeOnTheScreen();
});

test.each([
  ['is over 5 MB', 'a'.repeat(5 * 1024 * 1024 + 1), /larger than 5 MB/],
  ['is not UTF-8', 'Name,Price\nCaf\uFFFD,2', /isn’t UTF-8 text/],
])('explains a file that %s', async (_name, text, expectedMessage) => {
  await pickMenuFile(text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('imports offline and syncs later', async () => {
  const {platform, serverStore} = await pickMenuFile('Name,Price\nLox,9');
  await setOnline(platform, false);

  await pressButton('Import 1 row');
  expect(screen.getByText('3 items')).toBeOnTheScreen();
  await setOnline(platform, true);

  expect(getSavedRecord(serverStore, 'menuItem', 'Lox').priceCents).toBe(900);
});

test('an exported menu has nothing to import', async () => {
  const {platform} = await launchSignedInApp({section: 'Admin'});
  await pressButton('Import or export');
  await pressButton('Export this menu');
  [platform.files.fileToPick] = platform.files.savedFiles;

  await startImport();

  expect(platform.files.savedFiles).toMatchObject([
    {name: 'menu-2026-01-16.csv'},
  ]);
  expect(
    screen.getByText('Your menu already has these rows.'),
  ).toBeOnTheScreen();
});
