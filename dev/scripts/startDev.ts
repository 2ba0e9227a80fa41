/** `npm run dev`: migrates and seeds the database, and runs the API, Metro and the preview. */
import concurrently from 'concurrently';
import {
  DEMO_EMAIL,
  DEMO_STAFF,
  DEV_PASSWORD,
  NEW_ACCOUNT_EMAIL,
} from '../seed/logins';
import {seedDemoStore} from '../seed/seedDemoStore';
import {verifyPortIsFree} from './ports';
import {ROOT_DIRECTORY} from './runCommand';
import {runScript} from './runScript';
import {
  buildServerEnvironment,
  DATABASE_URL,
  prepareDatabase,
  runPythonModule,
  waitUntilResponding,
} from './serverCommands';

const LOOPBACK_HOST = '127.0.0.1';
const {
  API_HOST = LOOPBACK_HOST,
  API_PORT = '8000',
  METRO_PORT = '8081',
  PREVIEW_PORT = '5173',
} = process.env;
const API_URL = `http://${API_HOST === '0.0.0.0' ? LOOPBACK_HOST : API_HOST}:${API_PORT}`;
const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;

function startServices() {
  return concurrently(
    [
      {
        name: 'api',
        command: `poetry -C server run uvicorn config.asgi:application --reload --host ${API_HOST} --port ${API_PORT} --log-level warning`,
        env: buildServerEnvironment(DATABASE_URL),
      },
      {
        name: 'metro',
        command: `react-native start --no-interactive --port ${METRO_PORT}`,
      },
      {
        name: 'preview',
        command: `vite dev/preview --host ${LOOPBACK_HOST} --port ${PREVIEW_PORT} --strictPort --logLevel warn`,
        env: {VITE_SERVER_URL: API_URL},
      },
    ],
    {cwd: ROOT_DIRECTORY, killOthersOn: ['success', 'failure']},
  );
}

function printSummary(): void {
  const pins = DEMO_STAFF.map(
    ({displayName, role, pin}) => `    ${pin}  ${displayName} (${role})`,
  );
  console.log(`
Poppyseed is running. Ctrl-C stops it.

  Browser preview  ${PREVIEW_URL}
  API              ${API_URL}
  Metro            http://${LOOPBACK_HOST}:${METRO_PORT}

  Logins, with the password "${DEV_PASSWORD}":
    ${DEMO_EMAIL}  a store in mid-morning
    ${NEW_ACCOUNT_EMAIL}   no store yet

  PINs:
${pins.join('\n')}
`);
}

runScript(async () => {
  await verifyPortIsFree('API_PORT', API_HOST, API_PORT);
  await verifyPortIsFree('METRO_PORT', LOOPBACK_HOST, METRO_PORT);
  await verifyPortIsFree('PREVIEW_PORT', LOOPBACK_HOST, PREVIEW_PORT);
  prepareDatabase(DATABASE_URL);
  runPythonModule(
    DATABASE_URL,
    'create_accounts',
    DEV_PASSWORD,
    DEMO_EMAIL,
    NEW_ACCOUNT_EMAIL,
  );

  const {commands, result} = startServices();
  result.then(
    () => process.exit(),
    () => process.exit(1),
  );
  try {
    await waitUntilResponding(`${API_URL}/health`);
    await seedDemoStore(API_URL, {email: DEMO_EMAIL, password: DEV_PASSWORD});
    await waitUntilResponding(PREVIEW_URL);
  } catch (error) {
    commands.forEach(command => command.kill());
    throw error;
  }
  printSummary();
});
