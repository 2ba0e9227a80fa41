/** `npm run dev`: migrates and seeds the database, and runs the API, the fake gateway, Metro and the preview. */
import concurrently from 'concurrently';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {
  DEMO_EMAIL,
  DEMO_STAFF,
  DEV_PASSWORD,
  NEW_ACCOUNT_EMAIL,
  SEVERAL_STORES_EMAIL,
} from '../seed/logins';
import {seedDemoStore} from '../seed/seedDemoStore';
import {seedSeveralStores} from '../seed/seedSeveralStores';
import {buildGatewayCommand, buildGatewayEnvironment} from './fakeGateway';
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
  GATEWAY_PORT = '8001',
  METRO_PORT = '8081',
  PREVIEW_PORT = '5173',
  REDIS_URL,
} = process.env;
const URL_HOST = API_HOST === '0.0.0.0' ? LOOPBACK_HOST : API_HOST;
const API_URL = `http://${URL_HOST}:${API_PORT}`;
const GATEWAY_URL = `http://${URL_HOST}:${GATEWAY_PORT}`;
const PREVIEW_URL = `http://${LOOPBACK_HOST}:${PREVIEW_PORT}`;
const STATE_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/dev');

function startServices() {
  const serverEnvironment = {
    ...buildServerEnvironment(DATABASE_URL),
    ...buildGatewayEnvironment(GATEWAY_URL),
  };
  const worker = {
    name: 'worker',
    command: `poetry -C server run celery --quiet --app config worker --concurrency 1 --beat --schedule "${STATE_DIRECTORY}/beat-schedule"`,
    env: serverEnvironment,
  };
  mkdirSync(STATE_DIRECTORY, {recursive: true});
  return concurrently(
    [
      {
        name: 'api',
        command: `poetry -C server run uvicorn config.asgi:application --reload --host ${API_HOST} --port ${API_PORT} --log-level warning`,
        env: serverEnvironment,
      },
      {
        name: 'gateway',
        command: `poetry -C server run ${buildGatewayCommand(API_URL).join(' ')} --state-file "${STATE_DIRECTORY}/gateway.json"`,
        env: serverEnvironment,
      },
      ...(REDIS_URL ? [worker] : []),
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
  Fake gateway     ${GATEWAY_URL}
  Metro            http://${LOOPBACK_HOST}:${METRO_PORT}

  Logins, with the password "${DEV_PASSWORD}":
    ${DEMO_EMAIL}    a store in mid-morning
    ${NEW_ACCOUNT_EMAIL}     no store yet
    ${SEVERAL_STORES_EMAIL}  two stores

  PINs:
${pins.join('\n')}
`);
}

runScript(async () => {
  await verifyPortIsFree('API_PORT', API_HOST, API_PORT);
  await verifyPortIsFree('GATEWAY_PORT', URL_HOST, GATEWAY_PORT);
  await verifyPortIsFree('METRO_PORT', LOOPBACK_HOST, METRO_PORT);
  await verifyPortIsFree('PREVIEW_PORT', LOOPBACK_HOST, PREVIEW_PORT);
  prepareDatabase(DATABASE_URL);
  runPythonModule(
    DATABASE_URL,
    'create_accounts',
    DEV_PASSWORD,
    DEMO_EMAIL,
    NEW_ACCOUNT_EMAIL,
    SEVERAL_STORES_EMAIL,
  );

  const {commands, result} = startServices();
  result.then(
    () => process.exit(),
    () => process.exit(1),
  );
  try {
    await waitUntilResponding(`${API_URL}/health`);
    await seedSeveralStores(API_URL);
    await seedDemoStore(API_URL, {email: DEMO_EMAIL, password: DEV_PASSWORD});
    await waitUntilResponding(GATEWAY_URL);
    await waitUntilResponding(PREVIEW_URL);
  } catch (error) {
    commands.forEach(command => command.kill());
    throw error;
  }
  printSummary();
});
