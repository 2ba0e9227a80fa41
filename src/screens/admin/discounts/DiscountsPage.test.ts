import {screen} from '@testing-library/react-native';
import {launchSignedInApp} from '../../../../test/renderApp';
import {
  fillField,
  pressButton,
  pressControl,
} from '../../../../test/userActions';

async function submitNewPreset(kindLabel: string, text: string) {
  const {serverStore} = await launchSignedInApp({section: 'Admin'});
  await pressButton('Discounts');
  await pressButton('Add discount');
  await fillField('Name', 'Neighbor');
  await pressControl('radio', kindLabel);
  await fillField(`${kindLabel} off`, text);
  await pressButton('Save');
  return serverStore;
}

test.each([
  ['Percent', '12,5%', {kind: 'percent', value: 12_500}, '12.5% off'],
  ['Amount', '$2', {kind: 'amount', value: 200}, '$2.00 off'],
])('adds a preset by %s', async (kindLabel, text, expected, expectedText) => {
  const serverStore = await submitNewPreset(kindLabel, text);

  expect(serverStore.listRecords('discountPreset')).toMatchObject([expected]);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Percent', '101', 'Enter a percent above 0, up to 100.'],
  ['Amount', '0', 'Enter an amount above 0, up to $99,999.99.'],
])('refuses %s as %j', async (kindLabel, text, expected) => {
  await submitNewPreset(kindLabel, text);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['Name', 'Local', {name: 'Local', kind: 'amount', value: 200}],
  ['Percent off', '15', {kind: 'percent', value: 15_000}],
])(
  'an edit of %s never mixes the kind and value of two devices',
  async (label, text, expected) => {
    const serverStore = await submitNewPreset('Percent', '10');
    const [preset] = serverStore.listRecords('discountPreset');
    await pressButton('Neighbor');
    serverStore.addRecords([
      {type: 'discountPreset', record: {...preset, kind: 'amount', value: 200}},
    ]);
    await fillField(label, text);

    await pressButton('Save');

    expect(serverStore.listRecords('discountPreset')).toMatchObject([expected]);
  },
);

test('deleting the last preset shows the empty state', async () => {
  await submitNewPreset('Percent', '10');
  await pressButton('Neighbor');

  await pressButton('Delete discount');
  await pressButton('Delete');

  expect(screen.getByText('No discounts yet')).toBeOnTheScreen();
});
