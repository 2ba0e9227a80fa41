import {runPythonModule} from '../../../dev/scripts/serverCommands';
import {DEMO_EMAIL, DEV_PASSWORD} from '../../../dev/seed/logins';
import {seedDemoStore} from '../../../dev/seed/seedDemoStore';

/** The demo store with its history. Scenes that save records use a store of their own. */
export const SHARED_ACCOUNT = {email: DEMO_EMAIL, password: DEV_PASSWORD};

export default async function seedSharedStore() {
  const databaseUrl = process.env.E2E_DATABASE_URL!;
  runPythonModule(databaseUrl, 'create_accounts', DEV_PASSWORD, DEMO_EMAIL);
  await seedDemoStore(
    process.env.VITE_SERVER_URL!,
    SHARED_ACCOUNT,
    databaseUrl,
  );
}
