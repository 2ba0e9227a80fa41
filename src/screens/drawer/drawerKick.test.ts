import {screen} from '@testing-library/react-native';
import {DRAWER_KICK, listPrintouts} from '../../../test/printing';
import {launchSignedInApp} from '../../../test/renderApp';
import {saveTotalCount} from '../../../test/shiftActions';
import {buildDrawerSession} from '../../../test/shiftBuilders';
import {
  fillField,
  openSection,
  pressButton,
  pressControl,
} from '../../../test/userActions';
import type {TypedRecord} from '../../domain/types';

async function launchWithDrawerPrinter(records: TypedRecord[] = []) {
  const app = await launchSignedInApp({section: 'Admin', records});
  await pressButton('Printers');
  await pressButton('Add printer');
  await fillField('Name', 'Counter');
  await fillField('Address', 'printer.test');
  await pressControl('switch', 'Cash drawer');
  await pressButton('Save');
  await openSection('Home');
  await pressButton('Cash drawer');
  return app;
}

test('the drawer opens once for the float, before it is counted', async () => {
  const {platform} = await launchWithDrawerPrinter();

  await pressButton('Open drawer');
  expect(listPrintouts(platform)).toEqual([DRAWER_KICK]);

  await pressButton('Open with $0.00');
  expect(listPrintouts(platform)).toEqual([DRAWER_KICK]);
});

test('the drawer opens once for the closing count, before it is counted', async () => {
  const {platform} = await launchWithDrawerPrinter();
  await pressButton('Open drawer');
  await pressButton('Open with $0.00');

  await pressButton('Count and close');
  expect(listPrintouts(platform)).toEqual([DRAWER_KICK, DRAWER_KICK]);

  await saveTotalCount('1');
  expect(listPrintouts(platform)).toEqual([DRAWER_KICK, DRAWER_KICK]);
});

test('counting the drawer of another device leaves this one shut', async () => {
  const {platform} = await launchWithDrawerPrinter([
    {type: 'drawerSession', record: buildDrawerSession()},
  ]);

  await pressButton('Removed device');

  expect(listPrintouts(platform)).toEqual([]);
});

test('opening the drawer for the float is on record before any count is saved', async () => {
  const {serverStore} = await launchWithDrawerPrinter();

  await pressButton('Open drawer');

  expect(
    screen.getByText('Opened between shifts', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  expect(serverStore.listRecords('cashMovement')).toMatchObject([
    {kind: 'no_sale', amountCents: 0, reason: 'Opened to count the float'},
  ]);
});

test('the count’s result lists the opening, which changes no amount', async () => {
  await launchWithDrawerPrinter();
  await pressButton('Open drawer');
  await pressButton('Open with $0.00');
  await pressButton('Count and close');

  await saveTotalCount('1');

  expect(screen.getByText('Opened to count')).toBeOnTheScreen();
  expect(screen.getByLabelText('Cash expected $0.00')).toBeOnTheScreen();
});

test('the drawer stays shut if its opening cannot be recorded', async () => {
  const {platform} = await launchWithDrawerPrinter();
  platform.storage.isFull = true;

  await pressButton('Open drawer');

  expect(screen.getByText('The drawer did not open')).toBeOnTheScreen();
  expect(listPrintouts(platform)).toEqual([]);
});
