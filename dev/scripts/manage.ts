/** `npm run manage -- ARGS`: runs a Django management command with the development settings. */
import {runScript} from './runScript';
import {
  createDatabaseIfMissing,
  DATABASE_URL,
  runPythonModule,
} from './serverCommands';

runScript(() => {
  // Without a database, Django's connection pool would retry until its 30 s timeout.
  createDatabaseIfMissing(DATABASE_URL);
  runPythonModule(DATABASE_URL, 'django', ...process.argv.slice(2));
});
