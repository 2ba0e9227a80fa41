import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildBoilingBake,
  buildOvenBake,
  buildRetardingDough,
} from '../../../test/alarmBuilders';
import {buildContext} from '../../../test/builders';
import {launchCheckout} from '../../../test/checkoutActions';
import {createPlatform, createServerWithStore} from '../../../test/devices';
import {
  launchApp,
  launchSignedInApp,
  restartApp,
} from '../../../test/renderApp';
import {
  queryLockScreen,
  submitSignIn,
  toggleDeviceSwitch,
} from '../../../test/sessionActions';
import {advanceTime, openSection, pressButton} from '../../../test/userActions';
import {moveToOven} from '../../domain/production/bake';

const BOIL_LABEL = 'Boil timer ended, 24 Bagel';
const READY_LABEL = 'Dough is ready, Classic #1';

async function touchEachSecond(secondCount: number) {
  for (let index = 0; index < secondCount; index++) {
    fireEvent(screen.getByRole('tab', {name: 'Register'}), 'touchStart');
    await advanceTime(1000);
  }
}

test('appears when the timer ends, and stays in every section', async () => {
  await launchSignedInApp({records: [buildBoilingBake()]});
  await advanceTime(29_000);
  expect(screen.queryByLabelText(BOIL_LABEL)).toBeNull();

  await advanceTime(1000);

  for (const section of [
    'Register',
    'Orders',
    'Bake',
    'Dough',
    'Admin',
  ] as const) {
    await openSection(section);
    expect(screen.getByLabelText(BOIL_LABEL)).toBeOnTheScreen();
  }
});

test.each([
  ['on the lock screen', null],
  ['for a cashier', 'cashier'],
] as const)('is visible but opens nothing %s', async (_name, role) => {
  await launchSignedInApp({role, records: [buildBoilingBake()]});

  await advanceTime(30_000);

  expect(screen.getByLabelText(BOIL_LABEL)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: BOIL_LABEL})).toBeNull();
});

test.each([
  ['Bake', buildBoilingBake, BOIL_LABEL],
  ['Dough', () => buildRetardingDough(60), READY_LABEL],
])('opens %s for a baker', async (section, buildRecord, label) => {
  await launchSignedInApp({role: 'baker', records: [buildRecord()]});
  await advanceTime(30_000);

  await pressButton(label);

  expect(screen.getByRole('tab', {name: section})).toBeSelected();
});

test('names the most urgent timer and counts the others', async () => {
  await launchSignedInApp({
    records: [buildRetardingDough(180), buildOvenBake(), buildBoilingBake()],
  });

  await advanceTime(60_000);

  expect(screen.getByLabelText(`${BOIL_LABEL}, 2 more`)).toBeOnTheScreen();
});

test('disappears when another device moves the batch', async () => {
  const boil = buildBoilingBake();
  const {serverStore} = await launchSignedInApp({records: [boil]});
  await advanceTime(30_000);

  serverStore.addRecords([
    {...boil, record: moveToOven(boil.record, buildContext())},
  ]);
  await advanceTime(0);

  expect(screen.queryByLabelText(BOIL_LABEL)).toBeNull();
});

test('acknowledged ready dough stays hidden after a restart', async () => {
  const {platform} = await launchSignedInApp({
    records: [buildRetardingDough(60)],
  });

  await pressButton('Got it');
  await restartApp(platform);

  expect(screen.queryByLabelText(READY_LABEL)).toBeNull();
});

test('dough that became ready before the device signed in raises no banner', async () => {
  const server = createServerWithStore({records: [buildRetardingDough(61)]});
  await launchApp(createPlatform(server));

  await submitSignIn();

  expect(queryLockScreen()).toBeOnTheScreen();
  expect(screen.queryByLabelText(READY_LABEL)).toBeNull();
});

test('acknowledged dough returns at its maximum, and cannot be acknowledged then', async () => {
  const {serverStore} = await launchSignedInApp();
  serverStore.addRecords([buildRetardingDough(119)]);
  await advanceTime(0);
  await pressButton('Got it');

  await advanceTime(60_000);

  expect(
    screen.getByLabelText('Too long in the cooler, Classic #1'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Got it')).toBeNull();
});

test('keeps its space during touches after the last timer is handled', async () => {
  await launchSignedInApp({records: [buildRetardingDough(60)]});
  await touchEachSecond(1);

  await pressButton('Got it');
  expect(screen.getByText('Taken care of')).toBeOnTheScreen();

  await advanceTime(1000);
  expect(screen.queryByText('Taken care of')).toBeNull();
});

test('is hidden on a device with bakery alarms off', async () => {
  await launchSignedInApp({records: [buildRetardingDough(60)]});

  await toggleDeviceSwitch('Bakery alarms');

  expect(screen.queryByLabelText(READY_LABEL)).toBeNull();
});

describe('at the register', () => {
  beforeEach(async () => {
    await launchSignedInApp({
      section: 'Register',
      records: [buildBoilingBake()],
    });
    await advanceTime(29_000);
  });

  test('appears only after 2 seconds without a touch', async () => {
    await touchEachSecond(5);
    expect(screen.queryByLabelText(BOIL_LABEL)).toBeNull();

    await advanceTime(1000);
    expect(screen.getByLabelText(BOIL_LABEL)).toBeOnTheScreen();
  });

  test('appears after 10 seconds of continuous touches', async () => {
    await touchEachSecond(11);

    expect(screen.getByLabelText(BOIL_LABEL)).toBeOnTheScreen();
  });
});

test('does not appear on Checkout, where it would move the tender keys', async () => {
  await launchCheckout({records: [buildBoilingBake()]});

  await advanceTime(30_000);
  expect(screen.queryByLabelText(BOIL_LABEL)).toBeNull();

  await pressButton('Back');
  expect(screen.getByLabelText(BOIL_LABEL)).toBeOnTheScreen();
});
