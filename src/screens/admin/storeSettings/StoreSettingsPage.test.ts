import {fireEvent, screen} from '@testing-library/react-native';
import {launchSignedInApp} from '../../../../test/renderApp';
import {
  fillField,
  getButton,
  openSection,
  pressButton,
  pressControl,
} from '../../../../test/userActions';

async function openSettingsEditor(buttonName: string) {
  const {serverStore, platform} = await launchSignedInApp({section: 'Admin'});
  await pressButton('Store settings');
  await pressButton(buttonName);
  return {
    platform,
    serverStore,
    getSavedStore: () => serverStore.listRecords('store')[0],
  };
}

test('shows the day on which the store was set up', async () => {
  await launchSignedInApp({section: 'Admin'});

  await pressButton('Store settings');

  expect(screen.getByLabelText('Set up on Jan 16, 2026')).toBeOnTheScreen();
});

test('a new tax rate applies to the next sale', async () => {
  await openSettingsEditor('Edit store');
  await fillField('Tax rate', '8,25');
  await pressButton('Save');

  await openSection('Register');
  await pressButton('Coffee');

  expect(getButton('Charge $3.25')).toBeEnabled();
});

test('a currency change warns that amounts are not converted', async () => {
  await openSettingsEditor('Edit store');

  await pressButton(/^Currency/);
  await pressControl('radio', 'EUR (€)');

  expect(screen.getByText('Amounts are not converted')).toBeOnTheScreen();
});

test('the time zone list opens at the selected value', async () => {
  await openSettingsEditor('Edit store');

  await pressButton(/^Time zone/);

  expect(
    screen.getByRole('radio', {name: 'New York (Eastern Time)'}),
  ).toBeChecked();
});

test('a search without results says so', async () => {
  await openSettingsEditor('Edit store');
  await pressButton(/^Time zone/);

  await fillField('Search', 'Atlantis');

  expect(
    screen.getByText('Nothing matches “Atlantis”. Try another word.'),
  ).toBeOnTheScreen();
});

test('saves the late threshold and the day start', async () => {
  const {getSavedStore} = await openSettingsEditor('Edit orders');
  await fillField('Late after', '7');
  await pressButton(/^New day starts at/);
  await pressControl('radio', '4:00 AM');

  await pressButton('Save');

  expect(getSavedStore()).toMatchObject({lateThresholdMin: 7, dayStartHour: 4});
});

test('copies the hours of Monday to every day', async () => {
  const {getSavedStore} = await openSettingsEditor('Edit opening hours');
  await pressButton('Monday closes: 3:00 PM');
  await pressControl('radio', '4:30 PM');

  await pressButton('Use Monday’s hours every day');
  await pressButton('Save');

  expect(getSavedStore().openingHours).toEqual(
    Array(7).fill({isOpen: true, opensAt: '06:00', closesAt: '16:30'}),
  );
});

test('closes an unedited form without asking', async () => {
  await openSettingsEditor('Edit store');

  await pressButton('Close');

  expect(screen.queryByText('Store name')).toBeNull();
});

test('the Android back button asks before it drops edits', async () => {
  const {getSavedStore} = await openSettingsEditor('Edit store');
  await fillField('Store name', 'Smith Street');

  fireEvent(screen.getByText('Store name'), 'requestClose');
  await pressButton('Discard');

  expect(screen.queryByText('Store name')).toBeNull();
  expect(getSavedStore().name).toBe('Court Street');
});

test('a failed save gives a toast and keeps the edits', async () => {
  const {platform} = await openSettingsEditor('Edit store');
  await fillField('Store name', 'Smith Street');
  platform.storage.isFull = true;

  await pressButton('Save');

  expect(screen.getByText('Not saved')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Smith Street')).toBeOnTheScreen();
});

test('saves the lead time and automatic completion', async () => {
  const {getSavedStore} = await openSettingsEditor('Edit orders');
  await fillField('Scheduled orders show', '45');
  await pressControl('switch', 'Complete orders with nothing to prepare');

  await pressButton('Save');

  expect(getSavedStore()).toMatchObject({
    scheduledLeadMin: 45,
    autoCompleteOrders: true,
  });
  expect(screen.getByText('45 min ahead')).toBeOnTheScreen();
});

test('refuses a lead time above 12 hours', async () => {
  await openSettingsEditor('Edit orders');
  await fillField('Scheduled orders show', '721');

  await pressButton('Save');

  expect(
    screen.getByText('Enter a whole number from 0 to 720.'),
  ).toBeOnTheScreen();
});

test('a rename keeps a tax rate that another device saved meanwhile', async () => {
  const {serverStore, getSavedStore} = await openSettingsEditor('Edit store');
  serverStore.addRecords([
    {type: 'store', record: {...getSavedStore(), taxRatePct: '7.000'}},
  ]);
  await fillField('Store name', 'Smith Street');

  await pressButton('Save');

  expect(getSavedStore()).toMatchObject({
    name: 'Smith Street',
    taxRatePct: '7.000',
  });
});

test('a typed tax rate shows its effect on a sale', async () => {
  await openSettingsEditor('Edit store');

  await fillField('Tax rate', '0.08');

  expect(screen.getByText('$0.08 on $100')).toBeOnTheScreen();
});

test('a closing time before the opening time is marked as overnight', async () => {
  await openSettingsEditor('Edit opening hours');

  await pressButton(/^Sunday closes/);
  await fillField('Search', '3:00 AM');
  await pressControl('radio', '3:00 AM');

  expect(screen.getByText('Open overnight, until Monday')).toBeOnTheScreen();
});

test.each(['4pm', '4 PM', '4:00pm', '16:00'])(
  'a search for %j finds 4:00 PM',
  async query => {
    await openSettingsEditor('Edit opening hours');
    await pressButton(/^Monday opens/);

    await fillField('Search', query);

    expect(screen.getByRole('radio', {name: '4:00 PM'})).toBeOnTheScreen();
  },
);
