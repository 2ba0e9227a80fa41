import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import type {FakeExports} from '../../../../test/fakeServer/exportRoutes';
import {attachExportRoutes} from '../../../../test/fakeServer/exportRoutes';
import {buildRefusal} from '../../../../test/fakeServer/FakeServer';
import {launchSignedInApp} from '../../../../test/renderApp';
import {
  advanceTime,
  getButton,
  pressButton,
  pressControl,
  setOnline,
} from '../../../../test/userActions';

const openUrl = jest.mocked(Linking.openURL);

beforeEach(() => openUrl.mockReset().mockResolvedValue(undefined));

async function openExportSheet() {
  const {server, platform} = await launchSignedInApp({section: 'Reports'});
  const fakeExports = attachExportRoutes(server);
  await pressButton('Export');
  return {server, platform, fakeExports};
}

async function runExport(status: FakeExports['status']) {
  const context = await openExportSheet();
  await pressButton('Create file');
  context.fakeExports.status = status;
  await advanceTime(1000);
  return context;
}

test('requests the chosen kind and days', async () => {
  const {platform, fakeExports} = await openExportSheet();
  await pressControl('radio', 'Tax');
  platform.datePicker.dateToPick = '2026-01-02';
  await pressButton('First day: Jan 16, 2026');

  await pressButton('Create file');

  expect(fakeExports.requests).toEqual([
    {kind: 'tax', startDate: '2026-01-02', endDate: '2026-01-16'},
  ]);
});

test('refuses more than a year', async () => {
  const {platform} = await openExportSheet();
  await pressControl('radio', 'Last year');
  platform.datePicker.dateToPick = '2026-01-16';

  await pressButton('Last day: Dec 31, 2025');

  expect(
    screen.getByText('Export up to one year at a time.'),
  ).toBeOnTheScreen();
  expect(getButton('Create file')).toBeDisabled();
});

test('follows the progress', async () => {
  const {fakeExports} = await runExport('running');

  fakeExports.progressPct = 40;
  await advanceTime(1000);

  expect(screen.getByLabelText('Export progress')).toHaveAccessibilityValue({
    now: 40,
  });
});

test('opens a newly signed link', async () => {
  const {fakeExports} = await runExport('ready');
  fakeExports.token = 'second';

  await pressButton('Download');

  expect(openUrl.mock.calls).toEqual([
    [
      expect.stringMatching(
        /^https?:\/\/[^/]+\/exports\/download\?token=second$/,
      ),
    ],
  ]);
});

test('says so when no browser opens the link', async () => {
  await runExport('ready');
  openUrl.mockRejectedValue(new Error('No activity found'));

  await pressButton('Download');

  expect(screen.getByText(/has no web browser/)).toBeOnTheScreen();
});

test('offers no download of a file that differs from the choices', async () => {
  await runExport('ready');

  await pressControl('radio', 'Hours');

  expect(screen.queryByText('Download')).toBeNull();
  expect(getButton('Create file')).toBeEnabled();
});

test('starts a failed export again', async () => {
  await runExport('failed');
  expect(screen.getByText('Export failed')).toBeOnTheScreen();

  await pressButton('Try again');

  expect(screen.getByText('Waiting to start…')).toBeOnTheScreen();
});

test('shows the server’s refusal', async () => {
  const {server} = await openExportSheet();
  server.routes['POST /exports'] = () =>
    buildRefusal(409, 'Other exports are still being prepared.');

  await pressButton('Create file');

  expect(
    screen.getByText('Other exports are still being prepared.'),
  ).toBeOnTheScreen();
});

test('resumes an export when the connection returns', async () => {
  const {platform, fakeExports} = await runExport('running');
  await setOnline(platform, false);
  expect(
    screen.getByText(/^You can download the file as soon as/),
  ).toBeOnTheScreen();

  fakeExports.status = 'ready';
  await setOnline(platform, true);

  expect(getButton('Download')).toBeEnabled();
});
