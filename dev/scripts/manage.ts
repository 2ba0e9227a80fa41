/** `npm run manage -- ARGS`: runs a Django management command with the development settings. */
import {runScript} from './runScript';
import {DATABASE_URL, runPythonModule} from './serverCommands';

runScript(() =>
  runPythonModule(DATABASE_URL, 'django', ...process.argv.slice(2)),
);
