import {screen} from '@testing-library/react-native';
import {attachShiftRoutes} from '../../../../test/fakeServer/shiftRoutes';
import {launchSignedInApp} from '../../../../test/renderApp';
import {getStaffMember} from '../../../../test/sessionActions';
import {
  addCashierShifts,
  addRecordsRemotely,
  type Shift,
} from '../../../../test/shiftActions';
import {buildTimeEntry} from '../../../../test/shiftBuilders';
import {
  fillField,
  pressButton,
  pressControl,
  setOnline,
} from '../../../../test/userActions';

async function launchTimeClock(...shifts: Shift[]) {
  const app = await launchSignedInApp({section: 'Admin'});
  await addCashierShifts(app.serverStore, ...shifts);
  await pressButton('Time clock');
  return app;
}

async function openEntry(dateLabel: string) {
  await pressButton('Sam Okafor');
  await pressButton(dateLabel);
}

async function saveClockOut(time: string) {
  await fillField('Clock out', time);
  await fillField('Reason', 'Forgot');
  await pressButton('Save');
}

function queryTotal(workedTime: string) {
  return screen.queryByLabelText(`All finished shifts ${workedTime}`);
}

test('shows this week by day while offline, and counts an overlap once', async () => {
  const {platform} = await launchTimeClock(
    ['12T06:00', '12T14:00'],
    ['12T06:05', '12T14:00'],
    ['15T06:00', '15T10:30'],
  );

  await setOnline(platform, false);

  expect(screen.getByLabelText('Monday 8 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Thursday 4 h 30 min')).toBeOnTheScreen();
  expect(queryTotal('12 h 30 min')).toBeOnTheScreen();
});

test('a manager fixes a missed clock-out from Home', async () => {
  const {serverStore} = await launchSignedInApp();
  await addCashierShifts(serverStore, ['15T06:00', null]);

  await pressButton('1 missed clock-out');
  await pressButton('Fix the entry of Sam Okafor');
  await saveClockOut('2pm');

  expect(queryTotal('8 h')).toBeOnTheScreen();
  expect(serverStore.listRecords('timeEntry')).toMatchObject([
    {
      clockOutAt: '2026-01-15T19:00:00.000Z',
      correctionReason: 'Forgot',
      correctedById: getStaffMember(serverStore, 'Dana Rosen').id,
    },
  ]);
});

test.each(['Save', 'Delete entry'])('"%s" requires a reason', async label => {
  await launchTimeClock(['15T06:00', '15T14:00']);
  await openEntry('Thu, Jan 15');

  await pressButton(label);

  expect(
    screen.getByText('Give a reason for the correction.'),
  ).toBeOnTheScreen();
});

test('a correction keeps a clock-out that arrived while its sheet was open', async () => {
  const {serverStore} = await launchTimeClock(['16T06:00', null]);
  await openEntry('Fri, Jan 16');
  const [entry] = serverStore.listRecords('timeEntry');
  await addRecordsRemotely(serverStore, [
    {
      type: 'timeEntry',
      record: {...entry, clockOutAt: '2026-01-16T14:00:00.000Z'},
    },
  ]);

  await fillField('Clock in', '5:30 am');
  await fillField('Reason', 'Came early');
  await pressButton('Save');

  expect(queryTotal('3 h 30 min')).toBeOnTheScreen();
});

test('a manager adds a missed entry', async () => {
  await launchTimeClock();

  await pressButton('Add entry');
  await pressButton('Person: Choose');
  await pressControl('radio', 'Luis Mendez');
  await fillField('Clock in', '4:15 am');
  await saveClockOut('8 am');

  expect(screen.getByLabelText('Friday 3 h 45 min')).toBeOnTheScreen();
});

test('a manager deletes an entry', async () => {
  await launchTimeClock(['15T06:00', '15T14:00']);
  await openEntry('Thu, Jan 15');

  await fillField('Reason', 'Was off that day');
  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(screen.getByText('No hours in this week')).toBeOnTheScreen();
});

test('a correction of a fetched entry shows at once', async () => {
  const {server, serverStore} = await launchTimeClock();
  const {id} = getStaffMember(serverStore, 'Sam Okafor');
  attachShiftRoutes(server, [buildTimeEntry('06T06:00', '06T14:00', id)]);
  await pressButton('Previous week');
  expect(queryTotal('8 h')).toBeOnTheScreen();

  await openEntry('Tue, Jan 6');
  await saveClockOut('1 PM');

  expect(queryTotal('7 h')).toBeOnTheScreen();
});

test('an earlier week that failed to load can be retried', async () => {
  const {server} = await launchTimeClock();
  server.routes['GET /time-entries'] = () => [500, {}];
  await pressButton('Previous week');
  expect(screen.getByText('Couldn’t load these hours')).toBeOnTheScreen();

  attachShiftRoutes(server, []);
  await pressButton('Try again');

  expect(screen.getByText('No hours in this week')).toBeOnTheScreen();
});

test('an earlier week needs a connection', async () => {
  const {platform} = await launchTimeClock();
  await setOnline(platform, false);

  await pressButton('Previous week');

  expect(
    screen.getByText(/^Earlier weeks need a connection/),
  ).toBeOnTheScreen();
});
