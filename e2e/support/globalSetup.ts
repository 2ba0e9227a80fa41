import getPort from 'get-port';
import {rmSync} from 'node:fs';
import {build, preview} from 'vite';
import {startScratchServer} from '../../dev/scripts/scratchServer';
import {MAIL_DIRECTORY} from './mail';

const configFile = 'dev/preview/vite.config.mts';

/** Starts the real server and the preview's production build. Returns the teardown. */
export default async function startServices() {
  rmSync(MAIL_DIRECTORY, {recursive: true, force: true});
  process.env.EMAIL_FILE_PATH = MAIL_DIRECTORY;
  const server = await startScratchServer();
  try {
    process.env.VITE_SERVER_URL = server.url;
    process.env.E2E_DATABASE_URL = server.databaseUrl;
    await build({configFile, logLevel: 'error'});
    const host = '127.0.0.1';
    const port = await getPort({host});
    const previewServer = await preview({configFile, preview: {host, port}});
    process.env.E2E_PREVIEW_URL = `http://${host}:${port}`;
    return async () => {
      await previewServer.close();
      await server.stop();
    };
  } catch (error) {
    await server.stop();
    throw error;
  }
}
